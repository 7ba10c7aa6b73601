// A worker tells every API process that a scan has ended, so that a waiting phone hears at once.
import { EventEmitter, once } from "node:events";
import { listenTo, notify } from "../core/notifications.js";

const CHANNEL = "scan_settled";

const keyOf = ({ userId, id }) => `${userId} ${id}`;

export function announceSettled(tx, scan) {
    return notify(tx, CHANNEL, keyOf(scan));
}

export function watchSettledScans(services) {
    const announcements = new EventEmitter().setMaxListeners(0);
    const listener = listenTo(services, CHANNEL, key =>
        announcements.emit(key),
    );

    return {
        /** Gives `read()` as soon as the scan that it reads has ended, or after `timeoutMs`. */
        async readWhenSettled(scanKey, read, timeoutMs) {
            await listener.ready();

            // Listening starts before the first read, so no announcement falls between the two.
            const signal = AbortSignal.timeout(timeoutMs);
            const settledOrLate = once(announcements, keyOf(scanKey), {
                signal,
            }).catch(() => {});
            const scan = await read();
            if (scan.status !== "pending") return scan;

            await settledOrLate;
            return read();
        },

        close: listener.close,
    };
}
