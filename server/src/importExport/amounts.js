import { negated } from "@tagworth/rules/money";
import { splitCents } from "@tagworth/rules/split";

/** A blank counts as 0. */
export function sum(numbers) {
    return numbers.reduce((total, number) => total + (number ?? 0), 0);
}

export function totalOf(things, field) {
    return sum(things.map(thing => thing[field]));
}

/** Shares of `cents`, which can be negative, in proportion to `prices`, which can be blank. */
export function splitByPrice(cents, prices) {
    if (prices.length === 1) return [cents];
    const weights = prices.map(price => Math.abs(price ?? 0));
    const shares = splitCents(Math.abs(cents), weights);
    return cents < 0 ? shares.map(negated) : shares;
}

/** What the buyer paid the seller. */
export function paidFor({ soldPrice, shippingCharged }) {
    return sum([soldPrice, shippingCharged]);
}

/** Whether `cents` is what a sale came to, with or without its shipping. */
export function isPaymentFor(sale, cents) {
    return cents === sale.soldPrice || cents === paidFor(sale);
}

/** What a sale left the seller, before the item's cost. */
export function payoutOf(sale) {
    return paidFor(sale) - sum([sale.fees, sale.shipping]);
}

/** What an adjustment took from the seller. A credit is negative. */
export function costOf({ refund, fees, shipping, returnPostage, other }) {
    return sum([refund, fees, shipping, returnPostage, other]);
}

/** The part of an entry's adjustment that no other record counts. */
export function uncountedOf({ adjustment, countedBy = {} }) {
    return costOf(adjustment) - sum(Object.values(countedBy));
}

/** The ids and keys of the records that count some of these entries' money. */
export function countersOf(entries) {
    return new Set(
        entries.flatMap(entry => Object.keys(entry.countedBy ?? {})),
    );
}
