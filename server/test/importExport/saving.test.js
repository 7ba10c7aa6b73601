import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
    MAX_IMPORT_BYTES,
    MAX_IMPORT_ROWS,
} from "@tagworth/rules/importExport";
import pino from "pino";
import { startTestServer } from "../support/server.js";
import { etsy, poshmark, sheet } from "./reports.js";
import { bookkeeper, skipReasons } from "./support.js";

const server = await startTestServer({ log: pino({ level: "silent" }) });
after(server.stop);

async function assertNothingSaved(seller) {
    assert.deepEqual(await seller.itemRows("title"), []);
    assert.deepEqual((await seller.get("/platforms")).body.platforms, []);
}

test("a preview saves nothing", async () => {
    const seller = await bookkeeper(server);
    assert.equal(
        (await seller.preview(poshmark({}))).layout,
        "Poshmark sales report",
    );
    await assertNothingSaved(seller);
});

test("saving does what the preview said", async () => {
    const seller = await bookkeeper(server);
    const file = etsy({}, { "Order ID": "902", "Date Paid": "" });
    assert.deepEqual(await seller.preview(file), await seller.import(file));
});

test("an import that fails at its last step saves nothing", async () => {
    const seller = await bookkeeper(server);
    await server.db.run(
        `alter table imported_entries add check (user_id <> '${seller.id}')`,
    );

    assert.equal((await seller.import(poshmark({}))).status, 500);
    await assertNothingSaved(seller);
});

test("imported items reach other phones", async () => {
    const seller = await bookkeeper(server);
    const { cursor } = (await seller.get("/items")).body;
    await seller.import(etsy({}));
    assert.equal(
        (await seller.get(`/items?since=${cursor}`)).body.items[0].title,
        "Teak Salad Bowl",
    );
});

test("the portfolio chart takes in the imported history", async () => {
    const seller = await bookkeeper(server);
    await seller.import(
        sheet(
            "Item,Bought,Cost,Sold for,Date sold",
            "Lamp,2026-03-01,4,30,2026-03-20",
        ),
    );

    const { snapshots } = (await seller.get("/snapshots")).body;
    const valueOn = day =>
        snapshots.findLast(({ date }) => date <= day).portfolioValue;
    assert.deepEqual([valueOn("2026-03-10"), valueOn("2026-03-25")], [4_00, 0]);
});

test("a file in another currency is refused, though some rows show no sign", async () => {
    const seller = await bookkeeper(server);
    const { message } = await seller.import(
        sheet("Item;Paid", "Lampe;4,00 €", "Vase;6"),
    );
    assert.match(message, /in €, but your account's currency is USD/);
    await assertNothingSaved(seller);
});

test("the odd sale in another currency is skipped", async () => {
    const seller = await bookkeeper(server);
    const summary = await seller.import(
        etsy({}, { "Order ID": "902", Currency: "CAD" }),
    );
    assert.deepEqual(skipReasons(summary), [
        "The row's currency is CAD, not USD.",
    ]);
});

test("a file past the size limit is refused with the limit", async () => {
    const seller = await bookkeeper(server);
    const { status, message } = await seller.import(
        Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"),
    );
    assert.equal(status, 413);
    assert.match(message, /80 MB/);
});

test("a file past the row limit is refused with the limit", async () => {
    const seller = await bookkeeper(server);
    const { message } = await seller.import(
        `Item\n${"Mug\n".repeat(MAX_IMPORT_ROWS + 1)}`,
    );
    assert.match(message, /200,000 rows/);
});

test("a request without a file is refused", async () => {
    const seller = await bookkeeper(server);
    assert.match(
        (await seller.post("/items/import", {})).body.message,
        /field "file"/,
    );
});

test("an invalid choice is refused", async () => {
    const seller = await bookkeeper(server);
    assert.equal(
        (await seller.import(poshmark({}), { flatCost: -1 })).field,
        "flatCost",
    );
});

test("a large import that fails in a later batch leaves no item", async () => {
    const seller = await bookkeeper(server);
    await server.db.run("alter table items add check (title <> 'Unsavable')");
    const { status } = await seller.import(
        sheet("Item,Cost", ...Array(1100).fill("Mug,1"), "Unsavable,1"),
    );
    assert.deepEqual([status, await seller.itemRows("id")], [500, []]);
});
