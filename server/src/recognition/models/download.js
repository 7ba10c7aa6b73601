import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { appendFile, rm, stat } from "node:fs/promises";
import { basename } from "node:path";
import { pipeline } from "node:stream/promises";

const PROGRESS_EVERY_MS = 3000;
const PARTIAL_CONTENT = 206;

/** The file did not arrive, as opposed to arriving wrong. */
export class DownloadError extends Error {}

/**
 * Makes `file` a copy of `url` that has the given size and hash, or throws. It carries on from
 * whatever an interrupted download left there.
 */
export async function download({ url, file, size, sha256 }, { log, signal }) {
    await appendFile(file, "");
    const { size: have } = await stat(file);
    try {
        if (have < size)
            await fetchRest({ url, file, size, have }, { log, signal });
    } catch (error) {
        // fetch keeps the useful message, such as a failed DNS lookup, in `cause`.
        const { message, code } = error.cause ?? error;
        throw new DownloadError(`Can't download ${url}: ${message || code}`);
    }

    if ((await sha256Of(file)) !== sha256) {
        await rm(file);
        throw new Error(`${url} does not have the expected SHA-256.`);
    }
}

async function fetchRest({ url, file, size, have }, { log, signal }) {
    const response = await fetch(url, {
        headers: { range: `bytes=${have}-` },
        signal,
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);

    // Writing by position, not appending, is safe when two workers download to one folder at once.
    const start = response.status === PARTIAL_CONTENT ? have : 0;
    const output = createWriteStream(file, { flags: "r+", start });
    const report = () =>
        log.info(
            `Downloading ${basename(file)}: ${megabytes(start + output.bytesWritten)} of ${megabytes(size)} MB`,
        );

    report();
    const timer = setInterval(report, PROGRESS_EVERY_MS);
    await pipeline(response.body, output).finally(() => clearInterval(timer));
}

const megabytes = bytes => Math.round(bytes / 1e6);

export async function sha256Of(file) {
    const hash = createHash("sha256");
    await pipeline(createReadStream(file), hash);
    return hash.digest("hex");
}
