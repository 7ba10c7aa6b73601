import { targetsIn } from "@tagworth/rules/account";
import { inCurrency } from "@tagworth/rules/analytics";
import { ITEMS } from "@tagworth/rules/items";
import { ledgerLines, returnsByItem } from "@tagworth/rules/ledger";
import { omit } from "@tagworth/rules/lists";
import { platformsIn } from "@tagworth/rules/platforms";
import { acquiredOn } from "@tagworth/rules/stock";
import { readBooks } from "../bookkeeping/store.js";
import { listGoals } from "../goals/store.js";
import { listItemFields } from "../items/store.js";

const UNSEEN_FIELDS = [
    "notes",
    "photoId",
    "scanId",
    "scanVerdict",
    "haulId",
    "orderId",
    "endedSales",
    "stockStatus",
    "returnVersions",
    "priceChecks",
];
const ITEM_FIELDS = [
    "id",
    "createdAt",
    ...Object.keys(omit(ITEMS.fields, UNSEEN_FIELDS)),
];

/**
 * All that an answerer may know: the account's `Books` in its present currency, with their ledger
 * `lines` and the account's targets.
 */
export function summaryOf(books, user, today) {
    const { currency, returns } = books;
    const [items, expenses] = [books.items, books.expenses].map(records =>
        inCurrency(records, currency),
    );

    // Only an import leaves a purchase undated.
    const returnsOf = returnsByItem(returns);
    for (const item of items.filter(each => each.purchaseDate === null))
        item.presumedPurchaseDate = acquiredOn(item, returnsOf(item));

    return {
        ...books,
        today,
        items,
        expenses,
        lines: ledgerLines({ items, returns }),
        platforms: platformsIn(books.platforms, currency),
        otherCurrencyCount:
            books.items.length +
            books.expenses.length -
            items.length -
            expenses.length,
        roiTargetPct: user.roiTargetPct,
        minProfit: targetsIn(user, currency).minProfit,
        defaultPlatformId: user.defaultPlatformId,
    };
}

export async function readSummary(db, user, today) {
    const books = await readBooks(db, user, tx =>
        listItemFields(tx, user.id, ITEM_FIELDS),
    );
    const goals = await listGoals(db, user.id);
    return summaryOf({ ...books, goals }, user, today);
}
