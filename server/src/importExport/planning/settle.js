// Works an order's labels, fees and refunds into its sales. What no sale takes is an expense, so
// the order's money always adds up.
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy, rising, sumOf } from "@tagworth/rules/lists";
import {
    costOf,
    isPaymentFor,
    paidFor,
    payoutOf,
    splitByPrice,
    sum,
    uncountedOf,
} from "../amounts.js";
import { orderKeyOf } from "../matching/entryKeys.js";
import { lessSoldBefore } from "../matching/runningCounts.js";
import { CANCELLED, REFUNDED } from "../reading/entries.js";
import { plainTitle } from "../titles.js";

const NO_RETURNS = [];

const refundsOn = ({ returns = NO_RETURNS }) =>
    sumOf(returns, each => each.refund);

/** Buyers often get the price back and not the shipping. */
export function isFullyRefunded(entry) {
    const refunds = refundsOn(entry);
    return (
        refunds > 0 &&
        (refunds === entry.fields.soldPrice || refunds >= paidFor(entry.fields))
    );
}

/**
 * Gives `items`, the entries that are items, with their final `fields` and their `returns`; and
 * `leftovers`, a Map from each adjustment's key to the cents of it that no sale or other record took.
 */
export function settle(entries) {
    const items = [];
    const leftovers = new Map();
    const adjustedOrders = new Set(
        entries
            .filter(entry => entry.adjustment || entry.refund || entry.reversed)
            .map(orderKeyOf),
    );
    const adjusted = [];
    for (const entry of entries.map(lessSoldBefore))
        (adjustedOrders.has(orderKeyOf(entry)) ? adjusted : items).push(entry);

    for (const order of groupBy(adjusted, orderKeyOf).values()) {
        const closed = order.filter(entry => entry.isClosed);
        const open = order.filter(entry => !entry.isClosed);
        for (const entry of [
            ...settleClosedOrder(closed, leftovers),
            ...settleOrder(open, leftovers),
        ])
            items.push(entry);
    }
    return { items, leftovers };
}

function settleOrder(entries, leftovers) {
    const items = entries
        .filter(entry => entry.fields)
        .map(entry => ({
            ...entry,
            statedFields: entry.statedFields ?? entry.fields,
            fields: { ...entry.fields },
            returns: [],
        }));
    // In a fixed order, so that a refund which fits two sales goes to the same one in every import.
    const sales = items
        .filter(entry => isSold(entry.fields) && entry.reversed !== CANCELLED)
        .sort((a, b) => rising(a.key, b.key));

    const adjustments = entries.filter(entry => entry.adjustment).sort(inTurn);
    for (const field of ["fees", "shipping"])
        takeOutIncluded(sales, adjustments, field);
    for (const entry of adjustments) {
        const { key, adjustment, countedBy } = entry;
        // A refund always goes to its sale, where it meets any return that counts it already.
        const goesToSales =
            sales.length > 0 && (adjustment.refund || !countedBy);
        leftovers.set(
            key,
            goesToSales
                ? costOf(adjustment) - take(sales, adjustment)
                : uncountedOf(entry),
        );
    }
    for (const sale of sales.filter(each => !isRefundItemised(each)))
        takeRefund([sale], { refund: refundInOwnRow(sale) });
    return items;
}

/** Whether other rows have given the refund that a sale's own row tells of. In a sheet, another amount is another refund. */
function isRefundItemised(sale) {
    if (sale.returns.length === 0) return false;
    return (
        Boolean(sale.order) || !sale.refund || sale.refund === refundsOn(sale)
    );
}

function refundInOwnRow({ refund, soldBefore, reversed, fields }) {
    if (refund) return Math.max(0, refund - (soldBefore?.refund ?? 0));
    return reversed === REFUNDED ? paidFor(fields) : 0;
}

/** A charge that a sale already includes must not count again as an adjustment. */
function takeOutIncluded(sales, adjustments, field) {
    const included = sales.map(sale => sale.included?.[field] ?? 0);
    const charged = sum(
        adjustments.map(({ adjustment }) =>
            adjustment.refund ? 0 : adjustment[field],
        ),
    );
    const twice = Math.min(sum(included), charged);
    if (twice <= 0) return;
    splitByPrice(twice, included).forEach(
        (cents, index) => (sales[index].fields[field] -= cents),
    );
}

/** Those imported earlier go first, so that a new one never moves them to another sale. */
function inTurn(a, b) {
    return (
        stageOf(a.adjustment) - stageOf(b.adjustment) ||
        (a.place ?? 0) - (b.place ?? 0) ||
        rising(`${a.adjustment.date} ${a.key}`, `${b.adjustment.date} ${b.key}`)
    );
}

/** Each needs the one before it in place: selling fees, other charges, credits, refunds, return postage. */
function stageOf(adjustment) {
    if (adjustment.isSellingFee) return 0;
    if (adjustment.returnPostage) return 4;
    if (adjustment.refund) return 3;
    return costOf(adjustment) < 0 ? 2 : 1;
}

/** Returns the cents that the sales took. */
function take(sales, adjustment) {
    if (adjustment.refund)
        return (
            takeRefund(sales, adjustment) + takeReturnPostage(sales, adjustment)
        );
    if (adjustment.shipping)
        return spread(sales, "shipping", shippingIn(adjustment, sales));
    // An ad fee alone must not pass for all the fees of a sale whose report had none.
    const hasFees = sales.every(({ fields }) => "fees" in fields);
    if (adjustment.fees && (hasFees || adjustment.isSellingFee))
        return spread(sales, "fees", adjustment.fees);
    return takeReturnPostage(sales, adjustment);
}

/** An adjustment without a date is from before 1.2, when a credit that was too large left the shipping at 0. */
function shippingIn({ shipping, date }, sales) {
    return date
        ? shipping
        : Math.max(shipping, -sum(sales.map(sale => sale.fields.shipping)));
}

function takeReturnPostage(sales, { returnPostage }) {
    const [saleReturn] = sales.flatMap(sale => sale.returns);
    if (!saleReturn || !(returnPostage > 0)) return 0;
    saleReturn.returnPostage += returnPostage;
    return returnPostage;
}

function spread(sales, field, cents) {
    const shares = splitByPrice(
        cents,
        sales.map(sale => sale.fields.soldPrice),
    );
    const totals = sales.map(({ fields }, index) =>
        sum([fields[field], shares[index]]),
    );
    if (totals.some(total => total < 0)) return 0;
    sales.forEach(({ fields }, index) => (fields[field] = totals[index]));
    return cents;
}

function takeRefund(sales, { refund, fees = 0, title, date }) {
    const refunded = salesRefunded(sales, refund, title);
    if (refund === 0 || refunded.length === 0) return 0;

    const payments = refunded.map(
        sale => paidFor(sale.fields) - refundsOn(sale),
    );
    const prices = refunded.map(sale => sale.fields.soldPrice);
    const refunds = splitByPrice(
        refund,
        refund === sum(prices) ? prices : payments,
    );
    const credits = splitByPrice(
        Math.max(0, -fees),
        refunded.map(sale => sale.fields.fees),
    );

    return sum(
        refunded.map(({ fields, returns }, index) => {
            const feesKept =
                (fields.fees ?? 0) - sumOf(returns, each => each.feesRefunded);
            const saleReturn = {
                date: date > fields.soldDate ? date : fields.soldDate,
                refund: Math.min(refunds[index], payments[index]),
                feesRefunded: Math.min(credits[index], feesKept),
                returnPostage: 0,
            };
            returns.push(saleReturn);
            return saleReturn.refund - saleReturn.feesRefunded;
        }),
    );
}

/** The sales that a refund names or pays back exactly, or else all that have something left to refund. */
function salesRefunded(sales, refund, title) {
    const open = sales.filter(sale => refundsOn(sale) < paidFor(sale.fields));
    const named = open.filter(
        ({ fields }) => title && plainTitle(fields.title) === plainTitle(title),
    );
    const likely = named.length > 0 ? named : open;
    const exact = likely.find(
        sale => !isFullyRefunded(sale) && isPaymentFor(sale.fields, refund),
    );
    return exact ? [exact] : likely;
}

/**
 * Before there were returns, a refund erased its sale or lowered its price, and that stands. What
 * an erased order lost in fees and postage was recorded nowhere, so it is left over.
 */
function settleClosedOrder(entries, leftovers) {
    const sales = entries.filter(entry => entry.fields);
    const adjustments = entries.filter(entry => entry.adjustment);
    const refunds = adjustments.filter(({ adjustment }) => adjustment.refund);
    if (
        refunds.length > 0 &&
        sumOf(refunds, each => each.adjustment.refund) >=
            sumOf(sales, sale => sale.fields.soldPrice)
    ) {
        const [firstKey] = refunds.map(({ key }) => key).sort();
        leftovers.set(
            firstKey,
            sumOf(adjustments, each => costOf(each.adjustment)) -
                sumOf(sales, sale => payoutOf(sale.fields)),
        );
    }
    return sales;
}
