import { withUserLocked } from "../account/lock.js";
import { DAY_MS, shifted } from "../core/clock.js";
import { notFound } from "../core/refusal.js";

const PAGE_SIZE = 30;
// Longer than a phone would go on repeating an upload.
const KEEP_DISCARDED_MS = 30 * DAY_MS;

export function addScan(
    tx,
    user,
    { id, deep, title, askingPrice, photoIds, charge },
    now,
) {
    return tx.row(
        `insert into scans (user_id, currency, id, deep, title, asking_price, photo_ids, charge, created_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning *`,
        [
            user.id,
            user.currency,
            id,
            deep,
            title,
            askingPrice,
            photoIds,
            charge,
            now,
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

/** A page of scans, newest first. `next` is the id to ask `before` for the page after it. */
export async function listScans(db, userId, beforeId) {
    const found = await db.rows(
        `select * from scans
         where user_id = $1 and discarded_at is null
           and ($2::uuid is null
                or (created_at, id) < (select created_at, id from scans where user_id = $1 and id = $2))
         order by created_at desc, id desc limit $3`,
        [userId, beforeId, PAGE_SIZE + 1],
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
        return saveScan(tx, {
            ...scan,
            ...(await changesTo(scan, { tx, user })),
        });
    });
}

/** Lock the user before reading the scan that is saved here. */
export function saveScan(tx, scan) {
    return tx.row(
        `update scans
         set status = $3, failure = $4, asking_price = $5, platform_id = $6, title = $7, category = $8,
             barcode = $9, kind = $10, candidates = $11, comps = $12, appraised_on = $13, charge = $14,
             corrections = $15, is_guess = $16
         where user_id = $1 and id = $2 returning *`,
        [
            scan.userId,
            scan.id,
            scan.status,
            scan.failure,
            scan.askingPrice,
            scan.platformId,
            scan.title,
            scan.category,
            scan.barcode,
            scan.kind,
            scan.candidates,
            JSON.stringify(scan.comps),
            scan.appraisedOn,
            scan.charge,
            scan.corrections,
            scan.isGuess,
        ],
    );
}

/** Discarding twice is no error, since the first reply may have been lost. */
export async function discardScan(db, userId, id, now) {
    const count = await db.run(
        "update scans set discarded_at = coalesce(discarded_at, $3) where user_id = $1 and id = $2",
        [userId, id, now],
    );
    if (count === 0) throw notFound("scan");
}

export function listPendingSince(db, instant) {
    return db.rows(
        "select user_id, id, created_at from scans where status = 'pending' and created_at <= $1 order by created_at",
        [instant],
    );
}

export function deleteDiscardedScans(db, now) {
    return db.run("delete from scans where discarded_at <= $1", [
        shifted(now, -KEEP_DISCARDED_MS),
    ]);
}
