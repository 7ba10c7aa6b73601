import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, beforeEach, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { titleForBarcode } from "../../src/comps/store.js";
import {
    CAMERA,
    HEADER,
    emptyStore,
    openStore,
    storedSales,
} from "./helpers.js";

const COMMAND = fileURLToPath(
    new URL("../../bin/importComps.js", import.meta.url),
);
const SALE = `${CAMERA},142.50,USD,2026-03-31,eBay`;

const { db, url, close } = await openStore();
const folder = await mkdtemp(join(tmpdir(), "tagworth-import-"));
after(() => Promise.all([close(), rm(folder, { recursive: true })]));
beforeEach(() => emptyStore(db));

async function runImport(...lines) {
    const file = join(folder, "sales.csv");
    await writeFile(file, lines.join("\n"));
    return promisify(execFile)(process.execPath, [COMMAND, file], {
        env: { ...process.env, DATABASE_URL: url },
    });
}

test("identical lines in a file are separate sales", async () => {
    const { stdout } = await runImport(HEADER, SALE, SALE);

    assert.match(stdout, /Added 2 sales/);
    assert.equal((await storedSales(db)).length, 2);
});

test("importing a file twice adds nothing", async () => {
    await runImport(HEADER, SALE, SALE);
    const { stdout } = await runImport(HEADER, SALE, SALE);

    assert.match(stdout, /Added 0 sales, already had 2/);
    assert.equal((await storedSales(db)).length, 2);
});

test("a sale with an id is known by its id and platform", async () => {
    await runImport(`${HEADER},sale_id`, `${SALE},77`);
    await runImport(
        `${HEADER},sale_id`,
        `Relisted ${SALE},77`,
        `${CAMERA},150,USD,2026-03-31,Etsy,77`,
    );

    assert.deepEqual(
        (await storedSales(db)).map(sale => sale.platform),
        ["eBay", "Etsy"],
    );
});

test("a bad line is named and the rest are imported", async () => {
    const { stderr } = await runImport(
        HEADER,
        SALE,
        `${CAMERA},lots,USD,2026-03-31,eBay`,
        SALE,
    );

    assert.match(stderr, /^Line 3: "lots" isn't a clear amount/);
    assert.equal((await storedSales(db)).length, 2);
});

test("a file without a required column is refused by name", async () => {
    await assert.rejects(
        runImport(
            "title,sold_price,currency,platform",
            `${CAMERA},142,USD,eBay`,
        ),
        {
            code: 1,
            stderr: /no column named sold_date/,
        },
    );
});

test("a file that breaks part of the way through adds nothing", async () => {
    await assert.rejects(
        runImport(HEADER, ...Array(10_001).fill(SALE), '"Never closed,1'),
        {
            stderr: /Nothing was imported. Line 10003/,
        },
    );
    assert.deepEqual(await storedSales(db), []);
});

test("a barcode names the title that it most often sold under", async () => {
    const rest = "20,USD,2026-03-31,eBay,Games";
    await runImport(
        `${HEADER},category,barcode`,
        `Wii Sports,${rest},045496900397`,
        `Wii Sports,${rest},45496900397`,
        `Disc,${rest},045496900397`,
    );

    assert.deepEqual(await titleForBarcode(db, "0045496900397"), {
        title: "Wii Sports",
        category: "Games",
    });
});

test("a photo's path starts from the file's folder, and is queued for indexing", async () => {
    await runImport(
        `${HEADER},photo`,
        `${SALE},photos/ae1.jpg`,
        `${SALE},photos/ae1.jpg`,
    );

    assert.deepEqual(await db.rows("select source from comp_pictures"), [
        { source: join(folder, "photos/ae1.jpg") },
    ]);
    assert.ok(
        await db.row(
            "select from graphile_worker.jobs where task_identifier = 'index_pictures'",
        ),
    );
});
