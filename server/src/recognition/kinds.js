import { KINDS, NOT_FOR_SALE } from "./kindList.js";
import { likeness } from "./vectors.js";

const SIGHTS = [...KINDS, ...NOT_FOR_SALE.map(name => ({ name }))];
// Under this, the best of the kinds is only the least wrong.
const MIN_LIKENESS = 0.03;

export const KIND_PHRASES = SIGHTS.map(({ name }) => `a photo of a ${name}.`);

/** Everything that a picture could show, each with its `likeness`, the likeliest first. */
export function rankSights(look, vector) {
    return SIGHTS.map((sight, place) => ({
        ...sight,
        likeness: likeness(vector, look.kindVectors[place]),
    })).sort(byLikeness);
}

/** The kind of thing in the clearest of an item's pictures, or null if none shows a thing for sale. */
export function kindOf(look, views) {
    const likeliest = views.map(view => rankSights(look, view.vector)[0]);
    return (
        likeliest
            .filter(sight => sight.category && sight.likeness >= MIN_LIKENESS)
            .sort(byLikeness)[0] ?? null
    );
}

const byLikeness = (a, b) => b.likeness - a.likeness;
