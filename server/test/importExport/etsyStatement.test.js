import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { etsy, etsyStatement } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const ORDER = [
    { Type: "Sale", Title: "Payment for Order #901", Info: "", Net: "$32.10" },
    { Type: "Tax", Title: "Sales tax paid by buyer", Net: "-$2.10" },
    {
        Type: "Marketing",
        Title: "Fee for sale made through Offsite Ads",
        Net: "-$4.50",
    },
    { Title: "Processing fee", Net: "-$1.21" },
    {},
];

test("a statement's payment makes no item", async () => {
    const seller = await sellerWith(server, etsyStatement(...ORDER));
    assert.deepEqual(await seller.itemRows("id"), []);
});

test("a statement's fees replace the estimate, whichever report comes first", async () => {
    const files = [etsy({}), etsyStatement(...ORDER)];
    for (const inOrder of [files, files.toReversed()]) {
        const seller = await sellerWith(server, ...inOrder);
        assert.deepEqual(
            [await seller.itemRows("fees"), await seller.expenses("amount")],
            [[["7.66"]], []],
        );
    }
});

test("listing fees, ads and labels are expenses, and a deposit is not", async () => {
    const seller = await sellerWith(
        server,
        etsyStatement(
            { Title: "Listing fee", Info: "Listing #501", Net: "-$0.20" },
            { Type: "Marketing", Title: "Etsy Ads", Info: "", Net: "-$1.00" },
            {
                Type: "Shipping",
                Title: "USPS shipping label",
                Info: "Label #7",
                Net: "-$6.00",
            },
            {
                Type: "Deposit",
                Title: "$20.00 sent to your bank account",
                Info: "",
                Net: "-$20.00",
            },
        ),
    );
    assert.deepEqual(await seller.expenses("category", "amount"), [
        ["fees", 20],
        ["advertising", 1_00],
        ["postage", 6_00],
    ]);
});

test("an Etsy refund leaves out the tax, and has the fees that came back", async () => {
    const refund = [
        {
            Type: "Refund",
            Title: "Refund for Order #901",
            Info: "",
            Net: "-$32.10",
        },
        { Type: "Tax", Title: "Refund to buyer for sales tax", Net: "$2.10" },
        { Title: "Credit for transaction fee", Net: "$1.95" },
    ].map(row => ({ ...row, Date: "March 9, 2026" }));
    const seller = await sellerWith(
        server,
        etsy({}),
        etsyStatement(...ORDER, ...refund),
    );
    assert.deepEqual(await seller.returns("date", "refund", "feesRefunded"), [
        ["2026-03-09", 30_00, 1_95],
    ]);
});

test("an older statement's processing fee is in the payment's own row", async () => {
    const seller = await sellerWith(
        server,
        etsy({}),
        etsyStatement({
            Type: "Sale",
            Title: "Payment for Order #901",
            "Fees & Taxes": "-$1.15",
            Net: "$28.85",
        }),
    );
    assert.deepEqual(await seller.itemRows("fees"), [["1.15"]]);
});
