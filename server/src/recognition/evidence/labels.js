// Zero-shot classification: what the image model can call a photo.
import { entries } from "../../catalogue/lists/entries.js";
import { KINDS } from "../../catalogue/lists/kinds.js";
import { similarity } from "../embeddings.js";

/**
 * @typedef {object} LabelScore A kind from the catalogue, or something else that people photograph.
 * @property {string} name
 * @property {"item"|"tag"|"page"|"nothing"} subject Only an item has a kind's other fields.
 * @property {number} score The similarity of the label's phrases to the photo.
 */

const BLUR = "blurry out of focus scene";
const OTHER_SUBJECTS = {
    tag: `clothing care label, fabric content tag, brand tag inside a garment, waistband label,
        close-up of the brand tag on a dress`,
    page: "barcode, receipt, page of text, serial number sticker",
    // A photo of a shelf shows price tags, whatever is on it.
    nothing: `${BLUR}, blank wall, bare floor, ceiling, dark empty frame, person's face, pet, street, landscape,
        price tag`,
};

const LABELS = [
    ...KINDS.map(kind => ({ ...kind, subject: "item" })),
    ...Object.entries(OTHER_SUBJECTS).flatMap(([subject, names]) =>
        entries(names).map(({ name }) => ({ name, subject })),
    ),
];

export const LABEL_PHRASES = LABELS.map(phrasesOf);

// Under this, the best label is only the least wrong.
const MIN_SCORE = 0.01;
// The model sees some kind of thing in any smear. Sharp photos score under this as a blur.
const MAX_BLUR_SCORE = 0.055;
// A label is photographed on its garment, which the model sees too.
const MAX_TAG_BEHIND = 0.015;

/** @returns {LabelScore[]} The best first. */
export function classifyImage(imageModel, embedding) {
    return LABELS.map((label, place) => ({
        score: similarity(embedding, imageModel.labelEmbeddings[place]),
        ...label,
    })).sort((a, b) => b.score - a.score);
}

export const fits = label => label.score >= MIN_SCORE;

export function subjectOf(labelScores) {
    const [best] = labelScores;
    if (!fits(best)) return "nothing";
    if (best.subject !== "item") return best.subject;

    const blur = labelScores.find(({ name }) => name === BLUR);
    if (blur.score >= MAX_BLUR_SCORE) return "nothing";

    const tag = labelScores.find(({ subject }) => subject === "tag");
    return best.knownBy === "brand" && best.score - tag.score <= MAX_TAG_BEHIND
        ? "tag"
        : "item";
}

function phrasesOf({ name, knownBy }) {
    // To the model, a console is a photo of a video game too.
    if (name === "video game")
        return ["disc", "cover", "cartridge"].map(
            form => `a photo of a ${name} ${form}.`,
        );
    if (!knownBy || knownBy === "title") return [`a photo of a ${name}.`];
    // Resellers go close to a thing and turn it over to show its maker's mark.
    return [
        `a photo of a ${name}.`,
        `a close-up of part of a ${name}.`,
        `the underside of a ${name}.`,
    ];
}
