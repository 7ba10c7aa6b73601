import { CONSOLE } from "./gameSystems.js";
import { listedBrand, listedKind } from "./lexicon.js";

/**
 * Whether a title stops short of naming a product: "dress", "Nike", "Canon film camera".
 * `brandWords` are those of its names that the store knows as a brand.
 */
export function isVague(product, brandWords, { impliedBy }) {
    const { terms, brands, kind, kinds, models, variants, editions } = product;
    const knownBy = listedKind(kind)?.knownBy;
    // "Men in Black" is made of words that would only describe a shirt.
    if (knownBy === "title")
        return terms.every(
            term => brands.includes(term.split(".")[0]) || kinds.includes(term),
        );
    if (models.length + variants.length + editions.length > 0) return false;

    const names = product.names.filter(name => !brandWords.includes(name));
    const hasBrand =
        brands.length + brandWords.length > 0 ||
        names.flatMap(impliedBy).some(listedBrand);
    if (!hasBrand) return names.length < (kind ? 2 : 1);

    const isSystem =
        kind === CONSOLE &&
        brands.some(brand => listedBrand(brand).isGameSystem);
    return names.length === 0 && knownBy !== "brand" && !isSystem;
}

/** One word could mean many things, unless only one console has that name. */
export function isLoneWord({ terms }) {
    const brand = listedBrand(terms[0]);
    const isOneConsole = brand?.isGameSystem && !brand.isFamily;
    return terms.length === 1 && !isOneConsole;
}
