import closeWithGrace from "close-with-grace";
import { startWorker } from "../../server/src/worker.js";
import { loadDevRecogniser } from "./recogniser.js";
import { openDevServices } from "./services.js";

const services = openDevServices();
let worker = null;

const { close } = closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    process.off("disconnect", close);
    if (err) console.error(err);
    await worker?.stop();
});
// However the API ends, its worker must not stay behind.
process.once("disconnect", close);
if (!process.connected) close();

const recogniser = await loadDevRecogniser({ db: services.db, log: console });
worker = await startWorker({ ...services, recogniser });
