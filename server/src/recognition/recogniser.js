import { titleForBarcode } from "../comps/store.js";
import { wordsOf } from "../comps/words.js";
import { readBarcode } from "./barcode.js";
import { decodePicture } from "./pixels.js";
import { loadTextReader } from "./textReader.js";

const NOTHING = {
    title: null,
    category: null,
    barcode: null,
    kind: null,
    candidates: [],
};

export async function loadRecogniser({ db, settings }) {
    const readText = await loadTextReader(settings.OCR_MODEL_DIR);

    async function recognise({ photos, correctedTitle }) {
        const pictures = await Promise.all(photos.map(decodePicture));
        const barcode =
            (await Promise.all(pictures.map(readBarcode))).find(Boolean) ??
            null;
        if (barcode) {
            const title = await correctedTitle?.(barcode);
            const product = title
                ? { title }
                : await titleForBarcode(db, barcode);
            if (product) return { ...NOTHING, ...product, barcode };
        }
        const lines = (await Promise.all(pictures.map(readText))).flat();
        const product = await db.row(
            `select title, category from comp_titles where words && $1 and words <@ $1
             order by cardinality(words) desc limit 1`,
            [
                [
                    ...new Set(
                        lines
                            .flatMap(piecesOf)
                            .flatMap(piece => wordsOf(piece)),
                    ),
                ],
            ],
        );
        return { ...NOTHING, ...product, barcode };
    }

    return { recognise, close: async () => {} };
}

/** The text reader drops spaces, so a word can start and end anywhere in a line. */
function piecesOf(line) {
    const pieces = [];
    for (let start = 0; start < line.length; start++)
        for (let end = start + 1; end <= line.length; end++)
            pieces.push(line.slice(start, end));
    return pieces;
}
