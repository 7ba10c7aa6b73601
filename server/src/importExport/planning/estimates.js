// Fills in what a file doesn't say. A step notes its `estimates`, so that a later report
// with the real figure may replace them.
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { feesOn } from "@tagworth/rules/platforms";
import { paidFor, splitByPrice, sum } from "../amounts.js";
import { orderKeyOf } from "../matching/entryKeys.js";
import { CANCELLED } from "../reading/entries.js";
import { isFullyRefunded } from "./settle.js";

/** Gives new sales their platform's fees, and returns how many got some. */
export function estimateFees(steps, inventory, platforms) {
    const newSales = steps.filter(
        ({ entry, changes, item }) =>
            isSold(changes) &&
            !changes.fees &&
            !item?.fees &&
            !isFullyRefunded(entry),
    );
    for (const order of groupBy(newSales, step =>
        orderKeyOf(step.entry),
    ).values()) {
        const platform = platforms.find(
            ({ name }) => name === order[0].entry.fields.platform,
        );
        if (!platform) continue;

        // Marketplaces charge on shipping too, and their fixed fee once an order.
        const paid = order.map(step => paidFor(step.entry.fields));
        const shares = splitByPrice(feesOn(sum(paid), platform), paid);
        order.forEach((step, index) =>
            estimate(step, inventory, { fees: shares[index] }),
        );
    }
    return newSales.filter(step => step.estimates?.fees > 0).length;
}

/** Takes back the fees that were estimated for a sheet whose profit now shows that it had none. */
export function withdrawFeeEstimates(steps, inventory) {
    const estimated = steps.filter(
        ({ entry, itemId }) =>
            !entry.order &&
            entry.fields.fees === undefined &&
            entry.estimates?.fees > 0 &&
            entry.estimates.fees === inventory.get(itemId).fees,
    );
    estimated.forEach(step => estimate(step, inventory, { fees: 0 }));
}

/** Gives `flatCost`, if there is one, to the items without a cost, and returns how many lack one. */
export function estimateCosts(steps, inventory, flatCost = null) {
    const withoutCost = steps.filter(
        ({ entry, itemId }) =>
            entry.reversed !== CANCELLED && inventory.get(itemId).cost === null,
    );
    if (flatCost !== null)
        withoutCost.forEach(step =>
            estimate(step, inventory, { cost: flatCost }),
        );
    return new Set(withoutCost.map(step => step.itemId)).size;
}

function estimate(step, inventory, values) {
    step.changes = { ...step.changes, ...values };
    step.estimates = { ...step.estimates, ...values };
    inventory.put({ ...inventory.get(step.itemId), ...values });
}
