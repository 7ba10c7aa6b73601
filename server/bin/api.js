import closeWithGrace from "close-with-grace";
import pino from "pino";
import { buildApi } from "../src/api.js";
import { smtpMailer } from "../src/auth/mailer.js";
import { connectStores } from "../src/billing/stores.js";
import { systemClock } from "../src/core/clock.js";
import { openDatabase } from "../src/core/database.js";
import { apiSettings } from "../src/settings.js";
import { settingsOrExit } from "./settingsOrExit.js";

const settings = settingsOrExit(apiSettings);
const log = pino({ level: settings.LOG_LEVEL });
const db = openDatabase(settings.DATABASE_URL, log);

const app = await buildApi({
    db,
    settings,
    log,
    clock: systemClock,
    stores: connectStores(settings),
    mailer: smtpMailer(settings),
});
await app.listen({ host: settings.HOST, port: settings.PORT });

closeWithGrace({ delay: 30_000, logger: log }, async ({ err }) => {
    if (err) log.error(err.stack);
    await app.close();
    await db.close();
});
