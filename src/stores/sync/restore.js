import { KINDS } from "@tagworth/rules/records/kinds";
import { isWorthRestoring } from "@tagworth/rules/records/merge";
import { recordPrefix, recordRow } from "./rows.js";

/**
 * What a restored backup lacks of the phone's `collections`, given the whole feed's `changes`: the
 * records that are `missing` and those that are `outdated`, each as `{kind, record}`.
 */
export function lostRecords(collections, changes) {
    const rows = new Map(changes.map(recordRow));
    const onServer = (kindName, id) => rows.get(recordPrefix(kindName) + id);
    const isGone = (kindName, id) =>
        collections[kindName]?.confirmed.get(id)?.deletedAt &&
        !onServer(kindName, id);

    const missing = [];
    const outdated = [];
    for (const kind of KINDS) {
        for (const held of collections[kind.name].confirmed.values()) {
            const theirs = onServer(kind.name, held.id);
            if (!isWorthRestoring(kind, held, theirs)) continue;
            const record = withoutLinksTo(isGone, kind, held);
            if (record)
                (theirs ? outdated : missing).push({ kind: kind.name, record });
        }
    }
    return { missing, outdated };
}

/** What was added and deleted since the backup does not come back. Gives null if the record needs it. */
function withoutLinksTo(isGone, kind, record) {
    const unlinked = { ...record };
    for (const [name, kindName] of Object.entries(kind.links)) {
        if (!isGone(kindName, record[name])) continue;
        if (kind.required.includes(name)) return null;
        unlinked[name] = null;
    }
    return unlinked;
}
