// Labels, ad fees and refunds can come in a later report than their sale, or an earlier one.
import { groupBy } from "@tagworth/rules/lists";
import { splitByPrice, sum } from "./amounts.js";
import { plainTitle } from "./titles.js";

/** An entry without an order is an order of its own. */
export const orderKeyOf = ({ origin, order, key }) =>
    order ? `${origin} ${order}` : key;

/** A file's entries joined with all that earlier files said of the same rows and orders. */
export function withEarlierEntries(entries, earlier) {
    const unseen = new Map(earlier.map(entry => [entry.key, entry]));
    const lineOfOrder = new Map(
        entries.map(entry => [orderKeyOf(entry), entry.line]),
    );

    const joined = withEarlierKeys(entries, earlier).map(entry => {
        const known = unseen.get(entry.key);
        unseen.delete(entry.key);
        return known?.fields ? join(known, entry) : entry;
    });
    const recalled = [...unseen.values()]
        .filter(entry => lineOfOrder.has(orderKeyOf(entry)))
        .map(entry => ({ ...entry, line: lineOfOrder.get(orderKeyOf(entry)) }));
    return [...joined, ...recalled];
}

/** Two reports can word a sale's title differently. Its order and price still say which it is. */
function withEarlierKeys(entries, earlier) {
    const keysOf = list => new Set(list.map(entry => entry.key));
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
    const [weaker, stronger] = entry.isProvisional
        ? [entry, known]
        : [known, entry];
    return {
        ...known,
        ...entry,
        fields: { ...weaker.fields, ...stronger.fields },
        // An older report still shows the sale as standing.
        reversed: known.reversed ?? entry.reversed,
    };
}

/** The entries that are items, with their orders' adjustments worked in. */
export function settle(entries) {
    return [...groupBy(entries, orderKeyOf).values()].flatMap(settleOrder);
}

function settleOrder(entries) {
    const adjustments = entries.flatMap(entry => entry.adjustment ?? []);
    if (adjustments.length === 0) return entries;

    const sales = entries
        .filter(entry => entry.fields)
        .map(entry => ({ ...entry, fields: { ...entry.fields } }));
    const charges = adjustments.filter(({ refund }) => !refund);
    for (const field of ["shipping", "fees"]) {
        spread(sales, field, sum(charges.map(charge => charge[field])));
    }
    adjustments
        .filter(({ refund }) => refund)
        .sort((a, b) => b.refund - a.refund)
        .forEach(refund => applyRefund(sales, refund));
    return sales;
}

/** A refund of the price, or of all that was paid, reverses a sale. Any other lowers its income. */
function applyRefund(sales, { refund, fees, title }) {
    const named = sales.filter(
        ({ fields }) => title && plainTitle(fields.title) === plainTitle(title),
    );
    const standing = (named.length > 0 ? named : sales).filter(
        sale => !sale.reversed,
    );
    const paidExactly = standing.find(
        ({ fields: { soldPrice, shippingCharged = 0 } }) =>
            [soldPrice, soldPrice + shippingCharged].includes(refund),
    );
    const totalOf = field => sum(standing.map(sale => sale.fields[field]));
    const price = totalOf("soldPrice");

    if (paidExactly) {
        paidExactly.reversed = "Refunded";
    } else if (
        refund === price ||
        refund >= price + totalOf("shippingCharged")
    ) {
        standing.forEach(sale => (sale.reversed = "Refunded"));
    } else {
        spread(standing, "fees", fees);
        spread(standing, "shippingCharged", -Math.max(0, refund - price));
        spread(standing, "soldPrice", -refund);
    }
}

function spread(sales, field, cents) {
    const shares = splitByPrice(
        cents,
        sales.map(sale => sale.fields.soldPrice),
    );
    sales.forEach(({ fields }, index) => {
        // An ad fee alone must not pass for all the fees of a sale whose report had none.
        if (
            shares[index] === 0 ||
            (field === "fees" && fields.fees === undefined)
        )
            return;
        fields[field] = Math.max(0, (fields[field] ?? 0) + shares[index]);
    });
}
