import sharp from "sharp";
import { MINUTE_MS } from "../core/clock.js";
import { pause } from "../core/waiting.js";
import { convertedFiles } from "./models/imageModelFiles.js";
import { loadOcr } from "./models/ocr.js";
import { createRecogniser, imageModelOrNull } from "./recogniser.js";

// How long an idle worker waits before it asks for pictures to index.
const POLL_MS = 2000;
// A source with the wrong file costs a whole download at each try.
const MAX_RETRY_MS = 60 * MINUTE_MS;

/**
 * A worker's recogniser, which also indexes the sales' pictures until it is closed.
 * A first start takes minutes to fetch the image model, so scans begin without it.
 */
export async function startRecogniser(
    { db, clock, settings, log },
    loadImageModel = imageModelOrNull,
) {
    // On Linux sharp would use one thread, and a scan has nothing else to do while it decodes.
    sharp.concurrency(2);

    const closing = new AbortController();
    const { signal } = closing;
    const tools = { db, log, ocr: await loadOcr(settings), imageModel: null };
    const recogniser = createRecogniser(tools);

    async function addImageModel() {
        tools.imageModel ??= await loadImageModel({ settings, log, signal });
        return tools.imageModel;
    }

    async function indexBatch() {
        try {
            // Otherwise the next scan would wait for all that was indexed since the last one.
            await recogniser.pictureSearch.catchUp();
            return await recogniser.indexPictures(clock.now(), signal);
        } catch (error) {
            log.warn(`Can't index pictures: ${error.message}`);
            return 0;
        }
    }

    async function workInBackground() {
        let retryMs = MINUTE_MS;
        while (!signal.aborted && !(await addImageModel())) {
            await pause(retryMs, signal);
            retryMs = Math.min(2 * retryMs, MAX_RETRY_MS);
        }
        while (!signal.aborted)
            if ((await indexBatch()) === 0) await pause(POLL_MS, signal);
    }

    if (convertedFiles(settings).areReady) await addImageModel();
    await recogniser.pictureSearch.catchUp();
    const background = workInBackground();

    return {
        recognise: recogniser.recognise,
        get imageModel() {
            return tools.imageModel;
        },
        async close() {
            closing.abort();
            await background;
            await recogniser.close();
        },
    };
}
