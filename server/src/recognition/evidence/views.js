import { classifyImage, fits, subjectOf } from "./labels.js";
import { hasWords, textLinesOf } from "./ocrText.js";

// A brand, and perhaps where the garment was made.
const MAX_LABEL_WORDS = 6;
// A photo that no label fits, such as a juice carton's, is of an item if a sale's picture is this like it.
const SAME_THING = 0.85;

/**
 * What the models make of one picture of the item. Without the image model it has only the first two fields.
 *
 * @typedef {object} View
 * @property {Picture} picture
 * @property {TextLine[]} lines
 * @property {Embedding} [embedding]
 * @property {LabelScore[]} [labelScores]
 * @property {"item"|"tag"|"page"|"nothing"} [subject]
 * @property {NearPicture[]} [nearest] The sales' pictures that are most like it.
 */

/** Runs the two models side by side. @returns {Promise<View>} */
export async function viewOf({ ocr, imageModel, pictureSearch }, picture) {
    async function classify() {
        const embedding = await imageModel.embedImage(picture);
        const labelScores = classifyImage(imageModel, embedding);
        const labelled = subjectOf(labelScores);
        const mayBeItem = labelled === "item" || !labelScores.some(fits);
        const nearest = mayBeItem ? await pictureSearch.nearest(embedding) : [];
        const subject =
            nearest[0]?.similarity >= SAME_THING ? "item" : labelled;
        return { embedding, labelScores, subject, nearest };
    }

    const [ocrLines, classified] = await Promise.all([
        ocr.read(picture),
        imageModel && classify(),
    ]);
    return { picture, lines: textLinesOf(picture, ocrLines), ...classified };
}

export const linesOf = views => views.flatMap(view => view.lines);

/** The views of the item itself, and not of its label or barcode. */
export const itemViews = views => views.filter(view => view.subject === "item");

/** A care label has many more words. */
export const isBrandLabel = ({ subject, lines }) =>
    subject === "tag" &&
    lines.filter(hasWords).flatMap(line => line.words).length <=
        MAX_LABEL_WORDS;
