import { platformsIn } from "@tagworth/rules/platforms";
import { judgeScan } from "@tagworth/rules/scanJudgement";
import { photoUrl } from "../photos/store.js";
import { correctionsLeftOf } from "./payment.js";
import { postageKindOf } from "./postageKind.js";

// Having no comps yet is not a PASS.
const NO_VERDICT = { verdict: null, reason: null };

/** A scan as lists show it. The verdict is never stored, so it follows today's settings. */
export function scanSummary(scan, user, platforms) {
    const postageKind = postageKindOf(scan);
    const { figures, platform, postage, ...judgement } = judgeScan(
        { ...scan, postageKind },
        user,
        platformsIn(platforms, scan.currency),
    );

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
        titleSource: scan.title && scan.titleSource,
        suggestedTitle: scan.suggestedTitle,
        category: scan.category,
        barcode: scan.barcode,
        sentBarcode: scan.sentBarcode,
        kind: scan.kind,
        candidates: scan.candidates,
        choices: scan.choices,
        nextPhoto: scan.nextPhoto,
        condition: scan.condition,
        askingPrice: scan.askingPrice,
        platformId: scan.platformId,
        isOwned: scan.isOwned,
        postage: scan.postage,
        postageKind,
        shipping: postage.amount,
        isRepeat: scan.isRepeat,
        chargedFrom: scan.charge?.from ?? null,
        correctionsLeft: correctionsLeftOf(scan),
        appraisedOn: scan.appraisedOn,
        doubt: scan.doubt,
        unlistedCounts: scan.unlistedCounts,
        ...figures,
        ...judgement,
        ...(scan.status !== "done" && NO_VERDICT),
    };
}

export const lastEditOf = ({ editedAt }) =>
    Object.values(editedAt).sort().at(-1) ?? null;

export function scanView(scan, user, platforms) {
    return {
        ...scanSummary(scan, user, platforms),
        comps: scan.comps.map(compView),
        lastEditedAt: lastEditOf(scan),
    };
}

function compView(comp) {
    return {
        id: comp.id,
        title: comp.title,
        soldPrice: comp.soldPrice,
        soldDate: comp.soldDate,
        platformName: comp.platformName,
        url: comp.url,
        condition: comp.condition,
        origin: comp.origin,
        match: comp.match,
        markedSame: comp.markedSame,
        leftOut: comp.leftOut,
    };
}
