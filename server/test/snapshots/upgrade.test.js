// Accounts as version 1.1 left them, each with a lamp and its recorded value for July 1 to 4.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { portfolioHistory } from "@tagworth/rules/portfolio";
import { RECORDED_VALUES } from "@tagworth/rules/recordedValues";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { listRecords } from "../../src/records/store.js";
import { createScratchDatabase } from "../support/database.js";
import { startTestServer } from "../support/server.js";
import { offlinePhone } from "../sync/phone.js";

const MIGRATIONS_IN_1_1 = 14;
const JULY_3 = "2026-07-03T12:00:00.000Z";
const JULY_4 = "2026-07-04T12:00:00.000Z";
const MUG = { title: "Mug", cost: 3_00, purchaseDate: "2026-07-01" };

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);

/** The lamp was bought for $10 on July 1, and is listed at $30. */
async function oldAccount({ listedDate, editedAt, values }) {
    const [email, itemId] = [`${randomUUID()}@example.com`, randomUUID()];
    const { id } = await db.row(
        "insert into users (email, time_zone, created_at) values ($1, 'UTC', now()) returning id",
        [email],
    );
    await db.run(
        `insert into items (user_id, id, title, category, currency, source, fees, shipping, shipping_charged,
                            notes, status, cost, purchase_date, list_price, listed_date, edited_at,
                            created_at, updated_at, revision)
         values ($1, $2, 'Lamp', '', 'USD', '', 0, 0, 0, '', 'listed', 1000, '2026-07-01', 3000, $3, $4,
                 '2026-07-01', $5, $6)`,
        [id, itemId, listedDate, editedAt, JULY_4, Date.parse(JULY_4)],
    );
    for (const [place, value] of values.entries())
        await db.run(
            "insert into value_snapshots values ($1, 'USD', $2, $3, 1)",
            [id, `2026-07-0${place + 1}`, value],
        );
    return { email, address: `/items/${itemId}` };
}

const MARKED_DOWN = {
    listedDate: "2026-07-02",
    editedAt: { listPrice: JULY_4 },
    values: [10_00, 50_00, 50_00, 30_00],
};
const untouched = await oldAccount(MARKED_DOWN);
const toCorrect = await oldAccount(MARKED_DOWN);
const toBackDate = await oldAccount(MARKED_DOWN);
const toDelete = await oldAccount(MARKED_DOWN);
const mistyped = await oldAccount({
    listedDate: "2026-07-04",
    editedAt: { cost: JULY_3, listPrice: JULY_4, listedDate: JULY_4 },
    values: [1000_00, 1000_00, 10_00, 30_00],
});
await db.close();
await migrate(database.url);

const server = await startTestServer({ database });
after(server.stop);

const firstDays = line => line.slice(0, 4).map(day => day.portfolioValue);
const lineOf = async user =>
    firstDays((await user.get("/snapshots")).body.snapshots);

test("the days before a markdown keep their recorded value", async () => {
    await server.runJob("write_snapshots");
    const user = await server.signIn(untouched);
    assert.deepEqual(await lineOf(user), MARKED_DOWN.values);
});

test("a phone draws the same line with no signal", async t => {
    const phone = await offlinePhone(t, server, await server.signIn(untouched));
    const records = phone.records();
    const recordedValues = records[RECORDED_VALUES.name];
    const line = portfolioHistory({ ...records, recordedValues }, "2026-08-01");
    assert.deepEqual(firstDays(line), MARKED_DOWN.values);
});

test("a corrected cost corrects the recorded days", async () => {
    const user = await server.signIn(toCorrect);
    await user.patch(toCorrect.address, { cost: 8_00 });
    assert.deepEqual(await lineOf(user), [8_00, 50_00, 50_00, 30_00]);
});

test("back-dated stock enters the recorded days", async () => {
    const user = await server.signIn(toBackDate);
    await user.put(`/items/${randomUUID()}`, MUG);
    assert.deepEqual(await lineOf(user), [13_00, 53_00, 53_00, 33_00]);
});

test("a deleted item takes its earlier price along", async () => {
    const user = await server.signIn(toDelete);
    await user.put(`/items/${randomUUID()}`, MUG);
    await user.delete(toDelete.address);
    assert.deepEqual(await lineOf(user), [3_00, 3_00, 3_00, 3_00]);
});

test("a cost that was corrected before the upgrade leaves the line", async () => {
    const user = await server.signIn(mistyped);
    assert.deepEqual(await lineOf(user), [10_00, 10_00, 10_00, 30_00]);
});

test("a recorded value is kept even where the line leaves it out", async () => {
    const { id } = await server.signIn(mistyped);
    const kept = await listRecords(server.db, RECORDED_VALUES, id);
    assert.deepEqual(
        kept.map(day => day.value),
        [1000_00, 1000_00],
    );
});
