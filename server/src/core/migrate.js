import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

/** Brings our tables and the job queue's up to date. Gives the names of the migrations it ran. */
export async function migrate(databaseUrl) {
    const applied = await runner({
        databaseUrl,
        dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
        direction: "up",
        migrationsTable: "migrations",
        singleTransaction: true,
        advisoryLockMode: "wait",
        log: () => {},
    });
    await runMigrations({ connectionString: databaseUrl });
    return applied.map(migration => migration.name);
}
