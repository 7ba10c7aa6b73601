import { databaseSettings } from "../src/settings.js";
import { upgrade } from "../src/upgrade.js";
import { settingsOrExit } from "./settingsOrExit.js";

const applied = await upgrade(settingsOrExit(databaseSettings).DATABASE_URL);
console.log(
    applied.length > 0
        ? `Applied ${applied.join(", ")}.`
        : "The database is up to date.",
);
