import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { KIND_PHRASES } from "../kinds.js";
import { meanOf } from "../vectors.js";
import { keyOf, makeOnce } from "./cache.js";
import { startThreads } from "./threads.js";

const PROGRESS_EVERY_MS = 3000;

/** Loads LOOK_MODEL, a folder or a name on the Hugging Face hub, or throws. */
export async function loadLookModel(
    { LOOK_MODEL: name, MODEL_CACHE_DIR: cacheFolder },
    log,
) {
    const { call, close } = await startThreads({
        moduleUrl: import.meta.resolve("./lookThread.js"),
        count: 1,
        workerData: {
            model: existsSync(name) ? resolve(name) : name,
            cacheFolder,
        },
        warmUp: "embedPicture",
        onMessage: downloadReporter(log),
    }).catch(cause => {
        throw new Error(`Can't load LOOK_MODEL (${name}): ${cause.message}`, {
            cause,
        });
    });
    const look = {
        name,
        embedPicture: picture => call("embedPicture", picture),
        embedPhrase: phrase => call("embedPhrase", phrase),
        close,
    };
    return {
        ...look,
        kindVectors: await kindVectorsOf(look, cacheFolder, log),
    };
}

function downloadReporter(log) {
    let reportedAt = performance.now();
    return ({ status, name, file, loaded, total }) => {
        const isDue = performance.now() - reportedAt > PROGRESS_EVERY_MS;
        if (status !== "progress" || loaded === total || !isDue) return;
        reportedAt = performance.now();
        log.info(
            `Downloading ${name}/${file}: ${Math.round(loaded / 1e6)} of ${Math.round(total / 1e6)} MB`,
        );
    };
}

// Embedding the kinds takes most of a minute, so it is done once for a model and a list.
async function kindVectorsOf(look, cacheFolder, log) {
    const vectorOf = async phrases => [
        ...meanOf(await Promise.all(phrases.map(look.embedPhrase))),
    ];
    const file = join(
        cacheFolder,
        `kinds-${keyOf(look.name, KIND_PHRASES)}.json`,
    );
    await makeOnce(file, async () => {
        log.info(
            `Preparing ${KIND_PHRASES.length} kinds of item for ${look.name}. This happens once.`,
        );
        return JSON.stringify(await Promise.all(KIND_PHRASES.map(vectorOf)));
    });
    return JSON.parse(await readFile(file)).map(vector =>
        Float32Array.from(vector),
    );
}
