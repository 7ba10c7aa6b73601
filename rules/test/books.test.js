import assert from "node:assert/strict";
import { test } from "node:test";
import { withColumnField } from "../books.js";

test("giving a field to a column takes it from the column that had it", () => {
    assert.deepEqual(withColumnField(["cost", "title", null], 2, "cost"), [
        null,
        "title",
        "cost",
    ]);
});

test("several columns can hold fees", () => {
    assert.deepEqual(withColumnField(["fees", null], 1, "fees"), [
        "fees",
        "fees",
    ]);
});
