import assert from "node:assert/strict";
import { test } from "node:test";
import { stockToLink, withChoices, withColumnField } from "../importExport.js";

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

test("saying what the rows are drops the columns that were chosen before", () => {
    assert.deepEqual(
        withChoices({ columns: ["title"], flatCost: 1 }, { rowKind: "stock" }),
        { flatCost: 1, rowKind: "stock" },
    );
});

test("the stock offered for a sale starts with the likest title", () => {
    const stock = ["Wool hat", "Filson vest"].map(title => ({
        title,
        purchaseDate: null,
    }));
    assert.equal(
        stockToLink({ title: "Filson Mackinaw Wool Vest, Size 42" }, stock)[0]
            .title,
        "Filson vest",
    );
});
