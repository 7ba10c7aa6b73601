import { itemProfit } from "@tagworth/rules/itemFigures";
import { returnsByItem, salesOfItem } from "@tagworth/rules/ledger";
import { omit, pick, sumOf } from "@tagworth/rules/lists";
import { decimalText } from "@tagworth/rules/money";
import { listPlatforms } from "../../platforms/store.js";
import { guardFormula } from "../formulas.js";
import { tagworth } from "../layouts/tagworth.js";
import { listingsOf, platformsText } from "../platformNames.js";
import { amount } from "../reading/columns.js";
import { pagesOfItems } from "./pages.js";
import { furtherRowsText, spreadsheetText } from "./spreadsheet.js";

// New columns go at the end, so that formulas which point into an export keep working.
const LATER_COLUMNS = [
    "refund",
    "removedDate",
    "removalReason",
    "updatedAt",
    "bin",
    "sku",
    "listings",
];
const COLUMNS = Object.entries({
    ...omit(tagworth.columns, LATER_COLUMNS),
    profit: amount("profit"),
    ...pick(tagworth.columns, LATER_COLUMNS),
});

/** Every item, or one year's sales, as pages of CSV text. A page is read only when it is wanted. */
export async function exportItems(db, userId, year) {
    const platforms = await listPlatforms(db, userId);
    const platformNames = new Map(platforms.map(({ id, name }) => [id, name]));
    const pages = await pagesOfItems(db, userId);

    async function* pagesOfText() {
        yield spreadsheetText([COLUMNS.map(([, column]) => column.names[0])]);
        for (const readPage of pages) {
            const { items, returns } = await readPage();
            const returnsOf = returnsByItem(returns);
            const chosen = year
                ? items
                      .flatMap(item => salesOfItem(item, returnsOf(item)))
                      .filter(sale => sale.soldDate.startsWith(year))
                : items;
            yield furtherRowsText(
                chosen.map(item => rowOf(item, returnsOf(item), platformNames)),
            );
        }
    }
    return pagesOfText();
}

function rowOf(item, itemReturns, platformNames) {
    const worked = {
        platform: platformNames.get(item.platformId),
        listings: platformsText(listingsOf(item, platformNames)),
        updatedAt: item.updatedAt.toISOString(),
        profit: itemProfit(item),
        refund:
            sumOf(itemReturns, ({ saleId, refund }) =>
                saleId === item.saleId ? refund : 0,
            ) || null,
    };
    return COLUMNS.map(([field, { kind }]) => {
        const value = worked[field] ?? item[field] ?? null;
        if (value === null || value === "") return null;
        return kind === "amount" ? decimalText(value) : guardFormula(value);
    });
}
