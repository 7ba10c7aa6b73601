import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join, resolve } from "node:path";
import { download, sha256Of } from "./download.js";
import { openThreads } from "./threads.js";

/** The publisher's files. Stored embeddings and the recognition thresholds hold for these only. */
export const SIGLIP = {
    name: "siglip-base-patch16-224",
    url: "https://huggingface.co/google/siglip-base-patch16-224/resolve/7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed",
    files: {
        "tokenizer.json": {
            size: 2_399_357,
            sha256: "c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920",
        },
        "model.safetensors": {
            size: 812_672_320,
            sha256: "2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8",
        },
    },
};
// Raise the number when the networks change, so that workers convert the weights again.
const CONVERTED_FOLDER = "onnx-1";

/** Where the files that the image model runs from are kept, and whether they are all there. */
export function convertedFiles(settings, model = SIGLIP) {
    const folder = resolve(
        settings.MODEL_CACHE_DIR,
        model.name,
        CONVERTED_FOLDER,
    );
    const files = {
        tokenizer: join(folder, "tokenizer.json"),
        vision: join(folder, "vision.onnx"),
        text: join(folder, "text.onnx"),
        labels: join(folder, "labels"),
    };
    return { ...files, areReady: Object.values(files).every(existsSync) };
}

/** Gives the converted files. The first start downloads the weights and converts them. */
export async function prepareFiles(services, model = SIGLIP) {
    const files = convertedFiles(services.settings, model);
    if (files.areReady) return files;

    const source = await publishedFolder(services, model);
    services.log.info("Converting the image model. This happens once.");
    const thread = openThreads(import.meta.resolve("./convertThread.js"));
    await thread.call("convert", { source, files }).finally(thread.close);
    return files;
}

/** A folder that holds the publisher's files, with their hashes checked. */
export async function publishedFolder(services, model = SIGLIP) {
    const { IMAGE_MODEL_SOURCE: source = model.url, MODEL_CACHE_DIR } =
        services.settings;
    const files = Object.entries(model.files);

    if (!/^https?:/i.test(source)) {
        for (const [name, { sha256 }] of files)
            if ((await sha256Of(join(source, name))) !== sha256)
                throw new Error(
                    `${join(source, name)} is not ${model.name}'s file.`,
                );
        return source;
    }

    const folder = resolve(MODEL_CACHE_DIR, model.name);
    await mkdir(folder, { recursive: true });
    for (const [name, expected] of files) {
        const url = `${source.replace(/\/$/, "")}/${name}`;
        await download(
            { url, file: join(folder, name), ...expected },
            services,
        );
    }
    return folder;
}
