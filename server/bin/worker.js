import closeWithGrace from "close-with-grace";
import pino from "pino";
import { connectStores } from "../src/billing/stores.js";
import { systemClock } from "../src/core/clock.js";
import { openDatabase } from "../src/core/database.js";
import { loadRecogniser } from "../src/recognition/recogniser.js";
import { workerSettings } from "../src/settings.js";
import { startWorker } from "../src/worker.js";
import { settingsOrExit } from "./settingsOrExit.js";

const settings = settingsOrExit(workerSettings);
const log = pino({ level: settings.LOG_LEVEL });
const db = openDatabase(settings.DATABASE_URL, log);

const recogniser = await loadRecogniser({ db, settings, log });
const worker = await startWorker({
    db,
    settings,
    log,
    recogniser,
    clock: systemClock,
    stores: connectStores(settings),
});
log.info("The worker is taking jobs");

closeWithGrace({ delay: 30_000, logger: log }, async ({ err }) => {
    if (err) log.error(err.stack);
    await worker.stop();
    await recogniser.close();
    await db.close();
});
