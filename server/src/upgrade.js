import { isCatalogueCurrent } from "./catalogue/products.js";
import { openDatabase } from "./core/database.js";
import { isMigrated, migrate } from "./core/migrate.js";
import { rereadStore } from "./marketData/loads/reread.js";

/** Migrates the tables, and reads the stored sales again if need be. Gives the migrations that it ran. */
export async function upgrade(databaseUrl) {
    const applied = await migrate(databaseUrl);
    const db = openDatabase(databaseUrl);
    await rereadStore(db).finally(db.close);
    return applied;
}

export async function isUpgraded(db) {
    return (await isMigrated(db)) && isCatalogueCurrent(db);
}
