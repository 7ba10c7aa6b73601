import { KINDS } from "@tagworth/rules/records/kinds";
import { DAY_MS, shifted } from "../core/clock.js";
import { columnOf } from "../records/sql.js";

// An item added offline can arrive weeks after its scan was discarded, and still needs the photo.
const KEEP_UNUSED_MS = 30 * DAY_MS;

const USES_BY_RECORDS = KINDS.flatMap(kind =>
    kind.photoFields.map(
        field => `select user_id, ${columnOf(field)} from ${kind.name}`,
    ),
);

const USES = [
    "select user_id, unnest(photo_ids) from scans where discarded_at is null",
    ...USES_BY_RECORDS,
].join(" union all ");

/**
 * Notes since when no scan or record shows each photo, and deletes those unused for long enough.
 * `intersect` and `except` read each side once, where a join may be planned to read it for each photo.
 */
export async function sweepPhotos(db, now) {
    await db.run(
        `update photos set unused_since = null where (user_id, id) in (
             select user_id, id from photos where unused_since is not null intersect (${USES}))`,
    );
    await db.run(
        `update photos set unused_since = $1 where (user_id, id) in (
             select user_id, id from photos where unused_since is null except (${USES}))`,
        [now],
    );
    await db.run("delete from photos where unused_since <= $1", [
        shifted(now, -KEEP_UNUSED_MS),
    ]);
}
