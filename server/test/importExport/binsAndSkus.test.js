import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    amazon,
    ebayListings,
    ebayOrders,
    ebayTransactions,
    etsy,
    poshmark,
    sheet,
    vendoo,
    whatnot,
} from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const codesFrom = async (...files) =>
    (await sellerWith(server, ...files)).itemRows("bin", "sku");

for (const [name, file] of Object.entries({
    "eBay's listings": ebayListings({ "Custom label (SKU)": "0731" }),
    "eBay's orders": ebayOrders({ "Custom Label": "0731" }),
    "eBay's transactions": ebayTransactions({ "Custom label": "0731" }),
    Amazon: amazon({ sku: "0731" }),
    Etsy: etsy({ SKU: "0731" }),
    Poshmark: poshmark({ SKU: "0731" }),
    Whatnot: whatnot({ SKU: "0731" }),
})) {
    test(`the SKU is read from ${name}`, async () => {
        assert.deepEqual(await codesFrom(file), [["", "0731"]]);
    });
}

test("Vendoo's warehouse location is the bin", async () => {
    assert.deepEqual(
        await codesFrom(vendoo({ "Warehouse Location": "A1", Sku: "T-9" })),
        [["A1", "T-9"]],
    );
});

test("a sheet's bin and SKU can be numbers", async () => {
    assert.deepEqual(
        await codesFrom(sheet("Item,Cost,Bin #,SKU", "Lamp,4,7,1042")),
        [["7", "1042"]],
    );
});

test("a column of Buy It Now prices is no bin", async () => {
    assert.deepEqual(await codesFrom(sheet("Item,Cost,BIN", "Lamp,4,$30")), [
        ["", ""],
    ]);
});

test("a new account gets bins and SKUs back from an export", async () => {
    const seller = await bookkeeper(server);
    await seller.addItem({ title: "Lamp", bin: "-1", sku: "N/A" });
    assert.deepEqual(
        await codesFrom(await seller.exported()),
        await seller.itemRows("bin", "sku"),
    );
});

test("of several items with one title, a sale goes to the one with its SKU", async () => {
    const title = "Madewell Transport Leather Tote";
    const seller = await sellerWith(
        server,
        sheet(
            "Item,Cost,SKU",
            `${title},4,T1`,
            `${title},5,T2`,
            `${title},6,T3`,
        ),
        poshmark({ SKU: "T2" }),
    );
    assert.deepEqual((await seller.itemRows("sku", "status")).sort(), [
        ["T1", "sourced"],
        ["T2", "sold"],
        ["T3", "sourced"],
    ]);
});
