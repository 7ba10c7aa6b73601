import { Piscina } from "piscina";
import { MINUTE_MS } from "../core/clock.js";
import { Refusal } from "../core/refusal.js";

/**
 * A large file takes seconds of computing, which on the API's own thread would hold up every
 * other request. `run(name, input)` runs one of the tasks in tasks.js on another.
 */
export function startThreads(databaseUrl) {
    const pool = new Piscina({
        filename: new URL("./tasks.js", import.meta.url).href,
        workerData: { databaseUrl },
        minThreads: 0,
        // Two, so that a small file needn't wait for a large one.
        maxThreads: 2,
        // Long enough to last from a preview to its saving.
        idleTimeout: 5 * MINUTE_MS,
    });
    return {
        async run(name, input) {
            const { result, refusal } = await pool.run({ name, input });
            if (!refusal) return result;
            const { statusCode, code, message, details } = refusal;
            throw new Refusal(statusCode, code, message, details);
        },
        close: () => pool.close(),
    };
}
