// Random transactions, cut into reports that are imported in any order.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ledgerLines } from "@tagworth/rules/ledger";
import { ITEMS } from "@tagworth/rules/items";
import { groupBy, sumOf } from "@tagworth/rules/lists";
import { RETURNS } from "@tagworth/rules/returns";
import fc from "fast-check";
import { payoutOf } from "../../src/importExport/amounts.js";
import { listRecords } from "../../src/records/store.js";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const RUNS = { seed: 17, numRuns: 12 };
const SALE_NET = 43.5;
const MOVEMENTS = [
    ["Shipping label", -8],
    ["Shipping label", 11],
    ["Other fee", -2],
    ["Other fee", 3],
    ["Refund", -5],
    ["Refund", -40],
    ["Refund", -50, 6],
    ["Payment dispute", 50],
];

const title = fc.constantFrom("Chisel", "Mallet");
const report = fc.nat(2);

const transactions = fc
    .record({
        orders: fc.array(
            fc.record({
                report,
                titles: fc.array(title, { minLength: 1, maxLength: 2 }),
            }),
            { maxLength: 3 },
        ),
        movements: fc.array(
            fc.record({
                report,
                order: fc.nat(3),
                movement: fc.constantFrom(...MOVEMENTS),
            }),
            { minLength: 2, maxLength: 7 },
        ),
    })
    .map(({ orders, movements }) => [
        ...orders.flatMap(saleRows),
        ...movements.map(movementRow),
    ]);

function saleRows(order, number) {
    return order.titles.map(each => ({
        report: order.report,
        net: SALE_NET,
        cells: {
            "Order number": `o${number}`,
            "Item title": each,
            "Transaction creation date": `Mar ${1 + 8 * number}, 2026`,
        },
    }));
}

function movementRow(
    { movement: [type, gross, feesBack = 0], ...place },
    number,
) {
    return {
        report: place.report,
        net: gross + feesBack,
        cells: ebayMovement(type, gross, {
            "Order number": `o${place.order}`,
            "Reference ID": number,
            "Final Value Fee - variable": feesBack,
            "Transaction creation date": `Mar ${1 + 8 * place.order + number}, 2026`,
        }),
    };
}

const reportsOf = rows =>
    [...groupBy(rows, row => row.report)]
        .sort(([a], [b]) => a - b)
        .map(([, some]) => ebayTransactions.of(some.map(row => row.cells)));

async function netOf(seller) {
    const [items, returns] = await Promise.all(
        [ITEMS, RETURNS].map(kind => listRecords(server.db, kind, seller.id)),
    );
    const expenses = await seller.expenses("amount", "isCredit");
    return (
        sumOf(
            ledgerLines({ items, returns }),
            line => payoutOf(line) - (line.refund ?? 0),
        ) -
        sumOf(expenses, ([amount, isCredit]) => (isCredit ? -amount : amount))
    );
}

function forAnyReports(check) {
    const property = fc.asyncProperty(transactions, async rows =>
        check(await sellerWith(server, ...reportsOf(rows)), rows),
    );
    return fc.assert(property, RUNS);
}

test("an account's money is its reports' net", () =>
    forAnyReports(async (seller, rows) => {
        assert.equal(
            await netOf(seller),
            sumOf(rows, row => row.net * 100),
        );
    }));

test("one report of it all then has no news", () =>
    forAnyReports(async (seller, rows) => {
        const { hasNews } = await seller.preview(
            ebayTransactions.of(rows.map(row => row.cells)),
        );
        assert.equal(hasNews, false);
    }));

test("undoing every import leaves nothing", () =>
    forAnyReports(async (seller, rows) => {
        for (let left = reportsOf(rows).length; left > 0; left--)
            await seller.undoLastImport();
        assert.deepEqual(
            [
                await seller.itemRows("id"),
                await seller.returns("id"),
                await seller.expenses("id"),
            ],
            [[], [], []],
        );
    }));
