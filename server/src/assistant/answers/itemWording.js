import { dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { sentences } from "./wording.js";

/** "sold for $40.00 on eBay on Jan 4". */
export function standingText(item, { platforms, currency, today }) {
    const platform = platforms.find(({ id }) => id === item.platformId);
    const placed = (what, price, date) =>
        sentences(
            `${what} ${moneyText(price, currency)}`,
            platform && `on ${platform.name}`,
            date && `on ${dayText(date, today)}`,
        );

    if (item.status === "sold")
        return placed("sold for", item.soldPrice, item.soldDate);
    if (item.status === "listed")
        return placed("in stock, listed at", item.listPrice, item.listedDate);
    return item.status === "sourced"
        ? "in stock, not listed yet"
        : "in stock, marked unsold";
}

export function purchaseText(
    { cost, source, purchaseDate },
    { currency, today },
) {
    return sentences(
        cost === null
            ? "Bought at an unknown cost"
            : `Bought for ${moneyText(cost, currency)}`,
        source && `from ${source}`,
        purchaseDate && `on ${dayText(purchaseDate, today)}`,
    );
}

export const storyText = (item, summary) =>
    `${purchaseText(item, summary)}; ${standingText(item, summary)}`;

export function briefText(
    { cost, listPrice, soldPrice, soldDate },
    { currency, today },
) {
    const price = soldDate
        ? `Sold ${dayText(soldDate, today)} for ${moneyText(soldPrice, currency)}`
        : listPrice !== null && `List price ${moneyText(listPrice, currency)}`;
    return [cost !== null && `Cost ${moneyText(cost, currency)}`, price]
        .filter(Boolean)
        .join(" · ");
}
