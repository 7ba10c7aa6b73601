// A barcode that was paid for earlier in the day is free to scan again.
import { dateIn } from "@tagworth/rules/dates";
import { pick } from "@tagworth/rules/lists";
import { FREE_CORRECTIONS } from "@tagworth/rules/scans";
import { DAY_MS, shifted } from "../core/clock.js";
import { recogniseDigits } from "./barcodeScan.js";
import { findCorrectedTitle } from "./corrections.js";
import { RESULT_FIELDS } from "./store.js";

/** The free corrections stay with the scan that paid, or each repeat would buy two more searches. */
export const AS_REPEAT = {
    isRepeat: true,
    charge: null,
    corrections: FREE_CORRECTIONS,
};

/**
 * The fields that show today's earlier result for a new scan's barcode, or null. The digits must name
 * the product by themselves, since a shop can put the same sticker on everything of one price.
 */
export async function earlierResult(db, scan, askedCondition) {
    if (!scan.sentBarcode) return null;
    const [earlier] = await paidThatDay(db, scan, scan.sentBarcode);
    if (!earlier) return null;
    if (askedCondition && askedCondition !== earlier.condition) return null;

    const { isCertain } = await recogniseDigits(db, scan.sentBarcode, barcode =>
        findCorrectedTitle(db, scan.userId, barcode),
    );
    if (!isCertain) return null;
    const copied = [
        ...RESULT_FIELDS,
        "status",
        "deep",
        "condition",
        "platformId",
        "postage",
    ];
    return { ...pick(earlier, copied), ...AS_REPEAT };
}

/** Whether a barcode's scan has just found what another of that barcode paid for that day. */
export async function hasFoundRepeat(db, scan, { barcode, title }) {
    if (!scan.sentBarcode || !barcode) return false;
    const earlier = await paidThatDay(db, scan, barcode);
    return earlier.some(other => other.charge && other.title === title);
}

async function paidThatDay(db, scan, barcode) {
    const { userId, createdAt, timeZone, currency, deep } = scan;
    const scans = await db.rows(
        `select * from scans
         where user_id = $1 and created_at > $2 and ltrim(barcode, '0') = ltrim($3, '0')
           and currency = $4 and deep >= $5 and status = 'done' and (charge is not null or is_repeat)
         order by created_at desc`,
        [userId, shifted(createdAt, -2 * DAY_MS), barcode, currency, deep],
    );
    const day = dateIn(timeZone, createdAt);
    return scans.filter(other => dateIn(timeZone, other.createdAt) === day);
}
