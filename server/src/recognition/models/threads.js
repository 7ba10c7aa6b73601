import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

const BLANK_PICTURE = { data: new Uint8Array(3), width: 1, height: 1 };

/** ONNX Runtime's settings for a model that uses up to `maxCores`. */
export function sessionOptions(maxCores) {
    return {
        intraOpNumThreads: Math.min(availableParallelism(), maxCores),
        // Idle threads would otherwise spin on the cores that the other model needs.
        extra: { session: { intra_op: { allow_spinning: "0" } } },
    };
}

/**
 * Runs a model's module on threads of its own, because ONNX Runtime blocks its caller.
 * `call(name, input)` runs one of the module's exports, and calls wait their turn.
 * The export named `warmUp` is tried at once, so that missing weights fail here and not in a scan.
 */
export async function startThreads({
    moduleUrl,
    count,
    workerData,
    warmUp,
    onMessage,
}) {
    const pool = openPool({ count, workerData, onMessage });
    const call = (name, input) =>
        pool.run(input, { filename: moduleUrl, name });
    await Promise.all(pool.threads.map(() => call(warmUp, BLANK_PICTURE)));
    return { call, close: () => pool.close() };
}

/** Runs the export `name` of a module on a thread that then ends, and gives its memory back. */
export function runOnce({ moduleUrl, name, input, onMessage }) {
    const pool = openPool({ count: 1, onMessage });
    return pool
        .run(input, { filename: moduleUrl, name })
        .finally(() => pool.destroy());
}

function openPool({ count, workerData, onMessage = () => {} }) {
    // The runtime reads this when it loads, and only the main thread can set it.
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const pool = new Piscina({
        workerData,
        minThreads: count,
        maxThreads: count,
    });
    return pool.on("message", onMessage);
}
