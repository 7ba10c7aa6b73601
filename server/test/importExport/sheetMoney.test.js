// Columns that could count a sheet's money twice, or the wrong number of times.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const socks = (headings, cells) =>
    sheet(`Item,Date sold,${headings}`, `Socks,2026-03-14,${cells}`);
const profitWith = async (headings, cells) => {
    const file = socks(`Sold for,Cost,${headings}`, `20,2,${cells}`);
    return (await (await sellerWith(server, file)).itemRows("profit"))[0][0];
};
const questionOn = async file =>
    (await (await bookkeeper(server)).preview(file)).question;

test("real amounts replace their estimates", async () => {
    assert.equal(
        await profitWith(
            "Estimated Shipping,Actual Shipping,Est. Fees,Fees",
            "6,5,2.50,3",
        ),
        "10.00",
    );
});

test("an estimate counts where there is no real amount", async () => {
    assert.equal(await profitWith("Est. Shipping,Packaging", "5,1"), "12.00");
});

test("a difference between two shipping columns is not more postage", async () => {
    assert.equal(
        await profitWith(
            "Shipping Charged,Shipping Cost,Shipping Difference",
            "6,5,1",
        ),
        "19.00",
    );
});

test("a sum of fees and shipping is not added to its parts", async () => {
    assert.equal(
        await profitWith("Fees,Shipping,Total Fees & Shipping", "3,5,8"),
        "10.00",
    );
});

test("a sum of fees and shipping leaves no fees to estimate", async () => {
    assert.equal(
        await profitWith("Platform,Fees + Shipping", "eBay,8"),
        "10.00",
    );
});

test("a fee credit comes off the fees", async () => {
    assert.equal(await profitWith("Fees,Fee Credit", "3,1"), "16.00");
});

test("the buyer's fee is not the seller's", async () => {
    assert.equal(
        await profitWith("Selling Fee,Service Fee Charged to Buyer", "2,1.50"),
        "16.00",
    );
});

test("Total Expenses, which may hold the cost, is asked about", async () => {
    const file = socks("Sold for,Cost,Total Expenses", "20,2,7");
    assert.equal((await questionOn(file)).code, "choose_columns");
});

test("a profit shows that Total Expenses holds the cost and postage", async () => {
    assert.equal(
        await profitWith("Postage,Total Expenses,Profit", "5,10,10"),
        "10.00",
    );
});

test("Shipping In is asked about beside Shipping Out", async () => {
    const file = socks("Sold for,Shipping In,Shipping Out", "20,6,5");
    assert.equal((await questionOn(file)).code, "choose_columns");
});

for (const heading of ["# Sold", "No. of Items", "Number of units sold"]) {
    test(`${heading} is a quantity`, async () => {
        const seller = await sellerWith(
            server,
            socks(`${heading},Price Each`, "3,8"),
        );
        assert.deepEqual(await seller.itemRows("sold_price"), [["24.00"]]);
    });
}

test("whole numbers under Sold, beside a Price, can be a quantity", async () => {
    const { options } = await questionOn(socks("Sold,Price", "3,8.00"));
    assert.deepEqual(
        options.map(({ label }) => label),
        ["Sold price", "Quantity sold"],
    );
});

test("a month's total is no sale, even with a date", async () => {
    const seller = await sellerWith(
        server,
        sheet(socks("Sold for", "20"), "March total,2026-03-31,20"),
    );
    assert.deepEqual(await seller.itemRows("title"), [["Socks"]]);
});

test("a list of stock goes by the quantity in stock, not the quantity sold", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Qty Sold,Qty On Hand,Unit Cost", "Socks,3,7,2"),
    );
    assert.deepEqual(await seller.itemRows("cost"), [["14.00"]]);
});

test("an ad fee is on top of a fee percentage", async () => {
    assert.equal(await profitWith("Fee %,Ad Fee", "10%,3"), "13.00");
});

test("a total beside a sales tax may hold it", async () => {
    const { options } = await questionOn(
        socks("Order Total,Sales Tax", "27,2"),
    );
    assert.deepEqual(
        options.map(({ label }) => label),
        ["Sold price", "Sold price with shipping and tax"],
    );
});

test("a payout shows that a total holds the sales tax", async () => {
    const seller = await sellerWith(
        server,
        socks("Order Total,Sales Tax,Fees,Payout", "27,2,3,22"),
    );
    assert.deepEqual(await seller.itemRows("sold_price", "fees"), [
        ["25.00", "3.00"],
    ]);
});

test("Yes under Returned? refunds the sale, and No does not", async () => {
    const seller = await sellerWith(
        server,
        sheet(socks("Sold for,Returned?", "20,Yes"), "Hat,2026-03-14,9,No"),
    );
    assert.deepEqual(await seller.returns("refund"), [[20_00]]);
});

test("a mark under Donated removes the item from stock", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Cost,Donated", "Socks,2,x", "Hat,3,"),
    );
    assert.deepEqual(await seller.itemRows("removal_reason"), [
        ["donated"],
        [""],
    ]);
});

/** Imports a file, answering each question in turn by its option's label. */
async function importAnswering(seller, file, labels) {
    const choices = {};
    for (const label of labels) {
        const { choice, options } = (await seller.preview(file, choices))
            .question;
        choices[choice] = options.find(option => option.label === label).value;
    }
    await seller.import(file, choices);
}

test("each of two doubtful columns is asked about", async () => {
    const seller = await bookkeeper(server);
    await importAnswering(
        seller,
        socks("Total Cost,Revenue,Shipping Charged,Fees", "5,26,6,3"),
        ["Cost with fees and shipping", "Sold price with shipping"],
    );
    assert.deepEqual(await seller.itemRows("cost", "sold_price"), [
        ["2.00", "20.00"],
    ]);
});

test("a payment service's gross can hold the shipping and a tax that is paid out", async () => {
    const seller = await bookkeeper(server);
    await importAnswering(
        seller,
        socks("Gross,Fee,Net,Shipping Amount,Sales Tax", "27,-1,26,5,2"),
        ["Sold price with shipping and tax", "Shipping the buyer paid"],
    );
    assert.deepEqual(await seller.itemRows("sold_price", "shipping_charged"), [
        ["20.00", "5.00"],
    ]);
});

test("an answer about a column is remembered", async () => {
    const seller = await bookkeeper(server);
    const file = socks("Order Total,Sales Tax", "27,2");
    await importAnswering(seller, file, ["Sold price with shipping and tax"]);
    assert.equal((await seller.preview(file)).counts.unchanged, 1);
});
