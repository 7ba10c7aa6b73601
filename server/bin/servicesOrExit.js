import pino from "pino";
import { connectStores } from "../src/billing/stores.js";
import { systemClock } from "../src/core/clock.js";
import { openDatabase } from "../src/core/database.js";
import { isUpgraded } from "../src/upgrade.js";
import { exitWith, settingsOrExit } from "./settingsOrExit.js";

/** The services that the API and the worker both need, on a database that is ready for them. */
export async function servicesOrExit(schema) {
    const settings = settingsOrExit(schema);
    const log = pino({ level: settings.LOG_LEVEL });
    const db = openDatabase(settings.DATABASE_URL, log);

    const isReady = await isUpgraded(db).catch(error =>
        exitWith(`Can't use DATABASE_URL: ${error.message || error.code}`),
    );
    if (!isReady)
        exitWith("The database is not up to date. Run: npm run migrate");

    return {
        settings,
        log,
        db,
        clock: systemClock,
        stores: connectStores(settings),
    };
}
