import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const ledger = (...rows) =>
    sheet("Item,Cost,Sold for,Date sold,Platform,Fees", ...rows);
const LAMP = "Brass lamp,4,30,2026-03-02,eBay,3";
const MUG = "Stoneware mug,1,9,2026-04-01,eBay,1";

for (const [column, typo, corrected] of [
    ["title", "Stoneware mug", "Stoneware jug"],
    ["cost", ",1,", ",2.00,"],
    ["sold_price", ",9,", ",19.00,"],
    ["sold_date", "2026-04-01", "2026-05-10"],
    ["platform", "eBay", "Etsy"],
]) {
    test(`a corrected ${column} updates its item`, async () => {
        const seller = await sellerWith(
            server,
            ledger(LAMP, MUG),
            ledger(LAMP, MUG.replace(typo, corrected)),
        );
        const [, ...mugs] = await seller.itemRows(column);
        assert.deepEqual(mugs, [[corrected.replaceAll(",", "")]]);
    });
}

test("a sheet's only row can have its date corrected", async () => {
    const seller = await sellerWith(
        server,
        ledger(MUG),
        ledger(MUG.replace("04-01", "04-02")),
    );
    assert.deepEqual(await seller.itemRows("sold_date"), [["2026-04-02"]]);
});

test("an update shows the old value beside the new", async () => {
    const seller = await sellerWith(server, ledger(MUG));
    const [{ before, changes }] = (
        await seller.preview(ledger(MUG.replace(",9,", ",19,")))
    ).rows;
    assert.deepEqual(
        [before, changes],
        [{ soldPrice: 9_00 }, { soldPrice: 19_00 }],
    );
});

test("the next month's sheet of the same products corrects nothing", async () => {
    const month = number =>
        ledger(...[LAMP, MUG].map(row => row.replace(/-0\d-/, `-0${number}-`)));
    const seller = await sellerWith(server, month(5), month(6));
    assert.equal((await seller.itemRows("id")).length, 4);
});

test("a like row that is added beside the first is another sale", async () => {
    const seller = await sellerWith(
        server,
        ledger(MUG),
        ledger(MUG, MUG.replace("04-01", "04-02")),
    );
    assert.equal((await seller.itemRows("id")).length, 2);
});

const haul = (...titles) =>
    sheet("Item,Bought,Cost", ...titles.map(title => `${title},2026-03-01,2`));

test("a typo in the title of stock is corrected", async () => {
    const seller = await sellerWith(
        server,
        haul("Pyrx bowl"),
        haul("Pyrex bowl"),
    );
    assert.deepEqual(await seller.itemRows("title"), [["Pyrex bowl"]]);
});

test("another thing from the same haul is no correction", async () => {
    const seller = await sellerWith(
        server,
        haul("Lamp", "Teapot"),
        haul("Lamp", "Doorstop"),
    );
    assert.equal((await seller.itemRows("id")).length, 3);
});

test("another model number in another sheet is no typo", async () => {
    const seller = await sellerWith(
        server,
        haul("Levis 501", "Lamp"),
        haul("Levis 505", "Teapot"),
    );
    assert.equal((await seller.itemRows("id")).length, 4);
});

test("the seller's choice of columns is remembered for the sheet", async () => {
    const file = sheet("Item,Cost,Mine", "Lamp,40,4");
    const seller = await sellerWith(server);
    await seller.import(file, { columns: ["title", "listPrice", "cost"] });
    await seller.import(sheet(file, "Vase,20,2"));
    assert.deepEqual(await seller.itemRows("cost"), [["4.00"], ["2.00"]]);
});

test("the seller's choice of date order is remembered for the sheet", async () => {
    const file = sheet("Item,Bought", "Lamp,03/04/2026");
    const seller = await sellerWith(server);
    await seller.import(file, { dateOrder: "day-first" });
    assert.equal((await seller.import(file)).counts.unchanged, 1);
});

test("a sold date that the seller gave a row is remembered", async () => {
    const file = sheet("Item,Sold for,Date sold", "Lamp,30,June");
    const seller = await sellerWith(server);
    await seller.import(file, { soldDates: [{ line: 2, date: "2026-06-15" }] });
    assert.equal(
        (await seller.import(file.replace("\n", "\n\n"))).counts.unchanged,
        1,
    );
});

test("a row added to one month's sheet corrects none in another's", async () => {
    const month = (...rows) => sheet("Item,Sold for,Date sold", ...rows);
    const seller = await sellerWith(
        server,
        month("Pin,9,2026-03-04", "Lamp,30,2026-03-05"),
        month("Vase,12,2026-04-01"),
        month("Vase,12,2026-04-01", "Pin,9,2026-04-20"),
    );
    assert.equal((await seller.itemRows("id")).length, 4);
});
