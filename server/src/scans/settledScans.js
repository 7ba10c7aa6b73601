// A worker tells every API process that a scan has ended, so that a waiting phone hears at once.
import { EventEmitter, once } from "node:events";
import pg from "pg";

const CHANNEL = "scan_settled";

const keyOf = ({ userId, id }) => `${userId} ${id}`;

export function announceSettled(tx, scan) {
    return tx.run("select pg_notify($1, $2)", [CHANNEL, keyOf(scan)]);
}

/** Listens on a connection of its own, which a wait opens if there is none or the last one broke. */
export function watchSettledScans({ db, log }) {
    const announcements = new EventEmitter().setMaxListeners(0);
    let connection = null;

    function connect() {
        const client = new pg.Client(db.pool.options);
        function drop(error) {
            log.warn(`Stopped listening for scans: ${error.message}`);
            if (connection?.client === client) connection = null;
            client.end();
        }
        client.on("error", drop);
        client.on("notification", ({ payload }) => announcements.emit(payload));
        const ready = client
            .connect()
            .then(() => client.query(`listen ${CHANNEL}`))
            .catch(drop);
        return { client, ready };
    }

    return {
        /** Gives `read()` as soon as the scan that it reads has ended, or after `timeoutMs`. */
        async readWhenSettled(scanKey, read, timeoutMs) {
            connection ??= connect();
            await connection.ready;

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

        close: async () => connection?.client.end(),
    };
}
