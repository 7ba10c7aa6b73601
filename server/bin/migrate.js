import { migrate } from "../src/core/migrate.js";
import { databaseSettings } from "../src/settings.js";
import { settingsOrExit } from "./settingsOrExit.js";

const applied = await migrate(settingsOrExit(databaseSettings).DATABASE_URL);
console.log(
    applied.length > 0
        ? `Applied ${applied.join(", ")}.`
        : "The database is up to date.",
);
