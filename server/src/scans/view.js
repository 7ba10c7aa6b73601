import { compFigures } from "@tagworth/rules/compFigures";
import { platformFor } from "@tagworth/rules/platforms";
import { FREE_CORRECTIONS } from "@tagworth/rules/scans";
import { judge } from "@tagworth/rules/verdict";
import { photoUrl } from "../photos/store.js";

// Having no comps yet is not a PASS.
const NO_VERDICT = { verdict: null, reason: null };

/** A scan as lists show it. The verdict is never stored, so it follows today's settings. */
export function scanSummary(scan, user, platforms) {
    const figures = compFigures(scan.comps, scan.appraisedOn);
    const judgement = judge({
        figures,
        askingPrice: scan.askingPrice,
        platform: platformFor(
            platforms,
            scan.platformId,
            user.defaultPlatformId,
        ),
        targets: user,
        currency: scan.currency,
        isGuess: scan.isGuess,
    });

    return {
        id: scan.id,
        createdAt: scan.createdAt,
        status: scan.status,
        failure: scan.failure,
        deep: scan.deep,
        currency: scan.currency,
        photoIds: scan.photoIds,
        photoUrls: scan.photoIds.map(photoUrl),
        title: scan.title,
        isGuess: scan.isGuess,
        category: scan.category,
        barcode: scan.barcode,
        kind: scan.kind,
        candidates: scan.candidates,
        askingPrice: scan.askingPrice,
        platformId: scan.platformId,
        chargedFrom: scan.charge?.from ?? null,
        correctionsLeft: FREE_CORRECTIONS - scan.corrections,
        appraisedOn: scan.appraisedOn,
        ...figures,
        ...judgement,
        ...(scan.status !== "done" && NO_VERDICT),
    };
}

export function scanView(scan, user, platforms) {
    return { ...scanSummary(scan, user, platforms), comps: scan.comps };
}
