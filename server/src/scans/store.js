import { isDeepStrictEqual } from "node:util";
import { withUserLocked } from "../account/lock.js";
import { DAY_MS, shifted } from "../core/clock.js";
import { notFound } from "../core/refusal.js";
import { advanceFeed } from "../records/feed.js";

const PAGE_SIZE = 30;
// Longer than a phone would go on repeating an upload.
export const KEEP_DISCARDED_MS = 30 * DAY_MS;

/** What an appraisal finds. */
export const RESULT_FIELDS = [
    ...["title", "titleSource", "suggestedTitle", "category", "barcode"],
    ...["kind", "candidates", "lookAlikes", "nextPhoto"],
    ...["comps", "setAside", "unlistedCounts", "doubt", "choices"],
    "appraisedOn",
];

const USERS_TERMS = ["askingPrice", "platformId", "postage", "isOwned"];

export const SAVED_FIELDS = [
    ...["status", "failure", "charge", "corrections", "isRepeat", "deep"],
    ...["condition", "photoIds", "photoAddedAt", "editedAt"],
    ...USERS_TERMS,
    ...RESULT_FIELDS,
];

/** A field's key in `editedAt`. Each of the user's terms changes alone, and all else as one result. */
export const partOf = field => (USERS_TERMS.includes(field) ? field : "result");

const containing = word => `%${word.replace(/[\\%_]/g, "\\$&")}%`;
const columnOf = field => field.replace(/[A-Z]/g, "_$&").toLowerCase();

export async function addScan(tx, scan) {
    await advanceFeed(tx, scan.userId);
    return tx.row(
        `insert into scans (user_id, id, created_at, currency, deep, title, title_source, sent_barcode,
                            photo_ids, asking_price, is_owned, condition, charge)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) returning *`,
        [
            scan.userId,
            scan.id,
            scan.createdAt,
            scan.currency,
            scan.deep,
            scan.title,
            scan.title ? "typed" : "recognised",
            scan.sentBarcode,
            scan.photoIds,
            scan.askingPrice,
            scan.isOwned,
            scan.condition,
            scan.charge,
        ],
    );
}

/** The scan with its owner's time zone, even if it was discarded, or null. */
export function findScan(db, userId, id) {
    return db.row(
        `select scans.*, time_zone from scans join users on users.id = user_id
         where user_id = $1 and scans.id = $2`,
        [userId, id],
    );
}

/** The scan as its owner knows it: refuses with 404 if it is missing or discarded. */
export async function requireScan(db, userId, id) {
    const scan = await findScan(db, userId, id);
    if (!scan || scan.discardedAt) throw notFound("scan");
    return scan;
}

/** A page of the scans that have all of `words`, newest first. `next` is the id to ask `before` for the page after it. */
export async function listScans(db, userId, { beforeId, words }) {
    const found = await db.rows(
        `select * from scans
         where user_id = $1 and discarded_at is null
           and ($2::uuid is null
                or (created_at, id) < (select created_at, id from scans where user_id = $1 and id = $2))
           and lower(unaccent(concat_ws(' ', coalesce(title, suggested_title), category, barcode))) like all ($4)
         order by created_at desc, id desc limit $3`,
        [userId, beforeId, PAGE_SIZE + 1, words.map(containing)],
    );
    const scans = found.slice(0, PAGE_SIZE);
    return { scans, next: found.length > PAGE_SIZE ? scans.at(-1).id : null };
}

/**
 * Saves the fields that `changesTo(scan, { tx, user })` gives. Every write to a scan's result or
 * charge holds the user's lock, so none can overwrite another.
 */
export function editScan(db, userId, id, changesTo) {
    return withUserLocked(db, userId, async (tx, user) => {
        const scan = await requireScan(tx, userId, id);
        const changes = await changesTo(scan, { tx, user });
        // The database's clock, which every API shares.
        const { now } = await tx.row("select clock_timestamp() as now");
        const editedAt = { ...scan.editedAt };
        for (const field of Object.keys(changes)) {
            if (!isDeepStrictEqual(changes[field], scan[field]))
                editedAt[partOf(field)] = now.toISOString();
        }
        await advanceFeed(tx, userId);
        return saveScan(tx, { ...scan, ...changes, editedAt });
    });
}

/** Lock the user before reading the scan that is saved here. */
export function saveScan(tx, scan) {
    const columns = SAVED_FIELDS.map(columnOf).join(", ");
    const row = SAVED_FIELDS.map(field => [columnOf(field), scan[field]]);
    return tx.row(
        `update scans set (${columns}) = (select ${columns} from jsonb_populate_record(null::scans, $3))
         where user_id = $1 and id = $2 returning *`,
        [scan.userId, scan.id, Object.fromEntries(row)],
    );
}

/** The account's next scans are priced in this condition. */
export function rememberCondition(db, userId, condition) {
    return db.run("update users set scan_condition = $2 where id = $1", [
        userId,
        condition,
    ]);
}

/** Discarding twice is no error, since the first reply may have been lost. */
export async function discardScan(db, userId, id, now) {
    const count = await db.run(
        "update scans set discarded_at = coalesce(discarded_at, $3) where user_id = $1 and id = $2",
        [userId, id, now],
    );
    if (count === 0) throw notFound("scan");
    await advanceFeed(db, userId);
}

export function deleteDiscardedScans(db, now) {
    return db.run("delete from scans where discarded_at <= $1", [
        shifted(now, -KEEP_DISCARDED_MS),
    ]);
}
