import { HAULS } from "./hauls.js";
import { ITEM_TEXT_LIMITS, ITEMS } from "./items.js";
import { addition, change } from "./records/edits.js";
import { withoutBlanks } from "./records/values.js";
import { costOf } from "./stock.js";
import { suggestedListPrice } from "./verdict.js";

/** The title of an item whose scan has not named it yet. */
const UNNAMED = "Scanned item";

export const isUnnamed = item => item.title === UNNAMED;

/** A scan's first photo. That of a barcode is held on the phone, and only the phone knows of it. */
export const photoIdOf = scan => scan.photoIds[0] ?? scan.heldPhotoId ?? null;

/** The scans that are of this item: the one that it was added from, and its price checks. */
export const scanIdsOf = item => [
    item.scanId,
    ...Object.keys(item.priceChecks),
];

/** What a scan says of the item that it is bought as. A waiting one may have an `earlierResult` to go by. */
export function itemFieldsOf(scan, judgement) {
    const { title, category, compMedian } = scan.earlierResult ?? scan;
    return {
        scanId: scan.id,
        title: title?.slice(0, ITEM_TEXT_LIMITS.title) ?? UNNAMED,
        photoId: photoIdOf(scan),
        category: category?.slice(0, ITEM_TEXT_LIMITS.category) ?? "",
        listPrice: (compMedian && suggestedListPrice(compMedian)) || null,
        ...(judgement && judgedFields(judgement)),
    };
}

/** The verdict that it was bought on, and the platform and postage that make its estimated profit agree. */
function judgedFields({ platform, postage, verdict, reason, maxBuy, figures }) {
    return {
        platformId: platform.id,
        shipping: postage.size === "platform" ? 0 : postage.amount,
        buyerPaysShipping: postage.size === "buyer",
        scanVerdict: verdict && {
            verdict,
            reason,
            maxBuy: maxBuy > 0 ? maxBuy : null,
            compMedian: figures.compMedian,
        },
    };
}

/** The edits that add new `items` as a haul. Each keeps its own cost, and the total is their sum. */
export function pricedHaulEdits({ id, currency, date, source }, items) {
    const ofHaul = { haulId: id, currency, purchaseDate: date, source };
    return [
        addition(HAULS, id, { currency, date, source, total: costOf(items) }),
        ...items.map(({ id: itemId, ...item }) =>
            addition(ITEMS, itemId, { ...item, ...ofHaul }),
        ),
    ];
}

function awaitsResult(item, scan) {
    if (isUnnamed(item)) return scan.title !== UNNAMED;
    // A typed title that was kept before its scan reached the server has a name, and lacks the rest.
    const wasNeverPriced = item.listPrice === null && !item.editedAt.listPrice;
    return (
        wasNeverPriced &&
        item.status === "sourced" &&
        item.createdAt < scan.createdAt &&
        scan.suggestedList > 0
    );
}

/** The edits that give items kept from waiting scans what those found. What the user has entered stays. */
export function editsFromScans(items, scans, judge) {
    const done = new Map(
        scans
            .filter(scan => scan.status === "done")
            .map(scan => [scan.id, scan]),
    );

    return items.flatMap(item => {
        const scan = done.get(item.scanId);
        if (!scan || !awaitsResult(item, scan)) return [];

        const found = itemFieldsOf(scan, judge?.(scan));
        return change(ITEMS, item.id, {
            ...found,
            ...withoutBlanks(ITEMS, item),
            ...(isUnnamed(item) && { title: found.title }),
        });
    });
}
