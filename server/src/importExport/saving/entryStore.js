// What each imported row said, so that a later file changes only what is news.
import { tagworth } from "../layouts/tagworth.js";

export const IMPORTED_ENTRIES = {
    name: "imported_entries",
    noun: "imported row",
    limit: 500_000,
};

// Nothing here is about the buyer.
const STORED = [
    "origin",
    "order",
    "fields",
    "reversed",
    "refund",
    "included",
    "adjustment",
    "place",
    "estimates",
    "saleId",
    "returnIds",
    "expenseId",
    "isClosed",
    "sheetId",
    "wasOnlyRow",
    "unitsSold",
    "quantitySold",
    "soldBefore",
    "leftAfter",
    "saleKey",
    "countedBy",
    "isSeparate",
    "separateFrom",
    "mayBeMisread",
];
const BESIDES_THE_TITLE = ["soldDate", "soldPrice", "purchaseDate", "cost"];

// The refunds and bulk labels that a later file's sales may account for (see planning/strays.js).
const MAY_BE_A_STRAY = `entry ? 'adjustment' and entry ?| array['expenseId', 'countedBy']
    and (entry -> 'adjustment' ? 'refund' or (entry -> 'adjustment' ? 'shipping' and not entry ? 'order'))`;

const entryOf = ({ key, itemId, entry }) =>
    Object.assign(entry, { key, itemId });

/** The part of an entry that is kept, as `{key, itemId, entry}`. */
export function storedRow(entry) {
    const stored = {};
    for (const name of STORED)
        if (entry[name] !== undefined) stored[name] = entry[name];
    return { key: entry.key, itemId: entry.itemId ?? null, entry: stored };
}

/** A Map from key to item id, for the entries with one of the `keys` or `orders`. */
export async function findItemIds(db, userId, { keys, orders }) {
    const rows = await db.rows(
        `select key, item_id from imported_entries
         where user_id = $1 and (key = any($2) or entry ->> 'order' = any($3)) and item_id is not null`,
        [userId, keys, orders],
    );
    return new Map(rows.map(({ key, itemId }) => [key, itemId]));
}

/** The items of the earlier rows that have the title of one of `entries`, or all its dates and amounts. */
export async function findItemIdsOfLikeRows(db, userId, entries) {
    if (entries.length === 0) return [];
    const otherCells = BESIDES_THE_TITLE.map(
        field => `entry #>> '{fields,${field}}'`,
    ).join(", '|', ");
    const rows = await db.rows(
        `select item_id from imported_entries
         where user_id = $1 and entry ->> 'order' is null and entry ->> 'origin' = $2 and item_id is not null
           and (entry #>> '{fields,title}' = any($3) or concat(${otherCells}) = any($4))`,
        [
            userId,
            entries[0].origin,
            [...new Set(entries.map(({ fields }) => fields.title))],
            [
                ...new Set(
                    entries.map(({ fields }) =>
                        BESIDES_THE_TITLE.map(field => fields[field]).join("|"),
                    ),
                ),
            ],
        ],
    );
    return rows.map(({ itemId }) => itemId);
}

/** Of the items with `exportedIds`, only the entries from our own export are wanted. */
export async function findEntries(
    db,
    userId,
    {
        keys,
        orders = [],
        itemIds = [],
        exportedIds = [],
        withRefundRows = false,
        withStrays = false,
    },
) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and (key = any($2) or entry ->> 'order' = any($3) or item_id = any($4)
                                 or (item_id = any($5) and entry ->> 'origin' = $6)
                                 or ($7 and entry ->> 'saleKey' is not null)
                                 or ($8 and ${MAY_BE_A_STRAY}))`,
        [
            userId,
            keys,
            orders,
            itemIds,
            exportedIds,
            tagworth.name,
            withRefundRows,
            withStrays,
        ],
    );
    return rows.map(entryOf);
}

export async function findAdjustmentsOn(db, userId, dates) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and entry ? 'adjustment' and entry #>> '{adjustment,date}' = any($2)`,
        [userId, dates],
    );
    return rows.map(entryOf);
}

export async function findOrdersSoldOn(db, userId, origin, dates) {
    const rows = await db.rows(
        `select distinct entry ->> 'order' as "order" from imported_entries
         where user_id = $1 and entry ->> 'origin' = $2 and entry #>> '{fields,soldDate}' = any($3)`,
        [userId, origin, dates],
    );
    return rows.map(({ order }) => order);
}

/** The sales and adjustments of these months, but for those whose record has been deleted. */
export async function findEntriesOfMonths(db, userId, months) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         left join items on (items.user_id, items.id) = ($1, item_id)
         left join expenses on (expenses.user_id, expenses.id) = ($1, (entry ->> 'expenseId')::uuid)
         where imported_entries.user_id = $1 and items.deleted_at is null and expenses.deleted_at is null
           and left(coalesce(entry #>> '{adjustment,date}', entry #>> '{fields,soldDate}'), 7) = any($2)`,
        [userId, months],
    );
    return rows.map(entryOf);
}

export async function findEntriesOfExpenses(db, userId, expenseIds) {
    if (expenseIds.length === 0) return [];
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and entry ? 'adjustment' and entry ->> 'expenseId' = any($2)`,
        [userId, expenseIds],
    );
    return rows.map(entryOf);
}

/** The adjustments that other records count, without any that made their own return. */
export async function findRepeats(db, userId) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and entry ? 'adjustment' and entry ? 'countedBy' and not entry ? 'returnIds'`,
        [userId],
    );
    return rows.map(entryOf);
}

/** The sales that a refund took out of the books before version 1.2. */
export async function findErasedSales(db, userId) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and entry ?& array['isClosed', 'fields'] and not entry ? 'saleId'`,
        [userId],
    );
    return rows.map(entryOf);
}

export async function hasDoubtfulEntries(db, userId) {
    const { exists } = await db.row(
        "select exists (select from imported_entries where user_id = $1 and entry ? 'mayBeMisread')",
        [userId],
    );
    return exists;
}

export async function findDoubtfulEntries(db, userId, titles) {
    const rows = await db.rows(
        `select key, item_id, entry from imported_entries
         where user_id = $1 and entry ? 'mayBeMisread' and entry #>> '{fields,title}' = any($2)`,
        [userId, titles],
    );
    return rows.map(entryOf);
}

export function writeEntries(tx, userId, storedRows) {
    return tx.run(
        `insert into imported_entries (user_id, key, item_id, entry)
         select $1, * from json_to_recordset($2) as record(key text, "itemId" uuid, entry jsonb)
         on conflict (user_id, key) do update set item_id = excluded.item_id, entry = excluded.entry`,
        [userId, JSON.stringify(storedRows)],
    );
}

export function forgetEntries(tx, userId, { keys, itemIds }) {
    return tx.run(
        "delete from imported_entries where user_id = $1 and (key = any($2) or item_id = any($3))",
        [userId, keys, itemIds],
    );
}
