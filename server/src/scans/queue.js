import { addJob } from "../core/addJob.js";

// Lower runs first. Other jobs have 0, so after an outage scans are run before any is given up on.
const NEW_PRIORITY = -1;
const OVERDUE_PRIORITY = -2;
// One quick retry rides out a broken connection, and more would only keep the user waiting.
const MAX_ATTEMPTS = 2;

export function queueScan(db, { userId, id }, { isOverdue = false } = {}) {
    return addJob(
        db,
        "run_scan",
        { userId, id },
        {
            key: `scan ${userId} ${id}`,
            priority: isOverdue ? OVERDUE_PRIORITY : NEW_PRIORITY,
            maxAttempts: MAX_ATTEMPTS,
        },
    );
}
