import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_ADDED_SALES } from "@tagworth/rules/scans";
import {
    BOWL,
    CAMERA,
    contentOf,
    daysAgo,
    reread,
    retitle,
    scan,
    scanSeeing,
    startScanningServer,
    UNSOLD,
} from "../support/scans.js";

const server = await startScanningServer();

const seenSale = fields => ({
    id: randomUUID(),
    soldPrice: 80_00,
    soldDate: daysAgo(server, 2),
    platformName: "Auction house",
    ...fields,
});

async function scanOf(title) {
    const user = await server.signIn();
    const result = await scan(user, { title });
    const path = `/scans/${result.id}/comps`;
    return {
        user,
        result,
        add: body => user.post(path, body),
        remove: sale => user.delete(`${path}/${sale.id}`),
    };
}

const addedPrices = ({ comps }) =>
    comps.filter(comp => comp.origin === "added").map(comp => comp.soldPrice);

test("an added sale prices an item that had no sales", async () => {
    const { add } = await scanOf(UNSOLD);
    const { body } = await add(seenSale());
    assert.deepEqual([body.verdict, body.compMedian], ["WAIT", 80_00]);
});

test("several sales are added in one request", async () => {
    const { add } = await scanOf(UNSOLD);
    const sales = [10_00, 20_00, 60_00].map(soldPrice =>
        seenSale({ soldPrice }),
    );
    assert.equal((await add({ sales })).body.compMedian, 20_00);
});

test("of several sales, none is added if one is refused", async () => {
    const { user, result, add } = await scanOf(UNSOLD);
    await add({ sales: [seenSale(), seenSale({ soldDate: "2019-05-04" })] });
    assert.deepEqual(await reread(user, result), result);
});

test("a sale sent again under its id replaces the first", async () => {
    const { add } = await scanOf(UNSOLD);
    const sale = seenSale();
    await add(sale);
    const { body } = await add({ ...sale, soldPrice: 8_00 });
    assert.deepEqual(addedPrices(body), [8_00]);
});

test("removing an added sale restores the result, also when repeated", async () => {
    const { result, add, remove } = await scanOf(CAMERA);
    const sale = seenSale();
    await add(sale);
    await remove(sale);
    assert.deepEqual(contentOf((await remove(sale)).body), contentOf(result));
});

test("a market sale can be neither replaced nor removed", async () => {
    const { result, add, remove } = await scanOf(CAMERA);
    const sale = seenSale({ id: result.comps[0].id });
    assert.equal((await add(sale)).body.code, "not_added");
    assert.equal((await remove(sale)).body.code, "not_added");
});

test("an added sale stays when the title is only reworded", async () => {
    const { user, result, add } = await scanOf(CAMERA);
    await add(seenSale());
    const { body } = await retitle(user, result, `Black ${CAMERA}`);
    assert.deepEqual(addedPrices(body), [80_00]);
});

test("an added sale does not price another product", async () => {
    const { user, result, add } = await scanOf(CAMERA);
    await add(seenSale());
    assert.deepEqual(addedPrices((await retitle(user, result, BOWL)).body), []);
});

test("an added sale does not reach another product by way of a vague title", async () => {
    const { user, result, add } = await scanOf(CAMERA);
    await add(seenSale());
    await retitle(user, result, "Canon camera");
    const { body } = await retitle(user, result, "Canon T70 camera");
    assert.deepEqual(addedPrices(body), []);
});

test("an added sale returns with its title", async () => {
    const { user, result, add } = await scanOf(CAMERA);
    await add(seenSale());
    await retitle(user, result, BOWL);
    const { body } = await retitle(user, result, CAMERA);
    assert.deepEqual(addedPrices(body), [80_00]);
});

for (const [when, age] of [
    ["in the future", -2],
    ["from before the scan's window", 91],
]) {
    test(`a sale ${when} is refused`, async () => {
        const { add } = await scanOf(CAMERA);
        const { status, body } = await add(
            seenSale({ soldDate: daysAgo(server, age) }),
        );
        assert.deepEqual([status, body.field], [400, "soldDate"]);
    });
}

test("a failed scan takes no added sale", async () => {
    const user = await server.signIn();
    const { id } = await scanSeeing(user, {});
    const { body } = await user.post(`/scans/${id}/comps`, seenSale());
    assert.equal(body.code, "no_result");
});

test("a scan takes no sale past its limit", async () => {
    const { add } = await scanOf(CAMERA);
    await add({
        sales: Array.from({ length: MAX_ADDED_SALES }, () => seenSale()),
    });
    assert.equal((await add(seenSale())).body.code, "too_many_sales");
});
