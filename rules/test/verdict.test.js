import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { compFigures } from "../compFigures.js";
import { MAX_AMOUNT } from "../money.js";
import { feesOn, NO_PLATFORM, PLATFORM_PRESETS } from "../platforms.js";
import { judge, maxBuyPrice, suggestedListPrice } from "../verdict.js";

const TODAY = "2027-01-07";

function judged({
    median,
    sales = 5,
    askingPrice = null,
    feePct = 0,
    roiTargetPct = 50,
    minProfit = 5_00,
    match = "same",
    doubt,
}) {
    const comps = Array(sales).fill({
        soldPrice: median,
        soldDate: TODAY,
        match,
    });
    return judge({
        figures: compFigures(comps, TODAY),
        askingPrice,
        platform: { ...NO_PLATFORM, feePct },
        targets: { roiTargetPct, minProfit },
        currency: "USD",
        doubt,
    });
}

test("acceptance 2: max buy rounds down to 17.99, never up to 18.00", () => {
    const result = judged({ median: 30_00, feePct: 10, askingPrice: 17_99 });
    assert.deepEqual(
        [result.suggestedList, result.net, result.maxBuy, result.estProfit],
        [29_99, 26_99, 17_99, 9_00],
    );
    assert.equal(result.roiPct.toFixed(2), "50.03");
});

test("acceptance 3: a flip under the minimum profit is a PASS whatever its ROI", () => {
    const flip = { median: 20_00, askingPrice: 8_00, roiTargetPct: 20 };
    assert.equal(judged({ ...flip, minProfit: 10_00 }).verdict, "BUY");

    const { verdict, reason, estProfit } = judged({
        ...flip,
        minProfit: 15_00,
    });
    assert.deepEqual(
        [verdict, reason, estProfit],
        ["PASS", "Profit is under your $15 minimum", 11_99],
    );
});

test("acceptance 4: an asking price above net gives a negative profit", () => {
    const { estProfit, reason } = judged({ median: 20_00, askingPrice: 20_00 });
    assert.deepEqual([estProfit, reason], [-1, "Loses $0.01 at this price"]);
});

test("acceptance 5: a good price on three comps is a WAIT", () => {
    const { verdict, reason } = judged({
        median: 50_00,
        sales: 3,
        askingPrice: 5_00,
    });
    assert.deepEqual([verdict, reason], ["WAIT", "Only 3 recent sales"]);
});

test("max buy always meets both targets, and one cent more never does", () => {
    const amounts = fc.oneof(fc.nat(200_00), fc.nat(MAX_AMOUNT));
    fc.assert(
        fc.property(
            amounts,
            fc.nat(1000_00),
            fc.nat(50_00),
            (net, targetBasisPoints, minProfit) => {
                const meetsTargets = price =>
                    net - price >= minProfit &&
                    (net - price) * 10_000 >= targetBasisPoints * price;
                const maxBuy = maxBuyPrice(net, {
                    roiTargetPct: targetBasisPoints / 100,
                    minProfit,
                });
                assert.ok(meetsTargets(maxBuy));
                assert.ok(!meetsTargets(maxBuy + 1));
            },
        ),
        { seed: 1, numRuns: 5000 },
    );
});

test("the suggested list price never rounds up", () => {
    assert.deepEqual(
        [30_00, 30_50, 30_99, 10_00, 9_99].map(suggestedListPrice),
        [29_99, 29_99, 30_99, 9_99, 9_00],
    );
});

test("no comps is a PASS with no price to pay", () => {
    const { verdict, reason, maxBuy } = judged({ sales: 0, askingPrice: 0 });
    assert.deepEqual(
        [verdict, reason, maxBuy],
        ["PASS", "No sales found", null],
    );
});

test("an item that cannot make the minimum profit is a PASS with no asking price", () => {
    assert.equal(judged({ median: 5_00 }).verdict, "PASS");
});

test("with no asking price, confidence decides", () => {
    assert.deepEqual(
        [5, 4].map(sales => judged({ median: 50_00, sales }).verdict),
        ["BUY", "WAIT"],
    );
});

test("a free find has a profit but no ROI", () => {
    const { verdict, estProfit, roiPct } = judged({
        median: 20_00,
        askingPrice: 0,
    });
    assert.deepEqual([verdict, estProfit, roiPct], ["BUY", 19_99, null]);
});

test("a flip under the ROI target is a PASS whatever its profit", () => {
    assert.equal(
        judged({ median: 1000_00, askingPrice: 700_00 }).reason,
        "ROI is under your 50% target",
    );
});

test("a cheap sale pays the platform's minimum fee", () => {
    assert.equal(
        feesOn(
            9_00,
            PLATFORM_PRESETS.find(({ name }) => name === "Poshmark"),
        ),
        2_95,
    );
});

test("a fixed fee comes on top of the percentage", () => {
    assert.equal(
        feesOn(
            100_00,
            PLATFORM_PRESETS.find(({ name }) => name === "eBay"),
        ),
        14_00,
    );
});

test("similar sales never give a BUY", () => {
    assert.equal(
        judged({ median: 50_00, sales: 20, match: "similar" }).verdict,
        "WAIT",
    );
});

test("a WAIT on similar sales gives the reason for the doubt, not a count", () => {
    assert.equal(
        judged({ median: 50_00, match: "similar", doubt: "vague" }).reason,
        "Add a model or set number",
    );
});

test("a PASS on similar sales says that they are only similar", () => {
    assert.equal(
        judged({ median: 20_00, askingPrice: 18_00, match: "similar" }).reason,
        "Profit is under your $5 minimum, going by similar sales",
    );
});
