// A large file takes seconds of computing, which on the API's own thread would hold up every other
// request. Tasks run on other threads, in two lanes, so that a small one never waits for a large one.
import { Piscina } from "piscina";
import { MINUTE_MS } from "../core/clock.js";
import { Refusal } from "../core/refusal.js";

// A place is held from the start of an upload, so `places` also bounds the files in memory.
const LANES = {
    small: {
        places: 32,
        maxThreads: 2,
        heapMb: 512,
        idleTimeout: 5 * MINUTE_MS,
    },
    large: {
        places: 3,
        maxThreads: 1,
        heapMb: 896,
        // Its thread stops soon after its work, which gives the memory back.
        idleTimeout: 1000,
        // A worker on the same machine runs at a niceness of 10, and its scans must come first.
        niceIncrement: 15,
    },
};

export const alreadyRunning = () =>
    new Refusal(
        429,
        "import_running",
        "Your last import is still running. Try again in a moment.",
    );

const busy = () =>
    new Refusal(
        429,
        "busy",
        "Tagworth is busy with other files. Try again in a minute.",
    );

const tooComplex = () =>
    new Refusal(
        413,
        "too_large",
        "This is too much to work through at once. Try a shorter period.",
    );

export function startQueue(databaseUrl) {
    const small = startLane(LANES.small, databaseUrl);
    const large = startLane(LANES.large, databaseUrl);
    return {
        small,
        large,
        close: () => Promise.all([small.close(), large.close()]),
    };
}

function startLane({ places, heapMb, ...threadOptions }, databaseUrl) {
    const pool = new Piscina({
        filename: new URL("./tasks.js", import.meta.url).href,
        workerData: { databaseUrl },
        minThreads: 0,
        ...threadOptions,
        resourceLimits: { maxOldGenerationSizeMb: heapMb },
    });
    let placesTaken = 0;

    return {
        /**
         * Runs one of the tasks in tasks.js, or refuses at once if the lane is full. `readInput`
         * is called only once it has a place. A `signal` drops the task, even in mid-run.
         */
        async run(name, readInput, signal) {
            if (placesTaken === places) throw busy();
            placesTaken += 1;
            try {
                const { result, refusal } = await pool.run(
                    { name, input: await readInput() },
                    { signal },
                );
                if (!refusal) return result;
                throw new Refusal(
                    refusal.statusCode,
                    refusal.code,
                    refusal.message,
                    refusal.details,
                );
            } catch (error) {
                signal?.throwIfAborted();
                throw error.code === "ERR_WORKER_OUT_OF_MEMORY"
                    ? tooComplex()
                    : error;
            } finally {
                placesTaken -= 1;
            }
        },
        close: () => pool.close(),
    };
}

/** Makes a function that runs `work` for an account, unless it is running some for that account already. */
export function oneAtATime() {
    const running = new Set();
    return async (userId, work) => {
        if (running.has(userId)) throw alreadyRunning();
        running.add(userId);
        try {
            return await work();
        } finally {
            running.delete(userId);
        }
    };
}
