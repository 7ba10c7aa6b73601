import assert from "node:assert/strict";
import { test } from "node:test";
import { SETTINGS } from "../account.js";
import { estimatedProfit } from "../itemFigures.js";
import { ITEMS } from "../items.js";
import { judgeScan } from "../scanJudgement.js";
import { itemFieldsOf } from "../scannedItems.js";

const STALL = {
    id: "stall",
    name: "Stall",
    feePct: 10,
    feeFixed: 0,
    feeMinimum: 0,
    shippingDefault: 4_00,
};
const settings = {
    ...SETTINGS.blank,
    roiTargetPct: 50,
    defaultPlatformId: STALL.id,
};
const SCAN = {
    title: "Lamp",
    photoIds: [],
    currency: "USD",
    askingPrice: 2_00,
    compCount: 5,
    compMedian: 30_00,
};

for (const [size, amount, profit] of [
    ["platform", null, 20_99],
    ["buyer", 0, 24_99],
    ["heavy", 15_00, 9_99],
]) {
    test(`an item's estimated profit is its scan's with ${size} postage`, () => {
        const scan = { ...SCAN, postage: { size, amount } };
        const judgement = judgeScan(scan, settings, [STALL]);
        const item = {
            ...ITEMS.blank,
            ...itemFieldsOf(scan, judgement),
            cost: 2_00,
        };

        assert.deepEqual(
            [judgement.estProfit, estimatedProfit(item, STALL)],
            [profit, profit],
        );
    });
}
