import { keepTrying, pause, withDeadline } from "../core/waiting.js";
import { claimScan, releaseScan, watchQueue } from "./queue.js";
import { runScan } from "./run.js";
import { settleScan } from "./settle.js";
import { createHeartbeat } from "./workers.js";

// A scan takes a few seconds at most, so one that takes this long has hung or lost its worker.
const LEASE_STEP_MS = 30_000;
// A photo that crashes workers must not go round for ever.
export const MAX_ATTEMPTS = 3;
// A new scan wakes the worker at once. Polling finds those whose lease has ended.
const POLL_MS = 1000;

/** Runs waiting scans, WORKER_CONCURRENCY at a time, until `stop()`, which waits for those in hand. */
export async function startScanRunner(services, leaseStepMs = LEASE_STEP_MS) {
    const { db, clock, settings, log } = services;
    const stopping = new AbortController();
    const { signal } = stopping;
    const inHand = new Set();
    const heartbeat = createHeartbeat(services);

    let idling = new AbortController();
    const wake = () => idling.abort();
    const queue = watchQueue(services, wake);

    async function attempt(scan) {
        try {
            if (scan.attempts > MAX_ATTEMPTS)
                await settleScan(db, scan, { failure: "error" });
            else await withDeadline(runScan(services, scan), scan.leaseMs);
        } catch (error) {
            log.error({ stack: error.stack }, "An attempt at a scan failed");
            await keepTrying("give a scan back", () => releaseScan(db, scan), {
                log,
                signal,
            });
        }
    }

    async function fillSlots() {
        await queue.ready();
        await heartbeat.beat();
        const freeSlots = settings.WORKER_CONCURRENCY - inHand.size;
        for (let slot = 0; slot < freeSlots && !signal.aborted; slot++) {
            const scan = await claimScan(db, clock.now(), leaseStepMs);
            if (!scan) return;
            const ended = attempt(scan).then(() => {
                inHand.delete(ended);
                wake();
            });
            inHand.add(ended);
        }
    }

    async function keepSlotsFull() {
        while (!signal.aborted) {
            // Made first, so that a scan queued while the slots are being filled cuts the pause short.
            idling = new AbortController();
            await keepTrying("take scans", fillSlots, { log, signal });
            await pause(POLL_MS, idling.signal);
        }
    }

    await heartbeat.beat();
    const running = keepSlotsFull();

    return {
        async stop() {
            stopping.abort();
            wake();
            await running;
            await Promise.allSettled([
                ...inHand,
                queue.close(),
                heartbeat.end(),
            ]);
        },
    };
}
