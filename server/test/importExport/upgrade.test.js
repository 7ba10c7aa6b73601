// An account as version 1.1 left it, after importing an eBay report in which one sale stood, one
// was refunded in full and so made no item, and one had its price lowered by a partial refund.
import assert from "node:assert/strict";
import { hash, randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { apiClient } from "../support/client.js";
import { createScratchDatabase } from "../support/database.js";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions } from "./reports.js";
import { bookkeeper } from "./support.js";

const MIGRATIONS_IN_1_1 = 14;
const email = "early@example.com";
const SALE = {
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-03-04",
    fees: 6_50,
    shipping: 0,
    shippingCharged: 10_00,
    platform: "eBay",
};

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
const user = await db.row(
    "insert into users (email, time_zone, created_at) values ($1, 'UTC', now()) returning id",
    [email],
);

function addEntry(identity, itemId, entry) {
    const key = hash(
        "sha256",
        `${JSON.stringify(["eBay", entry.order, ...identity])}1`,
        "base64url",
    );
    return db.run("insert into imported_entries values ($1, $2, $3, $4)", [
        user.id,
        key,
        itemId,
        { origin: "eBay", ...entry },
    ]);
}

async function addOrder(order, refund) {
    const itemId = refund < SALE.soldPrice ? randomUUID() : null;
    await db.run(
        `insert into items (user_id, id, title, category, currency, source, sold_price, sold_date, fees, shipping,
                            shipping_charged, status, notes, created_at, updated_at, edited_at, revision)
         select $1, $2, $3, '', 'USD', '', 4000 - $4, '2026-03-04', 650, 0, 1000, 'sold', '', now(), now(), '{}', 9000000 + $4
         where $2::uuid is not null`,
        [user.id, itemId, order, refund],
    );
    await addEntry([order, null], itemId, {
        order,
        fields: { ...SALE, title: order },
    });
    if (refund)
        await addEntry([[SALE.soldDate, -refund, null]], null, {
            order,
            adjustment: { refund, fees: 0, title: null },
        });
}

await addOrder("plane", 0);
await addOrder("chisel", 50_00);
await addOrder("mallet", 5_00);
await migrate(database.url);

const server = await startTestServer({
    db,
    settings: { DATABASE_URL: database.url },
});
after(() => server.stop().then(db.close).then(database.drop));

await server.visitor.post("/auth/code/request", { email });
const { token } = (
    await server.visitor.post("/auth/code/verify", {
        email,
        code: server.inbox.get(email),
    })
).body;
const seller = await bookkeeper({
    ...server,
    signIn: () => ({ ...apiClient(server.url, token), id: user.id }),
});

const saleOf = order => ({ "Order number": order, "Item title": order });
const { counts } = await seller.import(
    ebayTransactions(
        ...["plane", "chisel", "mallet"].map(saleOf),
        ebayMovement("Refund", "-50", { "Order number": "chisel" }),
        ebayMovement("Refund", "-5", { "Order number": "mallet" }),
    ),
);

test("a report that 1.1 imported adds and changes no item", () => {
    assert.deepEqual([counts.add, counts.update], [0, 0]);
});

test("a refund that 1.1 took off a price is not taken off again", async () => {
    assert.deepEqual(await seller.itemRows("sold_price", "refunded"), [
        ["40.00", ""],
        ["35.00", ""],
    ]);
});

test("the fees lost on a sale that 1.1 left out become an expense", async () => {
    assert.deepEqual(await seller.expenses("amount"), [[6_50]]);
});
