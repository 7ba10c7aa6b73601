import { constants, getPriority, setPriority } from "node:os";
import closeWithGrace from "close-with-grace";
import { startRecogniser } from "../src/recognition/startRecogniser.js";
import { workerSettings } from "../src/settings.js";
import { startWorker } from "../src/worker.js";
import { servicesOrExit } from "./servicesOrExit.js";

// Recognition gives way to an API or database on the same machine. Later threads inherit this.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const services = await servicesOrExit(workerSettings);
const { log, db } = services;

const recogniser = await startRecogniser(services);
const worker = await startWorker({ ...services, recogniser });
log.info("The worker is taking jobs");

closeWithGrace({ delay: 30_000, logger: log }, async ({ err }) => {
    if (err) log.error(err.stack);
    await worker.stop();
    await recogniser.close();
    await db.close();
});
