// The app's own outbox gives purchases back to a restored server.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
    keepDelivered,
    verifyPurchase,
} from "../../../src/Api/billingReceipts.js";
import { purchaseSenders } from "../../../src/stores/purchaseSenders.js";
import { DAY_MS } from "../../src/core/clock.js";
import { startAppleShop } from "../billing/appleShop.js";
import { startGoogleShop } from "../billing/googleShop.js";
import { LAMP } from "../support/seller.js";
import { until } from "../support/until.js";
import { creditsOf, planOf } from "../support/usage.js";
import { backUp } from "./backup.js";
import { startPhone } from "./phone.js";

const apple = await startAppleShop();
const google = await startGoogleShop();
after(() => Promise.all([apple.server.stop(), google.stop()]));

/** A new account's phone, and the means to restore a backup from before its first purchase. */
async function buyingPhone(t, { server }) {
    const user = await server.signIn();
    const refunds = [];
    const app = { billing: { refunded: async () => refunds }, onCharge() {} };
    const phone = await startPhone(server, user, {
        sendersFor: scope => purchaseSenders(Object.assign(app, { scope })),
    });
    t.after(() => phone.stop());
    const restore = await backUp(server, user);

    return {
        user,
        phone,
        refunds,
        restoreAndSync: () => restore().then(phone.sync),
        async deliver(purchase, deliveredAt) {
            await verifyPurchase(app.scope, purchase);
            await keepDelivered(app.scope, purchase, deliveredAt);
            await phone.sync();
        },
    };
}

const fromApple = async transaction => ({
    id: transaction.transactionId,
    store: "apple",
    productId: transaction.productId,
    receipt: await apple.sign(transaction),
});

const fromPlay = token => ({
    id: token,
    store: "google",
    productId: "credits_10",
    receipt: token,
});

async function refundAtApple(app, bought) {
    await apple.notify("REFUND", apple.refunded(bought));
    app.refunds.push(await fromApple(apple.refunded(bought)));
}

test("a pack bought since the backup comes back", async t => {
    const app = await buyingPhone(t, apple);
    await app.deliver(await fromApple(apple.pack(app.user)));
    await app.restoreAndSync();
    assert.equal(await creditsOf(app.user), 10);
});

test("a subscription bought since the backup comes back", async t => {
    const app = await buyingPhone(t, apple);
    await app.deliver(await fromApple(apple.plan(app.user)));
    await app.restoreAndSync();
    assert.equal(await planOf(app.user), "subscriber");
});

test("a pack that the backup has is not credited again", async t => {
    const app = await buyingPhone(t, apple);
    await app.deliver(await fromApple(apple.pack(app.user)));
    const restore = await backUp(apple.server, app.user);
    await app.deliver(await fromApple(apple.pack(app.user)));

    await restore().then(app.phone.sync);
    assert.equal(await creditsOf(app.user), 20);
});

test("a pack that Apple has refunded does not come back", async t => {
    const app = await buyingPhone(t, apple);
    const bought = apple.pack(app.user);
    await app.deliver(await fromApple(bought));
    await refundAtApple(app, bought);

    await app.restoreAndSync();
    assert.equal(await creditsOf(app.user), 0);
});

test("a pack that Apple has refunded since the backup is withdrawn again", async t => {
    const app = await buyingPhone(t, apple);
    const bought = apple.pack(app.user);
    await apple.send(app.user, bought);
    const restore = await backUp(apple.server, app.user);
    await refundAtApple(app, bought);
    await app.phone.sync();

    await restore().then(app.phone.sync);
    assert.equal(await creditsOf(app.user), 0);
});

test("a pack that Play has refunded does not come back", async t => {
    const app = await buyingPhone(t, google);
    const token = google.buyPack(app.user);
    await app.deliver(fromPlay(token));
    google.play.packs.get(token).purchaseState = 1;

    await app.restoreAndSync();
    assert.equal(await creditsOf(app.user), 0);
});

test("a receipt is not sent once Play may have stopped listing its refund", async t => {
    const app = await buyingPhone(t, google);
    const purchase = fromPlay(google.buyPack(app.user));
    await app.deliver(purchase, Date.now() - 30 * DAY_MS);

    await app.restoreAndSync();
    assert.equal(await creditsOf(app.user), 0);
});

async function restoreWhilePlayIsDown(t) {
    const app = await buyingPhone(t, google);
    const token = google.buyPack(app.user);
    await app.deliver(fromPlay(token));
    const answer = google.play.packs.get(token);
    google.play.packs.set(token, 503);
    await app.restoreAndSync();
    return { ...app, mendPlay: () => google.play.packs.set(token, answer) };
}

test("a store that is down holds back no edit", async t => {
    const { user, phone } = await restoreWhilePlayIsDown(t);
    await phone.addItem(LAMP);
    await phone.sync();
    assert.equal((await user.get("/items")).body.items.length, 1);
});

test("a pack comes back once its store is up again", async t => {
    const { user, phone, mendPlay } = await restoreWhilePlayIsDown(t);
    mendPlay();
    await phone.sync();
    await until(() => phone.state().waiting.length === 0);
    assert.equal(await creditsOf(user), 10);
});
