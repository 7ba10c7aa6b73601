import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sumOf } from "../lists.js";
import { MAX_AMOUNT } from "../money.js";
import { splitByValue, splitCents, splitEvenly } from "../split.js";

const anyAmount = fc.nat(MAX_AMOUNT);
const check = property => fc.assert(property, { seed: 16, numRuns: 300 });

test("the spare cents of an even split go to the first shares", () => {
    assert.deepEqual(splitEvenly(10_00, 3), [3_34, 3_33, 3_33]);
});

test("a thing with no value takes the average of the others", () => {
    assert.deepEqual(
        splitByValue(60_00, [10_00, null, 30_00]),
        [10_00, 20_00, 30_00],
    );
});

test("things that are all worth nothing share evenly", () => {
    assert.deepEqual(splitByValue(4_00, [0, 0]), [2_00, 2_00]);
});

test("every split adds up to its total", () => {
    const anyValues = fc.array(fc.option(anyAmount), { minLength: 1 });
    check(
        fc.property(anyAmount, anyValues, (total, values) => {
            assert.equal(sumOf(splitByValue(total, values), Number), total);
        }),
    );
});

test("every share is within a cent of its exact part", () => {
    const anyWeights = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), {
        minLength: 1,
    });
    check(
        fc.property(anyAmount, anyWeights, (total, weights) => {
            const whole = sumOf(weights, Number);
            return splitCents(total, weights).every(
                (share, place) =>
                    Math.abs(share - (total * weights[place]) / whole) < 1,
            );
        }),
    );
});
