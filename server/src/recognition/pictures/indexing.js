import { Readable } from "node:stream";
import { IMAGE_SIDE } from "../models/siglip.js";
import { WORKER_CORES } from "../models/threads.js";
import { decodeSquare } from "../pixels.js";
import { loadPicture } from "./source.js";
import { claimPicture, saveEmbedding, saveIndexError } from "./store.js";

// About a minute's work. Only the start of a batch waits for a download.
const BATCH = 500;
// Enough to keep the image model busy when each picture takes a second to arrive.
const DOWNLOADS_AT_ONCE = 4 * WORKER_CORES;

/**
 * Embeds the next batch of the sales' pictures, and gives how many it tried. Any number of workers
 * can run this at once. Each picture waits for `whenIdle()`, and `signal` ends the batch early.
 */
export async function indexPictures(
    { db, log, imageModel },
    { now, whenIdle, signal },
) {
    async function* duePictures() {
        for (let count = 0; count < BATCH && !signal?.aborted; count++) {
            const picture = await claimPicture(db, now);
            if (!picture) return;
            yield picture;
        }
    }

    async function open(picture) {
        try {
            const bytes = await loadPicture(picture);
            return {
                ...picture,
                pixels: await decodeSquare(bytes, IMAGE_SIDE),
            };
        } catch (error) {
            return { ...picture, error };
        }
    }

    async function embed({ pixels, ...picture }) {
        if (picture.error) return picture;
        await whenIdle();
        const embedding = await imageModel.embedImage(pixels, { inBulk: true });
        return { ...picture, embedding };
    }

    const results = Readable.from(duePictures())
        .map(open, { concurrency: DOWNLOADS_AT_ONCE })
        .map(embed, { concurrency: WORKER_CORES });
    let tried = 0;
    for await (const { id, source, embedding, error } of results) {
        tried++;
        if (error) {
            log.warn(`Can't index the picture ${source}: ${error.message}`);
            await saveIndexError(db, id, error.message);
        } else {
            await saveEmbedding(db, id, embedding);
        }
    }
    return tried;
}
