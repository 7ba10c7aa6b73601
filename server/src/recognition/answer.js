/**
 * @typedef {object} Recognition What the photos of one item show.
 * @property {string|null} title The item's name, as specific as the evidence allows.
 * @property {boolean} isCertain Whether the title can be priced as if the user had typed it.
 * @property {string[]} lookAlikes Stored titles whose pictures resemble the item, the best first.
 * @property {string[]} candidates Products that the user can choose from.
 * @property {string|null} suggestedTitle What was read, when that is not enough for a title.
 * @property {"label"|"model"|"barcode"|"cover"|"item"|null} nextPhoto What another photo should show.
 * @property {string|null} category
 * @property {string|null} kind
 * @property {string|null} barcode Null too if several products share it.
 */

/** @type {Recognition} */
export const NOTHING_SEEN = {
    title: null,
    isCertain: false,
    lookAlikes: [],
    candidates: [],
    suggestedTitle: null,
    nextPhoto: null,
    category: null,
    kind: null,
    barcode: null,
};
