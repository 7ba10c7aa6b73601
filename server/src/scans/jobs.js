import { MINUTE_MS, shifted } from "../core/clock.js";
import { storedPhotos } from "../photos/store.js";
import { appraiseScan } from "./appraiseScan.js";
import { queueScan } from "./queue.js";
import { settleScan } from "./settle.js";
import { deleteDiscardedScans, findScan, listPendingSince } from "./store.js";

// A scan takes a few seconds at most, so one this old has probably lost its worker.
const OVERDUE_MS = MINUTE_MS / 2;
// Time for two or three more tries. A photo that crashes workers must not go round for ever.
const GIVE_UP_MS = 3 * MINUTE_MS;

export function scanJobs({ db, clock, log, recogniser }) {
    async function runScan({ userId, id }, { job }) {
        const scan = await findScan(db, userId, id);
        if (scan?.status !== "pending") return;

        try {
            await settleScan(db, scan, await outcomeOf(scan));
        } catch (error) {
            if (job.attempts < job.max_attempts) throw error;
            log.error({ stack: error.stack }, "A scan failed");
            await settleScan(db, scan, { failure: "error" });
        }
    }

    async function outcomeOf(scan) {
        const photos = await storedPhotos(db, scan.userId, scan.photoIds);
        const found = await appraiseScan({ db, clock, recogniser }, scan, {
            title: scan.title,
            photos: photos.map(photo => photo.image),
        });
        return { ...found, failure: found.title ? null : "unrecognised" };
    }

    // The queue itself would wait four hours before taking a job from a worker that died.
    async function rescueScans() {
        const now = clock.now();
        const overdue = await listPendingSince(db, shifted(now, -OVERDUE_MS));
        for (const scan of overdue) {
            if (now - scan.createdAt < GIVE_UP_MS) {
                await queueScan(db, scan, { isOverdue: true });
            } else {
                await settleScan(db, scan, { failure: "error" });
            }
        }
    }

    return [
        { name: "run_scan", urgent: true, run: runScan },
        {
            name: "rescue_scans",
            urgent: true,
            schedule: "* * * * *",
            run: rescueScans,
        },
        {
            name: "sweep_scans",
            schedule: "31 3 * * *",
            run: () => deleteDiscardedScans(db, clock.now()),
        },
    ];
}
