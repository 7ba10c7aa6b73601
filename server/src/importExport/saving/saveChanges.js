import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { RETURNS } from "@tagworth/rules/returns";
import {
    deleteRecords,
    findRecords,
    saveRecords,
} from "../../records/store.js";

/** The kinds of record that an import makes. */
const IMPORTED_KINDS = [ITEMS, RETURNS, EXPENSES];

const idsOf = changes => changes.map(({ id }) => id);

function byKind(changes) {
    return IMPORTED_KINDS.map(kind => [
        kind,
        changes.filter(change => change.kind === kind.name),
    ]).filter(([, some]) => some.length > 0);
}

/** A Map from id to record, for the records that `changes` are about. */
export async function findChanged(tx, userId, changes) {
    const records = new Map();
    for (const [kind, some] of byKind(changes)) {
        for (const record of await findRecords(tx, kind, userId, idsOf(some)))
            records.set(record.id, record);
    }
    return records;
}

/** @param {import("./writes.js").RecordChange[]} changes */
export async function saveChanges(tx, userId, changes, now) {
    for (const [kind, some] of byKind(changes.filter(({ after }) => after))) {
        await saveRecords(
            tx,
            kind,
            userId,
            some.map(({ id, after }) => ({ id, ...after })),
            now,
        );
    }
    for (const [kind, some] of byKind(changes.filter(({ after }) => !after))) {
        await deleteRecords(tx, kind, userId, idsOf(some), now);
    }
}
