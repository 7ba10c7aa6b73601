import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { sumOf } from "@tagworth/rules/lists";
import { parse } from "csv-parse/sync";
import { startTestServer } from "../support/server.js";
import { assertFieldError, assertHas, openShop } from "./shop.js";

const server = await startTestServer();
after(() => server.stop());

const ledgerOf = async ({ user }, query = "") =>
    parse((await user.get(`/ledger/export${query}`)).body, {
        columns: true,
        bom: true,
    });

/** In 2027 it has opening stock, a purchase, a return, a sale, a loss, an expense and closing stock. */
async function openBusyShop() {
    const shop = await openShop(server);
    const add = fields =>
        shop.user.put(`/items/${randomUUID()}`, { title: "Vase", ...fields });
    await shop.takeBack();
    await shop.edit({
        status: "sold",
        soldPrice: 30_00,
        soldDate: "2027-01-06",
        fees: 3_00,
    });
    await add({
        cost: 7_00,
        purchaseDate: "2026-03-01",
        removedDate: "2027-01-02",
        removalReason: "lost",
    });
    await add({ cost: 2_50, purchaseDate: "2027-01-03" });
    await shop.spend({ date: "2027-01-05", amount: 8_25 });
    return shop;
}

test("a January return leaves last year's report as it was", async () => {
    const shop = await openShop(server);
    const before = await shop.report(2026);
    await shop.takeBack();

    assertHas(before, { revenue: 45_00, netProfit: 26_00 });
    assert.deepEqual(await shop.report(2026), before);
});

test("the report has every figure of the year", async () => {
    const shop = await openBusyShop();

    assertHas(await shop.report(2027), {
        revenue: 30_00,
        refunds: 45_00,
        fees: -1_60,
        postage: 6_00,
        openingStock: 7_00,
        purchases: 2_50,
        removals: 7_00,
        closingStock: 2_50,
        costOfGoodsSold: 0,
        expenses: 8_25,
        netProfit: -34_65,
    });
});

test("a tax year runs from the account's first day", async () => {
    const shop = await openShop(server);
    await shop.takeBack();
    await shop.user.patch("/account", { taxYearStart: "04-06" });

    assertHas(await shop.report(2026), {
        from: "2026-04-06",
        to: "2027-04-05",
        refunds: 45_00,
    });
});

test("a trip counts at the rate that was set for its year", async () => {
    const shop = await openShop(server);
    await shop.spend({ category: "mileage", distance: 10, distanceUnit: "mi" });
    await shop.user.put("/distance-rates/2026", {
        rate: 72.5,
        distanceUnit: "mi",
    });

    assert.equal((await shop.report(2026)).expenses, 7_25);
});

test("a report needs a year", async () => {
    const user = await server.signIn();
    assertFieldError(await user.get("/year-report"), "year");
});

test("each column of a year's rows adds up to its figure", async () => {
    const shop = await openBusyShop();
    const rows = await ledgerOf(shop, "?year=2027");
    const total = column => sumOf(rows, row => Math.round(row[column] * 100));

    assertHas(await shop.report(2027), {
        revenue: total("revenue"),
        refunds: total("refunds"),
        fees: total("fees"),
        postage: total("postage"),
        openingStock: total("opening_stock"),
        purchases: total("purchases"),
        removals: total("removals"),
        closingStock: total("closing_stock"),
        costOfGoodsSold: total("cost_of_goods_sold"),
        expenses: total("expenses"),
        netProfit: total("net_profit"),
    });
});

test("with no year, the ledger has every record in order of date", async () => {
    const rows = await ledgerOf(await openBusyShop());

    assert.deepEqual(
        rows.map(row => row.type),
        [
            "Purchase",
            "Purchase",
            "Sale",
            "Lost",
            "Purchase",
            "Return, restocked",
            "Expense",
            "Sale",
        ],
    );
});

test("a note that looks like a formula stays text in the ledger", async () => {
    const shop = await openShop(server, {});
    await shop.spend({ amount: 1_00, note: "=1+1" });

    assert.equal((await ledgerOf(shop)).at(-1).description, "'=1+1");
});

test("the report of an ordinary year is a PDF of one page", async () => {
    const { user } = await openBusyShop();
    const { headers, body } = await user.get("/year-report/pdf?year=2027");

    assert.equal(headers.get("content-type"), "application/pdf");
    assert.equal(String(body).match(/\/Type \/Page\b/g).length, 1);
});

for (const [name, font] of [
    ["Авито", "DejaVuSans"],
    ["メルカリ", "Unifont"],
]) {
    test(`the PDF carries a font that can draw a platform named ${name}`, async () => {
        const shop = await openShop(server);
        const { body: platform } = await shop.user.post("/platforms", {
            name,
            feePct: 10,
        });
        await shop.edit({ platformId: platform.id });

        const { body } = await shop.user.get("/year-report/pdf?year=2026");
        assert.match(String(body), new RegExp(`/FontName /\\w+\\+${font}`));
    });
}
