import { SHEET_FIELDS } from "@tagworth/rules/books";
import { dayText } from "@tagworth/rules/dates";
import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { factsText, unbroken } from "../../Components/wording";

const AMOUNTS = {
    cost: "Cost",
    listPrice: "List price",
    fees: "Fees",
    shipping: "Shipping",
    shippingCharged: "Buyer's shipping",
};
const DATES = { purchaseDate: "Bought", listedDate: "Listed" };

/** "Sold for $40.00 · Mar 4, 2026 · eBay" */
export function outcomeText(
    { status, soldPrice, soldDate, platform },
    currency,
) {
    const outcome =
        soldPrice === undefined
            ? STATUS_NAMES[status]
            : `Sold for ${moneyText(soldPrice, currency)}`;
    return factsText([outcome, soldDate && dayText(soldDate), platform]);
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
    return factsText([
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
