import { scanFigures } from "@tagworth/rules/compFigures";
import { NOTHING_SEEN } from "../recognition/answer.js";
import { recogniseDigits } from "./barcodeScan.js";
import { priceItem } from "./price.js";

const UNPRICED = { comps: [], unlistedCounts: null, doubt: null, choices: [] };

/**
 * Says what an item is, from a typed `title`, `photos` or a `barcode`, and what it has sold for within a
 * {@link import("./price.js").Scope}. The result's `title` is null when it was not recognised.
 * `correctedTitle(barcode)` looks up an account's own title for a barcode.
 */
export async function appraise(
    { db, recogniser },
    { photos, title, barcode, correctedTitle, ...given },
) {
    const scope = { deep: false, condition: "any", ...given };
    const item = title
        ? { ...NOTHING_SEEN, title, titleSource: "typed" }
        : await recognise(
              { db, recogniser },
              { photos, barcode, correctedTitle },
          );
    const result = {
        ...UNPRICED,
        ...item,
        appraisedOn: scope.today,
        ...(item.title && (await price(db, item, scope))),
    };
    return { ...result, ...scanFigures({ ...result, deep: scope.deep }) };
}

async function recognise(
    { db, recogniser },
    { photos, barcode, correctedTitle },
) {
    const seen = await (photos.length > 0
        ? recogniser.recognise({ photos, correctedTitle })
        : recogniseDigits(db, barcode, correctedTitle));
    if (seen.barcode && (await correctedTitle?.(seen.barcode)))
        return { ...seen, titleSource: "remembered" };
    return {
        ...seen,
        titleSource: seen.isCertain ? "recognised" : "uncertain",
    };
}

async function price(db, item, scope) {
    const priced = await priceItem(db, item, scope);
    const category = item.category ?? priced.category;
    const offered = item.candidates.map(title => ({ title, label: title }));
    const choices = offered.length > 0 ? offered : priced.choices;

    if (priced.comps.length > 0) return { ...priced, category, choices };
    // Choices come with prices, which a scan without sales has not paid for.
    if (item.titleSource !== "uncertain")
        return { ...priced, category, choices: [] };
    return { title: null, suggestedTitle: item.suggestedTitle ?? item.title };
}
