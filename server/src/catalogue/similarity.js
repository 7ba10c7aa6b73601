import { sumOf } from "@tagworth/rules/lists";

const WEIGHTS = {
    // Sellers lead with the name, so the twentieth term weighs half as much as the first.
    lossPerPlace: 0.05,
    // Leaving out what goes without saying costs this share of the term's weight.
    implied: 0.5,
    // A listing that adds terms is closer than one that lacks them.
    precision: 0.25,
};

/** From 0 to 1, which only the same terms reach. `comparison` is compareProducts' of the same two. */
export function similarityOf(wanted, other, comparison, vocabulary) {
    return (
        recallOf(wanted, comparison, vocabulary) ** (1 - WEIGHTS.precision) *
        precisionOf(wanted, other, comparison) ** WEIGHTS.precision
    );
}

/** By how much the terms in which two listings differ should raise the log of the other one's price. */
export function priceShiftOf(
    { lacking, added, implied, differences },
    vocabulary,
) {
    const effectOf = term =>
        implied.has(term) && !differences.includes(term)
            ? 0
            : vocabulary.effectOf(term);
    return sumOf(added, effectOf) - sumOf(lacking, effectOf);
}

/** The share of the wanted terms, by weight, that the other listing says. */
function recallOf({ terms }, { lacking, implied }, { rarityOf }) {
    const weightOf = term =>
        rarityOf(term) / (1 + WEIGHTS.lossPerPlace * terms.indexOf(term));
    const lost = sumOf(
        lacking,
        term => weightOf(term) * (implied.has(term) ? WEIGHTS.implied : 1),
    );
    return Math.max(0, 1 - lost / sumOf(terms, weightOf));
}

/** The share of the other listing's terms, and of both listings' extras, that the two have in common. */
function precisionOf(wanted, other, { added, implied }) {
    const sharedExtras = other.extras.filter(term =>
        wanted.extras.includes(term),
    ).length;
    const allExtras = wanted.extras.length + other.extras.length - sharedExtras;
    const lost = sumOf(added, term =>
        implied.has(term) ? WEIGHTS.implied : 1,
    );
    return (
        (other.terms.length - lost + sharedExtras) /
        (other.terms.length + allExtras)
    );
}
