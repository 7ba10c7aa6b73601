import {
    compFigures,
    compWindow,
    scanFigures,
} from "@tagworth/rules/compFigures";
import { parseBarcode } from "../catalogue/barcodes.js";
import { readListing } from "../catalogue/listing.js";
import { findLookAlikeSales } from "../comps/lookAlikeSales.js";
import { findComps } from "../comps/lookup.js";

const CONDITION_NAMES = { new: "New", used: "Used", broken: "Not working" };

/**
 * Which sales may price an item.
 *
 * @typedef {object} Scope
 * @property {string} currency
 * @property {string} today
 * @property {boolean} deep
 * @property {"used" | "new" | "any"} condition
 * @property {(title: string) => Promise<object[]>} [ownSales] An account's sales that may match.
 */

/**
 * The sales that price an item, as `{ category, comps, unlistedCounts, doubt, choices, appraisedOn }`.
 * An uncertain title gets only similar sales. `lookAlikes` are the titles of listings
 * whose pictures resemble the item's photo.
 */
export async function priceItem(db, item, scope) {
    const { title, barcode, titleSource, lookAlikes = [] } = item;
    const found = await findComps(db, {
        ...scope,
        title,
        // A corrected title turns the photo's barcode down, though it can be a barcode itself.
        barcode: titleSource === "recognised" ? barcode : parseBarcode(title),
        ownSales: await scope.ownSales?.(title),
    });
    if (titleSource !== "uncertain" && found.saleCounts.same > 0)
        return listed(found, scope);

    const byPhoto = await salesThatLookAlike(db, lookAlikes, scope);
    return listed(byPhoto ? { ...found, ...byPhoto } : asSimilar(found), scope);
}

/** The look-alikes' sales in the scope's condition or, failing that, in any. Null if none sold. */
async function salesThatLookAlike(db, lookAlikes, scope, doubt = "photo") {
    if (lookAlikes.length === 0) return null;

    const comps = await findLookAlikeSales(db, lookAlikes, scope);
    if (comps.length > 0)
        return { comps, saleCounts: { same: 0, similar: comps.length }, doubt };
    if (scope.condition === "any") return null;
    return salesThatLookAlike(
        db,
        lookAlikes,
        { ...scope, condition: "any" },
        "condition",
    );
}

/** Each `{ title, label }` with the median and the number of sales that choosing it would give. */
export function priceChoices(db, choices, scope) {
    return Promise.all(
        choices.map(async ({ title, label }) => {
            const priced = await priceItem(db, { title }, scope);
            const figures = scanFigures({ ...priced, deep: scope.deep });
            const { compMedian: median, saleCount } = figures;
            return { title, label, median, saleCount };
        }),
    );
}

function asSimilar(found) {
    const { same, similar } = found.saleCounts;
    if (same === 0) return found;
    return {
        ...found,
        comps: found.comps
            .filter(comp => comp.match === "same")
            .map(comp => ({ ...comp, match: "similar" })),
        saleCounts: { ...found.saleCounts, same: 0, similar: same + similar },
        doubt: "unsure",
    };
}

/** Lists similar sales only where the comps are too few, and counts the sales that it does not list. */
function listed({ comps, saleCounts, ...found }, { today, deep }) {
    const matching = (sales, match) =>
        sales.filter(sale => sale.match === match);
    const shown =
        compFigures(comps, today).confidence === "high"
            ? matching(comps, "same")
            : comps.slice(0, compWindow(deep).limit);
    const unlisted = match => saleCounts[match] - matching(shown, match).length;

    return {
        category: found.category,
        comps: shown.map(withCondition),
        unlistedCounts: {
            same: unlisted("same"),
            similar: unlisted("similar"),
            isPartial: Boolean(saleCounts.isPartial),
        },
        doubt: found.doubt,
        choices: found.choices,
        appraisedOn: today,
    };
}

/** Many sellers give the condition only in the title. */
function withCondition(sale) {
    if (sale.condition) return sale;
    const { condition } = readListing(sale.title);
    return { ...sale, condition: CONDITION_NAMES[condition] ?? null };
}
