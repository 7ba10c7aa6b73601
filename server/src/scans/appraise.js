import { compFigures } from "@tagworth/rules/compFigures";
import { findComps } from "../comps/lookup.js";
import { NOTHING_SEEN } from "../recognition/answer.js";

/**
 * Says what an item is, from `photos` or a typed `title`, and what it has sold for.
 * The result's `title` is null when the item was not recognised.
 *
 * An account adds what it knows through two lookups: `correctedTitle(barcode)` and
 * `ownSales(title)`, its sales that may be of the same product.
 */
export async function appraise(
    { db, recogniser },
    { photos, title, currency, today, deep = false, ownSales, correctedTitle },
) {
    const item = title
        ? { ...NOTHING_SEEN, title }
        : await recogniser.recognise({ photos, correctedTitle });
    const unpriced = { ...item, comps: [], ...compFigures([], today) };
    if (!item.title) return unpriced;

    // The store's sales under a corrected barcode are of the product that the user turned down.
    const isCorrected = item.barcode && (await correctedTitle?.(item.barcode));
    const { category, comps } = await findComps(db, {
        title: item.title,
        isGuess: item.isGuess,
        barcode: isCorrected ? null : item.barcode,
        currency,
        today,
        deep,
        ownSales: await ownSales?.(item.title),
    });
    // A guess that can't be priced is not worth a scan, so it is only offered.
    if (item.isGuess && comps.length === 0) {
        const candidates = [item.title, ...item.candidates];
        return { ...unpriced, title: null, isGuess: false, candidates };
    }
    return {
        ...item,
        category: item.category ?? category,
        comps,
        ...compFigures(comps, today),
    };
}
