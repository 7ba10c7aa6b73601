// A worker for tests to signal and kill. With "--hold", recognition waits for a message.
import { once } from "node:events";
import closeWithGrace from "close-with-grace";
import pino from "pino";
import { systemClock } from "../../src/core/clock.js";
import { openDatabase } from "../../src/core/database.js";
import { startWorker } from "../../src/worker.js";
import { captionReader } from "../support/photos.js";

const released = process.argv.includes("--hold") && once(process, "message");

const recogniser = {
    async recognise(request) {
        process.send("recognising");
        await released;
        return captionReader.recognise(request);
    },
};

const { DATABASE_URL } = process.env;
const settings = { DATABASE_URL, WORKER_CONCURRENCY: 2, COMPS_FEEDS: [] };
const log = pino({ level: "warn" });
const db = openDatabase(DATABASE_URL, log);
const worker = await startWorker({
    db,
    settings,
    log,
    clock: systemClock,
    recogniser,
    stores: {},
});

closeWithGrace({ delay: 30_000 }, () => worker.stop());
process.send("ready");
