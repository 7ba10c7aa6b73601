import { setTimeout } from "node:timers/promises";

const RETRY_MS = 1000;

/** Waits for `ms`, or less if `signal` aborts. */
export function pause(ms, signal) {
    return setTimeout(ms, null, { signal }).catch(() => {});
}

/** Rides out a database outage: tries `action` every second until it works or `signal` aborts. */
export async function keepTrying(what, action, { log, signal }) {
    do {
        try {
            return await action();
        } catch (error) {
            log.warn(`Can't ${what} yet: ${error.message || error.code}`);
            await pause(RETRY_MS, signal);
        }
    } while (!signal.aborted);
}

/** Gives what `promise` does, or fails after `ms`. The work behind the promise goes on. */
export function withDeadline(promise, ms) {
    const settled = new AbortController();
    const deadline = setTimeout(ms, null, { signal: settled.signal }).then(
        () => {
            throw new Error(`It took over ${ms} ms.`);
        },
    );
    return Promise.race([promise, deadline]).finally(() => settled.abort());
}
