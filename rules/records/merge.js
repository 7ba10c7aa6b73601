// How an edit meets a record that other phones may have changed. The server does this for good,
// and a phone does the same to show the edits that it has yet to send.
import {
    changedValues,
    filterValues,
    hasLaterEdits,
    isEmpty,
    lastWriteWins,
    withLaterValues,
    withoutBlanks,
    withValues,
} from "./values.js";

/**
 * @typedef {object} Edit
 * @property {string} id Makes a repeat harmless.
 * @property {"add"|"change"|"delete"|"restore"} action
 * @property {string} recordId
 * @property {string} updatedAt When the user made it.
 * @property {string} [day] The seller's date at that time, if not the one in UTC.
 * @property {object} [fields] What an add or a change sets.
 * @property {object} [base] The fields as the phone showed them before a change or a delete.
 * @property {object} [copy] The whole record, for a server that has lost some of it.
 *
 * @typedef {object} Loss Typed values that could not stand. Each becomes a notice.
 * @property {string} reason One of NOTICE_REASONS.
 * @property {object} setAside The values.
 * @property {object} snapshot The whole record with them in it.
 * @property {string} typedAt
 * @property {{field: string, message: string}} [problem] The rule that they broke.
 *
 * @typedef {object} Outcome
 * @property {object} record
 * @property {Loss[]} [losses]
 * @property {object[]} [settled] The notices that this edit has outdated.
 */

/**
 * @param {?object} record Undefined only for an add or a restore.
 * @param {Edit} edit
 * @param {object[]} notices The open notices about the record.
 * @returns {Outcome}
 */
export function mergeEdit(kind, record, edit, notices = []) {
    if (edit.action === "restore")
        return mergeCopy(kind, record, { ...kind.blank, ...edit.copy });

    const merge = { add: mergeAdd, change: mergeChange, delete: mergeDelete }[
        edit.action
    ];
    const base = { ...kind.blank, ...edit.base };
    const outcome = merge(kind, record, { ...edit, base }, notices);
    if (outcome.record === record || outcome.record.deletedAt) return outcome;
    return {
        ...outcome,
        record: withDerived(kind, record, outcome.record, edit),
    };
}

/** Whether a phone's copy of a record holds anything typed that the server's lacks. */
export function isWorthRestoring(kind, copy, onServer) {
    if (copy.deletedAt) return false;
    if (!onServer || hasLaterEdits(copy, onServer)) return true;
    const { losses = [] } = mergeCopy(
        kind,
        { ...kind.blank, ...onServer },
        copy,
    );
    return losses.length > 0;
}

export function newRecord(kind, values, instant) {
    // In Node 20, an object that starts with a spread is many times slower to make and to read.
    return {
        createdAt: instant,
        updatedAt: instant,
        editedAt: {},
        ...kind.blank,
        ...values,
    };
}

export function withDerived(
    kind,
    before,
    after,
    { updatedAt, day = updatedAt.slice(0, 10) },
) {
    if (!kind.derive) return after;
    const derived = kind.derive(before, after, day);
    if (!before) return { ...after, ...derived };
    return withValues(
        kind,
        after,
        changedValues(kind, after, derived),
        updatedAt,
    );
}

/** A deleted record stays, emptied, so that other phones hear of it and none can bring it back. */
export function tombstoneOf(kind, record, deletedAt) {
    const tombstone = { ...record, ...kind.blank, deletedAt };
    for (const name of kind.required)
        tombstone[name] = kind.fields[name].erased ?? record[name];
    return tombstone;
}

/** The notices whose values the phone still showed when it made an edit on top of them. */
export const noticesBehind = (kind, { base }, notices) =>
    notices.filter(({ reason, setAside, snapshot }) =>
        isEmpty(
            reason === "deleted"
                ? unseenValues(kind, base, snapshot)
                : changedValues(kind, base, setAside),
        ),
    );

function mergeAdd(kind, record, { recordId, fields, updatedAt }) {
    const added =
        record ?? newRecord(kind, { id: recordId, ...fields }, updatedAt);
    if (!kind.hasNaturalId || added.deletedAt) return { record: added };
    return { record: lastWriteWins(kind, added, fields, updatedAt) };
}

function mergeChange(kind, record, edit, notices) {
    const { base, fields, updatedAt } = edit;
    if (record.deletedAt) {
        const typed = withValues(kind, base, fields, updatedAt);
        return {
            record,
            losses: [lostToDelete(kind, typed)],
            settled: noticesBehind(kind, edit, notices),
        };
    }
    if (kind.mergeChange) return kind.mergeChange(kind, record, edit, notices);
    return { record: lastWriteWins(kind, record, fields, updatedAt) };
}

function mergeDelete(kind, record, edit, notices) {
    const { base, updatedAt } = edit;
    const settled = noticesBehind(kind, edit, notices);
    if (record.deletedAt) return { record, settled };

    const edited = filterValues(kind, record, path => path in record.editedAt);
    const hasSeenAll = isEmpty(unseenValues(kind, base, edited));
    return {
        record: tombstoneOf(kind, record, updatedAt),
        losses: hasSeenAll ? [] : [lostToDelete(kind, record)],
        settled,
    };
}

/** Those of `values` that someone entered, and that `base` lacks. */
const unseenValues = (kind, base, values) =>
    filterValues(
        kind,
        changedValues(kind, base, values),
        (path, value, field) => !field.isDerived || field.countsAsTyped,
    );

function mergeCopy(kind, record, copy) {
    if (!record) return { record: copy };
    if (record.deletedAt && copy.deletedAt) return { record };

    if (record.deletedAt || copy.deletedAt) {
        const [deleted, live] = record.deletedAt
            ? [record, copy]
            : [copy, record];
        return {
            record: tombstoneOf(kind, record, deleted.deletedAt),
            losses: hasLaterEdits(live, deleted)
                ? [lostToDelete(kind, live)]
                : [],
        };
    }
    if (kind.mergeCopy) return kind.mergeCopy(kind, record, copy);
    return { record: withLaterValues(kind, record, copy) };
}

function lostToDelete(kind, record) {
    return {
        reason: "deleted",
        setAside: filterValues(
            kind,
            withoutBlanks(kind, record),
            (path, value, field) => !field.isDerived,
        ),
        snapshot: record,
        typedAt: record.updatedAt,
    };
}
