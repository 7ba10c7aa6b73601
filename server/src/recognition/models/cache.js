import { createHash, randomUUID } from "node:crypto";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

// Raise this when quantise.js changes, so that workers make their files again.
const VERSION = 1;

/** A name that changes with whatever a cached file was made from. */
export const keyOf = (...sources) =>
    createHash("sha256")
        .update(JSON.stringify([VERSION, sources]))
        .digest("hex");

/** Another worker that shares the folder must never read half a file. */
export async function writeWhole(file, content) {
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, content);
    await rename(draft, file);
}
