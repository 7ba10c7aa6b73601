import { laterOf, withChanges } from "@tagworth/rules/itemMerge";
import { BLANK_ITEM } from "@tagworth/rules/items";
import { lockUsers } from "../account/lock.js";
import { inBatches } from "../core/inBatches.js";

// Few enough that turning them into JSON never holds up other requests for long.
const ROWS_PER_WRITE = 2000;

const isoText = column =>
    `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`;

const ITEM_COLUMNS = `id, scan_id, photo_id, title, category, currency, cost, purchase_date, source,
    platform_id, list_price, listed_date, sold_price, sold_date, fees, shipping, shipping_charged,
    status, notes, ${isoText("created_at")}, ${isoText("updated_at")}`;

const WRITE_RECORDS = `
    insert into items (user_id, id, scan_id, photo_id, title, category, currency, cost,
        purchase_date, source, platform_id, list_price, listed_date, sold_price, sold_date, fees,
        shipping, shipping_charged, status, notes, created_at, updated_at, deleted_at, edited_at,
        stock_status, revision)
    select $1, * from json_to_recordset($2) as record(id uuid, "scanId" uuid, "photoId" uuid,
        title text, category text, currency text, cost integer, "purchaseDate" date, source text,
        "platformId" uuid, "listPrice" integer, "listedDate" date, "soldPrice" integer,
        "soldDate" date, fees integer, shipping integer, "shippingCharged" integer, status text,
        notes text, "createdAt" timestamptz, "updatedAt" timestamptz, "deletedAt" timestamptz,
        "editedAt" jsonb, "stockStatus" text, revision bigint)
    on conflict (user_id, id) do update set
        scan_id = excluded.scan_id, photo_id = excluded.photo_id, title = excluded.title,
        category = excluded.category, cost = excluded.cost, purchase_date = excluded.purchase_date,
        source = excluded.source, platform_id = excluded.platform_id,
        list_price = excluded.list_price, listed_date = excluded.listed_date,
        sold_price = excluded.sold_price, sold_date = excluded.sold_date, fees = excluded.fees,
        shipping = excluded.shipping, shipping_charged = excluded.shipping_charged,
        status = excluded.status, notes = excluded.notes, updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at, edited_at = excluded.edited_at,
        stock_status = excluded.stock_status, revision = excluded.revision`;

/** Every item that is not deleted, oldest first. */
export function listItems(db, userId) {
    return db.rows(
        `select ${ITEM_COLUMNS} from items where user_id = $1 and deleted_at is null
         order by items.created_at, revision`,
        [userId],
    );
}

/** A record is an item with what only the server needs. Deleted items have records too. */
export function findRecords(db, userId, ids) {
    return db.rows(
        `select ${ITEM_COLUMNS}, edited_at, stock_status, deleted_at from items
         where user_id = $1 and id = any($2)`,
        [userId, ids],
    );
}

export function recordsChangedSince(db, userId, revision, limit) {
    return db.rows(
        `select ${ITEM_COLUMNS}, deleted_at, revision from items
         where user_id = $1 and revision > $2 order by revision limit $3`,
        [userId, revision, limit],
    );
}

export function newRecord(fields, instant) {
    return {
        ...BLANK_ITEM,
        createdAt: instant,
        updatedAt: instant,
        editedAt: {},
        ...fields,
    };
}

/**
 * Writes whole records at the end of the account's change feed. Call it with the user locked:
 * revisions then commit in order, so a phone that has read up to one has missed none before it.
 */
export async function writeRecords(tx, userId, records, now) {
    // Starting from the clock keeps revisions ahead of phones' cursors after a backup is restored.
    let { revision } = await tx.row(
        "select greatest(max(revision), $2) as revision from items where user_id = $1",
        [userId, now.getTime()],
    );
    for await (const batch of inBatches(records, ROWS_PER_WRITE)) {
        const numbered = batch.map(record => ({
            ...record,
            revision: ++revision,
        }));
        await tx.run(WRITE_RECORDS, [userId, JSON.stringify(numbered)]);
    }
}

/**
 * Adds or changes many items, each given once as `{id, ...changedFields}` and already valid.
 * A new item needs a title and a currency. A deleted item stays deleted.
 */
export async function saveItems(tx, userId, items, now) {
    await lockUsers(tx, [userId]);
    const found = await findRecords(
        tx,
        userId,
        items.map(item => item.id),
    );
    const recordsById = new Map(found.map(record => [record.id, record]));
    const instant = now.toISOString();

    const records = items
        .filter(item => !recordsById.get(item.id)?.deletedAt)
        .map(item => {
            const record = recordsById.get(item.id);
            if (!record) return newRecord(item, instant);
            const { id, ...changes } = item;
            return withChanges(
                record,
                changes,
                laterOf(instant, record.updatedAt),
            );
        });
    await writeRecords(tx, userId, records, now);
}
