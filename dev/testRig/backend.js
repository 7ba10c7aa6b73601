import { dateIn } from "@tagworth/rules/dates";
import { loadOcr } from "../../server/src/recognition/models/ocr.js";
import { createRecogniser } from "../../server/src/recognition/recogniser.js";
import { startTestServer } from "../../server/test/support/server.js";
import { devSettings } from "../api/settings.js";
import { fakeStores } from "../billing/verifier.js";
import { seedSampleSales } from "../samples/sales.js";

/** The real API and worker with the sample sales, for the screen tests and the browser flows. */
export async function startBackend(settings) {
    const server = await startTestServer({ settings, stores: fakeStores });
    const { db, log, clock } = server;
    await seedSampleSales(db, dateIn("UTC", clock.now()));

    const ocr = await loadOcr(devSettings);
    const recogniser = createRecogniser({ db, log, ocr, imageModel: null });
    await server.startWorker({ recogniser });

    return {
        ...server,
        async stop() {
            await server.stop();
            await recogniser.close();
        },
    };
}
