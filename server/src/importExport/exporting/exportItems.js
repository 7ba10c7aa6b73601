import { itemProfit } from "@tagworth/rules/itemFigures";
import { ITEMS } from "@tagworth/rules/items";
import { returnsByItem, salesOfItem } from "@tagworth/rules/ledger";
import { omit, pick, sumOf } from "@tagworth/rules/lists";
import { decimalText } from "@tagworth/rules/money";
import { RETURNS } from "@tagworth/rules/returns";
import { listPlatforms } from "../../platforms/store.js";
import { listRecords } from "../../records/store.js";
import { guardFormula } from "../formulas.js";
import { tagworth } from "../layouts/tagworth.js";
import { listingsOf, platformsText } from "../platformNames.js";
import { amount } from "../reading/columns.js";
import { furtherRowsText, spreadsheetText } from "./spreadsheet.js";

// Few enough that writing them holds up other requests for about a hundredth of a second.
const ITEMS_PER_PAGE = 500;

// New columns go at the end, so that formulas which point into an export keep working.
const LATER_COLUMNS = [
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
    refunded: amount("refunded"),
    ...pick(tagworth.columns, LATER_COLUMNS),
});

/** Every item, or one year's sales, as pages of CSV text. A page is read only when it is wanted. */
export async function exportItems(db, userId, year) {
    const platforms = await listPlatforms(db, userId);
    const platformNames = new Map(platforms.map(({ id, name }) => [id, name]));
    const pages = await db.rows(
        `select string_agg(id::text, ' ') as ids
         from (select id, (row_number() over (order by created_at, revision) - 1) / $2 as page
               from items where user_id = $1 and deleted_at is null) numbered
         group by page order by page`,
        [userId, ITEMS_PER_PAGE],
    );

    async function* pagesOfText() {
        yield spreadsheetText([COLUMNS.map(([, column]) => column.names[0])]);
        for (const page of pages) {
            const ids = page.ids.split(" ");
            const items = await listRecords(db, ITEMS, userId, { id: ids });
            const returnsOf = returnsByItem(
                await listRecords(db, RETURNS, userId, { itemId: ids }),
            );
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
        profit: itemProfit(item),
        refunded:
            sumOf(itemReturns, ({ saleId, refund }) =>
                saleId === item.saleId ? refund : 0,
            ) || null,
    };
    return COLUMNS.map(([field, { kind }]) => {
        const value = worked[field] ?? item[field] ?? null;
        if (value === null) return "";
        return kind === "amount" ? decimalText(value) : guardFormula(value);
    });
}
