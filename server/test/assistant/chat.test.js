import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { QUESTIONS_A_DAY } from "@tagworth/rules/assistant";
import { DAY_MS } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.set("2027-03-17T18:00:00Z"));

const ask = (user, question, id) => user.post("/assistant", { question, id });
const askAtOnce = (user, count) =>
    Promise.all(Array.from({ length: count }, () => ask(user, "profit")));
const textsIn = ({ body }) => body.messages.map(message => message.text);

async function sell(user, profit, fields) {
    const id = randomUUID();
    const sale = {
        title: "Brass lamp",
        cost: 10_00,
        purchaseDate: "2027-03-01",
        status: "sold",
        soldPrice: 10_00 + profit,
        soldDate: "2027-03-10",
    };
    assert.equal(
        (await user.put(`/items/${id}`, { ...sale, ...fields })).status,
        200,
    );
    return id;
}

test("acceptance 10: the most profitable platform is A, with 30", async () => {
    const user = await server.signIn();
    const { body: a } = await user.post("/platforms", { name: "A", feePct: 0 });
    const { body: b } = await user.post("/platforms", { name: "B", feePct: 0 });
    await sell(user, 12_00, { platformId: a.id });
    await sell(user, 18_00, { platformId: a.id });
    await sell(user, 10_00, { platformId: b.id });

    const { body } = await ask(user, "most profitable platform?");

    assert.equal(body.text, "A, with $30.00 profit on 2 sales, all time.");
    assert.deepEqual(
        body.figures.map(({ label, value }) => [label, value]),
        [
            ["A", 30_00],
            ["B", 10_00],
        ],
    );
});

test("a deleted item is in no answer", async () => {
    const user = await server.signIn();
    await user.delete(`/items/${await sell(user, 5_00)}`);

    assert.equal(
        (await ask(user, "profit")).body.text,
        "You have no sales, all time.",
    );
});

test("items in another currency are left out and counted", async () => {
    const user = await server.signIn();
    await sell(user, 5_00);
    await sell(user, 99_00, { currency: "EUR" });

    assert.match(
        (await ask(user, "profit")).body.text,
        /\$5\.00 profit.*leaves out 1 record in other currencies/,
    );
});

test("one account's sales and chat never reach another", async () => {
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const id = randomUUID();
    await sell(owner, 5_00);
    await ask(owner, "my profit", id);
    await ask(stranger, "profit", id);

    assert.deepEqual(textsIn(await stranger.get("/chat")), [
        "profit",
        "You have no sales, all time.",
    ]);
});

test("a follow-up carries over from the last request", async () => {
    const user = await server.signIn();
    await sell(user, 5_00);
    await ask(user, "revenue last month");

    assert.match(
        (await ask(user, "and this month")).body.text,
        /^You took in \$15\.00/,
    );
});

test("yesterday's question has no follow-ups", async () => {
    const user = await server.signIn();
    await ask(user, "revenue last month");
    server.clock.advance(DAY_MS);

    assert.match((await ask(user, "and profit")).body.text, /all time/);
});

test("of 35 questions sent at once, exactly 30 are answered", async () => {
    const replies = await askAtOnce(await server.signIn(), 35);
    const refusals = replies.filter(({ status }) => status !== 200);

    assert.deepEqual(
        refusals.map(({ status, body }) => [status, body.code]),
        Array(5).fill([429, "daily_limit"]),
    );
});

test("the limit resets at the account's own midnight", async () => {
    const user = await server.signIn({ timeZone: "America/Los_Angeles" });
    await askAtOnce(user, QUESTIONS_A_DAY);

    server.clock.set("2027-03-18T06:55:00Z");
    assert.equal((await ask(user, "profit")).status, 429);
    server.clock.set("2027-03-18T07:00:00Z");
    assert.equal((await ask(user, "profit")).status, 200);
});

test("moving to a time zone where it is still yesterday gives no more questions", async () => {
    const user = await server.signIn({ timeZone: "Pacific/Auckland" });
    await askAtOnce(user, QUESTIONS_A_DAY);
    await user.patch("/account", { timeZone: "America/Los_Angeles" });

    assert.equal((await ask(user, "profit")).status, 429);
});

test("a question sent again with its id counts once", async () => {
    const user = await server.signIn();
    const id = randomUUID();
    const first = await ask(user, "profit", id);

    assert.deepEqual((await ask(user, "profit", id)).body, first.body);
});

test("an empty or overlong question is refused and costs nothing", async () => {
    const user = await server.signIn();
    for (const question of ["  ", undefined, "a".repeat(301)])
        assert.equal((await ask(user, question)).status, 400);

    assert.equal((await user.get("/chat")).body.questionsLeft, QUESTIONS_A_DAY);
});

test("history pages back to the first question", async () => {
    const user = await server.signIn();
    await ask(user, "revenue");
    server.clock.advance(DAY_MS);
    await askAtOnce(user, QUESTIONS_A_DAY);

    const { next } = (await user.get("/chat")).body;

    assert.deepEqual(textsIn(await user.get(`/chat?before=${next}`)), [
        "revenue",
        "You have no sales, all time.",
    ]);
});

test("a refusal's suggestions stay in the history", async () => {
    const user = await server.signIn();
    await ask(user, "median ROI");

    const [, refusal] = (await user.get("/chat")).body.messages;

    assert.equal(refusal.suggestions[0], "What's my ROI?");
});
