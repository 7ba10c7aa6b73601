import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import {
    acceptLoad,
    addSales,
    listLoads,
    withdrawLoad,
} from "../../src/marketData/store.js";
import {
    daysAgo,
    emptyStore,
    openStore,
    pricesFrom,
    storedSales,
} from "../comps/helpers.js";
import { runBin } from "./commands.js";

const BOWL = "Pyrex 403 Mixing Bowl";
const FILE = { source: "sales.csv" };
const FEED = { source: "feeds.example", isFeed: true };

const { db, url, lookUp, close } = await openStore();
after(close);
beforeEach(() => emptyStore(db));

/** A sale for each price in dollars, with ids from `firstId` on, or none if that is null. */
function bowls(prices, { firstId = 1, ...details } = {}) {
    return prices.map((dollars, n) => ({
        title: BOWL,
        soldPrice: Math.round(dollars * 100),
        currency: "USD",
        soldDate: daysAgo(1),
        platform: "eBay",
        saleId: firstId && `${firstId + n}`,
        ...details,
    }));
}

const TRUE_PRICES = pricesFrom(20, 5);
const times = factor => TRUE_PRICES.map(price => price * factor);
const load = (sales, origin = FILE) => addSales(db, sales, origin);
const storedPrices = async () =>
    (await storedSales(db)).map(sale => sale.soldPrice / 100);
const storedPictures = async () =>
    (await db.rows("select source from comp_pictures")).map(row => row.source);

test("a corrected feed replaces the sales that it first sent in cents", async () => {
    await load(bowls(times(100)), FEED);
    await load(bowls(TRUE_PRICES), FEED);

    assert.equal((await lookUp(BOWL)).compMedian, 22_00);
});

test("of two lines with one id, the later stands", async () => {
    await load([...bowls([20]), ...bowls([25])]);

    assert.deepEqual(await storedPrices(), [25]);
});

test("a file mended by taking out a sale's second line restores the first", async () => {
    await load([...bowls([25]), ...bowls([52])]);
    await load(bowls([25]));

    assert.deepEqual(await storedPrices(), [25]);
});

test("one id on two platforms is two sales", async () => {
    await load([...bowls([20]), ...bowls([25], { platform: "Etsy" })]);

    assert.deepEqual(await storedPrices(), [20, 25]);
});

test("a sale whose title is corrected no longer prices the old product", async () => {
    await load(bowls([20]));
    await load(bowls([20], { title: "Fenton Hobnail Vase" }));

    assert.equal((await lookUp(BOWL)).compCount, 0);
});

test("a corrected category reaches scans", async () => {
    await load(bowls([20], { category: "Toys" }));
    await load(bowls([20], { category: "Kitchen" }));

    assert.equal((await lookUp(BOWL)).category, "Kitchen");
});

test("a corrected photo takes the place of the first", async () => {
    await load(bowls([20], { photo: "/wrong.jpg" }));
    await load(bowls([20], { photo: "/right.jpg" }));

    assert.deepEqual(await storedPictures(), ["/right.jpg"]);
});

test("sales that lose their ids are not doubled", async () => {
    await load(bowls([20, 20, 21]));
    await load(bowls([20, 20, 21, 22], { firstId: null }));

    assert.deepEqual(await storedPrices(), [20, 20, 21, 22]);
});

test("sales that gain ids can then be corrected under them", async () => {
    await load(bowls([20, 21], { firstId: null }));
    await load(bowls([20, 21]));
    await load(bowls([20, 25]));

    assert.deepEqual(await storedPrices(), [20, 25]);
});

for (const [what, sales, reason] of [
    [
        "new sales in cents",
        bowls(times(100), { firstId: 11 }),
        /far from the store's in 5 of 5 sales compared, such as "Pyrex 403 Mixing Bowl" at \$2,\d00.00 against \$22.00/,
    ],
    ["the same sales in cents", bowls(times(100)), /far from/],
    ["one sale in cents", bowls([2200], { firstId: 11 }), /far from/],
    ["kronor as dollars", bowls(times(10), { firstId: 11 }), /far from/],
    ["dollars as kronor", bowls(times(0.1), { firstId: 11 }), /far from/],
    ["the same sales at a hundredth", bowls(times(0.01)), /too low/],
    [
        "the same sales under other ids",
        bowls(TRUE_PRICES, { firstId: 11 }),
        /already stored under other ids/,
    ],
    [
        "other sales under the same ids",
        bowls(times(2), { title: "Fenton Hobnail Vase" }),
        /would replace ones with another title/,
    ],
]) {
    test(`a load of ${what} is held`, async () => {
        await load(bowls(TRUE_PRICES));

        assert.match((await load(sales)).holdReason, reason);
        assert.deepEqual(await storedPrices(), TRUE_PRICES);
    });
}

test("dear sales that come again at a hundredth are held", async () => {
    await load(bowls(pricesFrom(299.99)));

    const { holdReason } = await load(
        bowls(pricesFrom(299.99).map(price => price / 100)),
    );

    assert.match(holdReason, /too low/);
});

test("one dear sale does not hold a load", async () => {
    await load(bowls(TRUE_PRICES));

    const { holdReason } = await load(bowls([19, 26, 110], { firstId: 11 }));

    assert.equal(holdReason, null);
});

test("a held load reaches the store once it is accepted", async () => {
    await load(bowls(TRUE_PRICES));
    const held = await load(bowls(times(5)));

    await acceptLoad(db, held.id);

    assert.deepEqual(await storedPrices(), times(5));
});

test("a feed that stays faulty leaves one held load, and none once it is mended", async () => {
    const statuses = async () => (await listLoads(db)).map(one => one.status);
    await load(bowls(TRUE_PRICES), FEED);
    await load(bowls(times(100)), FEED);
    await load(bowls(times(100)), FEED);
    assert.deepEqual(await statuses(), ["live", "superseded", "held"]);

    await load(bowls(TRUE_PRICES), FEED);

    assert.deepEqual(await statuses(), ["live", "superseded", "superseded"]);
});

test("a superseded load is not reported as accepted", async () => {
    await load(bowls(TRUE_PRICES), FEED);
    const held = await load(bowls(times(100)), FEED);
    await load(bowls(times(100)), FEED);

    await assert.rejects(acceptLoad(db, held.id), /is superseded/);
});

test("withdrawing a load takes out what it added and puts back what it replaced", async () => {
    await load(bowls([20]));
    const second = await load(bowls([25, 26]));

    await withdrawLoad(db, second.id);

    assert.deepEqual(await storedPrices(), [20]);
});

test("withdrawing a file leaves what a later file also gave", async () => {
    const first = await load(bowls([20, 99], { firstId: null }));
    const corrected = await load(bowls([20, 21], { firstId: null }));

    assert.deepEqual(await withdrawLoad(db, first.id), [corrected.id]);
    assert.deepEqual(await storedPrices(), [20, 21]);
});

test("a withdrawn load's pictures go with it", async () => {
    await load(bowls([20], { photo: "/right.jpg" }));
    const wrong = await load(bowls([21], { firstId: 2, photo: "/wrong.jpg" }));

    await withdrawLoad(db, wrong.id);

    assert.deepEqual(await storedPictures(), ["/right.jpg"]);
});

test("a feed does not bring back what was withdrawn", async () => {
    const first = await load(bowls([20]), FEED);
    await withdrawLoad(db, first.id);

    await load(bowls([20, 21]), FEED);

    assert.deepEqual(await storedPrices(), [21]);
});

test("a feed that changes nothing makes no load", async () => {
    await load(bowls([20]), FEED);
    await load(bowls([20]), FEED);

    assert.equal((await listLoads(db)).length, 1);
});

test("the list of loads says why one is held", async () => {
    await load(bowls(TRUE_PRICES));
    const { id } = await load(bowls(times(100)), FEED);

    const { stdout } = await runBin(url, "loads.js", "list");

    assert.match(stdout, /sales\.csv.*live[^]*feeds\.example.*held/);
    assert.ok(stdout.includes(`Load ${id} is held. Its prices are far`));
});

test("one command withdraws a load, and another brings it back", async () => {
    const { id } = await load(bowls([20]));

    await runBin(url, "loads.js", "withdraw", id);
    assert.deepEqual(await storedPrices(), []);

    await runBin(url, "loads.js", "accept", id);
    assert.deepEqual(await storedPrices(), [20]);
});

test("withdrawing a load that there isn't fails with its number", async () => {
    await assert.rejects(runBin(url, "loads.js", "withdraw", 9999), {
        code: 1,
        stderr: /There is no load 9999/,
    });
});
