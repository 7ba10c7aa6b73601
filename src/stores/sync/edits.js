import {
    checkedValues,
    checkRequired,
    firstProblem,
    relatedRecords,
} from "@tagworth/rules/records/kind";
import {
    kindNamed,
    MAX_EDITS_AT_ONCE,
    MAX_SYNC_BYTES,
} from "@tagworth/rules/records/kinds";
import { mergeEdit } from "@tagworth/rules/records/merge";
import {
    changedValues,
    isEmpty,
    matches,
    withoutBlanks,
} from "@tagworth/rules/records/values";
import { ValidationError } from "yup";
import { phoneDate } from "../today.js";

// A character takes up to three bytes, and earlier edits may share the request.
const MAX_GROUP_CHARACTERS = MAX_SYNC_BYTES / 4;

/**
 * @typedef {object} Request What a screen asks for.
 * @property {import("@tagworth/rules/records/kind").Kind} kind
 * @property {"add"|"change"|"delete"} action
 * @property {string} recordId
 * @property {object} [fields]
 * @property {object} [seen] The record as its form opened, if a sync may have changed it since.
 * @property {boolean} [isSideEffect] It only follows from an edit saved with it, so a refusal needs no notice of it.
 * @property {boolean} [isAutomatic] Nobody typed it, so it gives way to what another phone has typed meanwhile.
 */

/**
 * The outbox entries for some requests, each made on top of those before it. An edit carries only
 * what it changes. Throws a ValidationError for what the server would refuse.
 */
export function entriesFor(requests, { shownOf, newId, serverNow }) {
    const records = stagedOver(shownOf);
    const entries = [];

    for (const {
        kind,
        action,
        recordId,
        fields,
        seen,
        isAutomatic,
        ...extras
    } of requests) {
        const shown = records.find(kind, recordId);
        const record = seen ?? shown;
        const content = CONTENT_OF[action](kind, record, fields);
        if (!content) continue;

        // Always after what the user was looking at, so that a wrong clock cannot lose the edit.
        const earliest = shown ? Date.parse(shown.updatedAt) + 1 : 0;
        const time = isAutomatic ? earliest : Math.max(serverNow, earliest);
        const updatedAt = new Date(time).toISOString();
        const edit = {
            id: newId(),
            action,
            recordId,
            updatedAt,
            day: phoneDate(time),
            ...content,
        };

        const after = mergeEdit(kind, record, edit).record;
        if (!after.deletedAt)
            refuse(
                firstProblem(kind.rules, after, records.relatedTo(kind, after)),
            );
        records.stage(kind, after);
        entries.push({ type: "edit", kind: kind.name, ...edit, ...extras });
    }
    checkFitsOneRequest(entries.filter(entry => entry.groupId));
    return entries;
}

/** A group is never split, so one that the server cannot take would hold up every later edit. */
function checkFitsOneRequest(group) {
    const fits =
        group.length <= MAX_EDITS_AT_ONCE &&
        JSON.stringify(group).length <= MAX_GROUP_CHARACTERS;
    if (!fits)
        throw new ValidationError(
            "That's too much to save at once. Try it with fewer items.",
        );
}

// Each gives nothing when there is nothing to send, as for the second tap of a double tap.
const CONTENT_OF = {
    add(kind, record, values) {
        if (record && !kind.hasNaturalId) return null;
        const fields = checkedValues(kind, withoutBlanks(kind, values));
        checkRequired(kind, fields);
        return { fields };
    },

    change(kind, record, values) {
        if (!record || record.deletedAt)
            throw new ValidationError(`This ${kind.noun} has been deleted.`);
        const fields = checkedValues(kind, changedValues(kind, record, values));
        refuse(kind.problemWithChange(record, fields));
        return (
            !isEmpty(fields) && { fields, base: withoutBlanks(kind, record) }
        );
    },

    delete: (kind, record) =>
        record && !record.deletedAt && { base: withoutBlanks(kind, record) },
};

function refuse(problem) {
    if (problem)
        throw new ValidationError(problem.message, undefined, problem.field);
}

/** The shown records, with room for those that the requests so far would make. */
function stagedOver(shownOf) {
    const staged = new Map();
    const stagedOf = kind => staged.get(kind) ?? new Map();
    const find = (kind, id) => stagedOf(kind).get(id) ?? shownOf(kind).get(id);

    function matching(kind, filter) {
        const ids = filter.id
            ? [filter.id]
            : new Set([...shownOf(kind).keys(), ...stagedOf(kind).keys()]);
        return [...ids]
            .map(id => find(kind, id))
            .filter(record => record && matches(record, filter));
    }

    return {
        find,
        stage: (kind, record) =>
            staged.set(kind, stagedOf(kind).set(record.id, record)),
        relatedTo: (kind, record) =>
            relatedRecords(kind, record, (name, filter) =>
                matching(kindNamed(name), filter),
            ),
    };
}
