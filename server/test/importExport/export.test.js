import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const AWKWARD_TITLES = [
    "=SUM(A1)",
    "'=quoted",
    "+1 mace",
    "-40° parka",
    "@home",
    "'90s tee",
    'Café 12" pan, red',
    "a;=1",
    "Total",
    "N/A",
];
const soldOn = soldDate => ({ status: "sold", soldPrice: 3_00, soldDate });

async function sellerHolding(...items) {
    const seller = await bookkeeper(server);
    for (const item of items) await seller.addItem(item);
    return seller;
}

const titlesOf = async seller =>
    (await seller.get("/items")).body.items.map(item => item.title);

test("an export has a byte-order mark, decimal amounts and ISO dates", async () => {
    const seller = await bookkeeper(server);
    const { id, updatedAt } = await seller.addItem({
        title: "Café chair",
        fees: 45,
        ...soldOn("2026-02-03"),
    });
    assert.equal(
        await seller.exported(),
        "\ufeffid,title,category,status,cost,purchase_date,source,platform,list_price,listed_date," +
            "sold_price,sold_date,fees,shipping,shipping_charged,notes,currency,profit,refunded,removed_date,removal_reason,updated_at,bin,sku,listed_on\r\n" +
            `${id},Café chair,,sold,5.00,2026-01-05,,,,,3.00,2026-02-03,0.45,0.00,0.00,,USD,-2.45,,,,${updatedAt},,,\r\n`,
    );
});

test("text that looks like a formula stays text", async () => {
    const seller = await sellerHolding({
        title: "=SUM(A1)",
        source: "@home",
        notes: "+1",
    });
    assert.deepEqual(await seller.itemRows("title", "source", "notes"), [
        ["'=SUM(A1)", "'@home", "'+1"],
    ]);
});

test("a year's export holds only that year's sales", async () => {
    const seller = await sellerHolding(
        { title: "Lamp", ...soldOn("2026-12-31") },
        { title: "Vase", ...soldOn("2027-01-01") },
        { title: "Clock" },
    );
    assert.deepEqual(
        (await seller.exported("?year=2026")).match(/Lamp|Vase|Clock/g),
        ["Lamp"],
    );
});

test("a year that isn't one is refused", async () => {
    const seller = await sellerHolding();
    assert.equal((await seller.get("/items/export?year=26")).status, 400);
});

test("importing an export with added rows adds only those and changes no title", async () => {
    const seller = await sellerHolding(
        ...AWKWARD_TITLES.map(title => ({ title })),
    );
    const edited = `${await seller.exported()},Brass lamp,,,4\r\n,@home,,,5,2026-01-05\r\n`;
    await seller.import(edited);
    await seller.import(edited);
    assert.deepEqual(await titlesOf(seller), [
        ...AWKWARD_TITLES,
        "Brass lamp",
        "@home",
    ]);
});

test("a row copied with its id and retitled is a new item", async () => {
    const seller = await sellerHolding({ title: "Lamp" });
    const [header, row] = (await seller.exported()).split("\r\n");
    await seller.import([header, row.replace("Lamp", "Vase"), row].join("\n"));
    assert.deepEqual(await titlesOf(seller), ["Lamp", "Vase"]);
});

test("a new account gets every title back exactly from an export", async () => {
    const seller = await sellerHolding(
        ...AWKWARD_TITLES.map(title => ({ title })),
    );
    const newcomer = await bookkeeper(server);
    await newcomer.import(await seller.exported());
    assert.deepEqual(await titlesOf(newcomer), AWKWARD_TITLES);
});

test("an old export doesn't bring back a sale that was undone since", async () => {
    const seller = await sellerHolding({
        title: "Lamp",
        ...soldOn("2026-02-03"),
    });
    const old = await seller.exported();
    await seller.patch(await seller.firstItemPath(), {
        status: "sourced",
        soldPrice: null,
        soldDate: null,
    });
    await seller.import(old);
    assert.deepEqual(await seller.itemRows("status"), [["sourced"]]);
});

test("a value that is edited in an export is applied", async () => {
    const seller = await sellerHolding({ title: "Lamp" });
    await seller.patch(await seller.firstItemPath(), { cost: 6_00 });
    await seller.import(
        (await seller.exported())
            .replace("Lamp", "Brass lamp")
            .replace(",6.00,", ",7.50,"),
    );
    assert.deepEqual(await seller.itemRows("title", "cost"), [
        ["Brass lamp", "7.50"],
    ]);
});

test("a cell that is emptied in an export empties its field", async () => {
    const seller = await sellerHolding({ title: "Lamp", notes: "Dented" });
    await seller.import((await seller.exported()).replace("Dented", ""));
    assert.deepEqual(await seller.itemRows("notes"), [[""]]);
});

test("one export can be edited and imported twice", async () => {
    const seller = await sellerHolding({ title: "Lamp" });
    const file = await seller.exported();
    await seller.import(file.replace(",5.00,", ",6.00,"));
    await seller.import(file.replace(",5.00,", ",7.00,"));
    assert.deepEqual(await seller.itemRows("cost"), [["7.00"]]);
});

test("an old export doesn't overwrite what was edited in the app since", async () => {
    const seller = await sellerHolding({ title: "Lamp" });
    const old = await seller.exported();
    await seller.patch(await seller.firstItemPath(), { cost: 6_00 });
    assert.deepEqual((await seller.import(old)).rows[0].kept, ["cost"]);
});

test("a year's export has the sale of an item that came back, and imports without news", async () => {
    const seller = await sellerHolding({
        title: "Lamp",
        ...soldOn("2026-02-03"),
    });
    await seller.enterReturn({
        date: "2026-02-10",
        refund: 3_00,
        restock: true,
    });

    const { counts } = await seller.preview(
        await seller.exported("?year=2026"),
    );
    assert.deepEqual(counts, { add: 0, update: 0, unchanged: 1, skip: 0 });
});
