import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    reprice,
    retitle,
    scanSeeing,
    sell,
    startScanningServer,
    UNSOLD,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

const LIKE_A_BOWL = {
    title: "Dish",
    isCertain: false,
    lookAlikes: [BOWL],
    nextPhoto: "label",
};

test("sales that look like an uncertain item price it as similar sales", async () => {
    const { compMedian, match, verdict, reason } = await scanSeeing(
        await server.signIn(),
        LIKE_A_BOWL,
    );
    assert.deepEqual(
        [compMedian, match, verdict, reason],
        [48_00, "similar", "WAIT", "These only look like yours"],
    );
});

test("an uncertain scan says which photo would firm it up", async () => {
    const { nextPhoto } = await scanSeeing(await server.signIn(), LIKE_A_BOWL);
    assert.equal(nextPhoto, "label");
});

test("a certain title's comps come before look-alikes", async () => {
    const seen = { title: CAMERA, lookAlikes: [BOWL] };
    assert.equal(
        (await scanSeeing(await server.signIn(), seen)).compMedian,
        30_00,
    );
});

test("look-alikes price a certain title that has no comps", async () => {
    const seen = { title: UNSOLD, lookAlikes: [BOWL] };
    assert.equal(
        (await scanSeeing(await server.signIn(), seen)).compMedian,
        48_00,
    );
});

test("look-alikes that sold only new still give a range, and say so", async () => {
    const kettle = "Alessi 9093 Kettle";
    await sell(server, kettle, {
        count: 1,
        soldPrice: 90_00,
        condition: "New",
    });
    const { reason } = await scanSeeing(await server.signIn(), {
        ...LIKE_A_BOWL,
        lookAlikes: [kettle],
    });
    assert.equal(reason, "Sold only in another condition");
});

test("an uncertain title keeps all its sales, but only as similar ones", async () => {
    const seen = { title: CAMERA, isCertain: false };
    const { compCount, match } = await scanSeeing(await server.signIn(), seen);
    assert.deepEqual([compCount, match], [6, "similar"]);
});

test("another condition does not make an uncertain title certain", async () => {
    const user = await server.signIn();
    const result = await scanSeeing(user, { title: CAMERA, isCertain: false });
    assert.equal((await reprice(user, result, "any")).body.verdict, "WAIT");
});

test("searching for an uncertain title confirms it, free", async () => {
    const user = await server.signIn();
    const result = await scanSeeing(user, { title: CAMERA, isCertain: false });
    const { body } = await retitle(user, result, CAMERA);
    assert.deepEqual([body.verdict, body.correctionsLeft], ["BUY", 2]);
});

test("a corrected title is not priced by the photo's look-alikes", async () => {
    const user = await server.signIn();
    const { body } = await retitle(
        user,
        await scanSeeing(user, LIKE_A_BOWL),
        UNSOLD,
    );
    assert.equal(body.compCount, 0);
});

test("an uncertain title without sales is only suggested, uncharged", async () => {
    const user = await server.signIn();
    const { status, suggestedTitle } = await scanSeeing(user, {
        title: UNSOLD,
        isCertain: false,
    });
    assert.deepEqual(
        [status, suggestedTitle, await freeLeft(user)],
        ["failed", UNSOLD, 3],
    );
});

test("an unknown barcode is given back as the suggested title", async () => {
    const barcode = "9780000000002";
    const result = await scanSeeing(await server.signIn(), {
        barcode,
        suggestedTitle: barcode,
    });
    assert.equal(result.suggestedTitle, barcode);
});
