import { BLANK_ITEM } from "@tagworth/rules/items";

const THE_SALE = ["status", "soldPrice", "soldDate", "platform"];
const SALE_AMOUNTS = ["fees", "shipping", "shippingCharged"];

/**
 * What an entry changes on its item. `previous` is what the same row said when last imported:
 * only what differs from that is news. `kept` names the news that would overwrite the seller.
 */
export function mergeInto(item, { origin, fields, exportedId }, previous = {}) {
    const isSold = item.status === "sold";
    const saysSold = fields.status === "sold";
    const wasUndone =
        previous.status === "sold" ||
        (exportedId === item.id && "soldPrice" in item.editedAt);
    const becomesSold = saysSold && !isSold && !wasUndone;
    // The seller noted all that the buyer paid, so adding the shipping would count it twice.
    const priceHoldsShipping =
        item.soldPrice === fields.soldPrice + fields.shippingCharged &&
        !mayOverwrite(item, "soldPrice", origin);

    const changes = {};
    const kept = [];
    for (const [field, value] of Object.entries(fields)) {
        if (value === item[field]) continue;
        if (field === "shippingCharged" && priceHoldsShipping) continue;
        const isAmount = SALE_AMOUNTS.includes(field);
        const isOfSale = isAmount || THE_SALE.includes(field);

        if (becomesSold && isOfSale && !(isAmount && item[field] > 0)) {
            changes[field] = value;
        } else if (
            value === previous[field] ||
            (isOfSale && saysSold !== isSold && !becomesSold)
        ) {
            continue;
        } else if (mayOverwrite(item, field, origin)) {
            changes[field] = value;
        } else if (field !== "title") {
            kept.push(field);
        }
    }
    return { changes, kept };
}

/** A file may fill a blank, replace an estimate, or correct what its own source said before. */
function mayOverwrite(item, field, origin) {
    if (field === "title") return false;
    const held = item[field];
    const isUntouched =
        held === (BLANK_ITEM[field] ?? null) && !(field in item.editedAt);
    return (
        isUntouched ||
        item.imports.some(
            earlier =>
                earlier.estimates?.[field] === held ||
                (earlier.origin === origin && earlier.fields[field] === held),
        )
    );
}
