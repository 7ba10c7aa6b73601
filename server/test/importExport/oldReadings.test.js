// Files that version 1.1 took for lists of items. The fields here are those that it made of their rows.
import assert from "node:assert/strict";
import { test } from "node:test";
import { earlyDatabase } from "./earlyAccounts.js";
import {
    amazon,
    amazonMovement,
    ebayEarnings,
    etsyStatement,
    sheet,
} from "./reports.js";

const early = await earlyDatabase();

/** `edits` are what the seller has changed since, in each item. */
async function userWith(readings, edits) {
    const user = await early.addUser();
    for (const [place, fields] of readings.entries()) {
        const itemId = await early.addItem(user, { ...fields, ...edits });
        await early.addEntry(user, [place], itemId, {
            origin: "Spreadsheet",
            fields,
        });
    }
    return user;
}

const stock = (title, category, fees, shipping) => ({
    status: "sourced",
    title,
    category,
    fees,
    shipping,
});
const sale = (title, soldPrice, others) => ({
    status: "sold",
    title,
    soldPrice,
    soldDate: "2026-03-04",
    ...others,
});

const AMAZON = amazon(
    {},
    amazonMovement("Service Fee", "-39.99", {
        description: "Subscription",
        "order id": "",
    }),
);
const AMAZON_READINGS = [
    stock("Label maker", "Order", 5_10, 4_00),
    stock("Subscription", "Service Fee", 0, 0),
];
// The buyer's shipping and the label were added up.
const EARNINGS_READING = sale("Stanley No. 4 Hand Plane", 40_00, {
    fees: 8_50,
    shipping: 2_00,
});

const users = {
    amazon: await userWith(AMAZON_READINGS),
    previewing: await userWith(AMAZON_READINGS),
    keeping: await userWith(AMAZON_READINGS),
    undoing: await userWith(AMAZON_READINGS),
    withNotes: await userWith(AMAZON_READINGS, { notes: "Ask Sam" }),
    earnings: await userWith([EARNINGS_READING]),
    withOwnShipping: await userWith([EARNINGS_READING], { shipping: 9_00 }),
    etsy: await userWith([
        sale("Payment for Order #901", 30_00, { category: "Sale" }),
    ]),
    ledger: await userWith([
        sale("Lamp", 8_00, { category: "Buy" }),
        sale("Lamp", 60_00, { category: "Sale" }),
        sale("Tape", 6_00, { category: "Expense" }),
    ]),
    withOwnSheet: await userWith([stock("Subscription", "Magazines", 0, 0)]),
    withStock: await userWith([
        {
            status: "sourced",
            title: "Lamp",
            cost: 8_00,
            purchaseDate: "2026-01-05",
        },
    ]),
    withSale: await userWith([sale("Lamp", 60_00)]),
};
const signIn = await early.upgrade();

async function afterImporting(user, file) {
    const seller = await signIn(user);
    const { status, message } = await seller.import(file);
    assert.equal(status, 200, message);
    return seller;
}

test("an Amazon order that became stock is sold, and a fee that did is deleted", async () => {
    const seller = await afterImporting(users.amazon, AMAZON);
    assert.deepEqual(
        await seller.itemRows("title", "status", "category", "shipping"),
        [["Label maker", "sold", "", "0.00"]],
    );
});

test("the preview lists what would be deleted", async () => {
    const { rows } = await (await signIn(users.previewing)).preview(AMAZON);
    assert.deepEqual(
        rows.filter(row => row.action === "delete").map(row => row.title),
        ["Subscription"],
    );
});

test("an item that the seller keeps is not deleted by the next import", async () => {
    const seller = await signIn(users.keeping);
    const { rows } = await seller.preview(AMAZON);
    await seller.import(AMAZON, {
        keptIds: rows.flatMap(row => row.recordId ?? []),
    });
    await seller.import(AMAZON);
    assert.equal((await seller.itemRows("id")).length, 2);
});

test("undoing puts the items back, ready to be mended again", async () => {
    const seller = await afterImporting(users.undoing, AMAZON);
    await seller.undoLastImport();
    assert.deepEqual(await seller.itemRows("title", "status", "category"), [
        ["Label maker", "sourced", "Order"],
        ["Subscription", "sourced", "Service Fee"],
    ]);
    assert.equal((await seller.preview(AMAZON)).deletedCount, 1);
});

test("an item that the seller has edited is not deleted", async () => {
    const seller = await afterImporting(users.withNotes, AMAZON);
    assert.equal((await seller.itemRows("id")).length, 2);
});

test("an item that only shares a row's title is not deleted", async () => {
    const { deletedCount } = await (
        await signIn(users.withOwnSheet)
    ).preview(AMAZON);
    assert.equal(deletedCount, 0);
});

for (const [what, user, ...lines] of [
    [
        "a ledger's money out",
        "withStock",
        "Date,Description,Income,Expense",
        "2026-01-05,Lamp,,8",
    ],
    [
        "a list of expenses",
        "withStock",
        "Date,Expense,Cost",
        "2026-01-05,Lamp,8",
    ],
    [
        "a row of the type Expense",
        "withStock",
        "Date,Type,Item,Cost,Sold for",
        "2026-01-05,Expense,Lamp,8,",
    ],
    [
        "its row, cancelled since",
        "withSale",
        "Date,Item,Sold for,Status",
        "2026-03-04,Lamp,60,Cancelled",
    ],
    [
        "its refund on the same day",
        "withSale",
        "Date,Item,Sold for,Status",
        "2026-03-04,Lamp,60,Refund",
    ],
]) {
    test(`a real item is not deleted by ${what}`, async () => {
        const seller = await signIn(users[user]);
        assert.equal((await seller.preview(sheet(...lines))).deletedCount, 0);
    });
}

test("a sale from eBay's order earnings gets its real shipping", async () => {
    const seller = await afterImporting(users.earnings, ebayEarnings({}));
    assert.deepEqual(await seller.itemRows("shipping", "shipping_charged"), [
        ["8.00", "10.00"],
    ]);
});

test("shipping that the seller has corrected stands", async () => {
    const seller = await afterImporting(
        users.withOwnShipping,
        ebayEarnings({}),
    );
    assert.deepEqual(await seller.itemRows("shipping"), [["9.00"]]);
});

test("a payment in an Etsy statement is no longer a sale of its own", async () => {
    const seller = await afterImporting(
        users.etsy,
        etsyStatement({
            Type: "Sale",
            Title: "Payment for Order #901",
            Net: "$30.00",
        }),
    );
    assert.deepEqual(await seller.itemRows("title"), []);
});

test("a ledger's purchase, sale and expense become one item", async () => {
    const seller = await afterImporting(
        users.ledger,
        sheet(
            "Date,Type,Item,Amount",
            "2026-03-04,Buy,Lamp,8",
            "2026-03-04,Sale,Lamp,60",
            "2026-03-04,Expense,Tape,6",
        ),
    );
    assert.deepEqual(await seller.itemRows("cost", "sold_price"), [
        ["8.00", "60.00"],
    ]);
});
