import { statusText } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { namesText } from "../itemWording";

function purchaseText({ cost, currency }) {
    if (cost === 0) return "Added at no cost";
    return cost === null ? "Bought" : `Bought for ${moneyText(cost, currency)}`;
}

/**
 * `{icon, tone, title, fact}` for an event of rules/itemHistory. `platformNames` are where a listing
 * is up or a sale was made.
 */
export function eventWording(
    { type, listPrice, oldPrice, line },
    item,
    platformNames,
) {
    const money = cents => moneyText(cents, item.currency);
    const platforms = namesText(platformNames);

    switch (type) {
        case "bought":
            return {
                icon: "shopping-cart",
                tone: "neutral",
                title: purchaseText(item),
                fact: item.source,
            };
        case "listed":
            return {
                icon: "tag",
                tone: "info",
                title:
                    listPrice === null
                        ? "Listed"
                        : `Listed at ${money(listPrice)}`,
                fact: platforms,
            };
        case "repriced":
            return {
                icon: listPrice < oldPrice ? "trending-down" : "trending-up",
                tone: "info",
                title: `${listPrice < oldPrice ? "Dropped" : "Raised"} to ${money(listPrice)}`,
                fact: `From ${money(oldPrice)}`,
            };
        case "unsold":
            return {
                icon: "pause",
                tone: "caution",
                title: "Listing ended",
                fact: "Without a buyer",
            };
        case "sold":
            return {
                icon: "check",
                tone: "gain",
                title: `Sold for ${money(line.soldPrice)}`,
                fact: platforms,
            };
        case "returned":
            return {
                icon: "corner-up-left",
                tone: "caution",
                title: `Refunded ${money(line.refund)}`,
                fact: line.restock && "Restocked",
            };
        case "removed":
            return {
                icon: "log-out",
                tone: "neutral",
                title: "Removed from stock",
                fact: statusText(item),
            };
    }
}
