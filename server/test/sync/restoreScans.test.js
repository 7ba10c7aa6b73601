// The app's own stores give scans back to a restored server. scans/restore.test.js has the route's guards.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import * as api from "../../../src/Api/scans.js";
import { openScans } from "../../../src/stores/scans/openScans.js";
import {
    followChange,
    restoreSenders,
} from "../../../src/stores/scans/restoreSenders.js";
import { scanSenders } from "../../../src/stores/scans/senders.js";
import { photoOf } from "../support/photos.js";
import {
    BOWL,
    CAMERA,
    daysAgo,
    reread,
    settled,
    startScanningServer,
} from "../support/scans.js";
import { LAMP } from "../support/seller.js";
import { until } from "../support/until.js";
import { freeLeft } from "../support/usage.js";
import { backUp } from "./backup.js";
import { NETWORKS, startPhone } from "./phone.js";

const server = await startScanningServer();

/** A new account's phone, and the means to restore a backup from before its first scan. */
async function scanningPhone(t) {
    const user = await server.signIn();
    const restore = await backUp(server, user);
    const app = { onCharge() {}, save: requests => phone.save(requests) };
    const phone = await startPhone(server, user, {
        sendersFor(scope) {
            app.scope = scope;
            app.scans = openScans({
                ...scope,
                onEnded() {},
                onBackedUp: scan => followChange(phone, scan),
            });
            return { ...scanSenders(app), ...restoreSenders(app) };
        },
    });
    t.after(() => phone.stop());

    async function sendEverything() {
        await phone.reconnect();
        await until(() => phone.state().waiting.length === 0);
        await phone.sync();
    }
    async function send(entry) {
        const id = await phone.enqueue({ photoIds: [], ...entry });
        await sendEverything();
        return { id };
    }

    return {
        ...app,
        user,
        phone,
        send,
        sendEverything,
        restore,
        restoreAndSync: () => restore().then(sendEverything),
        scanTitle: () => send({ type: "lookup", title: CAMERA }),
        async scanPhoto() {
            const fileId = randomUUID();
            phone.photos.files.set(fileId, await photoOf({ title: CAMERA }));
            const asked = { deep: false, askingPrice: 4_00 };
            const entry = { type: "scan", photoIds: [fileId], ...asked };
            return settled(user, (await send(entry)).id);
        },
        /** Makes one of the app's calls on a scan, and takes its answer. */
        async call(request, { id }, input) {
            app.scans.put(await request(app.scope, id, input));
            await sendEverything();
        },
    };
}

const askingPriceEdit = ({ id }, askingPrice) => ({
    type: "scanEdit",
    scanId: id,
    changes: { askingPrice },
});

test("a scan comes back as it was, with its asking price, title and added sale", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanTitle();
    await app.call(api.searchAgain, scan, { title: BOWL });
    await app.call(api.saveSales, scan, [
        {
            id: randomUUID(),
            soldPrice: 55_00,
            soldDate: daysAgo(server, 1),
            platformName: "Fair",
        },
    ]);
    await app.send(askingPriceEdit(scan, 7_00));
    const before = await reread(app.user, scan);

    await app.restoreAndSync();
    assert.deepEqual(await reread(app.user, scan), before);
});

test("a scan that comes back has been charged once", async t => {
    const app = await scanningPhone(t);
    await app.scanTitle();
    await app.restoreAndSync();
    assert.equal(await freeLeft(app.user), 2);
});

test("a scan comes back though the restored server's list was read first", async t => {
    const app = await scanningPhone(t);
    const { id } = await app.scanTitle();
    await app.restore();
    await app.scans.readPage(() => api.listScans(app.scope));
    await app.sendEverything();
    assert.equal(app.scans.store.getState().byId[id].title, CAMERA);
});

test("a price typed since the backup comes back though the older scan was read first", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanTitle();
    const restore = await backUp(server, app.user);
    await app.send(askingPriceEdit(scan, 7_00));

    await restore();
    await app.call(api.readScan, scan);
    await app.sendEverything();
    assert.equal((await reread(app.user, scan)).askingPrice, 7_00);
});

test("a restore is noticed by a phone that has only scanned since the backup", async t => {
    const app = await scanningPhone(t);
    const restore = await backUp(server, app.user);
    const scan = await app.scanTitle();

    await restore();
    await app.sendEverything();
    assert.equal((await reread(app.user, scan)).title, CAMERA);
});

test("a price typed with no signal waits for its scan to come back", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanTitle();
    app.phone.network = NETWORKS.offline;
    await app.phone.enqueue(askingPriceEdit(scan, 7_00));
    await app.restoreAndSync();
    assert.equal((await reread(app.user, scan)).askingPrice, 7_00);
});

test("a copy that a lost signal held up is fetched when it returns", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanTitle();
    const retitled = await api.searchAgain(app.scope, scan.id, { title: BOWL });
    app.phone.network = NETWORKS.offline;
    app.scans.put(retitled);
    await until(() => app.phone.state().syncError);
    await app.sendEverything();

    await app.restoreAndSync();
    assert.equal((await reread(app.user, scan)).title, BOWL);
});

test("a discarded scan does not come back", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanTitle();
    await app.send({ type: "scanDiscard", scanId: scan.id });
    await app.restoreAndSync();
    assert.equal((await reread(app.user, scan)).code, "not_found");
});

test("a scan comes back with its photo", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanPhoto();
    await app.call(api.readScan, scan);
    await app.restoreAndSync();
    assert.equal((await app.user.get(scan.photoUrls[0])).status, 200);
});

test("a scan whose result the phone never read is scanned again, for one charge", async t => {
    const app = await scanningPhone(t);
    const scan = await app.scanPhoto();
    await app.restoreAndSync();
    const { title, askingPrice } = await settled(app.user, scan.id);
    assert.deepEqual(
        [title, askingPrice, await freeLeft(app.user)],
        [CAMERA, 4_00, 2],
    );
});

test("a scan that can't come back is reported, with its asking price", async t => {
    const app = await scanningPhone(t);
    await app.scanPhoto();
    app.phone.photos.files.clear();
    await app.restoreAndSync();
    assert.match(app.phone.notices()[0].message, /has the scan .*\$4\.00/);
});

test("a photo that can't come back is reported", async t => {
    const app = await scanningPhone(t);
    await app.call(api.readScan, await app.scanPhoto());
    app.phone.photos.files.clear();
    await app.restoreAndSync();
    assert.match(app.phone.notices()[0].message, /a photo from the scan of/);
});

test("an item comes back with the verdict that it was bought on", async t => {
    const app = await scanningPhone(t);
    const scanVerdict = {
        verdict: "BUY",
        reason: "Under your max buy",
        maxBuy: 17_00,
        compMedian: 30_00,
    };
    const { id: scanId } = await app.scanTitle();
    await app.phone.addItem({ ...LAMP, scanId, scanVerdict });
    await app.sendEverything();
    await app.restoreAndSync();
    const [item] = (await app.user.get("/items")).body.items;
    assert.deepEqual(item.scanVerdict, scanVerdict);
});
