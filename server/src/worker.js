import { Logger, parseCronItems, run } from "graphile-worker";
import { JOBS } from "./features.js";

const LOG_METHODS = {
    error: "error",
    warning: "warn",
    info: "debug",
    debug: "debug",
};

/**
 * Runs every feature's jobs until `stop()`, which waits for those in hand.
 * `services` holds db, clock, settings, log, recogniser and stores.
 */
export function startWorker(services) {
    const { settings, log } = services;
    const jobs = JOBS.flatMap(jobsOfFeature => jobsOfFeature(services));
    const scheduled = jobs.filter(job => job.schedule);

    return run({
        connectionString: settings.DATABASE_URL,
        concurrency: settings.WORKER_CONCURRENCY,
        taskList: Object.fromEntries(jobs.map(job => [job.name, job.run])),
        parsedCronItems: parseCronItems(
            scheduled.map(job => ({ task: job.name, match: job.schedule })),
        ),
        logger: new Logger(
            () => (level, message) => log[LOG_METHODS[level]](message),
        ),
        noHandleSignals: true,
    });
}
