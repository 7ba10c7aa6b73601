// Which terms imply others, so that a seller may leave those out.

// Fewer products than this can share a term by chance.
const MIN_PRODUCTS = 5;
// A term implies those that this share of its products also have.
const MIN_SHARE = 0.6;

/** A Map from each term to those that it implies. The arguments are those of learnPriceEffects. */
export function learnImplications(examples, holders) {
    const implications = new Map();
    for (const [term, places] of holders) {
        if (places.length < MIN_PRODUCTS) continue;

        const counts = new Map();
        for (const at of places) {
            for (const other of examples[at].terms)
                counts.set(other, (counts.get(other) ?? 0) + 1);
        }
        implications.set(
            term,
            [...counts.keys()].filter(
                other =>
                    other !== term &&
                    counts.get(other) >= MIN_SHARE * places.length,
            ),
        );
    }
    return implications;
}
