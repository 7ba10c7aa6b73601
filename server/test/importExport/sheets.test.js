import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const previewOf = async (...lines) =>
    (await bookkeeper(server)).preview(sheet(...lines));

async function itemRowsFrom(lines, columns, choices) {
    const seller = await bookkeeper(server);
    await seller.import(sheet(...lines), choices);
    return seller.itemRows(...columns);
}

test("the seller's choice of columns replaces the guess", async () => {
    const rows = await itemRowsFrom(
        ["Ding,Einkauf", "Lampe,4"],
        ["title", "cost"],
        { columns: ["title", "cost"] },
    );
    assert.deepEqual(rows, [["Lampe", "4.00"]]);
});

test("a ledger's negative costs and fees are money spent, and its fees add up", async () => {
    const lines = [
        "Item,Cost,Sold for,Date sold,Listing fee,Final fee,Ad fee",
        "Lamp, $(4.00), $30.00 ,2/20/26, $(0.35), $(4.00), $-  ",
    ];
    assert.deepEqual(await itemRowsFrom(lines, ["cost", "fees"]), [
        ["4.00", "4.35"],
    ]);
});

test("a price for each unit is multiplied by the quantity", async () => {
    assert.deepEqual(
        await itemRowsFrom(["Item,Qty,Cost each", "Mug,3,1.50"], ["cost"]),
        [["4.50"]],
    );
});

test("a free find costs 0, and a question mark stays unknown", async () => {
    assert.deepEqual(
        await itemRowsFrom(["Item,Cost", "Chair,free", "Lamp,?"], ["cost"]),
        [["0.00"], [""]],
    );
});

test("a flat cost goes only to rows without one", async () => {
    const rows = await itemRowsFrom(
        ["Item,Cost", "Chair,0", "Lamp,"],
        ["cost"],
        {
            flatCost: 3_00,
        },
    );
    assert.deepEqual(rows, [["0.00"], ["3.00"]]);
});

test("a totals row is no item, but a Total Gym is", async () => {
    assert.deepEqual(
        await itemRowsFrom(
            ["Item,Cost", "Total Gym,40", "TOTAL:,40"],
            ["title"],
        ),
        [["Total Gym"]],
    );
});

test("one clear date settles the order of the others", async () => {
    const rows = await itemRowsFrom(
        ["Item;Bought;Paid", "Lampe;03.04.2026;1.250 $", "Vase;23.04.2026;6,5"],
        ["purchase_date", "cost"],
    );
    assert.deepEqual(rows, [
        ["2026-04-03", "1250.00"],
        ["2026-04-23", "6.50"],
    ]);
});

test("dates that could be either way round are not saved until the seller says which", async () => {
    const seller = await bookkeeper(server);
    const file = sheet("Item,Bought", "Lamp,03/04/2026");
    assert.equal((await seller.import(file)).code, "choose_date_order");

    await seller.import(file, { dateOrder: "day-first" });
    assert.deepEqual(await seller.itemRows("purchase_date"), [["2026-04-03"]]);
});

const SOLD_IN_JUNE = ["Item,Sold for,Date sold", "Lamp,30,June"];

test("a sale dated only by its month asks for the date", async () => {
    const [row] = (await previewOf(...SOLD_IN_JUNE)).rows;
    assert.match(row.reason, /"June" isn't a full date/);
    assert.equal(row.needsSoldDate, true);
});

test("a sold date given in the preview brings the row in", async () => {
    const soldDates = [{ line: 2, date: "2026-06-15" }];
    assert.deepEqual(
        await itemRowsFrom(SOLD_IN_JUNE, ["sold_date"], { soldDates }),
        [["2026-06-15"]],
    );
});

test("a row that breaks an item's rules is skipped with the rule", async () => {
    const summary = await previewOf(
        "Item,Bought,Sold for,Date sold",
        "Lamp,2026-05-01,30,2026-04-01",
        "Vase,2026-05-01,-30,2026-06-01",
        "Clock,1026-05-01,,",
        `${"Long ".repeat(70)},2026-05-01,,`,
    );
    assert.deepEqual(skipReasons(summary), [
        "The sold date can't be before the purchase date.",
        "The amount is negative.",
        "Purchase date can't be in 1026.",
        "Title is longer than 300 characters.",
    ]);
});

test("platforms are matched by name or nickname, and the rest are created once", async () => {
    const seller = await bookkeeper(server);
    await seller.post("/platforms", { name: "Ebay", feePct: 12 });
    await seller.import(
        sheet(
            "Item,Platform",
            "A,EBAY",
            "B,posh",
            "C,Flea market",
            "D,flea  Market",
        ),
    );
    assert.deepEqual((await seller.itemRows("platform")).flat(), [
        "Ebay",
        "Poshmark",
        "Flea market",
        "Flea market",
    ]);
});

test("an unknown platform gets the fee rate that its sales paid", async () => {
    const seller = await bookkeeper(server);
    await seller.import(
        sheet(
            "Item,Platform,Sold for,Date sold,Fees",
            "Amp,Reverb,200,2026-04-01,16",
        ),
    );
    assert.equal((await seller.get("/platforms")).body.platforms[0].feePct, 8);
});

test("a month's name on a row of its own is no item", async () => {
    assert.deepEqual(
        await itemRowsFrom(["Item,Cost", "March 2026,", "Marbles,"], ["title"]),
        [["Marbles"]],
    );
});

test("one price column holds the list price until the item sells", async () => {
    const lines = [
        "Item,Status,Price,Date sold",
        "Lamp,Listed,30,",
        "Vase,Sold,9,2026-04-01",
    ];
    assert.deepEqual(await itemRowsFrom(lines, ["list_price", "sold_price"]), [
        ["30.00", ""],
        ["", "9.00"],
    ]);
});

test("a currency named only in a heading counts", async () => {
    assert.equal(
        (await previewOf("Item,Cost (GBP)", "Lamp,4")).code,
        "other_currency",
    );
});

const sold = (headings, cells) => [
    `Item,Sold for,Date sold,${headings}`,
    `Lamp,30,2026-04-01,${cells}`,
];

test("Packaging Cost goes with the postage, and is not the purchase price", async () => {
    const lines = sold("Packaging Cost,Postage,Purchase Price", "0.50,5,4");
    assert.deepEqual(await itemRowsFrom(lines, ["cost", "shipping"]), [
        ["4.00", "5.50"],
    ]);
});

test("Total Cost is not the purchase price where the sheet has both", async () => {
    assert.deepEqual(
        await itemRowsFrom(sold("Total Cost,Purchase Price,Fees", "7,4,3"), [
            "cost",
        ]),
        [["4.00"]],
    );
});

test("repairs are added to the cost", async () => {
    assert.deepEqual(
        await itemRowsFrom(sold("Repair cost,Paid", "6,4"), ["cost"]),
        [["10.00"]],
    );
});

test("a fee whose heading names its rate is an amount", async () => {
    assert.deepEqual(
        await itemRowsFrom(sold("eBay Fee (13.25%)", "3.98"), ["fees"]),
        [["3.98"]],
    );
});

test("a fee that is given as a percentage is worked out", async () => {
    assert.deepEqual(await itemRowsFrom(sold("Fee", "10%"), ["fees"]), [
        ["3.00"],
    ]);
});

test("a sale dated in the future asks for its date", async () => {
    const [row] = (
        await previewOf("Item,Sold for,Date sold", "Lamp,30,2062-04-01")
    ).rows;
    assert.deepEqual(
        [row.reason, row.needsSoldDate],
        ["The sale is dated in the future.", true],
    );
});
