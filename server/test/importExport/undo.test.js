import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions, poshmark, sheet } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const TOTE = "Madewell Transport Leather Tote";
const LABEL = ebayMovement("Shipping label", "-8.25");
const REFUND = ebayMovement("Refund", "-50");
const MONTH = ebayTransactions(
    {},
    LABEL,
    REFUND,
    ebayMovement("Other fee", "-20", { "Order number": "--" }),
);

async function sellerWhoseToteSold() {
    const seller = await sellerWith(server);
    await seller.addItem({ title: TOTE });
    await seller.import(poshmark({}));
    return seller;
}

test("recent imports are listed, newest first", async () => {
    const seller = await sellerWith(server, poshmark({}), MONTH);
    const { imports } = (await seller.get("/imports")).body;
    assert.deepEqual(
        imports.map(each => [
            each.fileName,
            each.layout,
            each.addedCount,
            each.expenseCount,
        ]),
        [
            ["report.csv", "eBay transaction report", 1, 1],
            ["report.csv", "Poshmark sales report", 1, 0],
        ],
    );
});

test("an import that changed nothing is not listed", async () => {
    const seller = await sellerWith(server, MONTH, MONTH);
    assert.equal((await seller.get("/imports")).body.imports.length, 1);
});

test("undoing deletes the items, returns and expenses that an import added", async () => {
    const seller = await sellerWith(server, MONTH);
    await seller.undoLastImport();
    assert.deepEqual(
        [
            await seller.itemRows("id"),
            await seller.returns("id"),
            await seller.expenses("id"),
        ],
        [[], [], []],
    );
});

test("a file whose import was undone imports as it did the first time", async () => {
    const seller = await sellerWith(
        server,
        poshmark({}),
        ebayTransactions(LABEL),
    );
    await seller.addItem({ title: "Stanley No. 4 Hand Plane" });
    const { rows } = await seller.import(MONTH);
    await seller.undoLastImport();
    assert.deepEqual((await seller.import(MONTH)).rows, rows);
});

test("undoing puts an item that the import sold back as it was", async () => {
    const seller = await sellerWhoseToteSold();
    await seller.undoLastImport();
    assert.deepEqual(
        await seller.itemRows("status", "platform", "fees", "category"),
        [["sourced", "", "0.00", ""]],
    );
});

test("a field that was edited since is kept, and the rest undone", async () => {
    const seller = await sellerWhoseToteSold();
    await seller.patch(await seller.firstItemPath(), { category: "Totes" });
    await seller.undoLastImport();
    assert.deepEqual(await seller.itemRows("status", "category"), [
        ["sourced", "Totes"],
    ]);
});

test("a sale that was corrected since is kept whole", async () => {
    const seller = await sellerWhoseToteSold();
    await seller.patch(await seller.firstItemPath(), { soldPrice: 55_00 });
    await seller.undoLastImport();
    assert.deepEqual(await seller.itemRows("sold_price", "fees"), [
        ["55.00", "10.00"],
    ]);
});

test("an added item that was edited since is kept, and counted", async () => {
    const seller = await sellerWith(
        server,
        poshmark({}, { "Order Id": "b02" }),
    );
    await seller.patch(await seller.firstItemPath(), { cost: 7_00 });
    assert.deepEqual(await seller.undoLastImport(), { kept: 1 });
    assert.deepEqual(await seller.itemRows("cost"), [["7.00"]]);
});

test("an item that an undo kept is not added again", async () => {
    const seller = await sellerWith(server, poshmark({}));
    await seller.patch(await seller.firstItemPath(), { title: "Bag" });
    await seller.undoLastImport();
    assert.equal((await seller.import(poshmark({}))).counts.add, 0);
});

test("an item with a return that the seller entered since is kept", async () => {
    const seller = await sellerWith(server, poshmark({}));
    await seller.enterReturn({
        date: "2026-03-22",
        refund: 5_00,
        restock: false,
    });
    assert.deepEqual(await seller.undoLastImport(), { kept: 1 });
});

test("undoing a refund's import brings its sale back", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}),
        ebayTransactions(REFUND),
    );
    await seller.undoLastImport();
    assert.deepEqual(
        [
            await seller.itemRows("sold_price", "fees"),
            await seller.returns("id"),
        ],
        [[["40.00", "6.50"]], []],
    );
});

test("undoing a sale's import makes its label an expense again", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions(LABEL),
        ebayTransactions({}),
    );
    await seller.undoLastImport();
    assert.deepEqual(await seller.expenses("amount"), [[8_25]]);
});

test("imports that built on each other can be undone in turn", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions(LABEL),
        ebayTransactions({}),
        ebayTransactions(REFUND),
    );
    for (let left = 3; left > 0; left--) await seller.undoLastImport();
    assert.deepEqual(
        [await seller.itemRows("id"), await seller.expenses("id")],
        [[], []],
    );
});

test("undoing forgets the choices that were made for the import", async () => {
    const file = sheet("Date,Item,Price", "2026-04-01,Lamp,30");
    const seller = await sellerWith(server);
    await seller.import(file, { rowKind: "sales" });
    await seller.undoLastImport();
    assert.equal((await seller.preview(file)).question.code, "choose_row_kind");
});

test("an import of several batches is undone whole", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Cost", ...Array(1200).fill("Mug,1")),
    );
    await seller.undoLastImport();
    assert.deepEqual(await seller.itemRows("id"), []);
});
