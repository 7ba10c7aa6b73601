import assert from "node:assert/strict";
import { test } from "node:test";
import { lineAmountText, profitStatement } from "../statements.js";
import { taxYearOf, taxYearPeriod, yearToReport } from "../taxYear.js";
import { yearReport } from "../yearReport.js";
import {
    booksOf,
    refunded,
    sold,
    spent,
    stocked,
    trip,
} from "./support/business.js";

const reportOf = records => yearReport(booksOf(records), 2027);
const problemsOf = records =>
    reportOf(records).problems.map(({ code, ids }) => [code, ...ids]);
const removed = removalReason =>
    stocked({ removedDate: "2027-01-02", removalReason });

test("fees that came back from an earlier year's sale have a plus sign", () => {
    const report = reportOf({
        items: [sold({ soldDate: "2026-12-20", fees: 5_00 })],
        returns: [refunded({ feesRefunded: 4_60 })],
    });
    const fees = profitStatement(report).find(line => line.label === "Fees");

    assert.equal(lineAmountText(fees, "USD"), "+$4.60");
});

test("lost stock comes off net profit, and not off profit", () => {
    const { profit, netProfit } = reportOf({ items: [removed("lost")] });
    assert.deepEqual([profit, netProfit], [0, -10_00]);
});

test("donated and kept items are shown apart, and come off neither profit", () => {
    const { removalsByReason, netProfit } = reportOf({
        items: [removed("donated"), removed("kept")],
    });
    assert.deepEqual(removalsByReason, {
        donated: 10_00,
        lost: 0,
        kept: 10_00,
    });
    assert.equal(netProfit, 0);
});

test("a removed item is not a sale", () => {
    assert.equal(reportOf({ items: [removed("donated")] }).itemsSold, 0);
});

test("the refund of a sale with no cost stays out of profit, as the sale did", () => {
    const { refunds, profit } = reportOf({
        items: [sold({ cost: null })],
        returns: [refunded()],
    });
    assert.deepEqual([refunds, profit], [15_00, 0]);
});

for (const [what, records, problem] of [
    [
        "a sale without a cost",
        { items: [sold({ cost: null })] },
        ["sale_without_cost", "lamp"],
    ],
    [
        "stock without a cost",
        { items: [stocked({ cost: null })] },
        ["stock_without_cost", "lamp"],
    ],
    [
        "an item without a purchase date",
        { items: [sold({ purchaseDate: null })] },
        ["no_purchase_date", "lamp"],
    ],
    [
        "a refund that an import left above its sale",
        { items: [sold({ soldPrice: 5_00 })], returns: [refunded()] },
        ["return_mismatch", "lamp"],
    ],
    [
        "a haul whose items no longer add up",
        {
            items: [stocked({ haulId: "box" })],
            hauls: [{ id: "box", date: "2027-01-01", total: 40_00 }],
        },
        ["haul_mismatch", "box"],
    ],
    [
        "a trip with no rate",
        { expenses: [trip()] },
        ["trip_without_rate", "expense"],
    ],
    [
        "a sale in another currency",
        { items: [sold({ currency: "EUR" })] },
        ["item_in_other_currency", "lamp"],
    ],
    [
        "an expense in another currency",
        { expenses: [spent({ currency: "EUR" })] },
        ["expense_in_other_currency", "expense"],
    ],
]) {
    test(`the report points to ${what}`, () => {
        assert.deepEqual(problemsOf(records), [problem]);
    });
}

test("another year's gaps are not this year's problem", () => {
    const lastYears = sold({
        cost: null,
        purchaseDate: null,
        soldDate: "2026-05-01",
    });
    assert.deepEqual(problemsOf({ items: [lastYears] }), []);
});

test("an imported sale with no purchase date counts as bought in the year that it sold", () => {
    const items = [sold({ purchaseDate: null, soldDate: "2026-05-01" })];
    const { openingStock, purchases, costOfGoodsSold } = yearReport(
        booksOf({ items }),
        2026,
    );
    assert.deepEqual(
        [openingStock, purchases, costOfGoodsSold],
        [0, 10_00, 10_00],
    );
});

test("a tax year is named by the calendar year in which it starts", () => {
    assert.deepEqual(
        ["2027-04-05", "2027-04-06"].map(date => taxYearOf(date, "04-06")),
        [2026, 2027],
    );
});

test("a tax year that starts on March 1 takes in a leap day", () => {
    assert.equal(taxYearPeriod(2027, "03-01").to, "2028-02-29");
});

test("early in a tax year, the report opens on the one that has just ended", () => {
    assert.deepEqual(
        ["2027-04-30", "2027-05-01"].map(today => yearToReport(today, "01-01")),
        [2026, 2027],
    );
});
