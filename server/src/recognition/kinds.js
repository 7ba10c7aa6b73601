import { BLUR, KINDS, NOT_FOR_SALE } from "./kindList.js";
import { bestLikeness } from "./vectors.js";

/** Everything that a photo could show. */
const SIGHTS = [...KINDS, ...NOT_FOR_SALE.map(name => ({ name }))];
/** The phrases for each sight. Resellers turn a thing over and go close, to show its maker's mark. */
export const KIND_PHRASES = SIGHTS.map(({ name }) => [
    `a photo of a ${name}.`,
    `a close-up of part of a ${name}.`,
    `the underside of a ${name}.`,
]);

// Under this, the likeliest kind is only the least wrong.
const MIN_LIKENESS = 0.03;
// The model sees some kind of thing in any smear. Sharp photos score under this as a blur.
const MAX_BLUR = 0.055;
// Things in these categories are their cover: the same title and art mean the same product.
const COVER_CATEGORIES = [
    "Books",
    "Music and film",
    "Video games",
    "Board games",
];
// A cover can look a little more like what it depicts than like a cover.
const MAX_COVER_BEHIND = 0.02;

const byLikeness = (a, b) => b.likeness - a.likeness;

/** Every sight with its `likeness` to the views, the likeliest first. */
export function rankSights(look, views) {
    return SIGHTS.map((sight, place) => ({
        ...sight,
        likeness: bestLikeness(views, look.kindVectors[place]),
    })).sort(byLikeness);
}

/** The kind of thing in the clearest view of an item, or null if none shows a thing for sale. */
export function kindIn(look, views) {
    const [kind = null] = views
        .map(view => rankSights(look, [view]))
        .filter(
            sights =>
                sights.find(({ name }) => name === BLUR).likeness < MAX_BLUR,
        )
        .map(([likeliest]) => likeliest)
        .filter(sight => sight.category && sight.likeness >= MIN_LIKENESS)
        .sort(byLikeness);
    return kind;
}

export function isCover(sights) {
    const cover = sights.find(
        sight =>
            sight.knownBy === "title" &&
            COVER_CATEGORIES.includes(sight.category),
    );
    return sights[0].likeness - cover.likeness <= MAX_COVER_BEHIND;
}

export const isPack = sights => sights[0].category === "Groceries";
