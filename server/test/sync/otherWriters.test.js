// An import or a REST call writes while a phone is offline, and the phone then removes what it last saw.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { EXPENSES } from "@tagworth/rules/expenses";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { returnUndoneEdits } from "@tagworth/rules/returns";
import {
    ebayEarnings,
    ebayMovement,
    ebayTransactions,
} from "../importExport/reports.js";
import { sellerWith } from "../importExport/support.js";
import { startTestServer } from "../support/server.js";
import { offlinePhone, reconnectAll } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const refundOf = gross =>
    ebayTransactions(
        ebayMovement("Refund", gross, {
            "Transaction creation date": "Mar 20, 2026",
        }),
    );
const SALE = ebayTransactions({});
const PART_REFUND = refundOf("-5");
const FULL_REFUND = refundOf("-50");
const LABEL = ebayTransactions(ebayMovement("Shipping label", "-8.25"));

const importing = file => seller => seller.import(file);

const patchingFirst = (kindName, changes) => async seller => {
    const [{ id }] = (await seller.get(`/${kindName}`)).body[kindName];
    return seller.patch(`/${kindName}/${id}`, changes);
};

const deleteItem = (phone, { items }) => phone.deleteItem(items[0].id);
const undoSale = (phone, { items }) =>
    phone.editItem(items[0].id, saleUndone(items[0]));
const undoReturn = (phone, { returns }) =>
    phone.saveTogether(returnUndoneEdits(returns[0]));
const deleteExpense = (phone, { expenses }) =>
    phone.remove(EXPENSES, expenses[0].id);

/** The notices of a phone that saw the imports of `files`, missed `write` and then did `remove`. */
async function noticesAfter(t, files, write, remove) {
    const seller = await sellerWith(server, ...files);
    const phone = await offlinePhone(t, server, seller);
    assert.equal((await write(seller)).status, 200);
    server.clock.advance(60_000);
    await remove(phone, phone.records());
    await phone.reconnect();
    return phone.notices();
}

const subjectsOf = notices => notices.map(notice => notice.recordKind);

test("deleting an item reports a refund that was imported meanwhile", async t => {
    const write = importing(PART_REFUND);
    const notices = await noticesAfter(t, [SALE], write, deleteItem);
    assert.deepEqual(subjectsOf(notices), ["items"]);
});

test("deleting an item reports a refund that was corrected over REST meanwhile", async t => {
    const write = patchingFirst("returns", { refund: 7_00 });
    const files = [SALE, PART_REFUND];
    const notices = await noticesAfter(t, files, write, deleteItem);
    assert.deepEqual(subjectsOf(notices), ["items"]);
});

test("deleting an item reports nothing if the phone had seen its imported refund", async t => {
    const write = importing(PART_REFUND);
    const files = [SALE, PART_REFUND];
    assert.deepEqual(await noticesAfter(t, files, write, deleteItem), []);
});

test("deleting an item reports a cost that was imported meanwhile", async t => {
    const write = importing(ebayEarnings({ "Your cost": "7" }));
    const [notice] = await noticesAfter(t, [SALE], write, deleteItem);
    assert.equal(notice.setAside.cost, 7_00);
});

test("undoing a return reports its correction over REST", async t => {
    const write = patchingFirst("returns", { refund: 7_00 });
    const files = [SALE, PART_REFUND];
    const [notice] = await noticesAfter(t, files, write, undoReturn);
    assert.equal(notice.setAside.refund, 7_00);
});

test("undoing a sale reports a label that was imported for it meanwhile", async t => {
    const [notice] = await noticesAfter(t, [SALE], importing(LABEL), undoSale);
    assert.equal(notice?.setAside.shipping, 8_25);
});

test("undoing a restock is refused if a label was imported for its sale meanwhile", async t => {
    const files = [SALE, FULL_REFUND];
    const notices = await noticesAfter(t, files, importing(LABEL), undoReturn);
    assert.deepEqual(
        notices.map(notice => notice.message),
        ["Its sale had been corrected meanwhile. Undo the return again."],
    );
});

test("deleting an imported expense reports its correction over REST", async t => {
    const write = patchingFirst("expenses", { amount: 9_00 });
    const [notice] = await noticesAfter(t, [LABEL], write, deleteExpense);
    assert.equal(notice.setAside.amount, 9_00);
});

test("a second phone's delete, which also missed the refund, leaves the notice", async t => {
    const seller = await sellerWith(server, SALE);
    const phone = await offlinePhone(t, server, seller);
    const other = await offlinePhone(t, server, seller);
    await seller.enterReturn({
        date: "2026-03-20",
        refund: 5_00,
        restock: false,
    });
    await deleteItem(phone, phone.records());
    await deleteItem(other, other.records());
    await reconnectAll(phone, other);
    assert.deepEqual(subjectsOf(phone.notices()), ["items"]);
});

test("a second phone's edit and delete, which also missed the refund, leave the notice", async t => {
    const seller = await sellerWith(server, SALE);
    const phone = await offlinePhone(t, server, seller);
    const other = await offlinePhone(t, server, seller);
    await seller.import(PART_REFUND);
    await deleteItem(phone, phone.records());
    await other.editItem(other.records().items[0].id, { notes: "Posted" });
    await deleteItem(other, other.records());
    await reconnectAll(phone, other);
    assert.deepEqual(subjectsOf(phone.notices()), ["items"]);
});

test("a second phone's undo, which also missed the label, leaves the notice", async t => {
    const seller = await sellerWith(server, SALE);
    const phone = await offlinePhone(t, server, seller);
    const other = await offlinePhone(t, server, seller);
    await seller.import(LABEL);
    await undoSale(phone, phone.records());
    await undoSale(other, other.records());
    await reconnectAll(phone, other);
    assert.equal(phone.notices()[0]?.setAside.shipping, 8_25);
});

test("correcting the refund of a deleted item over REST is refused", async () => {
    const seller = await sellerWith(server, SALE, PART_REFUND);
    const [[id]] = await seller.returns("id");
    await seller.delete(await seller.firstItemPath());
    const { body } = await seller.patch(`/returns/${id}`, { refund: 7_00 });
    assert.equal(body.code, "not_found");
});

test("an import that takes over an expense reports the note that was typed on it", async t => {
    const seller = await sellerWith(server, LABEL);
    await patchingFirst("expenses", { note: "Insured" })(seller);
    await seller.import(SALE);
    const phone = await offlinePhone(t, server, seller);
    assert.equal(phone.notices()[0]?.setAside.note, "Insured");
});
