import { titleForBarcode } from "../comps/store.js";
import { barcodesPrintedAs, readBarcode } from "./barcode.js";
import { identify } from "./identify.js";
import { viewOf } from "./leads.js";
import { loadLookModel } from "./models/look.js";
import { loadTextModel } from "./models/text.js";
import { indexPictures } from "./pictureIndex.js";
import { decodePicture } from "./pixels.js";

/** Loads both models, or throws. */
export async function loadRecogniser({ db, settings, log }) {
    const text = await loadTextModel(settings);
    const look = await loadLookModel(settings, log);
    return createRecogniser({ db, log, text, look });
}

/** `tools` holds db, log and the two models. While `look` is null, only barcodes and print count. */
export function createRecogniser(tools) {
    return {
        recognise: scan => recognise({ ...tools }, scan),
        indexPictures: async now =>
            tools.look ? indexPictures(tools, now) : 0,
        close: () => Promise.all([tools.text.close(), tools.look?.close()]),
    };
}

/**
 * What the photos of one item show: `{title, category, barcode, kind, candidates}`, where `title`
 * is null unless sure. `correctedTitle(barcode)` looks up the account's own title for a barcode.
 */
async function recognise(tools, { photos, correctedTitle }) {
    async function productWith(barcodes) {
        for (const barcode of barcodes) {
            const title = await correctedTitle?.(barcode);
            const product = title
                ? { title, category: null }
                : await titleForBarcode(tools.db, barcode);
            if (product)
                return { ...product, barcode, kind: null, candidates: [] };
        }
        return null;
    }

    const pictures = await Promise.all(photos.map(decodePicture));
    const barcodes = (await Promise.all(pictures.map(readBarcode))).flat();
    const byBars = await productWith(barcodes);
    if (byBars) return byBars;

    const views = await Promise.all(
        pictures.map(picture => viewOf(tools, picture)),
    );
    const print = views.flatMap(view => view.print);
    const byDigits = await productWith(
        print.flatMap(line => barcodesPrintedAs(line.text)),
    );
    return (
        byDigits ?? {
            ...(await identify(tools, views)),
            barcode: barcodes[0] ?? null,
        }
    );
}
