import { startJobRunner } from "./core/jobRunner.js";
import { JOBS } from "./features.js";
import { startScanRunner } from "./scans/runner.js";

/**
 * Runs photo scans and every feature's jobs until `stop()`, which waits for those in hand.
 * `services` holds db, clock, settings, log, recogniser and stores.
 */
export async function startWorker(services) {
    const jobs = JOBS.flatMap(jobsOfFeature => jobsOfFeature(services));
    const runners = [
        await startJobRunner(services, jobs),
        await startScanRunner(services),
    ];
    return {
        stop: () => Promise.all(runners.map(runner => runner.stop())),
    };
}
