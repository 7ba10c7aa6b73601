// Sales that the user saw elsewhere and typed in.
import { compWindow, soldWithin } from "@tagworth/rules/compFigures";
import { addedSaleSchema, MAX_ADDED_SALES } from "@tagworth/rules/scans";
import { checked } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { refuseUnlessDone } from "./status.js";

export const isAdded = comp => comp.origin === "added";

/** The checked sales of a body that is one sale, or `{ sales }`. */
export function readAddedSales(body) {
    const sales = Array.isArray(body?.sales) ? body.sales : [body];
    return sales.map(sale => checked(addedSaleSchema, sale));
}

/** The scan's comps with these sales. One that comes again under its id replaces the first. */
export function withAddedSales(scan, sales, today) {
    refuseUnlessDone(scan);
    let { comps } = scan;
    for (const sale of sales) {
        checkDate(sale, scan, today);
        const earlier = findAddedSale(comps, sale.id);
        const added = {
            url: null,
            condition: null,
            origin: "added",
            match: "same",
            markedSame: false,
            leftOut: false,
            ...earlier,
            ...sale,
            title: sale.title || (earlier ?? scan).title,
        };
        comps = earlier
            ? comps.with(comps.indexOf(earlier), added)
            : [added, ...comps];
    }

    const hasGrown = comps.length > scan.comps.length;
    if (hasGrown && comps.filter(isAdded).length > MAX_ADDED_SALES) {
        throw new Refusal(
            409,
            "too_many_sales",
            `You can add up to ${MAX_ADDED_SALES} sales to a scan.`,
        );
    }
    return comps;
}

/** Removing a sale twice is no error, since the first reply may have been lost. */
export function withoutAddedSale({ comps }, id) {
    const sale = findAddedSale(comps, id);
    return comps.filter(comp => comp !== sale);
}

function findAddedSale(comps, id) {
    const sale = comps.find(comp => comp.id === id);
    if (!sale || isAdded(sale)) return sale;
    throw new Refusal(
        409,
        "not_added",
        "Only a sale that you added can be changed. Leave this one out instead.",
    );
}

function checkDate(sale, { deep, appraisedOn }, today) {
    const { days } = compWindow(deep);
    const refusal = message =>
        new Refusal(400, "invalid", message, { field: "soldDate" });

    if (sale.soldDate > today) throw refusal("The sale can't be in the future");
    if (!soldWithin(days, appraisedOn)(sale))
        throw refusal(`Only sales from the last ${days} days count`);
}
