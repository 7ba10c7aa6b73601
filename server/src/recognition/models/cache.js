import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** A name that changes with whatever a cached file was made from. */
export const keyOf = (...sources) =>
    createHash("sha256").update(JSON.stringify(sources)).digest("hex");

/** Writes what `make()` gives to `file`, unless that is there already. */
export async function makeOnce(file, make) {
    if (existsSync(file)) return;
    const content = await make();

    // Another worker that shares the folder must never read half a file.
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, content);
    await rename(draft, file);
}
