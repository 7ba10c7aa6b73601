import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { emptyStore, openStore, pricesFrom } from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);

beforeEach(async () => {
    await emptyStore(store.db);
    for (const colour of ["black", "white", "red"])
        await sell(`PlayStation 4 Console ${colour}`, pricesFrom(170, 20));
});

const WITH_CONTROLLER = "PlayStation 4 500GB Controller";

test("an accessory gets no price from a device that only names it", async () => {
    await sell(WITH_CONTROLLER, pricesFrom(190));

    assert.equal((await lookUp("ps4 controller")).compCount, 0);
});

test("an accessory keeps its own sales beside such a device's", async () => {
    await sell(WITH_CONTROLLER, [190]);
    await sell("PlayStation 4 DualShock Controller", pricesFrom(25, 3));

    assert.deepEqual((await lookUp("ps4 controller")).titles, [
        "PlayStation 4 DualShock Controller",
    ]);
});

test("a plainly named accessory can sell for as much as its device", async () => {
    await sell("PlayStation 4 Wheel Thrustmaster T300", pricesFrom(190, 3));

    assert.equal((await lookUp("ps4 wheel")).compCount, 3);
});

test("a named accessory keeps its price beside a word that no device's listing has", async () => {
    await sell("PlayStation 4 Wireless Scuf Controller", pricesFrom(170, 5));

    assert.equal((await lookUp("ps4 scuf controller")).compCount, 5);
});

test("an accessory that often sells for as much as its device has that price", async () => {
    await sell("PlayStation 4 Black Scuf Controller", pricesFrom(170, 10));

    assert.equal((await lookUp("ps4 controller")).compCount, 10);
});

test("an accessory that sells for far more than its device has that price", async () => {
    await sell("PlayStation 4 Black Fanatec Wheel", pricesFrom(600, 3));

    assert.equal((await lookUp("ps4 wheel")).compCount, 3);
});
