import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ITEMS } from "@tagworth/rules/items";
import { listingsEnded, listingsToEnd } from "@tagworth/rules/listings";
import { listRecords } from "../../src/records/store.js";
import { startTestServer } from "../support/server.js";
import { ebayListings, poshmark, sheet, vendoo } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const TOTE = "Madewell Transport Leather Tote";
const activeOn = platforms =>
    vendoo({
        Status: "Active",
        "Listing Platforms": platforms,
        "Sold Date": "",
        "Sold Platform": "",
        "Price Sold": "",
    });
const listingsOf = async seller => (await seller.itemRows("listed_on")).flat();
const listingsFrom = async (...files) =>
    listingsOf(await sellerWith(server, ...files));

async function platformId(seller, name) {
    const { platforms } = (await seller.get("/platforms")).body;
    return platforms.find(platform => platform.name === name).id;
}

async function endListing(seller, name) {
    server.clock.advance(1000);
    await seller.patch(
        await seller.firstItemPath(),
        listingsEnded([await platformId(seller, name)]),
    );
}

test("Vendoo's cross-listed row is listed on each of its platforms", async () => {
    const seller = await sellerWith(server, activeOn("eBay, Mercari, Depop"));
    assert.deepEqual(await seller.itemRows("platform", "listed_on"), [
        ["eBay", "Depop, Mercari, eBay"],
    ]);
});

for (const heading of ["Listed on", "Platform"]) {
    test(`a sheet's ${heading} can name several platforms`, async () => {
        assert.deepEqual(
            await listingsFrom(
                sheet(
                    `Item,Cost,List price,${heading}`,
                    'Lamp,4,30,"ebay, posh"',
                ),
            ),
            ["Poshmark, eBay"],
        );
    });
}

test("a later Vendoo export ends and adds listings", async () => {
    assert.deepEqual(
        await listingsFrom(
            activeOn("eBay, Mercari"),
            activeOn("Mercari, Depop"),
        ),
        ["Depop, Mercari"],
    );
});

test("a listing that the seller ended stays ended", async () => {
    const seller = await sellerWith(server, activeOn("eBay, Mercari"));
    await endListing(seller, "Mercari");
    await seller.import(activeOn("eBay, Mercari, Depop"));
    assert.deepEqual(await listingsOf(seller), ["Depop, eBay"]);
});

test("eBay's listings add eBay to an item that is listed elsewhere", async () => {
    assert.deepEqual(
        await listingsFrom(activeOn("Mercari"), ebayListings({ Title: TOTE })),
        ["Mercari, eBay"],
    );
});

test("an imported sale leaves the item's other listings to end", async () => {
    const seller = await sellerWith(
        server,
        activeOn("eBay, Poshmark"),
        poshmark({}),
    );
    const [item] = await listRecords(server.db, ITEMS, seller.id);
    assert.deepEqual(listingsToEnd(item), [await platformId(seller, "eBay")]);
});

test("a new account gets the listings back from an export", async () => {
    const seller = await sellerWith(
        server,
        activeOn('eBay, "Sam & Jo, booth 4"'),
    );
    assert.deepEqual(await listingsFrom(await seller.exported()), [
        '"Sam & Jo, booth 4", eBay',
    ]);
});

test("listings that are edited in an export are applied", async () => {
    const seller = await sellerWith(server, activeOn("eBay, Mercari"));
    await seller.import((await seller.exported()).replace("Mercari", "Depop"));
    assert.deepEqual(await listingsOf(seller), ["Depop, eBay"]);
});

test("an old export doesn't bring back a listing that was ended since", async () => {
    const seller = await sellerWith(server, activeOn("eBay, Mercari"));
    const old = await seller.exported();
    await endListing(seller, "Mercari");
    await seller.import(old);
    assert.deepEqual(await listingsOf(seller), ["eBay"]);
});

test("undoing an import ends the listings that it added", async () => {
    const seller = await sellerWith(
        server,
        ebayListings({ Title: TOTE }),
        activeOn("Mercari, Depop"),
    );
    await seller.undoLastImport();
    assert.deepEqual(await listingsOf(seller), ["eBay"]);
});

test("undoing keeps an added item that has been cross-listed since", async () => {
    const seller = await sellerWith(server, poshmark({}), ebayListings({}));
    const [, plane] = await listRecords(server.db, ITEMS, seller.id);
    await seller.patch(`/items/${plane.id}`, {
        listedOn: { [await platformId(seller, "Poshmark")]: true },
    });
    assert.equal((await seller.undoLastImport()).kept, 1);
});
