import pg from "pg";

const CONNECT_TIMEOUT_MS = 10_000;
// Without it, a connection that waits or listens never notices that the network has dropped it.
const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 30_000 };

const { DATE, INT8, NUMERIC } = pg.types.builtins;
const types = new pg.TypeOverrides();
// pg would turn a calendar date into midnight in the server's time zone.
types.setTypeParser(DATE, text => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** Opens a pool. `log` hears of idle connections that break; the pool replaces them. */
export function openDatabase(connectionString, log = console) {
    const pool = new pg.Pool({
        connectionString,
        types,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        ...KEEP_ALIVE,
    });
    pool.on("error", error =>
        log.warn(`A database connection broke: ${error.message}`),
    );
    // A connection in use reports its failure through its query, but needs a listener all the same.
    pool.on("connect", client => client.on("error", () => {}));

    return {
        ...queriesOn(pool),
        pool,
        transaction: work => inTransaction(pool, work),
        close: () => pool.end(),
    };
}

async function inTransaction(pool, work) {
    const client = await pool.connect();
    try {
        await client.query("begin");
        const result = await work({ ...queriesOn(client), client });
        await client.query("commit");
        return result;
    } catch (error) {
        await client.query("rollback");
        throw error;
    } finally {
        client.release();
    }
}

function queriesOn(connection) {
    async function rows(text, values) {
        const result = await connection.query({
            text,
            values,
            rowMode: "array",
        });
        const names = result.fields.map(field => camelCase(field.name));
        // A wide row grown from {} becomes a hash table, which is several times slower to read.
        const blank = Object.fromEntries(names.map(name => [name, null]));
        return result.rows.map(cells => {
            const row = { ...blank };
            names.forEach((name, column) => (row[name] = cells[column]));
            return row;
        });
    }

    return {
        /** Every row, with camelCase keys. */
        rows,
        /** The first row, or null. */
        row: async (text, values) => (await rows(text, values))[0] ?? null,
        /** The number of rows changed. */
        run: async (text, values) =>
            (await connection.query(text, values)).rowCount,
    };
}

export function camelCase(name) {
    return name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}
