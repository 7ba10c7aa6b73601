import { dayText } from "@tagworth/rules/dates";
import { shortMoneyText } from "@tagworth/rules/money";
import { isOutOfScans } from "../../Api/failures";
import { kindText } from "./kindText";
import { VERDICT_LOOKS } from "./useJudgement";

/** A scan in a few words, as `{ title, detail, tag, tone }`. */
export function describeScan(scan, judgement, today) {
    const { earlierResult: earlier } = scan;
    if (judgement && earlier) {
        return {
            ...describeResult(earlier, judgement),
            detail: `As priced on ${dayText(earlier.appraisedOn, today)}`,
        };
    }
    if (judgement) return describeResult(scan, judgement);

    const title =
        scan.title ?? scan.barcode ?? (scan.deep ? "Deep Scan" : "New scan");
    return { title, ...describeProgress(scan) };
}

function describeResult(
    { title, isOwned, currency },
    { verdict, reason, figures },
) {
    const isPriced = figures.compCount > 0;
    if (isOwned) {
        const detail = isPriced
            ? `Worth about ${shortMoneyText(figures.compMedian, currency)}`
            : "No sales found";
        return { title, detail, tag: "Yours", tone: "info" };
    }
    // A PASS for want of sales says nothing against the item.
    const tone = isPriced ? VERDICT_LOOKS[verdict].tone : "neutral";
    return { title, detail: reason, tag: verdict, tone };
}

function describeProgress(scan) {
    const pending = detail => ({ detail, tag: "Pending" });
    const isUploading = scan.isOnItsWay && scan.photoIds.length > 0;

    if (isOutOfScans(scan.refusal)) return pending("Waiting for more scans");
    if (scan.refusal) return { detail: scan.refusal.message, tag: "Failed" };
    if (isUploading) return pending("Uploading");
    if (scan.isOnItsWay || scan.status === "pending")
        return pending("Looking it up");
    if (scan.status === "queued") return pending("Waiting to upload");
    if (scan.failure === "error")
        return { detail: "We couldn't finish this scan", tag: "Failed" };
    if (scan.failure && scan.barcode && scan.suggestedTitle === scan.barcode)
        return { title: scan.barcode, detail: "Not found. Tap to name it" };
    if (scan.failure) {
        return {
            title:
                scan.suggestedTitle ??
                (scan.kind ? kindText(scan.kind) : "Not recognised"),
            detail: "Tap to name it",
        };
    }
    return { detail: "Tap to see the result" };
}
