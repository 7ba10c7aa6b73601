// The pending scans are their own queue, because a job queue can't take turns between accounts.
// Whoever runs a scan has a lease on it, and one that is still pending when that ends is run again.
// Leases go by the database's clock, which every process shares.
import { MINUTE_MS, shifted } from "../core/clock.js";
import { listenTo, notify } from "../core/notifications.js";

const CHANNEL = "scan_queued";
const RECENT = { withinMs: 5 * MINUTE_MS, count: 100 };

const IS_WAITING = "status = 'pending' and leased_until <= now()";
const QUEUED_AT = "coalesce(photo_added_at, created_at)";

/** Hands a scan to the workers when `tx` commits, by which time it must be pending. */
export async function queueScan(tx, { userId, id }) {
    await tx.run(
        "update scans set attempts = 0, leased_until = now() where user_id = $1 and id = $2",
        [userId, id],
    );
    await notify(tx, CHANNEL);
}

export function watchQueue(services, onQueued) {
    return listenTo(services, CHANNEL, onQueued);
}

/**
 * Takes the oldest waiting scan of the account that has gone longest without a turn, or gives null.
 * Each attempt's `leaseMs` is `leaseStepMs` longer than the last, so that a slow scan can finish.
 */
export function claimScan(db, now, leaseStepMs) {
    return db.row(
        `update scans
         set attempts = attempts + 1,
             started_at = $1,
             leased_until = now() + (attempts + 1) * $2::integer * interval '1 ms'
         from users
         where users.id = user_id and (user_id, scans.id) = (
             select user_id, id from scans as waiting where ${IS_WAITING}
             order by (select max(started_at) from scans where user_id = waiting.user_id) nulls first,
                      ${QUEUED_AT}
             limit 1 for no key update skip locked)
         returning scans.*, time_zone, attempts * $2 as lease_ms`,
        [now, leaseStepMs],
    );
}

/** Gives up a claimed scan, unless it was claimed again since. The second's delay lets a fault pass. */
export function releaseScan(db, { userId, id, startedAt }) {
    return db.run(
        `update scans set leased_until = least(leased_until, now() + interval '1 second')
         where user_id = $1 and id = $2 and started_at = $3`,
        [userId, id, startedAt],
    );
}

/** How many scans wait for a worker, the longest of their waits, and the median wait of those lately started. */
export async function queueHealth(db, now) {
    const { count, oldest } = await db.row(
        `select count(*), min(${QUEUED_AT}) as oldest from scans where ${IS_WAITING}`,
    );
    const { medianMs } = await db.row(
        `select round(1000 * extract(epoch from percentile_disc(0.5) within group (order by wait))) as median_ms
         from (select started_at - ${QUEUED_AT} as wait from scans
               where started_at > $1 and started_at >= ${QUEUED_AT}
               order by started_at desc limit $2) as recent`,
        [shifted(now, -RECENT.withinMs), RECENT.count],
    );
    return {
        waitingScans: count,
        longestWaitMs: oldest ? Math.max(0, now - oldest) : 0,
        recentWaitMs: medianMs,
    };
}
