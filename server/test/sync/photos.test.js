import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { EXPENSES } from "@tagworth/rules/expenses";
import { openScans } from "../../../src/stores/scans/openScans.js";
import { scanSenders } from "../../../src/stores/scans/senders.js";
import { DAY_MS } from "../../src/core/clock.js";
import { photoOf } from "../support/photos.js";
import { LAMP, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { until } from "../support/until.js";
import { backUp } from "./backup.js";
import { NETWORKS, offlinePhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const photoId = randomUUID();
const JPEG = await photoOf({});

const stallsUploads = (request, { url }) =>
    url.startsWith("/photos/") ? new Promise(() => {}) : request();

const sendersFor = scope =>
    scanSenders({
        scope,
        scans: openScans({ ...scope, onEnded() {} }),
        onCharge() {},
    });

async function sellerWithPhoto(t, bytes = JPEG) {
    const seller = await sellerWithItem(server);
    const phone = await offlinePhone(t, server, seller.user, { sendersFor });
    phone.photos.files.set(photoId, bytes);
    return { ...seller, phone };
}

async function sendEverything(phone) {
    await phone.reconnect();
    await until(() => phone.state().waiting.length === 0);
}

test("an upload that has stalled does not hold up a sale", async t => {
    const { phone, id, read } = await sellerWithPhoto(t);
    phone.network = stallsUploads;
    await phone.editItem(id, { photoId });
    await phone.editItem(id, SALE);
    await phone.sync();
    assert.equal((await read()).status, "sold");
});

test("a photo that a sale has overtaken stays on its item", async t => {
    const { phone, id } = await sellerWithPhoto(t);
    phone.network = stallsUploads;
    await phone.editItem(id, { photoId });
    await phone.editItem(id, SALE);
    await phone.sync();
    assert.equal(phone.item(id).photoId, photoId);
});

test("an item added offline gets its photo on the server", async t => {
    const { phone, user } = await sellerWithPhoto(t);
    await phone.addItem({ ...LAMP, photoId });
    await sendEverything(phone);
    assert.equal((await user.get("/items")).body.items.at(-1).photoId, photoId);
});

test("an uploaded photo's file leaves the phone after two weeks", async t => {
    const { phone, id } = await sellerWithPhoto(t);
    await phone.editItem(id, { photoId });
    await sendEverything(phone);

    const later = Date.now() + 15 * DAY_MS;
    t.mock.method(Date, "now", () => later);
    await phone.restart();
    assert.equal(phone.photos.files.size, 0);
});

test("a refused photo does not take along what was saved with it", async t => {
    const { phone, id, read } = await sellerWithPhoto(t, "not a photo");
    await phone.editItem(id, { photoId, notes: "Rewired" });
    await sendEverything(phone);
    assert.equal((await read()).notes, "Rewired");
});

test("a refused photo is reported", async t => {
    const { phone, id } = await sellerWithPhoto(t, "not a photo");
    await phone.editItem(id, { photoId });
    await sendEverything(phone);
    assert.deepEqual(phone.notices()[0].setAside, { photoId });
});

test("deleting an item drops its waiting photo without a complaint", async t => {
    const { phone, id } = await sellerWithPhoto(t);
    await phone.editItem(id, { photoId });
    await phone.deleteItem(id);
    await sendEverything(phone);
    assert.deepEqual([phone.notices(), phone.photos.files.size], [[], 0]);
});

/** The phone sends what `work` does, and then a backup from before it is restored. */
async function afterRestore(t, work) {
    const seller = await sellerWithPhoto(t);
    const restore = await backUp(server, seller.user);
    await work(seller);
    await sendEverything(seller.phone);

    const other = await offlinePhone(t, server, seller.user);
    seller.phone.network = NETWORKS.offline;
    await seller.phone.restart();
    await restore();
    return { ...seller, other };
}

const addPhoto = ({ phone, id }) => phone.editItem(id, { photoId });
const statusOfPhoto = async (user, record) =>
    (await user.get(`/photos/${record.photoId}`)).status;

test("a receipt that a restored backup lacks is sent again, without a notice", async t => {
    const { phone, user } = await afterRestore(t, seller =>
        seller.phone.add(EXPENSES, {
            currency: "USD",
            date: "2026-07-01",
            category: "supplies",
            amount: 5_00,
            photoId,
        }),
    );
    await sendEverything(phone);
    const [expense] = phone.records().expenses;
    assert.deepEqual(
        [await statusOfPhoto(user, expense), phone.notices()],
        [200, []],
    );
});

test("an item gets its scan's photo back after a restore", async t => {
    const { phone, user, read } = await afterRestore(t, async seller => {
        await seller.phone.enqueue({
            type: "scan",
            deep: false,
            photoIds: [photoId],
        });
        await sendEverything(seller.phone);
        const [scan] = (await seller.user.get("/scans")).body.scans;
        await seller.phone.editItem(seller.id, { photoId: scan.photoIds[0] });
    });
    await sendEverything(phone);
    assert.equal(await statusOfPhoto(user, await read()), 200);
});

test("a photo comes back though a phone without its file restored the item", async t => {
    const { phone, other, read } = await afterRestore(t, addPhoto);
    await sendEverything(other);
    await sendEverything(phone);
    assert.equal((await read()).photoId, photoId);
});

test("a lost photo does not replace one that was taken since", async t => {
    const { phone, other, id, read } = await afterRestore(t, addPhoto);
    await sendEverything(other);
    const newPhotoId = randomUUID();
    other.photos.files.set(newPhotoId, JPEG);
    await other.editItem(id, { photoId: newPhotoId });
    await sendEverything(other);
    await sendEverything(phone);
    assert.equal((await read()).photoId, newPhotoId);
});

test("a lost photo that no phone has is reported", async t => {
    const { phone } = await afterRestore(t, addPhoto);
    phone.photos.files.clear();
    await sendEverything(phone);
    assert.deepEqual(phone.notices()[0].setAside, { photoId });
});
