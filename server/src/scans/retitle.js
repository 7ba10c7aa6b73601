import { FREE_CORRECTIONS } from "@tagworth/rules/scans";
import { Refusal } from "../core/refusal.js";
import { takeCharge } from "../usage/charges.js";
import { appraiseScan } from "./appraiseScan.js";
import { rememberCorrection } from "./corrections.js";
import { editScan, requireScan } from "./store.js";

/** Searches again under the title that the user gave to a done or failed scan. A guess's own title confirms it. */
export async function retitleScan({ db, clock }, userId, id, title) {
    // The search comes first, so that the account is not locked while it runs.
    const found = await appraiseScan(
        { db, clock },
        await requireScan(db, userId, id),
        { title },
    );

    return editScan(db, userId, id, async (scan, { tx, user }) => {
        if (scan.status === "pending") {
            throw new Refusal(
                409,
                "pending",
                "This scan is still running. Try again in a moment.",
            );
        }
        const isSameTitle = scan.status === "done" && scan.title === title;
        // A request repeated after a lost reply must not use up a second correction.
        if (isSameTitle && !scan.isGuess) return {};

        if (scan.barcode)
            await rememberCorrection(tx, userId, scan.barcode, title);
        if (isSameTitle) return confirmedGuess(scan, found);
        return {
            ...newResult(scan, found),
            ...(await payForSearch(tx, user, scan, clock.now())),
        };
    });
}

/** The guess with all its comps. Those that the user has left out stay out. */
function confirmedGuess(scan, { comps, appraisedOn }) {
    const saleOf = comp =>
        JSON.stringify([comp.title, comp.soldPrice, comp.soldDate, comp.url]);
    const leftOut = scan.comps.filter(comp => comp.leftOut).map(saleOf);
    return {
        isGuess: false,
        comps: comps.map(comp => ({
            ...comp,
            leftOut: leftOut.includes(saleOf(comp)),
        })),
        appraisedOn,
    };
}

function newResult(scan, { title, category, comps, appraisedOn }) {
    // A failed scan's category came from the look of the item, and a done one's from the wrong title.
    const categoryByLook = scan.status === "failed" ? scan.category : null;
    // A guess stays on offer, in case it was turned down by mistake.
    const offered = scan.isGuess
        ? [scan.title, ...scan.candidates]
        : scan.candidates;
    return {
        status: "done",
        failure: null,
        title,
        isGuess: false,
        category: category ?? categoryByLook,
        candidates: offered.filter(candidate => candidate !== title),
        comps: [
            ...scan.comps.filter(comp => comp.origin === "added"),
            ...comps,
        ],
        appraisedOn,
    };
}

async function payForSearch(tx, user, scan, now) {
    if (scan.status === "done" && scan.corrections < FREE_CORRECTIONS) {
        return { corrections: scan.corrections + 1 };
    }
    return { charge: await takeCharge(tx, user, scan.deep, now) };
}
