import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

/** Runs a file of server/bin against the database at `url`. */
export function runBin(url, name, ...args) {
    const file = fileURLToPath(new URL(`../../bin/${name}`, import.meta.url));
    return promisify(execFile)(process.execPath, [file, ...args], {
        env: { ...process.env, DATABASE_URL: url },
    });
}
