import { FREE_CORRECTIONS } from "@tagworth/rules/scans";
import { takeCharge } from "../usage/charges.js";

export const correctionsLeftOf = scan => FREE_CORRECTIONS - scan.corrections;

/**
 * Pays for a later search on a scan, and gives the scan's fields that change.
 * `isSameItem` says that the search is for the item that the scan has already priced.
 */
export async function payForSearch(
    scan,
    { isSameItem, hasSales },
    { tx, user, now },
) {
    if ((scan.charge || scan.isRepeat) && isSameItem) return {};
    if (scan.charge && correctionsLeftOf(scan) > 0)
        return { corrections: scan.corrections + 1 };
    // An earlier charge bought an earlier result, so a search that finds nothing never gives it back.
    return {
        isRepeat: false,
        charge: hasSales ? await takeCharge(tx, user, scan.deep, now) : null,
    };
}
