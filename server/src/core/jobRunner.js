import { EventEmitter, once } from "node:events";
import { Logger, parseCronItems, run } from "graphile-worker";
import { openDatabase } from "./database.js";
import { keepTrying, pause } from "./waiting.js";

const JOBS_AT_ONCE = 2;
const RESTART_DELAY_MS = 1000;
const LOG_METHODS = {
    error: "error",
    warning: "warn",
    info: "debug",
    debug: "debug",
};
const DATABASE_FAULTS = ["pool:fatalError", "worker:getJob:error"];

/**
 * Runs queued and scheduled `jobs` until `stop()`, which waits for those in hand. A graphile-worker
 * runner does not survive every loss of the database, so one that meets a fault is replaced.
 */
export async function startJobRunner({ settings, log }, jobs) {
    // A pool that the runner made itself would lose its error handler before it had closed.
    const db = openDatabase(settings.DATABASE_URL, log);
    const stopping = new AbortController();
    const { signal } = stopping;
    const stopped = once(signal, "abort");
    const start = () => startRunner({ db, log, stopped }, jobs);
    let runner = await start();

    async function replaceRunner() {
        // Or the jobs whose ends it could not record would stay locked for four hours.
        await db.run("select graphile_worker.force_unlock_workers($1)", [
            [runner.id],
        ]);
        runner = await start();
    }

    async function keepRunning() {
        await runner.ended;
        while (!signal.aborted) {
            await pause(RESTART_DELAY_MS, signal);
            await keepTrying("restart the jobs", replaceRunner, {
                log,
                signal,
            });
            await runner.ended;
        }
    }
    const running = keepRunning();

    return {
        stop() {
            stopping.abort();
            return running.finally(db.close);
        },
    };
}

/** One runner, which has `ended` once the worker is `stopped` or it meets a database fault. */
async function startRunner({ db, log, stopped }, jobs) {
    const events = new EventEmitter();
    const faults = DATABASE_FAULTS.map(name => once(events, name));
    const created = once(events, "pool:create");

    const runner = await run({
        pgPool: db.pool,
        events,
        concurrency: JOBS_AT_ONCE,
        taskList: Object.fromEntries(jobs.map(job => [job.name, job.run])),
        parsedCronItems: parseCronItems(
            jobs
                .filter(job => job.schedule)
                .map(job => ({ task: job.name, match: job.schedule })),
        ),
        // Outside a batch, a job's end that can't be recorded is an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: new Logger(
            () => (level, message) => log[LOG_METHODS[level]](message),
        ),
        noHandleSignals: true,
    });
    const [{ workerPool }] = await created;

    const ended = Promise.race([stopped, ...faults]).then(() =>
        Promise.allSettled([runner.stop(), runner.promise]),
    );
    return { id: workerPool.id, ended };
}
