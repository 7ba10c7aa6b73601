import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { linesOfItem, returnsByItem } from "@tagworth/rules/ledger";
import { returnCorrectionEdits } from "@tagworth/rules/returns";
import { SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { offlinePhone, reconnectAll } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const REFUND = { date: "2026-07-20", refund: 5_00, restock: false };
const RESTOCK = { date: "2026-07-25", refund: 35_00, restock: true };

/** One phone does `work` on a sold item while another deletes it. Gives its ledger's dates once it is put back. */
async function datesAfterPutBack(t, work, { isDeletedFirst = false } = {}) {
    const { user, id } = await sellerWithItem(server, SALE);
    const phone = await offlinePhone(t, server, user);
    const other = await offlinePhone(t, server, user);
    await work(phone, id);
    await other.deleteItem(id);
    if (isDeletedFirst) await other.reconnect();
    await reconnectAll(phone, other);

    await phone.putBack(phone.notices()[0]);
    await reconnectAll(phone, other);
    const { items, returns } = other.records();
    return items
        .flatMap(item => linesOfItem(item, returnsByItem(returns)(item)))
        .map(line => line.soldDate);
}

const refund = (phone, id) => phone.addReturn(id, REFUND);

test("a deleted item comes back with a refund that the deleting phone had not seen", async t => {
    const dates = await datesAfterPutBack(t, refund);
    assert.deepEqual(dates, [SALE.soldDate, REFUND.date]);
});

test("a deleted item comes back with a refund that reached the server after the delete", async t => {
    const dates = await datesAfterPutBack(t, refund, { isDeletedFirst: true });
    assert.deepEqual(dates, [SALE.soldDate, REFUND.date]);
});

test("a deleted item comes back with the sale that a return ended", async t => {
    const dates = await datesAfterPutBack(t, async (phone, id) => {
        await phone.addReturn(id, REFUND);
        await phone.addReturn(id, RESTOCK);
    });
    assert.deepEqual(dates, [SALE.soldDate, REFUND.date, RESTOCK.date]);
});

/** Two offline phones that both show a sold item with a refund. */
async function phonesWithRefund(t) {
    const { user, id } = await sellerWithItem(server, SALE);
    await user.put(`/returns/${randomUUID()}`, { ...REFUND, itemId: id });
    return {
        id,
        phone: await offlinePhone(t, server, user),
        other: await offlinePhone(t, server, user),
    };
}

test("a delete that missed the correction of a refund gives a notice", async t => {
    const { id, phone, other } = await phonesWithRefund(t);
    const [saved] = phone.records().returns;
    await phone.saveTogether(returnCorrectionEdits(saved, { refund: 7_00 }));
    await other.deleteItem(id);
    await reconnectAll(phone, other);
    assert.deepEqual(
        phone.notices().map(({ reason }) => reason),
        ["deleted"],
    );
});

test("a delete that had seen every refund gives no notice", async t => {
    const { id, phone, other } = await phonesWithRefund(t);
    await other.deleteItem(id);
    await reconnectAll(phone, other);
    assert.deepEqual(phone.notices(), []);
});
