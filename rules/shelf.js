// A shelf's kept items are `{ judgement, cost }` rows. A scan with no result has no judgement.
import * as yup from "yup";
import { cents } from "./fields.js";
import { HAULS } from "./hauls.js";
import { sumOf } from "./lists.js";

export function shelfFormSchema(scanIds) {
    const cost = cents().required("Enter what you paid, or 0");
    return HAULS.schema.pick(["source"]).shape({
        costs: yup.object(Object.fromEntries(scanIds.map(id => [id, cost]))),
    });
}

/** Null for an item that has no sales or no clear cost. */
export function expectedProfit({ judgement, cost }) {
    const net = judgement?.net ?? null;
    return net !== null && Number.isInteger(cost) ? net - cost : null;
}

/** The `cost` is null while any is missing. The `profit` leaves out `unpricedCount` items. */
export function shelfTotals(rows) {
    const priced = rows.filter(row => expectedProfit(row) !== null);
    const hasCosts = rows.every(({ cost }) => Number.isInteger(cost));
    return {
        cost: hasCosts ? sumOf(rows, ({ cost }) => cost) : null,
        profit: priced.length > 0 ? sumOf(priced, expectedProfit) : null,
        unpricedCount: rows.length - priced.length,
    };
}
