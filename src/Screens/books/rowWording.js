import { SHEET_FIELDS } from "@tagworth/rules/books";
import { dayText } from "@tagworth/rules/dates";
import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";

const AMOUNTS = {
    cost: "Cost",
    listPrice: "List price",
    fees: "Fees",
    shipping: "Shipping",
    shippingCharged: "Buyer's shipping",
};
const DATES = { purchaseDate: "Bought", listedDate: "Listed" };

const joined = phrases => phrases.filter(Boolean).join(" · ");
const unbroken = phrase => phrase.replaceAll(" ", "\u00a0");

/** "Sold for $40.00 · Mar 4, 2026 · eBay" */
export function outcomeText(
    { status, soldPrice, soldDate, platform },
    currency,
) {
    const outcome =
        soldPrice === undefined
            ? STATUS_NAMES[status]
            : `Sold for ${moneyText(soldPrice, currency)}`;
    return joined([outcome, soldDate && dayText(soldDate), platform]);
}

/** "Cost $5.00 · Fees $6.50 · Bought Jan 5, 2026". A new item's zeros are not worth a mention. */
export function detailText({ action, changes }, currency) {
    const isWorthShowing = field =>
        field in changes &&
        (changes[field] !== 0 || field === "cost" || action === "update");
    const phrases = (labels, textOf) =>
        Object.keys(labels)
            .filter(isWorthShowing)
            .map(field =>
                unbroken(`${labels[field]} ${textOf(changes[field])}`),
            );
    return joined([
        ...phrases(AMOUNTS, cents => moneyText(cents, currency)),
        ...phrases(DATES, dayText),
        changes.source,
        changes.category,
        changes.notes && "With notes",
    ]);
}

export function keptText(kept) {
    return `Keeps what you have for ${kept.map(field => SHEET_FIELDS[field].toLowerCase()).join(", ")}.`;
}
