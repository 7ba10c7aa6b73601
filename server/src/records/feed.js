import { kindNamed, KINDS } from "@tagworth/rules/records/kinds";
import { compact } from "@tagworth/rules/records/values";
import { Refusal } from "../core/refusal.js";
import { FEED_SQL } from "./sql.js";
import { listRecords } from "./store.js";

// About 200 kB, which a weak signal can still fetch before the request times out.
export const PAGE_SIZE = 500;

/** Where a cursor stands in the feed, as `{cursor, revision}`. No cursor stands at the start. */
export async function positionOf(db, userId, cursor) {
    if (!cursor) return { cursor: null, revision: 0 };
    const position = await db.row(
        "select id as cursor, revision from feed_cursors where user_id = $1 and id = $2",
        [userId, cursor],
    );
    if (position) return position;
    throw new Refusal(
        409,
        "unknown_cursor",
        "The server may lack changes that this phone has seen. Sync again without a cursor.",
    );
}

/** Gives phones a new cursor though no record has changed, so that they would notice this write's loss. */
export function advanceFeed(db, userId) {
    return db.run(
        "update users set last_revision = last_revision + 1 where id = $1",
        [userId],
    );
}

/** The next page of the account's changed records, of every kind. Read `user` first, so that the page holds all up to its last revision. */
export async function readFeed(db, user, position, now) {
    const { id: userId, lastRevision } = user;
    const page = await db.rows(FEED_SQL, [
        userId,
        position.revision,
        PAGE_SIZE,
    ]);
    const changes = position.cursor
        ? page
        : await withFirstKinds(db, userId, page);
    const more = page.length === PAGE_SIZE;
    const pageEnd = page.at(-1)?.revision ?? 0;
    const revision = more ? pageEnd : Math.max(pageEnd, lastRevision);
    return {
        changes: changes.map(({ kind, record }) => ({
            kind,
            record: compact(kindNamed(kind), record),
        })),
        cursor:
            revision > position.revision
                ? await issueCursor(db, userId, revision, now)
                : position.cursor,
        more,
    };
}

/** The first page also has the kinds that a verdict needs, wherever they lie in the feed. */
async function withFirstKinds(db, userId, page) {
    const first = [];
    for (const kind of KINDS.filter(({ loadsFirst }) => loadsFirst)) {
        const records = await listRecords(db, kind, userId);
        first.push(...records.map(record => ({ kind: kind.name, record })));
    }
    return [
        ...first,
        ...page.filter(({ kind }) => !kindNamed(kind).loadsFirst),
    ];
}

async function issueCursor(db, userId, revision, now) {
    const { id } = await db.row(
        `insert into feed_cursors (user_id, revision, issued_at) values ($1, $2, $3)
         on conflict (user_id, revision) do update set issued_at = $3 returning id`,
        [userId, revision, now],
    );
    return id;
}

/** An account's newest cursor stays, since a phone holds it for as long as nothing changes. */
export function forgetCursorsBefore(db, instant) {
    return db.run(
        `delete from feed_cursors as old where exists (
             select from feed_cursors
             where user_id = old.user_id and revision > old.revision and issued_at < $1)`,
        [instant],
    );
}
