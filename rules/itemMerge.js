// An item merges field by field, except for its sale. Each sale has an id, so that a correction or
// an undo touches only the sale that its phone saw. The hooks here give records/merge.js's Outcome.
import { v4 as newId } from "uuid";
import { isSold, saleUndone, stockStatusOf } from "./itemStatus.js";
import { LISTED_DATE_RULES } from "./listedDates.js";
import { omit, pick, rising } from "./lists.js";
import { mendRules } from "./records/mend.js";
import { noticesBehind } from "./records/merge.js";
import {
    changedValues,
    isEmpty,
    lastWriteWins,
    laterOf,
    timeOfEdit,
    withLaterValues,
    withValues,
} from "./records/values.js";

const SALE_FIELDS = [
    "saleId",
    "soldPrice",
    "soldDate",
    "fees",
    "shipping",
    "shippingCharged",
    "platformId",
    "orderId",
];

const saleOf = item => ({ status: "sold", ...pick(item, SALE_FIELDS) });

/** When the item's sale was recorded or last corrected. */
const timeOfSale = item =>
    SALE_FIELDS.map(name => timeOfEdit(item, name)).reduce(laterOf);

/** The same, for a sale that may have come with its item. */
const versionOfSale = item => timeOfSale(item) || item.createdAt;

const lostSale = (reason, item, typedAt = versionOfSale(item)) => ({
    reason,
    setAside: saleOf(item),
    snapshot: item,
    typedAt,
});

export function mergeItemChange(kind, item, edit, notices) {
    const { base, fields, updatedAt } = edit;
    const typed = { ...base, ...fields };
    const movesInStock = !isSold(typed) && typed.status !== stockStatusOf(base);
    const otherFields = {
        ...omit(fields, ["status", ...SALE_FIELDS]),
        ...(movesInStock && { stockStatus: typed.status }),
    };
    const merged = lastWriteWins(kind, item, otherFields, updatedAt);
    const outcome = intentOf(base, typed)(
        kind,
        merged,
        { ...edit, typed },
        notices,
    );

    // Only dates that were in order on both sides, and are out of order together, are questioned.
    const rules = LISTED_DATE_RULES.filter(
        ({ isBroken }) => !isBroken(item) && !isBroken(typed),
    );
    const { record, losses } = mendRules(kind, outcome.record, {
        before: item,
        edit,
        rules,
    });
    return {
        ...outcome,
        record,
        losses: [...(outcome.losses ?? []), ...losses],
    };
}

function intentOf(base, typed) {
    if (!isSold(typed)) return isSold(base) ? undoSale : editListing;
    const isSameSale = isSold(base) && typed.saleId === base.saleId;
    return isSameSale ? correctSale : recordSale;
}

function editListing(kind, item, { fields, typed, updatedAt }) {
    const values = pick(fields, SALE_FIELDS);
    if (!isSold(item)) {
        const listed = lastWriteWins(kind, item, values, updatedAt);
        return { record: inStock(listed) };
    }

    const setAside = changedValues(kind, item, values);
    if (fields.status === "listed") setAside.status = "listed";
    const loss = {
        reason: "alreadySold",
        setAside,
        snapshot: typed,
        typedAt: updatedAt,
    };
    return { record: item, losses: isEmpty(setAside) ? [] : [loss] };
}

function recordSale(kind, item, { id, base, fields, typed, updatedAt }) {
    // After a restored backup the server has forgotten which edits it has had.
    if (id in item.endedSales) return { record: item };

    const sold = { ...typed, saleId: fields.saleId ?? id };
    const hasRival =
        isSold(item) && ![base.saleId, sold.saleId].includes(item.saleId);
    if (hasRival && timeOfSale(item) > updatedAt) {
        const ended = { endedSales: { [sold.saleId]: updatedAt } };
        return {
            record: withValues(kind, item, ended, updatedAt),
            losses: [lostSale("soldTwice", sold, updatedAt)],
        };
    }

    const record = withValues(kind, item, saleOf(sold), updatedAt);
    return {
        record,
        losses: hasRival
            ? [lostSale("soldTwice", item)]
            : lateListing(item, record),
    };
}

function correctSale(kind, item, edit, notices) {
    const { fields, typed, updatedAt } = edit;
    const corrections = pick(fields, SALE_FIELDS);
    if (item.saleId === typed.saleId || isEmpty(corrections))
        return { record: lastWriteWins(kind, item, corrections, updatedAt) };

    const settled = noticesBehind(kind, edit, noticesOfSale(notices, typed));
    const reason = settled[0]?.reason ?? "saleUndone";
    return {
        record: item,
        losses: [lostSale(reason, typed, updatedAt)],
        settled,
    };
}

function undoSale(kind, item, edit, notices) {
    const { base, fields, updatedAt } = edit;
    if (!isSold(item) || item.saleId !== base.saleId) {
        const settled = noticesBehind(kind, edit, noticesOfSale(notices, base));
        return { record: item, settled };
    }

    const hasSeenAll = isEmpty(changedValues(kind, base, saleOf(item)));
    const losses = hasSeenAll ? [] : [lostSale("saleUndone", item)];
    // A sale that this one replaced comes back, unless the phone had already heard of that.
    const displaced = notices
        .filter(notice => notice.reason === "soldTwice")
        .filter(notice => !base.endedSales[notice.setAside.saleId])
        .sort((a, b) => rising(a.typedAt, b.typedAt))
        .at(-1);
    if (displaced) {
        const { setAside, typedAt } = displaced;
        const record = withValues(kind, item, setAside, typedAt);
        return { record, losses, settled: [displaced] };
    }

    const cleared = { ...saleUndone(item), ...pick(fields, SALE_FIELDS) };
    return { record: withValues(kind, item, cleared, updatedAt), losses };
}

export function mergeItemCopy(kind, item, copy) {
    const merged = withLaterValues(kind, item, copy);
    if (item.saleId === copy.saleId && isSold(item)) return { record: merged };

    const sales = [item, copy]
        .filter(isSold)
        .sort((a, b) => rising(timeOfSale(b), timeOfSale(a)));
    const hasEnded = ({ saleId }) => merged.endedSales[saleId];
    const isCorrectedSince = sale =>
        timeOfSale(sale) > merged.endedSales[sale.saleId];
    const [standing, ...rivals] = sales.filter(sale => !hasEnded(sale));
    const losses = [
        ...rivals.map(sale => lostSale("soldTwice", sale)),
        ...sales
            .filter(sale => hasEnded(sale) && isCorrectedSince(sale))
            .map(sale => lostSale("saleUndone", sale)),
    ];

    if (sales.length === 0) return { record: inStock(merged) };
    if (!standing)
        return {
            record: { ...merged, ...saleUndone(merged), saleId: null },
            losses,
        };

    const editedAt = {
        ...omit(merged.editedAt, SALE_FIELDS),
        ...pick(standing.editedAt, SALE_FIELDS),
    };
    const record = { ...merged, ...saleOf(standing), editedAt };
    const other = standing === item ? copy : item;
    return { record, losses: [...losses, ...lateListing(other, record)] };
}

/**
 * The item as it was probably seen by the sender of an edit that has no base. A change of status
 * from before the standing sale had not heard of that sale, and nor had a queued edit that sells again.
 */
export function presumedItem(item, { fields, updatedAt, wasQueued }) {
    if (!isSold(item) || !fields.status) return item;
    const isEarlier = updatedAt < timeOfSale(item);
    if (fields.soldPrice === null)
        return isEarlier ? { ...item, saleId: null } : item;

    const isWholeSale = "soldPrice" in fields && "soldDate" in fields;
    const sawStock =
        fields.status === "sold"
            ? isWholeSale && (isEarlier || wasQueued)
            : isEarlier;
    return sawStock ? { ...item, ...saleUndone(item), saleId: null } : item;
}

/** Gives a new sale its id, and notes which sales have ended and where the item stood in stock. */
export function deriveSale(before, after) {
    if (!before)
        return { saleId: isSold(after) ? (after.saleId ?? after.id) : null };

    const saleId = isSold(after) ? (after.saleId ?? newId()) : null;
    return {
        saleId,
        stockStatus: stockStatusAfter(before, after),
        endedSales:
            saleId === before.saleId
                ? {}
                : {
                      ...(before.saleId && {
                          [before.saleId]: versionOfSale(before),
                      }),
                      ...(saleId && { [saleId]: null }),
                  },
    };
}

function stockStatusAfter(before, after) {
    const lastStatus = after.stockStatus ?? stockStatusOf(before);
    if (!isSold(after))
        return after.status === lastStatus ? after.stockStatus : after.status;
    // An item that was added as unsold has never moved, and its listed date would pass for a listing.
    const wouldBeMisread =
        before.listedDate !== null && lastStatus !== "listed";
    return wouldBeMisread ? lastStatus : after.stockStatus;
}

const inStock = item => ({ ...item, status: item.stockStatus ?? item.status });

const noticesOfSale = (notices, { saleId }) =>
    notices.filter(notice => saleId && notice.setAside.saleId === saleId);

/** The loss, if any, when a sale reaches an item whose listing has been changed since it sold. */
function lateListing(stock, sold) {
    if (isSold(stock)) return [];
    const isLate = name => timeOfEdit(stock, name) > timeOfEdit(sold, "saleId");
    const setAside = {};
    if (isLate("platformId") && stock.platformId !== sold.platformId)
        setAside.platformId = stock.platformId;
    if (isLate("stockStatus") && stock.status === "listed")
        setAside.status = "listed";

    const loss = {
        reason: "alreadySold",
        setAside,
        snapshot: stock,
        typedAt: stock.updatedAt,
    };
    return isEmpty(setAside) ? [] : [loss];
}
