import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "@tagworth/rules/dates";
import { saleUndone } from "@tagworth/rules/itemStatus";
import fc from "fast-check";
import { LAMP, LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { NETWORKS, startPhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const HOUR_MS = 60 * 60 * 1000;

// `n` is the step's number, so that every edit writes values of its own.
const change = changesOf => (phone, item, n) =>
    phone.editItem(item.id, changesOf(item, n));
const add = (phone, item, n) =>
    phone.addItem({ ...LAMP, currency: "USD", cost: n });

const EDITS = {
    add,
    delete: (phone, item) => phone.deleteItem(item.id),
    rename: change((item, n) => ({ title: `Title ${n}`, notes: `Note ${n}` })),
    reprice: change((item, n) => ({ listPrice: n })),
    // Valid on this phone, but it may come after a sale that the other one has recorded.
    redate: change(item => ({
        purchaseDate: item.soldDate ?? addDays(SALE.soldDate, 2),
    })),
    sell: change((item, n) => ({
        ...(item.status !== "sold" && { status: "sold" }),
        soldPrice: n,
        soldDate: addDays(item.purchaseDate, n % 20),
        fees: n,
    })),
    move: change((item, n) => {
        if (item.status === "sold") return saleUndone(item);
        return item.status === "listed"
            ? { status: "unsold" }
            : { ...LISTING, listPrice: n };
    }),
};

const weighted = weights =>
    fc.oneof(
        ...Object.entries(weights).map(([name, weight]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    );

const anyStep = fc.record({
    phoneNumber: fc.nat(1),
    itemNumber: fc.nat(2),
    edit: weighted({
        add: 1,
        delete: 1,
        rename: 3,
        reprice: 3,
        redate: 2,
        sell: 4,
        move: 5,
    }),
    network: weighted({ good: 2, offline: 4, losesReplies: 2 }),
    // How many more writes reach storage before the app dies and is opened again.
    crashAfter: fc.option(fc.nat(4), { freq: 2 }),
});
const anyClockError = fc.constantFrom(0, -48 * HOUR_MS, 48 * HOUR_MS);

const oldestFirst = items =>
    items.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));

/** Gives the edit that the phone queued. */
async function takeStep(phone, { itemNumber, edit, network, crashAfter }, n) {
    server.clock.advance(HOUR_MS);
    phone.network = NETWORKS[network];
    const items = oldestFirst(phone.state().items);
    const item = items[itemNumber % items.length];
    await (item ? EDITS[edit] : add)(phone, item, n);
    const queued = phone.state().waiting.at(-1);

    phone.storage.writesLeft = crashAfter ?? Infinity;
    await phone.sync();
    if (crashAfter !== null) await phone.restart();
    return queued;
}

/** The last value that each field was given, in the order that the edits were really made. */
function lastValues(firstItemId, edits) {
    const fieldsById = new Map([[firstItemId, {}]]);
    for (const { kind, itemId, fields } of edits) {
        if (kind === "delete") fieldsById.delete(itemId);
        else if (kind === "add" || fieldsById.has(itemId)) {
            fieldsById.set(itemId, { ...fieldsById.get(itemId), ...fields });
        }
    }
    return fieldsById;
}

async function checkStory(steps, clockErrors) {
    const { user, id } = await sellerWithItem(server);
    const phones = await Promise.all(
        clockErrors.map(clockError => startPhone(server, user, { clockError })),
    );
    const edits = [];
    try {
        for (const [n, step] of steps.entries()) {
            edits.push(await takeStep(phones[step.phoneNumber], step, n));
        }
        for (const phone of [...phones, phones[0]]) await phone.reconnect();
    } finally {
        phones.forEach(phone => phone.stop());
    }

    const onServer = oldestFirst((await user.get("/items")).body.items);
    for (const phone of phones)
        assert.deepEqual(oldestFirst(phone.state().items), onServer);

    const rejectedIds = phones.flatMap(phone =>
        phone.state().rejected.map(edit => edit.id),
    );
    const expected = lastValues(
        id,
        edits.filter(edit => !rejectedIds.includes(edit.id)),
    );
    assert.deepEqual(
        onServer.map(item => item.id),
        [...expected.keys()],
    );
    for (const item of onServer) {
        const fields = expected.get(item.id);
        // A sale stands until it is undone, whatever a phone that had not heard of it marked.
        const standingSale = fields.soldDate ? { status: "sold" } : {};
        assert.deepEqual(item, { ...item, ...fields, ...standingSale });
    }
}

test("two phones end equal, and lose no accepted edit, through lost replies, crashes and wrong clocks", () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(anyStep, { maxLength: 30, size: "max" }),
            fc.tuple(anyClockError, anyClockError),
            checkStory,
        ),
        { seed: 2027, numRuns: 30 },
    ));
