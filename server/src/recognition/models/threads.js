import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

// A larger machine is better used by more worker processes.
export const WORKER_CORES = Math.min(availableParallelism(), 4);

/** ONNX Runtime's settings for a model that uses up to `cores`. */
export function sessionOptions(cores) {
    return {
        intraOpNumThreads: Math.min(cores, WORKER_CORES),
        // Idle threads would otherwise spin on the cores that another model needs.
        extra: { session: { intra_op: { allow_spinning: "0" } } },
    };
}

/**
 * Runs a module on up to `count` threads, which start when first needed. ONNX Runtime would block
 * the main one. `call(name, input)` runs one of the module's exports, and calls wait their turn.
 */
export function openThreads(moduleUrl, { count = 1, workerData } = {}) {
    // The runtime reads this when it loads, and only the main thread can set it.
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const pool = new Piscina({
        filename: moduleUrl,
        workerData,
        minThreads: 0,
        maxThreads: count,
        idleTimeout: Infinity,
    });
    return {
        call: (name, input) => pool.run(input, { name }),
        close: () => pool.close(),
    };
}
