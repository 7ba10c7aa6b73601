import pg from "pg";
import { upgrade } from "../../server/src/upgrade.js";

const NO_SUCH_DATABASE = "3D000";

/** Creates the database if need be and migrates it, or says what to do and exits. */
export async function prepareDatabase(databaseUrl) {
    const url = new URL(databaseUrl);
    try {
        await createIfMissing(url);
    } catch (error) {
        console.error(
            [
                `Can't use PostgreSQL at ${url.host}: ${error.message || error.code}`,
                "Start PostgreSQL, or name a server and a role that may create databases:",
                "  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/tagworth_dev npm run dev",
            ].join("\n"),
        );
        process.exit(1);
    }
    await upgrade(databaseUrl);
}

async function createIfMissing(url) {
    try {
        await runOnce(url, "select 1");
    } catch (error) {
        if (error.code !== NO_SUCH_DATABASE) throw error;
        const name = decodeURIComponent(url.pathname.slice(1));
        await runOnce(
            new URL(`/postgres${url.search}`, url),
            `create database ${pg.escapeIdentifier(name)}`,
        );
    }
}

async function runOnce(url, statement) {
    const client = new pg.Client({
        connectionString: url.href,
        connectionTimeoutMillis: 5000,
    });
    await client.connect();
    await client.query(statement).finally(() => client.end());
}
