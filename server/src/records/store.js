import { dateIn } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { kindNamed } from "@tagworth/rules/records/kinds";
import {
    newRecord,
    tombstoneOf,
    withDerived,
} from "@tagworth/rules/records/merge";
import {
    changedValues,
    filterValues,
    isEmpty,
    laterOf,
    withValues,
} from "@tagworth/rules/records/values";
import { lockUsers } from "../account/lock.js";
import { inBatches } from "../core/inBatches.js";
import { columnOf, selectSql, storedNames, writeSql } from "./sql.js";

// Few enough that turning them into JSON never holds up other requests for long.
const ROWS_PER_WRITE = 2000;

/** The records that are not deleted, oldest first. `filter` gives a field's value, or a list of them. */
export function listRecords(db, kind, userId, filter = {}) {
    return db.rows(
        `${selectSql(kind, Object.keys(filter))} and deleted_at is null order by created_at, revision`,
        [userId, ...Object.values(filter).map(value => [value].flat())],
    );
}

/** The records with these ids, deleted ones too. */
export function findRecords(db, kind, userId, ids) {
    return db.rows(selectSql(kind, ["id"]), [userId, ids]);
}

export async function timeZoneOf(db, userId) {
    const user = await db.row("select time_zone from users where id = $1", [
        userId,
    ]);
    return user.timeZone;
}

/**
 * Writes whole records at the end of the account's change feed. Call it with the user locked:
 * revisions then commit in order, so a phone that has read up to one has missed none before it.
 */
export async function writeRecords(tx, kind, userId, records, now) {
    if (records.length === 0) return;
    // Starting from the clock keeps revisions ahead of `GET /items` cursors after a backup is restored.
    const { lastRevision } = await tx.row(
        `update users set last_revision = greatest(last_revision, $2) + $3
         where id = $1 returning last_revision`,
        [userId, now.getTime(), records.length],
    );
    let revision = lastRevision - records.length;
    const columns = storedNames(kind).map(name => [columnOf(name), name]);
    const rowOf = record => ({
        ...Object.fromEntries(
            columns.map(([column, name]) => [column, record[name]]),
        ),
        revision: ++revision,
    });

    for await (const batch of inBatches(records, ROWS_PER_WRITE))
        await tx.run(writeSql(kind), [
            userId,
            JSON.stringify(batch.map(rowOf)),
        ]);
    if (kind.partOf) await markOwners(tx, kind, userId, records, now);
}

/** Notes each of `parts` in the record that it is part of, unless its writer has done so already. */
async function markOwners(tx, kind, userId, parts, now) {
    const { link, markOf } = kind.partOf;
    const ownerKind = kindNamed(kind.links[link]);
    const partsOf = groupBy(
        parts.filter(part => !part.deletedAt),
        part => part[link],
    );
    const owners = await listRecords(tx, ownerKind, userId, {
        id: [...partsOf.keys()],
    });

    function withMark(owner, part) {
        const mark = changedValues(ownerKind, owner, markOf(part));
        if (isEmpty(mark)) return owner;
        return withValues(ownerKind, owner, mark, timeOfWrite(owner, now));
    }
    const marked = owners
        .map(owner => partsOf.get(owner.id).reduce(withMark, owner))
        .filter((owner, place) => owner !== owners[place]);
    await writeRecords(tx, ownerKind, userId, marked, now);
}

const timeOfWrite = (record, now) =>
    laterOf(now.toISOString(), record?.updatedAt ?? "");

/**
 * Adds or changes many records, each given once as `{id, ...changedFields}` and already valid.
 * A deleted record stays deleted.
 */
export async function saveRecords(tx, kind, userId, changes, now) {
    const found = await findLocked(
        tx,
        kind,
        userId,
        changes.map(({ id }) => id),
    );
    const recordsById = new Map(found.map(record => [record.id, record]));

    const day = dateIn(await timeZoneOf(tx, userId), now);
    const records = changes
        .filter(({ id }) => !recordsById.get(id)?.deletedAt)
        .map(values =>
            withSaved(kind, recordsById.get(values.id), values, { now, day }),
        );
    await writeRecords(tx, kind, userId, records, now);
}

export async function deleteRecords(tx, kind, userId, ids, now) {
    const tombstones = (await findLocked(tx, kind, userId, ids))
        .filter(record => !record.deletedAt)
        .map(record => tombstoneOf(kind, record, now.toISOString()));
    await writeRecords(tx, kind, userId, tombstones, now);
}

async function findLocked(tx, kind, userId, ids) {
    await lockUsers(tx, [userId]);
    return findRecords(tx, kind, userId, ids);
}

function withSaved(kind, record, values, { now, day }) {
    const instant = timeOfWrite(record, now);
    const saved = record
        ? withValues(
              kind,
              record,
              filterValues(kind, values, () => true),
              instant,
          )
        : newRecord(kind, values, instant);
    return withDerived(kind, record, saved, { updatedAt: instant, day });
}
