import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { storeSales } from "../support/marketData.js";
import {
    CAMERA,
    daysAgo,
    emptyStore,
    openStore,
    pricesFrom,
} from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);
beforeEach(() => emptyStore(store.db));

const ownSale = (title, age = 3) => ({
    title,
    soldPrice: 150_00,
    soldDate: daysAgo(age),
    platformName: "Mercari",
});
const ownTitles = ({ comps }) =>
    comps
        .filter(comp => comp.origin === "own" && comp.match === "same")
        .map(comp => comp.title);

test("a comp carries what the result screen shows", async () => {
    const details = { url: "https://market.example/1", condition: "Used" };
    await sell(CAMERA, [142], { ...details, category: "Cameras" });

    const { category, comps } = await lookUp(CAMERA);

    assert.equal(category, "Cameras");
    assert.deepEqual(comps, [
        {
            key: comps[0].key,
            match: "same",
            title: CAMERA,
            soldPrice: 142_00,
            soldDate: daysAgo(1),
            platformName: "eBay",
            origin: "market",
            ...details,
        },
    ]);
});

test("an item that the store has never seen has no comps", async () => {
    await sell(CAMERA, pricesFrom(140));

    assert.equal(
        (await lookUp("Singer 221 Featherweight Sewing Machine 1 owner"))
            .compCount,
        0,
    );
});

test("one shared word makes no comp", async () => {
    await sell("HP 12C Calculator", pricesFrom(20));

    assert.equal((await lookUp("iPhone 12")).compCount, 0);
});

test("a shared number and initial make no comp", async () => {
    await sell("Topps 700 X-Fractor", pricesFrom(20));

    assert.equal((await lookUp("Minolta X-700")).compCount, 0);
});

test("a product's sales are found among hundreds of titles that share its words", async () => {
    const sale = {
        soldPrice: 9_00,
        currency: "USD",
        soldDate: daysAgo(2),
        platform: "eBay",
    };
    const titles = ["Canon zoom camera", "AE-1 booklet", "35mm film roll"];
    await storeSales(
        store.db,
        Array.from({ length: 600 }, (_, n) => ({
            ...sale,
            title: `${titles[n % 3]} ${1000 + n}`,
        })),
    );
    await sell(CAMERA, pricesFrom(140));

    assert.deepEqual((await lookUp("canon ae1 film camera")).titles, [CAMERA]);
});

test("sales in another currency are not comps", async () => {
    await sell(CAMERA, pricesFrom(140), { currency: "GBP" });

    assert.equal((await lookUp(CAMERA)).compCount, 0);
});

test("a standard scan looks back 90 days and a Deep Scan 180", async () => {
    for (const age of [90, 91, 180, 181])
        await sell(CAMERA, [140], { soldDate: daysAgo(age) });

    assert.equal((await lookUp(CAMERA)).compCount, 1);
    assert.equal((await lookUp(CAMERA, { deep: true })).compCount, 3);
});

test("a standard scan keeps 20 comps and a Deep Scan 60", async () => {
    await sell(CAMERA, pricesFrom(140, 70));

    assert.equal((await lookUp(CAMERA)).compCount, 20);
    assert.equal((await lookUp(CAMERA, { deep: true })).compCount, 60);
});

test("newer sales are kept before older ones", async () => {
    await sell(CAMERA, pricesFrom(100, 20), { soldDate: daysAgo(80) });
    await sell(CAMERA, pricesFrom(140, 20));

    assert.ok(
        (await lookUp(CAMERA)).comps.every(
            comp => comp.soldDate === daysAgo(1),
        ),
    );
});

test("five sales of the very title are confident however their prices vary", async () => {
    await sell(CAMERA, [20, 45, 140, 300, 600]);

    assert.equal((await lookUp(CAMERA)).confidence, "high");
});

test("a barcode's sales are comps whatever their titles", async () => {
    await sell("Wii Sports", pricesFrom(20, 3), { barcode: "045496900397" });
    await sell("Nintendo RVL-RSPE disc", pricesFrom(20, 3), {
        barcode: "0045496900397",
    });

    assert.equal(
        (await lookUp("Wii Sports", { barcode: "00045496900397" })).compCount,
        6,
    );
});

test("a sale under another barcode is another edition", async () => {
    await sell("Dune Frank Herbert", [8, 9], { barcode: "9780441172719" });
    await sell("Dune Frank Herbert", pricesFrom(40), {
        barcode: "9780593099322",
    });

    assert.equal(
        (await lookUp("Dune Frank Herbert", { barcode: "9780441172719" }))
            .compCount,
        2,
    );
});

test("the user's own sales are judged like any other", async () => {
    await sell(CAMERA, pricesFrom(140));
    const ownSales = [
        "Canon AE1 camera",
        "Canon A-1 35mm Film Camera",
        "Levi's 501",
    ].map(title => ownSale(title));

    assert.deepEqual(ownTitles(await lookUp(CAMERA, { ownSales })), [
        "Canon AE1 camera",
    ]);
});

test("an own sale is not crowded out by newer market sales", async () => {
    await sell(CAMERA, pricesFrom(140, 30));

    assert.deepEqual(
        ownTitles(await lookUp(CAMERA, { ownSales: [ownSale(CAMERA, 60)] })),
        [CAMERA],
    );
});

test("own sales count when the store is empty, unless they are too old", async () => {
    const ownSales = [ownSale(CAMERA, 90), ownSale(CAMERA, 91)];

    assert.equal((await lookUp(CAMERA, { ownSales })).compCount, 1);
});

test("a title is only ever text to the search", async () => {
    await sell(CAMERA, pricesFrom(140));

    assert.equal((await lookUp("!canon & (ae-1:* | '\\")).compCount, 6);
});

test("a title without a word has no comps", async () => {
    await sell("👖👖", pricesFrom(20));

    assert.equal((await lookUp("?!")).compCount, 0);
});
