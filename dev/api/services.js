import pino from "pino";
import { systemClock } from "../../server/src/core/clock.js";
import { openDatabase } from "../../server/src/core/database.js";
import { fakeStores } from "../billing/verifier.js";
import { devSettings } from "./settings.js";

const printingMailer = {
    async sendSignInCode(email, code) {
        console.log(`Sign-in code for ${email}: ${code}`);
    },
};

export function openDevServices() {
    const log = pino({ level: devSettings.LOG_LEVEL, base: null });
    return {
        log,
        db: openDatabase(devSettings.DATABASE_URL, log),
        settings: devSettings,
        clock: systemClock,
        mailer: printingMailer,
        stores: fakeStores,
    };
}
