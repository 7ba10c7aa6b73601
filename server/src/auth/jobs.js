import { deleteLapsedCounts } from "../core/rateLimits.js";
import { deleteOldCodes } from "./codes.js";
import { deleteIdleSessions } from "./sessions.js";

export function authJobs({ db, clock }) {
    async function sweep() {
        await deleteOldCodes(db, clock.now());
        await deleteIdleSessions(db, clock.now());
        await deleteLapsedCounts(db, clock.now());
    }

    return [{ name: "sweep_sign_ins", schedule: "7 * * * *", run: sweep }];
}
