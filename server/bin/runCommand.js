import { openDatabase } from "../src/core/database.js";
import { databaseSettings } from "../src/settings.js";
import { isUpgraded } from "../src/upgrade.js";
import { settingsOrExit } from "./settingsOrExit.js";

/** Runs an operator's `command(db)`. If it fails, prints why after `failureText` and exits with 1. */
export async function runCommand(command, failureText = "") {
    const db = openDatabase(settingsOrExit(databaseSettings).DATABASE_URL);
    try {
        if (!(await isUpgraded(db)))
            throw new Error("Run `npm run migrate` first.");
        await command(db);
    } catch (error) {
        console.error(`${failureText}${error.message || error.code}`);
        process.exitCode = 1;
    } finally {
        await db.close();
    }
}
