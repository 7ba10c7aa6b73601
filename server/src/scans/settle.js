import { lockUsers } from "../account/lock.js";
import { addJob } from "../core/addJob.js";
import { releaseCharge } from "../usage/charges.js";
import { carryOverSales } from "./markedSales.js";
import { AS_REPEAT, hasFoundRepeat } from "./repeats.js";
import { announceSettled } from "./settledScans.js";
import { findScan, saveScan } from "./store.js";

/**
 * Ends a pending scan with `outcome`, which is an appraisal or only a `failure`.
 * Only the first outcome counts, so a scan that ran twice is neither charged nor refunded twice.
 */
export function settleScan(db, { userId, id, photoIds }, outcome) {
    return db.transaction(async tx => {
        await lockUsers(tx, [userId]);
        const scan = await findScan(tx, userId, id);
        if (scan?.status !== "pending") return;
        // A late second run on the first photo must not answer for a photo added since.
        if (scan.photoIds.length !== photoIds.length) return;

        await saveScan(tx, {
            ...scan,
            ...resultOf(scan, outcome),
            ...(await paymentFor(tx, scan, outcome)),
        });

        if (photoIds.length > 0)
            await addJob(tx, "clean_photos", { userId, photoIds });
        await announceSettled(tx, scan);
    });
}

function resultOf(scan, outcome) {
    // A second photo that finds less than the first leaves the first one's result standing.
    const hadResult = scan.photoAddedAt && scan.title;
    const findsLess =
        outcome.failure ||
        (outcome.comps.length === 0 && scan.comps.length > 0);
    if (hadResult && findsLess) {
        const read = outcome.title ?? outcome.suggestedTitle;
        return { status: "done", suggestedTitle: read ?? scan.suggestedTitle };
    }

    if (outcome.failure) return failureOf(scan, outcome);
    return { ...outcome, ...carryOverSales(scan, outcome), status: "done" };
}

/** What a barcode or an earlier photo offered stays on offer, unless this run has something of its own. */
function failureOf(scan, outcome) {
    return {
        ...outcome,
        status: "failed",
        suggestedTitle: outcome.suggestedTitle ?? scan.suggestedTitle,
        candidates:
            outcome.candidates?.length > 0
                ? outcome.candidates
                : scan.candidates,
    };
}

/** A run costs nothing if it finds no sales, or a barcode that is already paid for. */
async function paymentFor(tx, scan, outcome) {
    if (!outcome.comps?.length) return refund(tx, scan);

    const isFirstResult = scan.comps.length === 0 && scan.corrections === 0;
    if (!isFirstResult || !(await hasFoundRepeat(tx, scan, outcome))) return {};
    await releaseCharge(tx, scan.userId, scan.charge);
    return AS_REPEAT;
}

/** Gives back what this run cost: a free correction if it used one, and otherwise the charge. */
async function refund(tx, { userId, charge, corrections }) {
    if (corrections > 0) return { corrections: corrections - 1 };
    await releaseCharge(tx, userId, charge);
    return { charge: null };
}
