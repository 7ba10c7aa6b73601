import { inBatches } from "../core/inBatches.js";
import { findRecords } from "../items/store.js";
import { listPlatforms } from "../platforms/store.js";

const ENTRIES_PER_WRITE = 2000;

/** All that an import is weighed against. Items, deleted ones too, name their `platform`. */
export async function loadBooks(db, user) {
    const platforms = await listPlatforms(db, user.id);
    const earlier = await db.rows(
        "select key, item_id, entry from imported_entries where user_id = $1",
        [user.id],
    );
    const ids = await db.rows("select id from items where user_id = $1", [
        user.id,
    ]);
    const records = await findRecords(
        db,
        user.id,
        ids.map(row => row.id),
    );

    const names = new Map(platforms.map(({ id, name }) => [id, name]));
    return {
        currency: user.currency,
        platforms,
        earlier: earlier.map(({ key, itemId, entry }) => ({
            key,
            itemId,
            ...entry,
        })),
        items: records.map(record => ({
            platform: names.get(record.platformId) ?? null,
            ...record,
        })),
    };
}

export async function rememberEntries(tx, userId, entries) {
    for await (const batch of inBatches(entries, ENTRIES_PER_WRITE)) {
        await tx.run(
            `insert into imported_entries as known (user_id, key, item_id, entry)
             select $1, * from json_to_recordset($2) as record(key text, "itemId" uuid, entry jsonb)
             on conflict (user_id, key) do update set item_id = excluded.item_id, entry = excluded.entry
             where (known.item_id, known.entry) is distinct from (excluded.item_id, excluded.entry)`,
            [userId, JSON.stringify(batch.map(storedRow))],
        );
    }
}

function storedRow(entry) {
    const { origin, order, fields, reversed, adjustment, estimates } = entry;
    return {
        key: entry.key,
        itemId: entry.itemId,
        entry: { origin, order, fields, reversed, adjustment, estimates },
    };
}
