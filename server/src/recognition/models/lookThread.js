// SigLIP, on a thread of its own. It turns a picture or a phrase into a unit vector, and
// vectors of the same thing point the same way.
import { parentPort } from "node:worker_threads";
import {
    AutoConfig,
    AutoImageProcessor,
    AutoTokenizer,
    SiglipTextModel,
    SiglipVisionModel,
    Tensor,
} from "@huggingface/transformers";
import { workerData } from "piscina";
import { edit, pixelsOf } from "../pixels.js";
import { sessionOptions } from "./threads.js";

// The model was trained on phrases padded to this length, and misreads any other.
const PHRASE_TOKENS = 64;
// A larger machine is better used by more worker processes.
const MAX_CORES = 4;

const { model, cacheFolder, eightBitFolder } = workerData;
const download = {
    cache_dir: cacheFolder,
    progress_callback: event => parentPort.postMessage(event),
};
const processor = await AutoImageProcessor.from_pretrained(model, download);
const tokenizer = await AutoTokenizer.from_pretrained(model, download);
const inEightBits = {
    config: await AutoConfig.from_pretrained(model, download),
    dtype: "int8",
    session_options: sessionOptions(MAX_CORES),
};
const pictureModel = await SiglipVisionModel.from_pretrained(
    eightBitFolder,
    inEightBits,
);
const phraseModel = await SiglipTextModel.from_pretrained(
    eightBitFolder,
    inEightBits,
);

export async function embedPicture(picture) {
    const { width, height } = processor.size;
    const small = await pixelsOf(
        edit(picture).resize(width, height, { fit: "fill" }),
    );
    const output = await pictureModel({ pixel_values: tensorOf(small) });
    return output.pooler_output.normalize().data;
}

/** A plane for each colour, from -1 to 1. The library's processor would add 6 ms to a scan. */
function tensorOf({ data, width, height }) {
    const area = width * height;
    const planes = new Float32Array(3 * area);
    for (let colour = 0; colour < 3; colour++)
        for (let at = 0; at < area; at++)
            planes[colour * area + at] = data[3 * at + colour] / 127.5 - 1;
    return new Tensor("float32", planes, [1, 3, height, width]);
}

export async function embedPhrase(phrase) {
    const tokens = tokenizer(phrase.toLowerCase(), {
        padding: "max_length",
        truncation: true,
        max_length: PHRASE_TOKENS,
    });
    const output = await phraseModel(tokens);
    return output.pooler_output.normalize().data;
}
