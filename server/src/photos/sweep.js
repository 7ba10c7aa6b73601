import { DAY_MS, shifted } from "../core/clock.js";

// An item added offline can arrive weeks after its scan was discarded, and still needs the photo.
const KEEP_UNUSED_MS = 30 * DAY_MS;

const IN_USE = `exists (
    select from (
        select user_id, unnest(photo_ids) as photo_id from scans where discarded_at is null
        union all
        select user_id, photo_id from items
    ) as uses
    where uses.user_id = photos.user_id and uses.photo_id = photos.id
)`;

/** Notes since when no scan or item shows each photo, and deletes those unused for long enough. */
export async function sweepPhotos(db, now) {
    await db.run(
        `update photos set unused_since = null where unused_since is not null and ${IN_USE}`,
    );
    await db.run(
        `update photos set unused_since = $1 where unused_since is null and not ${IN_USE}`,
        [now],
    );
    await db.run("delete from photos where unused_since <= $1", [
        shifted(now, -KEEP_UNUSED_MS),
    ]);
}
