import { KINDS } from "@tagworth/rules/records/kinds";
import { matches } from "@tagworth/rules/records/values";
import { findRecords, listRecords, writeRecords } from "./store.js";

/**
 * The account's records as a batch of edits has left them so far. Reading them together and
 * writing them together makes a thousand edits cost as few queries as one.
 */
export function openDraft(tx, userId) {
    const perKind = () => new Map(KINDS.map(kind => [kind, new Map()]));
    const known = perKind();
    const changed = perKind();
    const readFilters = new Set();

    function remember(kind, records) {
        for (const record of records) {
            if (!known.get(kind).has(record.id))
                known.get(kind).set(record.id, record);
        }
    }

    return {
        loadByIds: async (kind, ids) =>
            remember(kind, await findRecords(tx, kind, userId, ids)),

        /** Reads the records that match any of `filters`, which all name the same fields. */
        async loadMatching(kind, filters) {
            const keyOf = filter => JSON.stringify([kind.name, filter]);
            const unread = filters.filter(
                filter => !readFilters.has(keyOf(filter)),
            );
            if (unread.length === 0) return;

            const anyOf = Object.keys(unread[0]).map(name => [
                name,
                unread.map(filter => filter[name]),
            ]);
            remember(
                kind,
                await listRecords(tx, kind, userId, Object.fromEntries(anyOf)),
            );
            for (const filter of unread) readFilters.add(keyOf(filter));
        },

        get: (kind, id) => known.get(kind).get(id),

        matching: (kind, filter) =>
            [...known.get(kind).values()].filter(record =>
                matches(record, filter),
            ),

        put(kind, record) {
            known.get(kind).set(record.id, record);
            changed.get(kind).set(record.id, record);
        },

        async write(now) {
            for (const [kind, records] of changed)
                await writeRecords(
                    tx,
                    kind,
                    userId,
                    [...records.values()],
                    now,
                );
        },
    };
}
