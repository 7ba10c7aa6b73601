import { dateIn } from "@tagworth/rules/dates";
import { findOwnSales } from "./ownSales.js";

/** @returns {import("./price.js").Scope} The sales that may price a scan today, its owner's among them. */
export function scopeOf({ db, clock }, scan) {
    const { userId, timeZone, currency, deep, condition } = scan;
    const today = dateIn(timeZone, clock.now());
    return {
        currency,
        today,
        deep,
        condition,
        ownSales: title =>
            findOwnSales(db, userId, { title, currency, today, deep }),
    };
}
