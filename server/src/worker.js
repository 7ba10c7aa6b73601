import { Logger, parseCronItems, run } from "graphile-worker";
import { openDatabase } from "./core/database.js";
import { JOBS } from "./features.js";

const BACKGROUND_CONCURRENCY = 2;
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
export async function startWorker(services) {
    const jobs = JOBS.flatMap(jobsOfFeature => jobsOfFeature(services));
    const urgent = jobs.filter(job => job.urgent);
    const background = jobs.filter(job => !job.urgent);

    // Two runners, so that a scan never waits behind a feed that takes minutes.
    const runners = [
        await startRunner(
            services,
            urgent,
            services.settings.WORKER_CONCURRENCY,
        ),
        await startRunner(services, background, BACKGROUND_CONCURRENCY),
    ];
    return {
        stop: () => Promise.all(runners.map(runner => runner.stop())),
    };
}

async function startRunner({ settings, log }, jobs, concurrency) {
    const scheduled = jobs.filter(job => job.schedule);
    // A pool that the runner made itself would lose its error handler before it had closed.
    const queue = openDatabase(settings.DATABASE_URL, log);
    const runner = await run({
        pgPool: queue.pool,
        concurrency,
        taskList: Object.fromEntries(jobs.map(job => [job.name, job.run])),
        parsedCronItems: parseCronItems(
            scheduled.map(job => ({ task: job.name, match: job.schedule })),
        ),
        logger: new Logger(
            () => (level, message) => log[LOG_METHODS[level]](message),
        ),
        noHandleSignals: true,
    });
    return { stop: () => runner.stop().finally(queue.close) };
}
