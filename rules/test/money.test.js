import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    CURRENCIES,
    MAX_AMOUNT,
    moneyText,
    parseMoney,
    percentText,
    roiOf,
    shortMoneyText,
} from "../money.js";

const CLEAR_AMOUNTS = {
    $129: 129_00,
    "16,55": 16_55,
    "1,299.00": 1299_00,
    "1,299": 1299_00,
    "1.299,50 €": 1299_50,
    "1 299,5": 1299_50,
    ".5": 50,
    "7.": 7_00,
    0: 0,
    " 4.35 usd ": 4_35,
};
for (const [typed, cents] of Object.entries(CLEAR_AMOUNTS)) {
    test(`"${typed}" is ${cents} cents`, () => {
        assert.equal(parseMoney(typed), cents);
    });
}

for (const typed of [
    "",
    "$",
    ".",
    "abc",
    "1.299",
    "12.3.4",
    "-5",
    "1e3",
    "0,125",
    "5 or 6",
    "1,23,4",
]) {
    test(`"${typed}" is unclear, never 0`, () => {
        assert.equal(parseMoney(typed), null);
    });
}

test("an amount as shown reads back as the same cents", () => {
    const currencies = fc.constantFrom(...Object.keys(CURRENCIES));
    fc.assert(
        fc.property(fc.nat(MAX_AMOUNT), currencies, (cents, currency) => {
            assert.equal(parseMoney(moneyText(cents, currency)), cents);
        }),
        { seed: 1 },
    );
});

test("a loss of one cent keeps its sign", () => {
    assert.equal(moneyText(-1, "USD"), "−$0.01");
});

test("a short amount drops only cents that are zero", () => {
    assert.deepEqual(
        [800_00, 800_50].map(cents => shortMoneyText(cents, "EUR")),
        ["€800", "€800.50"],
    );
});

test("a tiny negative ROI never shows as 0%", () => {
    assert.deepEqual([-0.04, -0.0001].map(percentText), ["−0.04%", "−0.01%"]);
});

test("an ROI just under a target never shows as the target", () => {
    assert.equal(percentText(49.94), "49%");
});

test("ROI on a cost of 0 is a dash", () => {
    assert.equal(percentText(roiOf(10_00, 0)), "–");
});
