// What a short title or a listing leaves unsaid, going by the other `products` that were found for it.
import { groupBy } from "@tagworth/rules/lists";
import { isTerse } from "./compare.js";
import { listedBrand, listedKind } from "./lexicon.js";

const saying = (wantedTerms, products) =>
    products.filter(({ terms }) =>
        wantedTerms.every(term => terms.includes(term)),
    );

/** The commonest kind among listings with the rest of the title: for "Nikon Z6 lens", a camera. */
export function usualKindOf(wanted, products) {
    const knownBy = listedKind(wanted.kind)?.knownBy;
    // A game's name is more often on the consoles that came with it.
    if (!knownBy || knownBy === "title" || !isTerse(wanted)) return null;

    const rest = wanted.terms.filter(term => !wanted.kinds.includes(term));
    const stating = saying(rest, products).filter(({ kind }) => kind);
    const [commonest] = [...groupBy(stating, ({ kind }) => kind).values()].sort(
        (a, b) => b.length - a.length,
    );
    return commonest?.[0].kind ?? null;
}

/** The part that every listing of the title sells, which may be the product itself: an "MXR Phase 90" is a pedal. */
export function unsaidPartOf(wanted, products) {
    const isLine = wanted.brands.some(brand => listedBrand(brand).maker);
    if (wanted.kind || wanted.parts.length > 0 || isLine) return null;

    const listings = saying(wanted.terms, products);
    const isSoldByAll = part =>
        listings.every(
            ({ parts, madeFor, forms }) =>
                parts.includes(part) && madeFor.length + forms.length === 0,
        );
    return listings[0]?.parts.find(isSoldByAll) ?? null;
}
