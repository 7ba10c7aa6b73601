// SigLIP, on a thread of its own. It turns a picture or a phrase into a unit vector, and
// vectors of the same thing point the same way.
import { parentPort } from "node:worker_threads";
import {
    AutoImageProcessor,
    AutoTokenizer,
    RawImage,
    SiglipTextModel,
    SiglipVisionModel,
} from "@huggingface/transformers";
import { workerData } from "piscina";
import { edit, pixelsOf } from "../pixels.js";
import { sessionOptions } from "./threads.js";

// The model was trained on phrases padded to this length, and misreads any other.
const PHRASE_TOKENS = 64;
// A larger machine is better used by more worker processes.
const MAX_CORES = 4;

const { model, cacheFolder } = workerData;
const options = {
    cache_dir: cacheFolder,
    // 8-bit weights save only a quarter of the time, and give a vector just 0.95 like this one.
    dtype: "fp32",
    session_options: sessionOptions(MAX_CORES),
    progress_callback: event => parentPort.postMessage(event),
};
const processor = await AutoImageProcessor.from_pretrained(model, options);
const tokenizer = await AutoTokenizer.from_pretrained(model, options);
const pictureModel = await SiglipVisionModel.from_pretrained(model, options);
const phraseModel = await SiglipTextModel.from_pretrained(model, options);

export async function embedPicture(picture) {
    const { width, height } = processor.size;
    const small = await pixelsOf(
        edit(picture).resize(width, height, { fit: "fill" }),
    );
    const output = await pictureModel(
        await processor(new RawImage(small.data, width, height, 3)),
    );
    return output.pooler_output.normalize().data;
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
