import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

const FOLDER = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Brings our tables and the job queue's up to date, or `count` migrations on. Gives the names of those it ran. */
export async function migrate(databaseUrl, count = Infinity) {
    const applied = await runner({
        databaseUrl,
        dir: FOLDER,
        direction: "up",
        count,
        migrationsTable: "migrations",
        singleTransaction: true,
        advisoryLockMode: "wait",
        log: () => {},
    });
    await runMigrations({ connectionString: databaseUrl });
    return applied.map(migration => migration.name);
}

export async function isMigrated(db) {
    const { hasTable } = await db.row(
        "select to_regclass('migrations') is not null as has_table",
    );
    if (!hasTable) return false;
    const applied = await db.rows("select name from migrations");
    const files = (await readdir(FOLDER)).filter(file => file.endsWith(".sql"));
    return files.every(file =>
        applied.some(({ name }) => file === `${name}.sql`),
    );
}
