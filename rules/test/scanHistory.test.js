import assert from "node:assert/strict";
import { test } from "node:test";
import { findPriced, scanTotals } from "../scanHistory.js";

const ISBN = "9780000000002";
const UPC = "012345000065";

const scanOf = fields => ({
    status: "done",
    title: "Starling Patrol",
    currency: "USD",
    compCount: 5,
    photoIds: [],
    ...fields,
});

const rowOf = (fields, estProfit) => ({
    scan: scanOf({ barcode: ISBN, ...fields }),
    judgement: {
        verdict: "BUY",
        estProfit,
        figures: { compCount: 5, compMedian: 24_00 },
    },
});

test("a barcode that named its product by itself brings that result back", () => {
    const scan = scanOf({ barcode: UPC });
    assert.equal(findPriced([scan], { barcode: UPC }), scan);
});

test("a barcode that needed a photo does not give its result to the next item", () => {
    const scan = scanOf({ barcode: UPC, photoIds: ["cover"] });
    assert.equal(findPriced([scan], { barcode: UPC }), undefined);
});

test("an ISBN brings its result back, though it needed a photo", () => {
    const scan = scanOf({ barcode: ISBN, photoIds: ["cover"] });
    assert.equal(findPriced([scan], { barcode: ISBN }), scan);
});

test("a barcode scanned again with its price counts once, at that price", () => {
    const rows = [rowOf({ isRepeat: true }, 18_87), rowOf({}, null)];
    const { value, profit } = scanTotals(rows, "USD");
    assert.deepEqual([value, profit], [24_00, 18_87]);
});

test("a repeat counts when the first scan was discarded", () => {
    const rows = [rowOf({ isRepeat: true }, 18_87)];
    assert.equal(scanTotals(rows, "USD").profit, 18_87);
});
