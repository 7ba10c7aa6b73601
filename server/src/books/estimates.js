// Fills in what a file doesn't say. A step notes its `estimates`, so that a later report
// with the real figure may replace them.
import { groupBy } from "@tagworth/rules/lists";
import { feesOn } from "@tagworth/rules/platforms";
import { splitByPrice, sum } from "./amounts.js";
import { orderKeyOf } from "./orders.js";

/** Gives new sales their platform's fees, and returns how many got some. */
export function estimateFees(steps, platforms) {
    const newSales = steps.filter(
        ({ changes, item }) =>
            changes.status === "sold" && !changes.fees && !item?.fees,
    );
    for (const order of groupBy(newSales, step =>
        orderKeyOf(step.entry),
    ).values()) {
        const platform = platforms.find(
            ({ name }) => name === order[0].entry.fields.platform,
        );
        if (!platform) continue;

        // Marketplaces charge on shipping too, and their fixed fee once an order.
        const paid = order.map(({ entry: { fields } }) =>
            sum([fields.soldPrice, fields.shippingCharged]),
        );
        const shares = splitByPrice(feesOn(sum(paid), platform), paid);
        order.forEach((step, index) => estimate(step, "fees", shares[index]));
    }
    return newSales.filter(step => step.estimates?.fees > 0).length;
}

/** Gives `flatCost`, if there is one, to the items without a cost, and returns how many lack one. */
export function estimateCosts(steps, flatCost = null) {
    const withoutCost = steps.filter(
        ({ entry, changes, item }) =>
            !entry.reversed && (changes.cost ?? item?.cost ?? null) === null,
    );
    if (flatCost !== null)
        withoutCost.forEach(step => estimate(step, "cost", flatCost));
    return withoutCost.length;
}

function estimate(step, field, cents) {
    step.changes = { ...step.changes, [field]: cents };
    step.estimates = { ...step.estimates, [field]: cents };
}
