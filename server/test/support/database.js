import { randomUUID } from "node:crypto";
import pg from "pg";
import { migrate } from "../../src/core/migrate.js";
import { upgrade } from "../../src/upgrade.js";
import { until } from "./until.js";

const SERVER_URL =
    process.env.DATABASE_URL || "postgres://postgres@127.0.0.1:5432/postgres";

/** Makes an empty, migrated database beside the one at DATABASE_URL, which it never touches. */
export async function createScratchDatabase(migrationCount) {
    const name = `tagworth_scratch_${randomUUID().replaceAll("-", "")}`;
    await administer(`create database ${name}`);
    await (migrationCount
        ? migrate(urlOf(name), migrationCount)
        : upgrade(urlOf(name)));
    return {
        url: urlOf(name),
        drop: () => administer(`drop database ${name} with (force)`),
    };
}

function urlOf(name) {
    const url = new URL(SERVER_URL);
    url.pathname = name;
    return url.href;
}

async function administer(statement) {
    const client = new pg.Client(urlOf("postgres"));
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** Ends every other connection to `server`'s own scratch database, and waits until they are gone. */
export async function cutConnections({ settings }) {
    const client = new pg.Client(settings.DATABASE_URL);
    await client.connect();
    const { rows } = await client.query(
        `select pid, pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
           and pid <> pg_backend_pid()`,
    );
    await until(async () => {
        const left = await client.query(
            "select from pg_stat_activity where pid = any($1)",
            [rows.map(row => row.pid)],
        );
        return left.rowCount === 0;
    });
    await client.end();
}
