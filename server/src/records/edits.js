// An edit here is rules/records/merge.js's Edit with its `kind`. Apply edits with the user locked.
import { randomUUID } from "node:crypto";
import { dateIn } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { mendRules } from "@tagworth/rules/records/mend";
import { mergeEdit, tombstoneOf } from "@tagworth/rules/records/merge";
import { NOTICES } from "@tagworth/rules/records/notices";
import { accountFull, countRows } from "../account/rowLimits.js";
import { notFound, Refusal } from "../core/refusal.js";
import { openDraft } from "./draft.js";
import { loadRelated, missingLinkRules, preloadRelated } from "./links.js";
import { newNotice } from "./notices.js";
import { withoutRepeats } from "./repeats.js";
import { timeZoneOf } from "./store.js";

/**
 * Applies a phone's edits in order. Values that cannot stand become notices. An edit that cannot
 * be applied at all is refused with its `editId`, and then nothing is written.
 */
export const applyEdits = (tx, userId, edits, now) =>
    applyAll({ tx, userId, now, isStrict: false }, edits);

/**
 * Applies edits whose sender waits for the answer, and so needs no `base`: any broken rule refuses
 * them all. Gives each edit's record.
 */
export const applyOrRefuse = (tx, userId, edits, now) =>
    applyAll({ tx, userId, now, isStrict: true }, edits);

async function applyAll(options, edits) {
    const { tx, userId, now } = options;
    const draft = openDraft(tx, userId);
    const timeZone = await timeZoneOf(tx, userId);
    const batch = { ...options, draft, timeZone, rowCounts: new Map() };
    const idsOf = group => group.map(edit => edit.recordId);

    for (const [kind, group] of groupBy(edits, edit => edit.kind)) {
        await draft.loadByIds(kind, idsOf(group));
        const records = group.map(({ recordId }) => draft.get(kind, recordId));
        await preloadRelated(draft, kind, records.filter(Boolean));
    }
    await draft.loadMatching(
        NOTICES,
        edits.map(({ recordId }) => ({ recordId })),
    );

    for (const edit of await withoutRepeats(tx, userId, edits, now))
        await blaming(edit.id, () => applyEdit(batch, edit));
    await draft.write(now);
    return edits.map(({ kind, recordId }) => draft.get(kind, recordId));
}

/** Names the edit in a refusal that `work` throws. */
export async function blaming(editId, work) {
    try {
        return await work();
    } catch (error) {
        if (error instanceof Refusal)
            error.details = { ...error.details, editId };
        throw error;
    }
}

async function applyEdit(batch, sent) {
    const { draft, isStrict, now, timeZone } = batch;
    const { kind, action, recordId } = sent;
    const before = draft.get(kind, recordId);
    const makesRecord =
        action === "add" || (action === "restore" && !sent.copy.deletedAt);
    if (!before && !makesRecord) throw notFound(kind.noun);

    const updatedAt = instantOf(sent, before, now);
    const timed = {
        ...sent,
        id: sent.id ?? randomUUID(),
        updatedAt,
        day: dateIn(timeZone, new Date(updatedAt)),
    };
    const edit = isStrict ? checkedAgainst(before, timed) : timed;
    if (action === "delete") checkDelete(before, edit);
    const notices = draft.matching(NOTICES, {
        recordKind: kind.name,
        recordId,
    });
    const merged = mergeEdit(kind, before, edit, notices);
    const mended = await mendedRecord(batch, edit, before, merged.record);

    if (mended.record !== before) await put(batch, kind, mended.record);
    for (const notice of merged.settled ?? [])
        draft.put(NOTICES, tombstoneOf(NOTICES, notice, now.toISOString()));
    for (const loss of [...(merged.losses ?? []), ...mended.losses])
        await put(batch, NOTICES, newNotice(kind, recordId, loss, now));
}

/**
 * When an edit counts as made. A time in the future counts as now, and now is always after the
 * record's last edit, which a server with a faster clock may have taken.
 */
function instantOf({ updatedAt }, record, now) {
    const latest = Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0);
    const claimed = updatedAt ? Date.parse(updatedAt) : latest;
    return new Date(Math.min(claimed, latest)).toISOString();
}

/** The edit with the base that its sender presumably saw. Refuses it if the record forbids it. */
function checkedAgainst(record, edit) {
    const { kind, action, fields } = edit;
    if (record?.deletedAt && action !== "delete")
        throw new Refusal(
            410,
            `${kind.noun}_deleted`,
            `This ${kind.noun} has been deleted.`,
        );
    if (action !== "change") return { ...edit, base: record };

    const base = kind.presumedBase(record, edit);
    const problem = kind.problemWithChange(base, fields);
    if (problem) throw refusalOf(problem);
    return { ...edit, base };
}

function checkDelete(record, { kind, base }) {
    const message =
        !record.deletedAt &&
        kind.whyNotDeleted(record, { ...kind.blank, ...base });
    if (message) throw refusalOf({ code: "edited_meanwhile", message });
}

async function mendedRecord(batch, edit, before, record) {
    if (record === before || record.deletedAt) return { record, losses: [] };

    const { kind, action } = edit;
    const related = await loadRelated(batch, kind, record);
    // A record that a backup lacked fitted the others when it was made, whatever they hold now.
    const isReturning = action === "restore" && !before;
    const rules = [
        ...(await missingLinkRules(batch, kind, before, record)),
        ...(isReturning ? kind.ownRules : kind.rules),
    ];
    const mended = mendRules(kind, record, { before, edit, rules, related });
    const problem =
        (batch.isStrict && mended.losses[0]?.problem) || mended.problem;
    if (problem) throw refusalOf(problem);
    return mended;
}

async function put({ tx, userId, draft, rowCounts }, kind, record) {
    if (!draft.get(kind, record.id)) {
        const count =
            rowCounts.get(kind) ?? (await countRows(tx, userId, kind.name));
        if (count >= kind.limit) throw accountFull(kind);
        rowCounts.set(kind, count + 1);
    }
    draft.put(kind, record);
}

function refusalOf({ code = "invalid", message, field }) {
    const status = { invalid: 400, not_found: 404 }[code] ?? 409;
    return new Refusal(status, code, message, { field });
}
