// What the user says about a scan's sales holds for a product, and so outlasts any one search.
import { randomUUID } from "node:crypto";
import {
    compWindow,
    soldWithin,
    withCompChanged,
} from "@tagworth/rules/compFigures";
import { isSameProduct } from "../catalogue/compare.js";
import { notFound } from "../core/refusal.js";
import { isAdded } from "./addedSales.js";

// Several full searches' worth. Searches that find nothing are free, so something must bound the row.
const MAX_SET_ASIDE = 200;

const isMarked = sale => isAdded(sale) || sale.leftOut || sale.markedSame;

/** Leaves a sale out, marks it as the same product, or undoes either. */
export function withSaleMarked({ comps, setAside }, compId, changes) {
    // A change made offline can arrive after a search has set its sale aside.
    if (![...comps, ...setAside].some(sale => sale.id === compId))
        throw notFound("sale");
    return {
        comps: withCompChanged(comps, compId, changes),
        setAside: withCompChanged(setAside, compId, changes),
    };
}

/**
 * The `comps` of a new search, with the sales that the user added, marked or left out for that
 * product. The others are `setAside` under their title (`markedFor`), and return with it.
 */
export function carryOverSales(scan, { title, comps: found, appraisedOn }) {
    const marked = [...scan.comps, ...scan.setAside]
        .filter(isMarked)
        .map(sale => ({ markedFor: scan.title, ...sale }));
    const applying = marked
        .filter(soldWithin(compWindow(scan.deep).days, appraisedOn))
        .filter(sale => isSameProduct(sale.markedFor, title));

    const comps = found.map(comp => {
        const mark = applying.find(sale => isSameSale(sale, comp));
        const earlier = mark ?? scan.comps.find(sale => isSameSale(sale, comp));
        return {
            ...comp,
            id: earlier?.id ?? randomUUID(),
            leftOut: mark?.leftOut ?? false,
            markedSame: mark?.markedSame ?? false,
            ...(mark && { markedFor: mark.markedFor }),
        };
    });
    const carried = applying.filter(
        sale => isAdded(sale) || found.some(comp => isSameSale(sale, comp)),
    );
    return {
        comps: [...carried.filter(isAdded), ...comps],
        setAside: marked
            .filter(sale => !carried.includes(sale))
            .slice(0, MAX_SET_ASIDE),
    };
}

// Scans from before 1.2.0 kept no key for a sale, so theirs are known by what they say.
const SALE_FACTS = ["origin", "title", "soldPrice", "soldDate", "url"];

function isSameSale(kept, found) {
    if (kept.key) return kept.key === found.key;
    return SALE_FACTS.every(fact => kept[fact] === found[fact]);
}
