// The values that a story's steps enter, and whether any of them has been lost.
import { isDeepStrictEqual } from "node:util";
import { ITEMS } from "@tagworth/rules/items";
import { change, deletion } from "@tagworth/rules/records/edits";
import { KINDS } from "@tagworth/rules/records/kinds";
import { NOTICES } from "@tagworth/rules/records/notices";
import {
    changedValues,
    filterValues,
    valueAt,
} from "@tagworth/rules/records/values";
import { RETURNS } from "@tagworth/rules/returns";

const SALE_FIGURES = ["soldPrice", "soldDate", "fees"];

const recordIn = (records, { kind, recordId }) =>
    records[kind.name].find(({ id }) => id === recordId);

const returnsOf = (records, id) =>
    records.returns.filter(({ itemId }) => itemId === id);

/** One `{kind, recordId, path, value, saleId, isRemoval}` for each value that a request changed. */
export function typedBy(request, shownBefore, shownAfter) {
    const { kind, action, recordId, fields } = request;
    const before = recordIn(shownBefore, request);
    const after = recordIn(shownAfter, request);
    const endsSale = action === "delete" || fields.soldPrice === null;
    const saleId = (endsSale ? before : after)?.saleId;
    const typed = [];
    const note = (path, value, isRemoval = false) =>
        typed.push({ kind, recordId, path, value, saleId, isRemoval });

    if (action === "delete") {
        filterValues(kind, before, (path, value) => note(path, value, true));
        const takenAlong = returnsOf(shownBefore, recordId).flatMap(({ id }) =>
            typedBy(deletion(RETURNS, id), shownBefore, shownAfter),
        );
        return [...typed, ...takenAlong];
    }
    const changed = changedValues(kind, before ?? kind.blank, fields);
    filterValues(
        kind,
        changed,
        (path, value, field) => !field.isDerived && note(path, value),
    );
    // A sale's platform is part of it, changed or not, and an undo takes it back with the rest.
    if (before && before.saleId !== after.saleId)
        note("platformId", after.platformId, !after.saleId);
    return typed;
}

/** An import says nothing of what it wrote, so any record may be among it. */
export const everyRecordIn = records =>
    KINDS.filter(kind => kind !== NOTICES).flatMap(kind =>
        records[kind.name].map(record => change(kind, record.id, record)),
    );

/** A deleted item's return still stands if the item has a notice, which puts both back. */
function stands(typed, records) {
    const record = recordIn(records, typed);
    if (!record || !isDeepStrictEqual(valueAt(record, typed.path), typed.value))
        return false;
    return (
        typed.kind !== RETURNS ||
        records.items.some(({ id }) => id === record.itemId) ||
        records.notices.some(
            ({ recordId, reason }) =>
                recordId === record.itemId && reason === "deleted",
        )
    );
}

/** A sale's figures are replaced only by an edit of that same sale, and anything by a removal that saw it. */
function wasReplaced(earlier, allTyped) {
    return allTyped.some(
        later =>
            later.step > earlier.step &&
            later.recordId === earlier.recordId &&
            later.path === earlier.path &&
            (!later.isRemoval || later.value === earlier.value) &&
            (!SALE_FIGURES.includes(earlier.path) ||
                later.saleId === earlier.saleId),
    );
}

const wasReported = ({ recordId, path, value }, { notices }) =>
    notices.some(
        notice =>
            notice.recordId === recordId && notice.setAside[path] === value,
    );

/** A status is a button, not a value, and an undo types nothing. The sale's own figures cover both. */
const isTypedValue = ({ kind, path, value, isRemoval }) =>
    !isRemoval &&
    path !== "status" &&
    !(kind === ITEMS && value === ITEMS.blank[path]);

/** Those of `typed` that do not stand in `records`, were not replaced and were not reported. */
export const lostValues = (typed, records) =>
    typed
        .filter(isTypedValue)
        .filter(
            value =>
                !stands(value, records) &&
                !wasReplaced(value, typed) &&
                !wasReported(value, records),
        );
