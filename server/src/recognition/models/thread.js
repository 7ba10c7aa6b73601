import { Piscina } from "piscina";

/**
 * Runs a module on a thread of its own, because ONNX Runtime blocks the thread that calls it.
 * `call(name, input)` runs one of the module's exports; calls wait their turn.
 */
export function startThread(moduleUrl, workerData, onMessage = () => {}) {
    // The runtime reads this when it loads, and only the main thread can set it.
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const pool = new Piscina({ workerData, minThreads: 1, maxThreads: 1 });
    pool.on("message", onMessage);
    return {
        call: (name, input) => pool.run(input, { filename: moduleUrl, name }),
        close: () => pool.close(),
    };
}
