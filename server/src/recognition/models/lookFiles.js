// Fetches the look model's networks and makes their 8-bit copies. Each step takes up to a
// gigabyte, so it is run on a thread that ends with it.
import { readFile } from "node:fs/promises";
import { parentPort } from "node:worker_threads";
import { SiglipTextModel, SiglipVisionModel } from "@huggingface/transformers";
import { writeWhole } from "./cache.js";
import { quantise } from "./quantise.js";

const NETWORKS = {
    vision_model: SiglipVisionModel,
    text_model: SiglipTextModel,
};

/** The library downloads a network only by loading it. */
export async function download({ model, network, cacheFolder }) {
    const loaded = await NETWORKS[network].from_pretrained(model, {
        cache_dir: cacheFolder,
        dtype: "fp32",
        session_options: { graphOptimizationLevel: "disabled" },
        progress_callback: event => parentPort.postMessage(event),
    });
    await loaded.dispose();
}

export async function copyInEightBits({ original, copy }) {
    await writeWhole(copy, quantise(await readFile(original)));
}
