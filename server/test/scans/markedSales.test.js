import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    contentOf,
    markSale,
    reprice,
    reread,
    retitle,
    scan,
    sell,
    startScanningServer,
} from "../support/scans.js";

const server = await startScanningServer();

const leftOutIds = ({ comps }) =>
    comps.filter(comp => comp.leftOut).map(comp => comp.id);

async function scanWithOneLeftOut(title) {
    const user = await server.signIn();
    const result = await scan(user, { title });
    const [sale] = result.comps;
    await markSale(user, result, sale, { leftOut: true });
    return { user, result, sale };
}

test("leaving comps out changes the saved verdict, also when the taps arrive together", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    await Promise.all(
        result.comps
            .slice(0, 2)
            .map(comp => markSale(user, result, comp, { leftOut: true })),
    );
    const { verdict, compCount, comps } = await reread(user, result);
    assert.deepEqual([verdict, compCount, comps.length], ["WAIT", 4, 6]);
});

test("putting a comp back restores the result", async () => {
    const { user, result, sale } = await scanWithOneLeftOut(CAMERA);
    const { body } = await markSale(user, result, sale, { leftOut: false });
    assert.deepEqual(contentOf(body), contentOf(result));
});

test("leaving every sale out is not called finding none", async () => {
    const title = "Wilton Bullet Vise";
    await sell(server, title, { count: 1, soldPrice: 290_00 });
    const { user, result } = await scanWithOneLeftOut(title);
    assert.equal((await reread(user, result)).reason, "Every sale is left out");
});

test("a left-out comp stays out when a word is added to the title", async () => {
    const { user, result, sale } = await scanWithOneLeftOut(CAMERA);
    const { body } = await retitle(user, result, `Black ${CAMERA}`);
    assert.deepEqual(leftOutIds(body), [sale.id]);
});

test("a left-out comp is still out after a look at another condition", async () => {
    const title = "Shure SM58 Microphone";
    for (const condition of ["Used", "New"])
        await sell(server, title, { count: 6, soldPrice: 60_00, condition });
    const { user, result, sale } = await scanWithOneLeftOut(title);

    await reprice(user, result, "new");
    const { body } = await reprice(user, result, "used");
    assert.deepEqual(leftOutIds(body), [sale.id]);
});

test("a change made offline still finds its comp after another search", async () => {
    const user = await server.signIn();
    const result = await scan(user, { title: BOWL });
    await retitle(user, result, BOWL);
    const { body } = await markSale(user, result, result.comps[0], {
        leftOut: true,
    });
    assert.equal(body.compCount, 2);
});

test("a similar sale that is marked as the same becomes the only comp", async () => {
    const user = await server.signIn();
    const vague = await scan(user, { title: "Canon" });
    const { body } = await markSale(user, vague, vague.comps[0], {
        markedSame: true,
    });
    assert.deepEqual(
        [vague.match, body.match, body.reason],
        ["similar", "same", "Only 1 recent sale"],
    );
});

test("a sale stays marked as the same when the search is repeated", async () => {
    const user = await server.signIn();
    const vague = await scan(user, { title: "Canon" });
    const { body: marked } = await markSale(user, vague, vague.comps[0], {
        markedSame: true,
    });
    const { body: again } = await retitle(user, vague, "Canon");
    assert.deepEqual(contentOf(again), contentOf(marked));
});
