import assert from "node:assert/strict";
import { after, test } from "node:test";
import { barcodeKey } from "../../src/catalogue/barcodes.js";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { createScratchDatabase } from "../support/database.js";

const MIGRATIONS_IN_1_1 = 14;
const BARCODES = [
    [
        "an ISBN-10 stored by 1.1 becomes the EAN on its book",
        "1861972717",
        "9781861972712",
    ],
    ["a stored ISBN-10 may start with zeros", "0061120081", "9780061120084"],
    ["an EAN-8 that passes as an ISBN is left alone", "40000176", "40000176"],
    ["a UPC is left alone", "712345678904", "712345678904"],
];

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

for (const [title, barcode] of BARCODES) {
    await db.run(
        `with title as (insert into comp_titles (title, word_vector) values ($1, '') returning id)
         insert into comp_sales (fingerprint, title_id, sold_price, sold_date, currency, platform, barcode)
         select gen_random_uuid(), id, 100, '2026-12-01', 'USD', 'eBay', $2 from title`,
        [title, barcodeKey(barcode)],
    );
}
await migrate(database.url);

for (const [rule, , expected] of BARCODES) {
    test(rule, async () => {
        const { barcode } = await db.row(
            "select barcode from comp_sales join comp_titles on id = title_id where title = $1",
            [rule],
        );
        assert.equal(barcode, barcodeKey(expected));
    });
}
