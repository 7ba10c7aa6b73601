// What kind of thing the views show, and which kinds they rule out.
import { termOf } from "../../catalogue/lexicon.js";
import { readProduct } from "../../catalogue/listing.js";
import { entries } from "../../catalogue/lists/entries.js";
import { KINDS } from "../../catalogue/lists/kinds.js";
import { wordsOf } from "../../catalogue/words.js";
import { fits } from "./labels.js";
import { itemViews, linesOf } from "./views.js";

/** What most thrift stores have several of (model-labelled). "chair" takes in "rocking chair". */
const COMMON_KINDS = entries(`
    t-shirt, button-up shirt, blouse, sweater, jacket, coat, dress, skirt, jeans, pants, shorts, shoes,
    boots, hat, handbag, backpack, necklace, watch, mug, plate, kettle, coffee maker, toaster,
    blender, skillet, glass, chair, armchair, stool, sofa, table, cabinet, lamp, fan, vase, picture frame, clock, basket,
    stapler, bicycle, speaker, book, DVD, CD, vinyl record, board game, plush toy, figurine`);
// To the image model, this much more score means about three times the odds.
const COMMON_BONUS = 0.01;
// A box often says what is in it, but a slogan can name anything.
const PRINTED_BONUS = 0.03;
// The true kind is seldom further than this behind the best label.
const MAX_SCORE_BEHIND = 0.02;
// Things in these categories are their cover: the same title and art mean the same product.
const COVER_CATEGORIES = [
    "Books",
    "Music and film",
    "Video games",
    "Board games",
];

/** Each kind as a listing's reading gives it: a denim jacket is a "jacket". */
const LISTED_AS = new Map(
    KINDS.map(({ name }) => [name, readProduct(name).kind]),
);
// Sellers call a textbook a book, a paperback or a hardcover.
LISTED_AS.set("textbook", "book");

/**
 * @typedef {object} Appearance
 * @property {?LabelScore} kind The likeliest, or null if no view shows a thing of a known kind.
 * @property {boolean} isCover Whether it may be a book, a film, a record or a game.
 * @property {(kind: string) => boolean} mayBe Whether a listing's kind fits it.
 * @property {(kind: string) => number} scoreBehind How far that kind's best label is behind the best of all.
 */

const UNKNOWN_KIND = {
    kind: null,
    isCover: false,
    mayBe: () => true,
    scoreBehind: () => 0,
};

/** @returns {Appearance} */
export function appearanceOf(views) {
    const labels = itemViews(views)
        .flatMap(view => view.labelScores)
        .filter(label => label.subject === "item");
    if (!labels.some(fits)) return UNKNOWN_KIND;

    const printed = new Set(linesOf(views).flatMap(line => line.words));
    const isPrinted = ({ name }) =>
        printed.has(termOf(name)) ||
        wordsOf(name).every(word => printed.has(word));
    const scoreOf = label =>
        label.score +
        (isCommon(label) ? COMMON_BONUS : 0) +
        (isPrinted(label) ? PRINTED_BONUS : 0);
    const [kind] = nearBest(labels, COMMON_BONUS + PRINTED_BONUS).sort(
        (a, b) => scoreOf(b) - scoreOf(a),
    );

    // A cover can look more like what it depicts than like a cover, so its formats compete among themselves.
    const likely = [kind, ...nearBest(labels)];
    const covers = likely.some(isCoverKind) ? labels.filter(isCoverKind) : [];
    const possible = [
        ...likely,
        ...nearBest(covers),
        ...covers.filter(isPrinted),
    ];
    const kinds = new Set(possible.map(listedKindOf));
    return {
        kind,
        isCover: covers.length > 0,
        mayBe: other => kinds.has(LISTED_AS.get(other) ?? other),
        scoreBehind: other =>
            bestScoreOf(labels) -
            bestScoreOf(labels.filter(label => listedKindOf(label) === other)),
    };
}

export const listedKindOf = label => LISTED_AS.get(label.name);

export const isCoverKind = ({ knownBy, category }) =>
    knownBy === "title" && COVER_CATEGORIES.includes(category);

const isCommon = ({ name }) =>
    COMMON_KINDS.some(common => ` ${name}`.endsWith(` ${common.name}`));

const bestScoreOf = labels => Math.max(...labels.map(label => label.score));

function nearBest(labels, margin = MAX_SCORE_BEHIND) {
    const best = bestScoreOf(labels);
    return labels.filter(label => best - label.score <= margin);
}
