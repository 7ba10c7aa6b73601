import closeWithGrace from "close-with-grace";
import { startRecogniser } from "../../server/src/recognition/startRecogniser.js";
import { startWorker } from "../../server/src/worker.js";
import { openDevServices } from "./services.js";

const services = openDevServices();
let recogniser = null;
let worker = null;

const { close } = closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    process.off("disconnect", close);
    if (err) console.error(err);
    await worker?.stop();
    await recogniser?.close();
});
// However the API ends, its worker must not stay behind.
process.once("disconnect", close);
if (!process.connected) close();

// The console shows the image model's progress, which the dev log's level would hide.
recogniser = await startRecogniser({ ...services, log: console });
worker = await startWorker({ ...services, recogniser });
