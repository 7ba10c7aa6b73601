// A large account is answered on a thread, which keeps its summary for the next question.
import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { advanceFeed } from "../../src/records/feed.js";
import { poshmark } from "../importExport/reports.js";
import { bookkeeper } from "../importExport/support.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.set("2027-03-17T18:00:00Z"));

const ask = async (user, question) =>
    (await user.post("/assistant", { question })).body.text;

const sell = (user, profit) =>
    user.addItem({
        title: "Brass lamp",
        cost: 10_00,
        status: "sold",
        soldPrice: 10_00 + profit,
        soldDate: "2027-03-17",
    });

/** An account with 3,500 like sales, which is too many to answer in place. */
async function largeAccount(profit = 1_00) {
    const user = await bookkeeper(server);
    const { id } = await sell(user, profit);
    await server.db.run(
        `insert into items
         select copy.* from items, generate_series(1, 3499) as place,
             jsonb_populate_record(items, jsonb_build_object('id', gen_random_uuid(), 'revision', place)) as copy
         where items.id = $1`,
        [id],
    );
    return { ...user, salePath: `/items/${id}` };
}

test("a large account gets the same figures from a thread", async () => {
    assert.equal(
        await ask(await largeAccount(), "profit"),
        "You made $3,500.00 profit on 3,500 sales, all time.",
    );
});

test("of two accounts at one revision, each gets its own figures", async () => {
    const [first, second] = [await largeAccount(), await largeAccount(2_00)];
    await ask(first, "profit");

    assert.match(await ask(second, "profit"), /\$7,000\.00/);
});

const CHANGES = {
    "a sale": {
        change: user => sell(user, 7_00),
        question: "profit",
        answer: /\$3,507\.00/,
    },
    "a deletion": {
        change: user => user.delete(user.salePath),
        question: "profit",
        answer: /\$3,499\.00/,
    },
    "an import": {
        change: user => user.import(poshmark({})),
        question: "how many sales",
        answer: /3,501 sales/,
    },
    "a goal": {
        change: user => user.put("/goals/2027-03", { profitTarget: 100_00 }),
        question: "am I on track",
        answer: /^You reached/,
    },
    "a new target": {
        change: user => user.patch("/account", { roiTargetPct: 75 }),
        question: "my ROI target",
        answer: /75%/,
    },
    "a new currency": {
        change: user => user.patch("/account", { currency: "EUR" }),
        question: "profit",
        answer: /leaves out 3,500 records/,
    },
    "a new time zone": {
        change: user => user.patch("/account", { timeZone: "Asia/Tokyo" }),
        question: "profit yesterday",
        answer: /\$3,500\.00/,
    },
};

for (const [name, { change, question, answer }] of Object.entries(CHANGES)) {
    test(`a thread sees ${name} since its last answer`, async () => {
        const user = await largeAccount();
        await ask(user, question);
        await change(user);

        assert.match(await ask(user, question), answer);
    });
}

test("a thread forgets an import that was undone", async () => {
    const user = await largeAccount();
    await user.import(poshmark({}));
    await ask(user, "how many sales");
    await user.undoLastImport();

    assert.match(await ask(user, "how many sales"), /3,500 sales/);
});

test("a thread forgets a sale that a restore lost, though its revision comes round again", async () => {
    const user = await largeAccount();
    const lost = await sell(user, 7_00);
    await ask(user, "profit");
    await server.db.run("delete from items where id = $1", [lost.id]);
    await server.db.run(
        "update users set last_revision = last_revision - 1 where id = $1",
        [user.id],
    );
    await advanceFeed(server.db, user.id);

    assert.match(await ask(user, "profit"), /\$3,500\.00/);
});

test("a thread starts afresh at midnight", async () => {
    const user = await largeAccount();
    await ask(user, "profit yesterday");
    server.clock.set("2027-03-18T00:00:00Z");

    assert.match(await ask(user, "profit yesterday"), /\$3,500\.00/);
});
