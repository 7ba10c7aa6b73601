import assert from "node:assert/strict";
import { after, test } from "node:test";
import { findComps } from "../../src/comps/lookup.js";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { listLoads, withdrawLoad } from "../../src/marketData/store.js";
import { isUpgraded, upgrade } from "../../src/upgrade.js";
import { createScratchDatabase } from "../support/database.js";
import { storeSales } from "../support/marketData.js";
import { CAMERA, TODAY } from "./helpers.js";

const MIGRATIONS_IN_1_1 = 14;
const PICTURE = "/camera.jpg";

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

await db.run(
    `with title as (insert into comp_titles (title, word_vector) values ($1, '') returning id)
     insert into comp_sales (fingerprint, title_id, sold_price, sold_date, currency, platform, condition)
     select gen_random_uuid(), id, price, $2, 'USD', 'eBay', condition
     from title, (values (10000, 'Used'), (11000, null), (30000, 'Brand New')) sales (price, condition)`,
    [CAMERA, TODAY],
);
await db.run(
    "insert into comp_pictures (title_id, source) select id, $1 from comp_titles",
    [PICTURE],
);
await migrate(database.url);
const wasUpgradedByTablesAlone = await isUpgraded(db);
await upgrade(database.url);

test("a database whose sales are yet to be read again is not ready", () => {
    assert.equal(wasUpgradedByTablesAlone, false);
});

test("sales stored by 1.1 are found by product and condition after the upgrade", async () => {
    const { comps } = await findComps(db, {
        title: "canon ae1",
        currency: "USD",
        today: TODAY,
        condition: "used",
    });

    assert.deepEqual(
        comps.map(comp => comp.soldPrice).sort(),
        [100_00, 110_00],
    );
});

test("sales stored by 1.1 become one load", async () => {
    const [{ status, addedCount }] = await listLoads(db);

    assert.deepEqual({ status, addedCount }, { status: "live", addedCount: 3 });
});

test("a picture stored by 1.1 outlasts a withdrawn load that named it too", async () => {
    const load = await storeSales(db, [
        {
            title: CAMERA,
            soldPrice: 100_00,
            currency: "USD",
            soldDate: TODAY,
            platform: "eBay",
            photo: PICTURE,
        },
    ]);

    await withdrawLoad(db, load.id);

    assert.deepEqual(await db.rows("select source from comp_pictures"), [
        { source: PICTURE },
    ]);
});
