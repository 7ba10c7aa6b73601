import assert from "node:assert/strict";
import { test } from "node:test";
import { yearlySavingPct } from "../products.js";

test("the yearly saving is never rounded up", () => {
    assert.equal(yearlySavingPct(9.99, 59.99), 49);
});

test("a year that costs more than twelve months saves nothing", () => {
    assert.equal(yearlySavingPct(5, 61), 0);
});
