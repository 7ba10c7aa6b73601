import { lockUsers } from "../account/lock.js";
import { addJob } from "../core/addJob.js";
import { releaseCharge } from "../usage/charges.js";
import { announceSettled } from "./settledScans.js";
import { findScan, saveScan } from "./store.js";

/**
 * Ends a pending scan with `outcome`. One with a `failure` gives its charge back.
 * Only the first outcome counts, so a scan that ran twice is neither charged nor refunded twice.
 */
export function settleScan(db, { userId, id }, outcome) {
    return db.transaction(async tx => {
        await lockUsers(tx, [userId]);
        const scan = await findScan(tx, userId, id);
        if (scan?.status !== "pending") return;

        if (outcome.failure) {
            await releaseCharge(tx, userId, scan.charge);
            await saveScan(tx, {
                ...scan,
                ...outcome,
                status: "failed",
                charge: null,
            });
        } else {
            await saveScan(tx, { ...scan, ...outcome, status: "done" });
        }

        const { photoIds } = scan;
        if (photoIds.length > 0)
            await addJob(tx, "clean_photos", { userId, photoIds });
        await announceSettled(tx, scan);
    });
}
