import { deleteDiscardedScans } from "./store.js";
import { forgetDeadWorkers } from "./workers.js";

export function scanJobs({ db, clock }) {
    async function sweepScans() {
        await deleteDiscardedScans(db, clock.now());
        await forgetDeadWorkers(db);
    }

    return [{ name: "sweep_scans", schedule: "31 3 * * *", run: sweepScans }];
}
