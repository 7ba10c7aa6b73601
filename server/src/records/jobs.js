import { DAY_MS, shifted } from "../core/clock.js";
import { forgetCursorsBefore } from "./feed.js";
import { forgetEditsBefore } from "./repeats.js";

// As long as a session lasts unused. An edit repeated later still is merged by its time, like any
// other, and a phone with an older cursor downloads everything again.
const REMEMBERED_MS = 90 * DAY_MS;

export function recordJobs({ db, clock }) {
    async function sweep() {
        const longAgo = shifted(clock.now(), -REMEMBERED_MS);
        await forgetEditsBefore(db, longAgo);
        await forgetCursorsBefore(db, longAgo);
    }

    return [{ name: "sweep_sync_history", schedule: "53 3 * * *", run: sweep }];
}
