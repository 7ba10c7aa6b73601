import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { withCheckDigit } from "@tagworth/rules/barcodes";
import { DAY_MS } from "../../src/core/clock.js";
import { formOf, photoOf } from "../support/photos.js";
import {
    BOWL,
    CAMERA,
    markSale,
    reprice,
    retitle,
    scan,
    sell,
    sendScan,
    settled,
    startScanningServer,
} from "../support/scans.js";
import { creditsOf, freeLeft, signInWith } from "../support/usage.js";

const GAME = "Nintendo Wii Sports Game";
const UPC = "012345000065";
const SHARED = "799999123455";
const UNKNOWN = "9780000000002";
const STICKER = "2000000000015";

const server = await startScanningServer();
// Noon, so that no test runs across midnight.
server.clock.set(new Date().setUTCHours(12));
await sell(server, GAME, { count: 6, soldPrice: 22_00, barcode: UPC });
for (const issue of [7, 8])
    await sell(server, `Starling Patrol #${issue} comic`, {
        count: 5,
        soldPrice: 4_00,
        barcode: SHARED,
    });

async function followWithPhoto(user, { id }, seen) {
    await user.post(
        `/scans/${id}/photos`,
        formOf([await photoOf(seen)], { id: randomUUID() }),
    );
    return settled(user, id);
}

test("a barcode's digits are priced in their own request", async () => {
    const user = await server.signIn();
    const { body } = await sendScan(user, { barcode: UPC, askingPrice: 2_00 });

    assert.deepEqual(
        [body.title, body.verdict, body.chargedFrom],
        [GAME, "BUY", "free"],
    );
});

test("a UPC is found by the EAN that an iPhone reads it as", async () => {
    const result = await scan(await server.signIn(), { barcode: `0${UPC}` });
    assert.equal(result.title, GAME);
});

test("an ISBN is taken in its ten-digit form", async () => {
    const result = await scan(await server.signIn(), {
        barcode: "0-306-40615-2",
    });
    assert.equal(result.barcode, "9780306406157");
});

for (const barcode of ["", "12345", "https://example.com", {}]) {
    test(`${JSON.stringify(barcode)} is refused as a barcode`, async () => {
        const { status, body } = await sendScan(await server.signIn(), {
            barcode,
        });
        assert.deepEqual([status, body.field], [400, "barcode"]);
    });
}

test("an unknown barcode costs nothing", async () => {
    const user = await server.signIn();
    const { failure } = await scan(user, { barcode: UNKNOWN });
    assert.deepEqual([failure, await freeLeft(user)], ["unrecognised", 3]);
});

test("digits that several products share give their titles, and no verdict", async () => {
    const result = await scan(await server.signIn(), { barcode: SHARED });
    assert.deepEqual([result.verdict, result.candidates.length], [null, 2]);
});

test("the photo that follows an unknown barcode is charged once", async () => {
    const user = await server.signIn();
    const unknown = await scan(user, { barcode: UNKNOWN });
    const { title } = await followWithPhoto(user, unknown, { title: CAMERA });

    assert.deepEqual([title, await freeLeft(user)], [CAMERA, 2]);
});

test("a photo that shows nothing leaves a shared barcode's titles on offer", async () => {
    const user = await server.signIn();
    const shared = await scan(user, { barcode: SHARED });
    assert.deepEqual(
        (await followWithPhoto(user, shared, {})).candidates,
        shared.candidates,
    );
});

test("a photo that shows nothing leaves an unknown barcode to search by", async () => {
    const user = await server.signIn();
    const unknown = await scan(user, { barcode: UNKNOWN });
    assert.equal(
        (await followWithPhoto(user, unknown, {})).suggestedTitle,
        UNKNOWN,
    );
});

test("a title typed for an unknown barcode names its next scan", async () => {
    const user = await server.signIn();
    await retitle(user, await scan(user, { barcode: UNKNOWN }), BOWL);
    assert.equal((await scan(user, { barcode: UNKNOWN })).title, BOWL);
});

test("a barcode scanned again that day is free, even with no scans left", async () => {
    const user = await server.signIn();
    for (const fields of [{ barcode: UPC }, { title: BOWL }, { title: BOWL }])
        await scan(user, fields);
    const again = await scan(user, { barcode: UPC });

    assert.deepEqual(
        [again.title, again.isRepeat, await freeLeft(user)],
        [GAME, true, 0],
    );
});

test("a repeat is judged at its own asking price", async () => {
    const user = await server.signIn();
    await scan(user, { barcode: UPC, askingPrice: 2_00 });
    assert.equal(
        (await scan(user, { barcode: UPC, askingPrice: 20_00 })).verdict,
        "PASS",
    );
});

test("a repeat leaves out the sales that the user left out", async () => {
    const user = await server.signIn();
    const first = await scan(user, { barcode: UPC });
    await markSale(user, first, first.comps[0], { leftOut: true });
    assert.equal((await scan(user, { barcode: UPC })).compCount, 5);
});

test("one barcode sent twice at once is charged once", async () => {
    const user = await server.signIn();
    await Promise.all([1, 2].map(() => scan(user, { barcode: UPC })));
    assert.equal(await freeLeft(user), 2);
});

test("a repeat that asks for another condition is priced in it, for nothing", async () => {
    const user = await server.signIn();
    await scan(user, { barcode: UPC });
    const { condition } = await scan(user, { barcode: UPC, condition: "new" });
    assert.deepEqual([condition, await freeLeft(user)], ["new", 2]);
});

test("a repeat can change its condition for nothing", async () => {
    const user = await server.signIn();
    await scan(user, { barcode: UPC });
    await reprice(user, await scan(user, { barcode: UPC }), "any");
    assert.equal(await freeLeft(user), 2);
});

test("a repeat buys no free search for another item", async () => {
    const user = await server.signIn();
    await scan(user, { barcode: UPC });
    await retitle(user, await scan(user, { barcode: UPC }), CAMERA);
    assert.equal(await freeLeft(user), 1);
});

test("another account's scan makes no repeat", async () => {
    await scan(await server.signIn(), { barcode: UPC });
    assert.equal(
        (await scan(await server.signIn(), { barcode: UPC })).chargedFrom,
        "free",
    );
});

test("a shop's sticker does not repeat the last item that wore it", async () => {
    const user = await server.signIn();
    await followWithPhoto(user, await scan(user, { barcode: STICKER }), {
        title: CAMERA,
    });
    assert.equal((await scan(user, { barcode: STICKER })).title, null);
});

test("a barcode that needs its photo is free when that shows the same item again", async () => {
    const user = await server.signIn();
    for (let time = 0; time < 2; time++)
        await followWithPhoto(user, await scan(user, { barcode: UNKNOWN }), {
            title: CAMERA,
        });
    assert.equal(await freeLeft(user), 2);
});

test("a shelf that runs past the last scan is charged for exactly those that were left", async () => {
    const barcodes = Array.from({ length: 12 }, (_, n) =>
        withCheckDigit(String(978100000000 + n)),
    );
    for (const barcode of barcodes)
        await sell(server, `Atlas volume ${barcode}`, {
            count: 1,
            soldPrice: 9_00,
            barcode,
        });
    const user = await signInWith(server, { credits: 2 });
    const replies = await Promise.all(
        barcodes.map(barcode => sendScan(user, { barcode })),
    );
    const countOf = status =>
        replies.filter(reply => reply.status === status).length;

    assert.deepEqual(
        [
            countOf(202),
            countOf(402),
            await freeLeft(user),
            await creditsOf(user),
        ],
        [5, 7, 0, 0],
    );
});

test("a barcode is charged again the next day", async () => {
    const user = await server.signIn();
    await scan(user, { barcode: UPC });
    server.clock.advance(DAY_MS);
    assert.equal((await scan(user, { barcode: UPC })).chargedFrom, "free");
});
