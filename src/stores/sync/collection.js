import { mendRules } from "@tagworth/rules/records/mend";
import { mergeEdit, newRecord } from "@tagworth/rules/records/merge";
import isEqual from "fast-deep-equal";

/**
 * One kind's records in memory: as the server last gave them, and as the user sees them, with the
 * waiting edits laid over. Rolling an edit back is then only leaving it out.
 */
export function createCollection(kind) {
    const confirmed = new Map();
    const shown = new Map();
    // Those of `shown` that are not deleted, so that listing them need not look into each.
    const live = new Map();
    // Null once `shown` has changed. Screens sort and total again whenever this list is new.
    let list = null;

    function afterEdit(before, edit) {
        if (!before && ["change", "delete"].includes(edit.action)) return;
        const { record } = mergeEdit(kind, before, edit);
        if (record.deletedAt) return record;
        return mendRules(kind, record, { before, edit, rules: kind.ownRules })
            .record;
    }

    return {
        confirmed,
        shown,

        confirm: record =>
            confirmed.set(record.id, newRecord(kind, record, record.createdAt)),

        layOver(id, edits = []) {
            const record = edits.reduce(afterEdit, confirmed.get(id));
            if (isEqual(record, shown.get(id))) return;

            if (record) shown.set(id, record);
            else shown.delete(id);
            if (record && !record.deletedAt) live.set(id, record);
            else live.delete(id);
            list = null;
        },

        list: () => (list ??= [...live.values()]),
    };
}
