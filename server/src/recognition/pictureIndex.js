import { loadPicture } from "./pictureSource.js";
import { picturesToIndex, saveFailure, saveLook } from "./pictureStore.js";
import { decodePicture } from "./pixels.js";
import { printOn } from "./print.js";

// A few seconds' work, after which waiting scans get their turn.
const BATCH = 8;

/** Indexes the next few of the sales' pictures, and gives how many it tried. */
export async function indexPictures({ db, text, look, log }, now) {
    const model = look.name;
    const batch = await picturesToIndex(db, model, now, BATCH);

    async function open(picture) {
        try {
            return await decodePicture(await loadPicture(picture));
        } catch (error) {
            log.warn(
                `Can't index the picture ${picture.source}: ${error.message}`,
            );
            await saveFailure(db, picture.id, error.message, now);
            return null;
        }
    }

    const opened = await Promise.all(batch.map(open));
    // One at a time, so that a scan never queues for the models behind a whole batch.
    for (const [place, pixels] of opened.entries()) {
        if (!pixels) continue;
        const [lines, vector] = await Promise.all([
            text.read(pixels),
            look.embedPicture(pixels),
        ]);
        await saveLook(db, batch[place].id, {
            model,
            vector,
            print: printOn(pixels, lines),
        });
    }
    return batch.length;
}
