import { ITEMS } from "@tagworth/rules/items";
import { columnOf, selectList } from "../records/sql.js";
import { listRecords, saveRecords } from "../records/store.js";

/** Every item that is not deleted, oldest first. */
export const listItems = (db, userId) => listRecords(db, ITEMS, userId);

/** Only some fields of every item. Each comes as one JSON array, which Node reads three times as fast as that many rows. */
export async function listItemFields(db, userId, names) {
    const columns = await db.row(
        `select ${names.map(name => `coalesce(json_agg(${columnOf(name)}), '[]') as "${name}"`).join(", ")}
         from (select * from items where user_id = $1 and deleted_at is null order by revision desc) as newest_first`,
        [userId],
    );
    const blank = Object.fromEntries(names.map(name => [name, null]));
    const items = columns[names[0]].map(() => ({ ...blank }));
    for (const name of names)
        columns[name].forEach((value, row) => (items[row][name] = value));
    return items;
}

/** `saveRecords` for items. A new one needs a title and a currency. */
export const saveItems = (tx, userId, items, now) =>
    saveRecords(tx, ITEMS, userId, items, now);

export function itemsChangedSince(db, userId, revision, limit) {
    return db.rows(
        `select ${selectList(ITEMS)}, revision from items
         where user_id = $1 and revision > $2 order by revision limit $3`,
        [userId, revision, limit],
    );
}

export function hasScan(db, userId, id) {
    return db.row("select id from scans where user_id = $1 and id = $2", [
        userId,
        id,
    ]);
}
