import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { KINDS } from "@tagworth/rules/records/kinds";
import { MINUTE_MS } from "../../src/core/clock.js";
import { saveItems } from "../../src/items/store.js";
import { LAMP, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

const ITEM = { ...LAMP, currency: "USD" };
const NOW = new Date().toISOString();
const BAD_VALUES = [
    null,
    true,
    [],
    {},
    { USD: "x" },
    { toString: 1 },
    "",
    "a\0b",
    "sold",
    -1,
    2 ** 31,
];

const editOf = (recordId, rest) => ({
    id: randomUUID(),
    kind: "items",
    recordId,
    updatedAt: NOW,
    ...rest,
});

test("the first page has the platforms, however many items come before them", async () => {
    const user = await server.signIn();
    const items = Array.from({ length: 600 }, () => ({
        ...ITEM,
        id: randomUUID(),
    }));
    await server.db.transaction(tx =>
        saveItems(tx, user.id, items, server.clock.now()),
    );
    await user.post("/platforms", { name: "eBay", feePct: 10 });

    const { changes, more } = (await user.post("/sync", {})).body;
    assert.deepEqual(
        [changes.some(({ kind }) => kind === "platforms"), more],
        [true, true],
    );
});

test("one feed carries changes of every kind, in the order that they were made", async () => {
    const { user, edit } = await sellerWithItem(server);
    const { cursor } = (await user.post("/sync", {})).body;
    await user.put("/goals/2027-01", { profitTarget: 100 });
    await edit({ notes: "Rewired" });
    await user.post("/platforms", { name: "eBay", feePct: 10 });

    const { changes } = (await user.post("/sync", { cursor })).body;
    assert.deepEqual(
        changes.map(change => change.kind),
        ["goals", "items", "platforms", "settings"],
    );
});

test("another account's cursor is unknown", async () => {
    const { cursor } = (await (await server.signIn()).post("/sync", {})).body;
    const stranger = await server.signIn();
    assert.equal(
        (await stranger.post("/sync", { cursor })).body.code,
        "unknown_cursor",
    );
});

test("a refusal names its edit, and nothing in its request is applied", async () => {
    const { user, id, read } = await sellerWithItem(server);
    const [good, bad] = [{ notes: "Rewired" }, { cost: -1 }].map(fields =>
        editOf(id, { action: "change", base: ITEM, fields }),
    );
    const { body } = await user.post("/sync", { edits: [good, bad] });
    assert.deepEqual(
        [body.editId, body.field, (await read()).notes],
        [bad.id, "cost", ""],
    );
});

test("a kind cannot grow past its limit", async () => {
    const user = await server.signIn();
    const edits = Array.from({ length: 101 }, (_, n) =>
        editOf(randomUUID(), {
            kind: "platforms",
            action: "add",
            fields: { name: `Stall ${n}`, feePct: 0 },
        }),
    );
    const { body } = await user.post("/sync", { edits });
    assert.deepEqual([body.code, body.editId], ["account_full", edits[100].id]);
});

/** One record of each kind that the account has, as the feed gives it. */
async function recordsOfEachKind() {
    const { user, id } = await sellerWithItem(server);
    await user.post("/platforms", { name: "eBay", feePct: 10 });
    await user.put("/goals/2027-01", { profitTarget: 100 });
    const leavesNotice = editOf(id, {
        action: "change",
        base: ITEM,
        fields: { platformId: randomUUID() },
    });
    return {
        user,
        ...(await user.post("/sync", { edits: [leavesNotice] })).body,
    };
}

function* malformedEdits({ kind, record }, value) {
    const { fields } = KINDS.find(({ name }) => name === kind);
    const valid = () =>
        editOf(record.id, { kind, action: "change", base: record, fields: {} });
    for (const name of Object.keys(valid()))
        yield { ...valid(), [name]: value };
    for (const name of Object.keys(fields))
        yield { ...valid(), fields: { [name]: value } };
    for (const name of [...Object.keys(record), "deletedAt"])
        yield {
            ...valid(),
            action: "restore",
            copy: { ...record, [name]: value },
        };
}

test("no malformed edit makes a sync fail", async () => {
    const { user, changes } = await recordsOfEachKind();
    for (const value of BAD_VALUES) {
        // Past the rate limit, so that a 429 cannot hide a failure.
        server.clock.advance(MINUTE_MS);
        for (const edit of changes.flatMap(change => [
            ...malformedEdits(change, value),
        ])) {
            const { status } = await user.post("/sync", { edits: [edit] });
            assert.ok(status < 500, `${JSON.stringify(edit)} gave ${status}`);
        }
    }
});
