import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import * as reports from "./reports.js";
import { sellerWith, skipReasons } from "./support.js";

const { mercari, poshmark, sheet } = reports;
const server = await startTestServer();
after(server.stop);

const ledger = (...rows) => sheet("Item,Cost,Sold for,Date sold", ...rows);

for (const name of [
    "depop",
    "ebayOrders",
    "ebayTransactions",
    "etsy",
    "mercari",
    "poshmark",
    "vendoo",
]) {
    test(`${name}: two identical lines are two items, and a second import changes nothing`, async () => {
        const file = reports[name]({}, {});
        const seller = await sellerWith(server, file);
        const before = await seller.exported();

        assert.equal((await seller.import(file)).counts.unchanged, 2);
        assert.equal(await seller.exported(), before);
    });
}

test("an overlapping report adds only its new orders, however alike they are", async () => {
    const seller = await sellerWith(
        server,
        poshmark({}),
        poshmark({ "Order Id": "b02" }),
    );
    const { counts } = await seller.import(
        poshmark({ "Order Id": "b02" }, { "Order Id": "b03" }),
    );
    assert.deepEqual(counts, { add: 1, update: 0, unchanged: 1, skip: 0 });
    assert.equal((await seller.itemRows("id")).length, 3);
});

test("the same file sent twice at once is saved once", async () => {
    const seller = await sellerWith(server);
    await Promise.all([
        seller.import(poshmark({})),
        seller.import(poshmark({})),
    ]);
    assert.equal((await seller.itemRows("id")).length, 1);
});

test("a completed order updates its pending self, and not the other way round", async () => {
    const pending = mercari({ "Order Status": "In Progress" });
    const seller = await sellerWith(
        server,
        pending,
        mercari({ "Shipping Adjustment Fee": "4.00" }),
        pending,
    );
    assert.deepEqual(await seller.itemRows("shipping"), [["4.00"]]);
});

test("a pending order that is later cancelled is undone", async () => {
    const seller = await sellerWith(
        server,
        mercari({ "Order Status": "In Progress" }),
        mercari({ "Order Status": "Canceled" }),
    );
    assert.deepEqual(await seller.itemRows("status"), [["sourced"]]);
});

test("a later report overwrites nothing that the seller typed", async () => {
    const seller = await sellerWith(server, mercari({}));
    await seller.patch(await seller.firstItemPath(), {
        title: "Beach house",
        fees: 1_11,
    });

    const { rows } = await seller.import(mercari({ "Penalty Fee": "2.00" }));
    assert.deepEqual(rows[0].kept, ["fees"]);
    assert.deepEqual(await seller.itemRows("title", "fees"), [
        ["Beach house", "1.11"],
    ]);
});

test("a sale that the seller undid stays undone", async () => {
    const seller = await sellerWith(server, mercari({}));
    await seller.patch(await seller.firstItemPath(), {
        status: "sourced",
        soldPrice: null,
        soldDate: null,
    });
    await seller.import(mercari({}));
    assert.deepEqual(await seller.itemRows("status"), [["sourced"]]);
});

test("a deleted item comes back only when the seller asks", async () => {
    const seller = await sellerWith(server, mercari({}));
    await seller.delete(await seller.firstItemPath());

    assert.deepEqual(skipReasons(await seller.import(mercari({}))), [
        "You deleted this item.",
    ]);
    assert.equal(
        (await seller.import(mercari({}), { newLines: [2] })).counts.add,
        1,
    );
});

test("a real cost replaces a flat one", async () => {
    const seller = await sellerWith(server);
    await seller.import(poshmark({}), { flatCost: 3_00 });
    await seller.import(poshmark({ "Cost Price": "$7.00" }));
    assert.deepEqual(await seller.itemRows("cost"), [["7.00"]]);
});

test("a sheet's item that has since sold is updated", async () => {
    const seller = await sellerWith(
        server,
        ledger("Mug,1,,", "Mug,1,,"),
        ledger("Mug,1,9,2026-04-01", "Mug,1,,"),
    );
    assert.deepEqual((await seller.itemRows("status")).flat().sort(), [
        "sold",
        "sourced",
    ]);
});

test("a sheet's item that sold and was bought again is two items", async () => {
    const later = ledger("Mug,1,9,2026-04-01", "Mug,1,,");
    const seller = await sellerWith(
        server,
        ledger("Mug,1,,"),
        ledger("Mug,1,9,2026-04-01"),
        later,
        later,
    );
    assert.deepEqual(await seller.itemRows("status"), [["sold"], ["sourced"]]);
});

test("one account's import has no bearing on another's", async () => {
    await sellerWith(server, poshmark({}));
    const other = await sellerWith(server);
    assert.equal((await other.import(poshmark({}))).counts.add, 1);
});
