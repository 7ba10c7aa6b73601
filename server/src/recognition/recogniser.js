import { LABEL_PHRASES } from "./evidence/labels.js";
import { loadImageModel } from "./models/imageModel.js";
import { loadOcr } from "./models/ocr.js";
import { indexPictures } from "./pictures/indexing.js";
import { createPictureSearch } from "./pictures/search.js";
import { recognise } from "./recognise.js";

/** A recogniser for a command that can wait for the image model. Workers use `startRecogniser`. */
export async function loadRecogniser({ db, settings, log }) {
    const ocr = await loadOcr(settings);
    const imageModel = await imageModelOrNull({ settings, log });
    return createRecogniser({ db, log, ocr, imageModel });
}

/** The image model with its `labelEmbeddings`. If it can't be loaded, this logs why. */
export async function imageModelOrNull({ settings, log, signal }) {
    let model;
    try {
        model = await loadImageModel({ settings, log, signal });
        const labelEmbeddings = await model.embedLabels(LABEL_PHRASES);
        log.info("The image model is ready");
        return { ...model, labelEmbeddings };
    } catch (error) {
        await model?.close();
        if (!signal?.aborted)
            log.error(
                `Can't load the image model, so scans use barcodes and text only. ${error.message}`,
            );
        return null;
    }
}

/** `tools` holds db, log, ocr and imageModel. While `imageModel` is null, only barcodes and text count. */
export function createRecogniser(tools) {
    const pictureSearch = createPictureSearch(tools.db);
    const scansInHand = new Set();

    async function whenIdle() {
        while (scansInHand.size > 0) await Promise.allSettled(scansInHand);
    }

    return {
        pictureSearch,

        recognise(scan) {
            const answer = recognise({ ...tools, pictureSearch }, scan);
            scansInHand.add(answer);
            return answer.finally(() => scansInHand.delete(answer));
        },

        /** Indexes a batch of the sales' pictures between scans, and gives how many it tried. */
        indexPictures: async (now, signal) =>
            tools.imageModel
                ? indexPictures(tools, { now, whenIdle, signal })
                : 0,

        close: () =>
            Promise.all([tools.ocr.close(), tools.imageModel?.close()]),
    };
}
