import pg from "pg";

/** Tells every listener on `channel`. Given a transaction, it does so when that commits. */
export function notify(db, channel, payload = "") {
    return db.run("select pg_notify($1, $2)", [channel, payload]);
}

/**
 * Listens on a connection of its own, which `ready()` opens if there is none or the last one broke.
 * What is sent meanwhile is lost, so whoever waits for a notification also needs a timeout.
 */
export function listenTo({ db, log }, channel, onPayload) {
    let connection = null;

    function connect() {
        const client = new pg.Client(db.pool.options);
        function drop(error) {
            log.warn(`Stopped listening to ${channel}: ${error.message}`);
            if (connection?.client === client) connection = null;
            client.end();
        }
        client.on("error", drop);
        client.on("notification", ({ payload }) => onPayload(payload));
        const ready = client
            .connect()
            .then(() => client.query(`listen ${channel}`))
            .catch(drop);
        return { client, ready };
    }

    return {
        ready() {
            connection ??= connect();
            return connection.ready;
        },
        close: async () => connection?.client.end(),
    };
}
