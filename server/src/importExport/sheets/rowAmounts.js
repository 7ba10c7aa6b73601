import { splitCents } from "@tagworth/rules/split";
import { paidFor, payoutOf, sum } from "../amounts.js";

/** Any one of these gives a sale its price. */
export const PRICE_FIELDS = ["soldPrice", "soldTotal", "paidTotal", "payout"];

const payout = amounts => payoutOf(amounts) - sum([amounts.refund]);
const profit = amounts => payout(amounts) - sum([amounts.cost]);
const sumOfFields =
    (...fields) =>
    amounts =>
        sum(fields.map(field => amounts[field]));

/** What sellers mean by each kind of worked-out column. The one that checks the most comes first. */
export const TOTAL_FORMULAS = {
    profit: [profit],
    payout: [
        payout,
        amounts => payout(amounts) + sum([amounts.shipping]),
        // A seller who collects the tax is paid it too.
        amounts => payout(amounts) + sum([amounts.shipping, amounts.tax]),
        profit,
    ],
    total: [
        paidFor,
        sumOfFields("soldPrice", "shippingCharged", "tax"),
        sumOfFields("soldPrice"),
        sumOfFields("listPrice"),
        sumOfFields("cost"),
        sumOfFields("cost", "costLeft"),
        sumOfFields("purchasePrice"),
        sumOfFields("cost", "fees", "shipping"),
        sumOfFields("cost", "shipping"),
        sumOfFields("fees", "shipping"),
        amounts => sum([amounts.soldPrice]) - sum([amounts.cost]),
        payout,
        profit,
    ],
};

/** Whether a row's `field` can be checked. Until an item sells, its profit is only a formula's leftover. */
export function isCheckable(row, amounts, field) {
    if (row[field] === null) return false;
    return Boolean(field === "total" ? row.total : amounts.soldPrice);
}

export const unitsIn = row =>
    Math.abs(row.quantitySold || row.quantity || row.quantityLeft || 1);

/** Square and other tills write a refund as the sale of a negative quantity. */
export const hasUnitsBack = row => (row.quantitySold ?? row.quantity) < 0;

/** How many units a row has besides those that it has sold, or null if it doesn't count both. */
export function unitsLeftIn({ quantity, quantitySold, quantityLeft }) {
    if (!quantitySold) return null;
    return quantityLeft ?? (quantity && Math.max(0, quantity - quantitySold));
}

const hasOnlyPayout = ({ fields }) =>
    PRICE_FIELDS.find(field => fields.includes(field)) === "payout";

/** An item's amounts from those in its row, each null where the row doesn't say. */
export function amountsIn(row, reading) {
    const { shippingCharged, tax } = row;
    const shipping = spent(row.shipping);
    const [price, priceLeft] = partsOf(row, "soldPrice", reading);
    const [listPrice, listPriceLeft] = partsOf(row, "listPrice", reading);
    const [statedCost, costLeft] = partsOf(row, "cost", reading).map(spent);
    const [extraCost, extraLeft] = partsOf(row, "extraCost", reading).map(
        spent,
    );

    const statedPrice =
        price ??
        less(row.soldTotal, [shippingCharged]) ??
        less(row.paidTotal, [shippingCharged, spent(tax)]);
    const soldPrice = hasOnlyPayout(reading)
        ? less(row.payout && sum([row.payout, spent(row.fees)]), [
              shippingCharged,
          ])
        : less(statedPrice, [spent(row.discount) * Math.sign(statedPrice)]);

    const costAndFees = less(spent(row.totalCost), [shipping, extraCost]);
    const mainFees =
        spent(row.fees) ??
        feesAt(row.feePct, { soldPrice, shippingCharged }) ??
        (statedCost === null ? null : less(costAndFees, [statedCost]));
    const fees = less(plus(mainFees, spent(row.extraFees)), [
        spent(row.feeCredit),
    ]);
    const purchasePrice = statedCost ?? less(costAndFees, [fees]);
    return {
        purchasePrice,
        cost: plus(purchasePrice, extraCost),
        listPrice,
        soldPrice,
        shippingCharged,
        fees,
        shipping,
        refund: spent(row.refund),
        tax,
        unitsLeft: unitsLeftIn(row),
        costLeft: plus(costLeft, extraLeft),
        listPriceLeft: listPriceLeft ?? priceLeft,
    };
}

/** What an amount comes to for the row's item, and for any units that its sale has left. */
function partsOf(row, field, { perUnit, perLot }) {
    const [cents, units, unitsLeft] = [
        row[field],
        unitsIn(row),
        unitsLeftIn(row),
    ];
    if (cents === null) return [null, null];
    if (perUnit.includes(field))
        return [cents * units, unitsLeft ? cents * unitsLeft : null];
    return unitsLeft && perLot.includes(field)
        ? splitCents(spent(cents), [units, unitsLeft])
        : [cents, null];
}

function feesAt(percent, sale) {
    return percent === null || sale.soldPrice === null
        ? null
        : Math.round((paidFor(sale) * percent) / 100);
}

function plus(cents, extra) {
    return extra ? sum([cents, extra]) : cents;
}

function less(cents, parts) {
    return cents && cents - sum(parts);
}

/** Ledgers write what was spent as a negative amount. */
function spent(cents) {
    return cents && Math.abs(cents);
}
