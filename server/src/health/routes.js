import { marketDataHealth } from "../marketData/store.js";
import { queueHealth } from "../scans/queue.js";
import { workersHealth } from "../scans/workers.js";

// After this long a phone stops waiting for its scan.
const SLOW_WAIT_MS = 60_000;
// A load balancer would take a 429 for a failing API.
const OPEN_TO_ALL = { public: true, rateLimit: false };

/** The answer is 200 whatever its `status`, because an API without a worker still does all but photo scans. */
export async function healthRoutes(app, { db, clock }) {
    // Every open app asks, so requests that overlap share one reading.
    let reading = null;

    app.get("/health", { config: OPEN_TO_ALL }, () => {
        reading ??= readHealth(db, clock.now()).finally(() => (reading = null));
        return reading;
    });
}

async function readHealth(db, now) {
    const figures = {
        ...(await workersHealth(db)),
        ...(await queueHealth(db, now)),
        ...(await marketDataHealth(db)),
    };
    return { status: statusOf(figures), ...figures };
}

function statusOf({ workers, longestWaitMs }) {
    if (workers === 0) return "no_worker";
    return longestWaitMs > SLOW_WAIT_MS ? "slow" : "ok";
}
