import { normalizeIP } from "@fastify/rate-limit";
import { countText } from "@tagworth/rules/text";
import { MINUTE_MS, shifted } from "./clock.js";
import { Refusal } from "./refusal.js";

const DEFAULT_PER_MINUTE = 600;
const KEY_HASH = "sha256(convert_to($1, 'utf8'))";

/** A route's `config`, for a limit other than the default. */
export const perMinute = max => ({ rateLimit: { max, timeWindow: MINUTE_MS } });

/** Counts one use of `key`. Counts live in the database so that every API process shares them. */
export async function countUse(db, key, windowMs, now) {
    const { hits, resetsAt } = await db.row(
        `insert into rate_counters as counter values (${KEY_HASH}, 1, $3)
         on conflict (key_hash) do update set
             hits = case when counter.resets_at <= $2 then 1 else counter.hits + 1 end,
             resets_at = case when counter.resets_at <= $2 then $3 else counter.resets_at end
         returning hits, resets_at`,
        [key, now, shifted(now, windowMs)],
    );
    return { hits, msLeft: resetsAt - now };
}

export function takeBackUse(db, key) {
    return db.run(
        `update rate_counters set hits = hits - 1 where key_hash = ${KEY_HASH}`,
        [key],
    );
}

export function deleteLapsedCounts(db, now) {
    return db.run("delete from rate_counters where resets_at < $1", [now]);
}

export function tryAgainText(msLeft) {
    return `Try again in ${countText(Math.ceil(msLeft / MINUTE_MS), "minute")}.`;
}

/** Options for @fastify/rate-limit: each route counts by account, or by address before sign-in. */
export function rateLimitOptions({ db, clock }) {
    class DatabaseStore {
        incr(key, done, windowMs) {
            countUse(db, key, windowMs, clock.now()).then(
                ({ hits, msLeft }) =>
                    done(null, { current: hits, ttl: msLeft }),
                done,
            );
        }

        child() {
            return this;
        }
    }

    return {
        max: DEFAULT_PER_MINUTE,
        timeWindow: MINUTE_MS,
        store: DatabaseStore,
        // One IPv6 caller has a whole /64 of addresses, which `normalizeIP` makes one.
        keyGenerator: ({ method, routeOptions, user, ip }) =>
            `${method} ${routeOptions.url} ${user?.id ?? normalizeIP(ip)}`,
        errorResponseBuilder: (request, { ttl }) =>
            new Refusal(
                429,
                "rate_limited",
                `Too many requests. ${tryAgainText(ttl)}`,
            ),
    };
}
