import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, sheet } from "./reports.js";
import {
    BULK_LABELS,
    ebayRefund,
    fromEbay,
    fromSheet,
    hasRefunded,
    hasSpent,
    importing,
    PLANE,
    refundRow,
    SALE,
    typedExpense,
    typedPostage,
    typedReturn,
    typedSale,
} from "./sources.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

function inEveryOrder(names) {
    if (names.length === 1) return [names];
    return names.flatMap((name, place) =>
        inEveryOrder(names.toSpliced(place, 1)).map(rest => [name, ...rest]),
    );
}

/** After all the `sources`, the files come a second time, and then the account's own export. */
function testEveryOrder(what, sources, check) {
    for (const names of inEveryOrder(Object.keys(sources))) {
        test(`${what}: ${names.join(", then ")}`, async () => {
            const seller = await bookkeeper(server);
            const files = names.filter(name => name !== "typed");
            for (const name of [...names, ...files])
                await sources[name](seller);
            const hasItems = (await seller.itemRows("id")).length > 0;
            if (hasItems) await importing(await seller.exported())(seller);
            await check(seller);
        });
    }
}

testEveryOrder(
    "a refund whose sale only the report has",
    { sheet: fromSheet(refundRow(50)), report: fromEbay({}, ebayRefund(50)) },
    hasRefunded(50_00),
);

testEveryOrder(
    "a refund whose sale only the sheet has",
    { sheet: fromSheet(SALE, refundRow(40)), report: fromEbay(ebayRefund(40)) },
    hasRefunded(40_00),
);

testEveryOrder(
    "a report's refund that names no item",
    {
        sheet: fromSheet(SALE, refundRow(10)),
        report: fromEbay(ebayRefund(10, { "Item title": "--" })),
    },
    hasRefunded(10_00),
);

testEveryOrder(
    "a refund of a typed sale",
    {
        typed: typedSale(),
        sheet: fromSheet(refundRow(10)),
        report: fromEbay(ebayRefund(10)),
    },
    hasRefunded(10_00),
);

testEveryOrder(
    "a typed return",
    {
        typed: typedReturn(40_00),
        sheet: fromSheet(refundRow(40)),
        report: fromEbay(ebayRefund(40)),
    },
    hasRefunded(40_00),
);

testEveryOrder(
    "a refund in a ledger's Expense column",
    {
        sheet: fromSheet(`2026-03-21,${PLANE} refund,,10`),
        report: fromEbay({}, ebayRefund(10)),
    },
    hasRefunded(10_00),
);

testEveryOrder(
    "two refunds that the sheet gives as one",
    {
        sheet: fromSheet(SALE, refundRow(15)),
        report: fromEbay({}, ebayRefund(10), ebayRefund(5)),
    },
    hasRefunded(15_00),
);

testEveryOrder(
    "a refund that the sheet gives less the fees that came back",
    {
        sheet: fromSheet(SALE, refundRow(8.7)),
        report: fromEbay(
            {},
            ebayRefund(10, { "Final Value Fee - variable": "1.3" }),
        ),
    },
    async seller => {
        const returns = await seller.returns("refund", "feesRefunded");
        assert.deepEqual(
            returns.map(([refund, feesBack]) => refund - feesBack),
            [8_70],
        );
    },
);

testEveryOrder(
    "a refund whose sale nobody has",
    { sheet: fromSheet(refundRow(10)), report: fromEbay(ebayRefund(10)) },
    hasSpent(10_00),
);

testEveryOrder(
    "labels bought in bulk",
    {
        typed: typedPostage,
        sheet: fromSheet("2026-03-04,eBay labels,,21"),
        report: fromEbay(BULK_LABELS),
    },
    hasSpent(21_00),
);

testEveryOrder(
    "a sale's label that the ledger has as an expense",
    {
        sheet: fromSheet("2026-03-05,Postage,,8"),
        report: fromEbay({}, ebayMovement("Shipping label", "-8")),
    },
    hasSpent(8_00),
);

testEveryOrder(
    "a bulk label that the sheet has as a sale's postage",
    {
        sheet: importing(
            sheet(
                "Item,Date sold,Sold for,Postage",
                `${PLANE},2026-03-04,40,9`,
            ),
        ),
        report: fromEbay({}, BULK_LABELS),
    },
    hasSpent(21_00),
);

testEveryOrder(
    "a refund that was typed as an expense",
    {
        typed: typedExpense("Refund to buyer", "2026-03-21", 10_00),
        sheet: fromSheet(refundRow(10)),
        report: fromEbay({}, ebayRefund(10)),
    },
    hasRefunded(10_00),
);

testEveryOrder(
    "two refunds without their sale, which one typed return sums up",
    {
        typed: typedReturn(15_00),
        first: fromEbay(ebayRefund(10)),
        second: fromEbay(ebayRefund(5)),
    },
    hasRefunded(15_00),
);

testEveryOrder(
    "a month's labels and their total",
    {
        typed: typedExpense("March labels", "2026-03-31", 42_00),
        sheet: fromSheet("2026-04-01,Postage for March,,42"),
        report: fromEbay(BULK_LABELS, BULK_LABELS),
    },
    hasSpent(42_00),
);

testEveryOrder(
    "a month's selling fees and their total",
    {
        sheet: fromSheet("2026-03-31,eBay fees,,13"),
        report: fromEbay({}, { "Order number": "22-222" }),
    },
    hasSpent(0),
);

testEveryOrder(
    "an item's cost that the ledger has as money out",
    {
        typed: typedSale({ cost: 5_00, purchaseDate: "2026-01-05" }),
        sheet: fromSheet("2026-01-05,Stanley plane,,5"),
    },
    hasSpent(0),
);
