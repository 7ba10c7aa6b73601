import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, beforeEach, test } from "node:test";
import {
    CAMERA,
    HEADER,
    emptyStore,
    openStore,
    storedSales,
} from "../comps/helpers.js";
import { runBin } from "./commands.js";

const SALE = `${CAMERA},142.50,USD,2026-03-31,eBay`;

const { db, url, close } = await openStore();
const folder = await mkdtemp(join(tmpdir(), "tagworth-import-"));
after(() => Promise.all([close(), rm(folder, { recursive: true })]));
beforeEach(() => emptyStore(db));

async function importWith(options, lines) {
    const file = join(folder, "sales.csv");
    await writeFile(file, lines.join("\n"));
    return runBin(url, "importComps.js", file, ...options);
}

const runImport = (...lines) => importWith([], lines);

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

test("a sale that comes again under its id replaces the first", async () => {
    await runImport(`${HEADER},sale_id`, `${SALE},77`);
    const { stdout } = await runImport(
        `${HEADER},sale_id`,
        `${CAMERA},150,USD,2026-03-31,eBay,77`,
    );

    assert.match(stdout, /Replaced 1 sale/);
    assert.deepEqual(
        (await storedSales(db)).map(sale => sale.soldPrice),
        [150_00],
    );
});

test("options name a file's columns, platform, currency and date language", async () => {
    await importWith(
        [
            "--column=sold_price=Preis",
            "--column=sold_date=Ende",
            "--platform=eBay",
            "--currency=eur",
            "--date-language=de",
        ],
        ["Preis;Ende;title", `142,50;03.04.2026;${CAMERA}`],
    );

    const [sale] = await storedSales(db);
    assert.deepEqual(
        [sale.soldPrice, sale.soldDate, sale.platform, sale.currency],
        [142_50, "2026-04-03", "eBay", "EUR"],
    );
});

test("an option that names no column is refused with those that there are", async () => {
    await assert.rejects(importWith(["--column=price=Bid"], [HEADER, SALE]), {
        stderr: /price is not one of the columns title, sold_price/,
    });
});

test("a column option without a heading is refused with its form", async () => {
    await assert.rejects(importWith(["--column=sold_price"], [HEADER, SALE]), {
        stderr: /Write --column sold_price as NAME=HEADING/,
    });
});

test("a held import fails, and says how to accept it", async () => {
    await runImport(HEADER, SALE, SALE);

    await assert.rejects(
        runImport(HEADER, `${CAMERA},14250,USD,2026-03-31,eBay`),
        { code: 1, stderr: /is held[^]*npm run comps:accept -- \d/ },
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

test("a barcode is stored alike with and without its leading zero", async () => {
    const rest = "20,USD,2026-03-31,eBay,Games";
    await runImport(
        `${HEADER},category,barcode`,
        `Wii Sports,${rest},045496900397`,
        `Wii Sports,${rest},45496900397`,
    );

    assert.deepEqual(
        (await storedSales(db)).map(sale => sale.barcode),
        ["00045496900397", "00045496900397"],
    );
});

test("a photo's path starts from the file's folder", async () => {
    await runImport(
        `${HEADER},photo`,
        `${SALE},photos/ae1.jpg`,
        `${SALE},photos/ae1.jpg`,
    );

    assert.deepEqual(await db.rows("select source from comp_pictures"), [
        { source: join(folder, "photos/ae1.jpg") },
    ]);
});
