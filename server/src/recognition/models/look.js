import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { KIND_PHRASES } from "../kinds.js";
import { meanOf } from "../vectors.js";
import { keyOf, writeWhole } from "./cache.js";
import { runOnce, startThreads } from "./threads.js";

const PROGRESS_EVERY_MS = 3000;

/** Loads LOOK_MODEL, a folder or a name on the Hugging Face hub, or throws. */
export async function loadLookModel(
    { LOOK_MODEL: name, MODEL_CACHE_DIR: cacheFolder },
    log,
) {
    const source = {
        model: existsSync(name) ? resolve(name) : name,
        cacheFolder,
    };
    const { call, close } = await startLookThread(
        source,
        downloadReporter(log),
    ).catch(cause => {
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

async function startLookThread(source, onMessage) {
    const eightBitFolder = await eightBitCopyOf(source, onMessage);
    return startThreads({
        moduleUrl: import.meta.resolve("./lookThread.js"),
        count: 1,
        workerData: { ...source, eightBitFolder },
        warmUp: "embedPicture",
        onMessage,
    });
}

/** The folder with the model's networks in 8 bits, which the first start makes. */
async function eightBitCopyOf({ model, cacheFolder }, onMessage) {
    const folder = resolve(cacheFolder, `8-bit-${keyOf(model)}`);
    const moduleUrl = import.meta.resolve("./lookFiles.js");
    const run = (name, input) => runOnce({ moduleUrl, name, input, onMessage });

    for (const network of ["vision_model", "text_model"]) {
        // A hub name is a path inside the cache, and a folder's path is absolute.
        const original = resolve(cacheFolder, model, "onnx", `${network}.onnx`);
        const copy = join(folder, "onnx", `${network}_int8.onnx`);
        if (existsSync(copy)) continue;

        if (!existsSync(original))
            await run("download", { model, network, cacheFolder });
        await run("copyInEightBits", { original, copy });
    }
    return folder;
}

function downloadReporter(log) {
    let reportedAt = performance.now();
    return ({ status, name, file, loaded, total }) => {
        if (status === "initiate") reportedAt = performance.now();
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
    if (!existsSync(file)) {
        log.info(
            `Preparing ${KIND_PHRASES.length} kinds of item for ${look.name}. This happens once.`,
        );
        const vectors = await Promise.all(KIND_PHRASES.map(vectorOf));
        await writeWhole(file, JSON.stringify(vectors));
    }
    return JSON.parse(await readFile(file)).map(vector =>
        Float32Array.from(vector),
    );
}
