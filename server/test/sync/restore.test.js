import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HAULS } from "@tagworth/rules/hauls";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { DAY_MS } from "../../src/core/clock.js";
import { ebayMovement, ebayTransactions } from "../importExport/reports.js";
import { sellerWith } from "../importExport/support.js";
import { LAMP, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { backUp } from "./backup.js";
import { NETWORKS, offlinePhone, reconnectAll } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const REFUND = { date: "2026-07-20", refund: 5_00, restock: false };

/** The phone syncs what `work` does, and then a backup from before it is restored. */
async function afterRestore(t, work, fields) {
    const seller = await sellerWithItem(server, fields);
    const phone = await offlinePhone(t, server, seller.user);
    const other = await offlinePhone(t, server, seller.user);
    const restore = await backUp(server, seller.user);

    const result = await work({ ...seller, phone, other });
    await phone.reconnect();
    phone.network = other.network = NETWORKS.offline;
    await restore();
    server.clock.advance(60_000);
    return { ...seller, phone, other, result };
}

const sellIt = ({ phone, id }) => phone.editItem(id, SALE);
const addMug = ({ phone }) => phone.addItem({ ...LAMP, title: "Mug" });
const itemsOf = async user => (await user.get("/items")).body.items;

test("a note added after a restore does not erase a sale that only the phone has", async t => {
    const { phone, id, read } = await afterRestore(t, sellIt);
    await phone.editItem(id, { notes: "Posted" });
    await phone.reconnect();
    const { soldPrice, notes } = await read();
    assert.deepEqual([soldPrice, notes], [SALE.soldPrice, "Posted"]);
});

test("a restore is noticed though the server has taken other edits since", async t => {
    const { phone, edit, read } = await afterRestore(t, sellIt);
    await edit({ notes: "From a script" });
    await phone.reconnect();
    assert.equal((await read()).status, "sold");
});

test("an item added since the backup can be sold", async t => {
    const { phone, user, result: mugId } = await afterRestore(t, addMug);
    await phone.editItem(mugId, SALE);
    await phone.reconnect();
    assert.equal((await itemsOf(user)).at(-1).status, "sold");
});

test("an item added since the backup can be deleted", async t => {
    const { phone, result: mugId } = await afterRestore(t, addMug);
    await phone.deleteItem(mugId);
    await phone.reconnect();
    assert.deepEqual([phone.item(mugId), phone.notices()], [undefined, []]);
});

test("an item deleted since the backup stays deleted", async t => {
    const { phone, read } = await afterRestore(t, seller =>
        seller.phone.deleteItem(seller.id),
    );
    await phone.reconnect();
    assert.equal(await read(), undefined);
});

test("a stale phone does not bring back an item that was added and deleted since the backup", async t => {
    const { phone, other, user } = await afterRestore(t, async seller => {
        const mugId = await addMug(seller);
        await reconnectAll(seller.phone, seller.other);
        await seller.phone.deleteItem(mugId);
    });
    await reconnectAll(phone, other);
    assert.equal((await itemsOf(user)).length, 1);
});

test("a sale undone since the backup stays undone", async t => {
    const undo = ({ phone, id }) =>
        phone.editItem(id, saleUndone(phone.item(id)));
    const { phone, other, read } = await afterRestore(t, undo, SALE);
    await reconnectAll(phone, other);
    assert.equal((await read()).status, "sourced");
});

test("a correction that the backup lacked is reported if its sale has been undone since", async t => {
    const correct = ({ phone, id }) => phone.editItem(id, { soldPrice: 80_00 });
    const { phone, other, id } = await afterRestore(t, correct, SALE);
    await other.editItem(id, saleUndone(other.item(id)));
    await reconnectAll(other, phone);
    assert.equal(phone.notices()[0].setAside.soldPrice, 80_00);
});

test("a platform added since the backup comes back with its sale, as the default", async t => {
    const { phone, user, read, result } = await afterRestore(
        t,
        async seller => {
            const platformId = await seller.phone.addPlatform({
                name: "Etsy",
                feePct: 9.5,
            });
            await seller.phone.editItem(seller.id, { ...SALE, platformId });
            return platformId;
        },
    );
    await phone.reconnect();
    const { defaultPlatformId } = (await user.get("/account")).body;
    assert.deepEqual(
        [(await read()).platformId, defaultPlatformId],
        [result, result],
    );
});

test("a second sale since the backup comes back with the return before it", async t => {
    const { user, id, read } = await sellerWithItem(server, SALE);
    const phone = await offlinePhone(t, server, user);
    await phone.addReturn(id, REFUND);
    await phone.reconnect();
    const restore = await backUp(server, user);

    await phone.addReturn(id, { ...REFUND, restock: true });
    await phone.editItem(id, { ...SALE, soldDate: "2026-08-01" });
    await phone.sync();
    await restore();
    await phone.sync();
    assert.deepEqual(
        [(await read()).soldDate, phone.notices()],
        ["2026-08-01", []],
    );
});

test("a haul added and deleted since the backup leaves its item nothing to review", async t => {
    const { phone } = await afterRestore(t, async seller => {
        const haul = { currency: "USD", date: "2026-07-01", total: 10_00 };
        const haulId = await seller.phone.add(HAULS, haul);
        await seller.phone.addItem({ ...LAMP, haulId });
        await seller.phone.remove(HAULS, haulId);
    });
    await phone.reconnect();
    assert.deepEqual([phone.records().items.length, phone.notices()], [2, []]);
});

test("an item added and deleted since the backup takes its refund along", async t => {
    const { phone } = await afterRestore(t, async seller => {
        const id = await seller.phone.addItem({ ...LAMP, ...SALE });
        await seller.phone.addReturn(id, REFUND);
        await seller.phone.deleteItem(id);
    });
    await phone.reconnect();
    assert.deepEqual(phone.notices(), []);
});

test("a file imported since the backup adds nothing when it is imported again", async t => {
    const report = ebayTransactions(
        {},
        ebayMovement("Refund", "-5"),
        ebayMovement("Other fee", "-9", { "Order number": "--" }),
    );
    const seller = await sellerWith(server);
    const restore = await backUp(server, seller);
    await seller.import(report);
    const phone = await offlinePhone(t, server, seller);
    await restore();
    await phone.reconnect();

    const again = await seller.import(report, { repeatedCharges: "same" });
    assert.equal(again.status, 200);
    await phone.sync();
    const { items, returns, expenses } = phone.records();
    assert.deepEqual(
        [items.length, returns.length, expenses.length],
        [1, 1, 1],
    );
});

test("a phone whose cursor has merely expired changes nothing", async t => {
    const { user, id, edit, read } = await sellerWithItem(server);
    await edit(SALE);
    const phone = await offlinePhone(t, server, user);
    await edit(saleUndone(await read()));
    await user.post("/sync", {});
    for (const days of [50, 50]) {
        server.clock.advance(days * DAY_MS);
        await user.get("/account");
    }
    await server.runJob("sweep_sync_history");

    await phone.reconnect();
    assert.deepEqual([phone.item(id).status, phone.notices()], ["sourced", []]);
});
