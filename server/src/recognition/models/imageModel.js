import { readFile } from "node:fs/promises";
import { Tokenizer } from "@huggingface/tokenizers";
import { BLANK_PICTURE, edit } from "../pixels.js";
import { prepareFiles, SIGLIP } from "./imageModelFiles.js";
import { cachedLabelEmbeddings } from "./labelCache.js";
import { IMAGE_SIDE, TEXT_LENGTH } from "./siglip.js";
import { openThreads, WORKER_CORES } from "./threads.js";

/**
 * SigLIP. A picture and a text that describes it get similar embeddings, as do pictures of one thing.
 * @typedef {object} ImageModel
 * @property {(picture: Picture, options?: {inBulk: boolean}) => Promise<Embedding>} embedImage
 * @property {(text: string) => Promise<Embedding>} embedText
 * @property {(labels: string[][]) => Promise<Embedding[]>} embedLabels The mean of each label's phrases.
 * @property {() => Promise<unknown>} close
 */

// "</s>", which both ends a text and pads it.
const END_TOKEN = 1;

/**
 * Loads the image model, downloading it if need be, or throws. `signal` ends a long first start.
 * @returns {Promise<ImageModel>}
 */
export async function loadImageModel(
    { settings, log, signal },
    model = SIGLIP,
) {
    const files = await prepareFiles({ settings, log, signal }, model);
    const tokenizer = new Tokenizer(
        JSON.parse(await readFile(files.tokenizer)),
        {},
    );

    const text = openNetwork(files.text, { copies: 1, cores: WORKER_CORES });
    // One picture is done soonest on all the cores, but many are done soonest on a core each.
    const vision = openNetwork(files.vision, {
        copies: 1,
        cores: WORKER_CORES,
    });
    const bulkVision = openNetwork(files.vision, {
        copies: WORKER_CORES,
        cores: 1,
    });

    async function embedImage(picture, { inBulk = false } = {}) {
        const data = await edit(picture)
            .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: "fill" })
            .raw()
            .toBuffer();
        const network = inBulk ? bulkVision : vision;
        return network.embed(data, [1, IMAGE_SIDE, IMAGE_SIDE, 3]);
    }

    function embedText(words) {
        const ids = new Int32Array(TEXT_LENGTH).fill(END_TOKEN);
        ids.set(tokenizer.encode(words).ids.slice(0, TEXT_LENGTH - 1));
        return text.embed(ids, [1, TEXT_LENGTH]);
    }

    const embedLabels = labels =>
        cachedLabelEmbeddings(labels, {
            folder: files.labels,
            embedText,
            log,
            signal,
        });
    const close = () =>
        Promise.all([text, vision, bulkVision].map(network => network.close()));

    // Both networks run once, so that a damaged file fails here and not in a scan.
    try {
        await Promise.all([embedImage(BLANK_PICTURE), embedText("")]);
    } catch (error) {
        await close();
        throw error;
    }
    return { embedImage, embedText, embedLabels, close };
}

function openNetwork(file, { copies, cores }) {
    const { call, close } = openThreads(
        import.meta.resolve("./networkThread.js"),
        {
            count: copies,
            workerData: { file, cores },
        },
    );
    return { embed: (data, dims) => call("embed", { data, dims }), close };
}
