// Labels, ad fees and refunds can come in a later report than their sale, or an earlier one.
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { bySoldDate } from "../reading/entries.js";
import { byKey, keysOf, orderKeyOf } from "./entryKeys.js";

/** A file's entries joined with all that earlier files said of the same rows and orders. */
export function withEarlierEntries(entries, earlier) {
    if (earlier.length === 0) return entries;
    const unseen = byKey(earlier);
    const orders = groupBy(
        earlier.filter(entry => entry.adjustment),
        orderKeyOf,
    );
    const lineOfOrder = new Map(
        entries.map(entry => [orderKeyOf(entry), entry.line]),
    );

    const joined = withEarlierKeys(entries, earlier).map(entry => {
        const known = unseen.get(entry.key);
        unseen.delete(entry.key);
        if (known) return join(known, entry);
        return entry.adjustment
            ? { ...entry, place: orders.get(orderKeyOf(entry))?.length }
            : entry;
    });
    const recalled = [...unseen.values()]
        .filter(entry => lineOfOrder.has(orderKeyOf(entry)))
        .map(entry => ({ ...entry, line: lineOfOrder.get(orderKeyOf(entry)) }));
    return [...joined, ...recalled];
}

/** The sales that sheets gave before, and that none of `entries` is known as, earliest first. */
export function otherSheetSales(entries, { earlier, items }) {
    const fileKeys = keysOf(entries);
    const prices = new Map(items.map(item => [item.id, item.soldPrice]));
    const sales = earlier.filter(
        ({ origin, fields }) =>
            origin === entries[0].origin && fields && isSold(fields),
    );
    // A corrected row is remembered both as it was and as it is.
    const isCurrent = ({ itemId, fields }) =>
        fields.soldPrice === prices.get(itemId);
    return [...groupBy(sales, sale => sale.saleId ?? sale.itemId).values()]
        .filter(versions => !versions.some(({ key }) => fileKeys.has(key)))
        .map(versions => versions.find(isCurrent) ?? versions[0])
        .sort(bySoldDate);
}

/** Two reports can word a sale's title differently. Its order and price still say which it is. */
function withEarlierKeys(entries, earlier) {
    const [fileKeys, earlierKeys] = [keysOf(entries), keysOf(earlier)];
    const saleOf = entry => `${orderKeyOf(entry)} ${entry.fields.soldPrice}`;
    const unmatched = groupBy(
        earlier.filter(entry => entry.fields && !fileKeys.has(entry.key)),
        saleOf,
    );

    return entries.map(entry => {
        if (!entry.fields || earlierKeys.has(entry.key)) return entry;
        const sameSale = unmatched.get(saleOf(entry))?.pop();
        return sameSale ? { ...entry, key: sameSale.key } : entry;
    });
}

function join(known, entry) {
    if (!entry.fields) return { ...known, ...entry };
    const [weaker, stronger] = knowsLess(entry, known)
        ? [entry, known]
        : [known, entry];
    return {
        ...known,
        ...entry,
        fields: { ...weaker.fields, ...stronger.fields },
        included: stronger.included,
        // An older report still shows the sale as standing.
        reversed: known.reversed ?? entry.reversed,
    };
}

/** A report that lists an order's charges one by one beats one that sums them up. */
function knowsLess(entry, known) {
    const isItemised = "fees" in known.fields && !known.included;
    return entry.isProvisional || (entry.included && isItemised);
}
