// The sample photos, through the production worker with the real image model.
// That needs the model hub once, so `npm run test:model` runs this and `npm test` does not.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, describe, test } from "node:test";
import { dateIn } from "@tagworth/rules/dates";
import { devSettings } from "../../dev/api/settings.js";
import { seedSampleSales } from "../../dev/samples/sales.js";
import { DownloadError } from "../../server/src/recognition/models/download.js";
import { prepareFiles } from "../../server/src/recognition/models/imageModelFiles.js";
import { startProcess } from "../../server/test/support/processes.js";
import { scan } from "../../server/test/support/scans.js";
import { startTestServer } from "../../server/test/support/server.js";
import { until } from "../../server/test/support/until.js";

const PRODUCTS = {
    "canon-box": "Canon AE-1 35mm Film Camera",
    "pyrex-box": "Pyrex 403 Butterprint Mixing Bowl",
    "wii-barcode": "Nintendo Wii Sports Game",
    "cassette-barcode": "Maxell UR-90 Blank Cassette",
};

async function reasonToSkip() {
    try {
        await prepareFiles({ settings: devSettings, log: console });
        return false;
    } catch (error) {
        if (!(error instanceof DownloadError)) throw error;
        return `SKIPPED, so the real image model was not tested. ${error.message}`;
    }
}

describe("the production worker", { skip: await reasonToSkip() }, () => {
    let server;
    let worker;

    before(async () => {
        server = await startTestServer();
        await seedSampleSales(server.db, dateIn("UTC", server.clock.now()));
        worker = startProcess(
            new URL("../../server/bin/worker.js", import.meta.url),
            {
                DATABASE_URL: server.settings.DATABASE_URL,
                OCR_MODEL_DIR: devSettings.OCR_MODEL_DIR,
                MODEL_CACHE_DIR: devSettings.MODEL_CACHE_DIR,
            },
        );
        const [outcome] = await worker.logs(
            /The image model is ready|Can't load.*/,
        );
        assert.equal(outcome, "The image model is ready");
        await until(() => server.db.row("select from picture_embeddings"));
    });

    after(async () => {
        await worker?.signal("SIGTERM");
        await server.stop();
    });

    async function scanSample(name) {
        const file = new URL(
            `../../dev/samples/photos/${name}.jpg`,
            import.meta.url,
        );
        return scan(await server.signIn(), { photos: [await readFile(file)] });
    }

    for (const [name, product] of Object.entries(PRODUCTS)) {
        test(`prices the sample ${name} from the sales of its product`, async () => {
            const { comps, match } = await scanSample(name);
            const counted = comps.filter(comp => comp.match === match);
            assert.deepEqual(
                [...new Set(counted.map(comp => comp.title))],
                [product],
            );
        });
    }

    test("names the sample teapot, which has no text, by its picture", async () => {
        const { title, doubt } = await scanSample("teapot");
        assert.deepEqual(
            [title, doubt],
            ["Fiestaware Turquoise Teapot", "photo"],
        );
    });

    test("does not recognise the sample blank-wall", async () => {
        const { failure } = await scanSample("blank-wall");
        assert.equal(failure, "unrecognised");
    });
});
