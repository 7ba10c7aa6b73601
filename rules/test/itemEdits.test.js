import assert from "node:assert/strict";
import { test } from "node:test";
import { detailsFormSchema, saleFormSchema } from "../itemForms.js";
import { BLANK_ITEM } from "../items.js";
import { saleUndone, whyNotMoved } from "../itemStatus.js";

const LAMP = {
    ...BLANK_ITEM,
    title: "Lamp",
    cost: 10_00,
    purchaseDate: "2026-07-01",
};
const SOLD = {
    ...LAMP,
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-07-13",
};

test("a cost that is unknown may stay unknown", () => {
    const imported = { ...LAMP, cost: null };
    assert.ok(detailsFormSchema(imported).isValidSync(imported));
});

test("a known cost cannot be left blank", () => {
    assert.throws(
        () => detailsFormSchema(LAMP).validateSync({ ...LAMP, cost: null }),
        { path: "cost" },
    );
});

test("the sale form blames the sold date when it is before the purchase", () => {
    assert.throws(
        () =>
            saleFormSchema(LAMP).validateSync({
                soldPrice: 40_00,
                soldDate: "2026-06-30",
            }),
        { path: "soldDate" },
    );
});

test("an unsold item can be listed again", () => {
    assert.equal(whyNotMoved({ status: "unsold" }, { status: "listed" }), null);
});

test("undoing a cash sale leaves the item sourced", () => {
    assert.equal(saleUndone({ ...SOLD, listPrice: 45_00 }).status, "sourced");
});

test("undoing the sale of an unsold item leaves it unsold", () => {
    const sold = { ...SOLD, listPrice: 45_00, listedDate: "2026-07-02" };
    assert.equal(
        saleUndone({ ...sold, stockStatus: "unsold" }).status,
        "unsold",
    );
});
