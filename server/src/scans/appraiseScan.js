import { randomUUID } from "node:crypto";
import { dateIn } from "@tagworth/rules/dates";
import { appraise } from "./appraise.js";
import { findCorrectedTitle } from "./corrections.js";
import { findOwnSales } from "./ownSales.js";

/** Appraises `photos` or a `title` for a scan's owner, and gives the fields to save with the scan. */
export async function appraiseScan(
    { db, clock, recogniser },
    scan,
    { photos, title },
) {
    const { userId, timeZone, currency, deep } = scan;
    const today = dateIn(timeZone, clock.now());
    const search = { currency, today, deep };

    const found = await appraise(
        { db, recogniser },
        {
            ...search,
            photos,
            title,
            correctedTitle: barcode => findCorrectedTitle(db, userId, barcode),
            ownSales: foundTitle =>
                findOwnSales(db, userId, { ...search, title: foundTitle }),
        },
    );
    return {
        title: found.title,
        isGuess: found.isGuess,
        category: found.category,
        barcode: found.barcode,
        kind: found.kind,
        candidates: found.candidates,
        comps: found.comps.map(comp => ({
            ...comp,
            id: randomUUID(),
            leftOut: false,
        })),
        appraisedOn: today,
    };
}
