import { titleForBarcode } from "../comps/store.js";
import { NOTHING_SEEN } from "./answer.js";
import { barcodesPrintedAs, readBarcode } from "./barcode.js";
import { identify } from "./identify.js";
import { isWorthReading } from "./kinds.js";
import { glanceAt, viewOf } from "./leads.js";
import { loadLookModel } from "./models/look.js";
import { loadTextModel } from "./models/text.js";
import { indexPictures } from "./pictureIndex.js";
import { createPictureSearch } from "./pictureSearch.js";
import { decodePicture } from "./pixels.js";

/** Loads both models, or throws. */
export async function loadRecogniser({ db, settings, log }) {
    const text = await loadTextModel(settings);
    const look = await loadLookModel(settings, log);
    const pictureSearch = createPictureSearch(db);
    await pictureSearch.catchUp(look.name);
    return createRecogniser({ db, log, text, look }, pictureSearch);
}

/** `tools` holds db, log and the two models. While `look` is null, only barcodes and print count. */
export function createRecogniser(
    tools,
    pictureSearch = createPictureSearch(tools.db),
) {
    return {
        recognise: scan => recognise({ ...tools, pictureSearch }, scan),
        indexPictures: async now =>
            tools.look ? indexPictures(tools, now) : 0,
        close: () => Promise.all([tools.text.close(), tools.look?.close()]),
    };
}

/**
 * What the photos of one item show, in the shape of NOTHING_SEEN.
 * `correctedTitle(barcode)` looks up the account's own title for a barcode.
 */
async function recognise(tools, { photos, correctedTitle }) {
    async function productWith(barcodes) {
        for (const barcode of barcodes) {
            const title = await correctedTitle?.(barcode);
            const product = title
                ? { title, category: null }
                : await titleForBarcode(tools.db, barcode);
            if (product) return { ...NOTHING_SEEN, ...product, barcode };
        }
        return null;
    }

    const pictures = await Promise.all(photos.map(decodePicture));
    const barcodes = (await Promise.all(pictures.map(readBarcode))).flat();
    const byBars = await productWith(barcodes);
    if (byBars) return byBars;

    const views = await viewsOf(tools, pictures);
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

// The look comes first because a care label has the most print of all, and none that names it.
async function viewsOf(tools, pictures) {
    const { look } = tools;
    const glances = await Promise.all(
        pictures.map(picture => look && glanceAt(look, picture)),
    );
    if (look && !glances.some(isWorthReading)) return [];
    return Promise.all(
        pictures.map((picture, at) => viewOf(tools, picture, glances[at])),
    );
}
