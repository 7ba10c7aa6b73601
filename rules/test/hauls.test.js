import assert from "node:assert/strict";
import { test } from "node:test";
import { haulEdits, splitAgainEdits, withHaulCosts } from "../hauls.js";
import { ITEMS } from "../items.js";
import { orderShares } from "../orders.js";
import { change } from "../records/edits.js";
import { sold, stocked } from "./support/business.js";

const HAUL = {
    id: "box",
    currency: "USD",
    date: "2027-01-01",
    source: "",
    total: 40_00,
    split: "even",
};

const costsOf = (changes, items) =>
    withHaulCosts({ ...HAUL, ...changes }, items, {
        haul: HAUL,
        items: [],
        returns: [],
    }).map(item => item.cost);

test("a haul split by value gives the dearer item more of the cost", () => {
    const items = [
        stocked({ listPrice: 75_00 }),
        stocked({ listPrice: 25_00 }),
    ];
    assert.deepEqual(costsOf({ split: "value" }, items), [30_00, 10_00]);
});

test("splitting a haul again leaves the cost of a sold item alone", () => {
    assert.deepEqual(
        costsOf({}, [sold({ cost: 20_00 }), stocked(), stocked()]),
        [20_00, 10_00, 10_00],
    );
});

test("correcting a haul's total corrects its sold items too", () => {
    assert.deepEqual(
        costsOf({ total: 60_00 }, [sold({ cost: 20_00 }), stocked()]),
        [30_00, 30_00],
    );
});

test("a haul whose items have all sold still adds up to its total", () => {
    assert.deepEqual(
        costsOf({}, [sold({ cost: 5_00 }), sold({ cost: 5_00 })]),
        [20_00, 20_00],
    );
});

test("changing only a haul's source leaves its costs as they are", () => {
    const items = [
        stocked({ cost: 30_00 }),
        stocked({ id: "vase", cost: 10_00 }),
    ];
    const edits = haulEdits({ ...HAUL, source: "Auction" }, items, {
        haul: HAUL,
        items,
        returns: [],
    });
    assert.deepEqual(
        edits.map(edit => edit.fields),
        Array(3).fill({ source: "Auction" }),
    );
});

/** The new costs in a haul of a lamp worth 25.00 and a scanned item, once the scan values it at 75.00. */
function costsOnceValued({ split = "value", lampCost = 20_00 }) {
    const items = [
        stocked({ haulId: HAUL.id, cost: lampCost, listPrice: 25_00 }),
        stocked({ haulId: HAUL.id, cost: 20_00, id: "scanned" }),
    ];
    return splitAgainEdits([change(ITEMS, "scanned", { listPrice: 75_00 })], {
        items,
        hauls: [{ ...HAUL, split }],
        returns: [],
    }).map(edit => edit.fields.cost);
}

test("a haul split by value is split again when a waiting scan's value arrives", () => {
    assert.deepEqual(costsOnceValued({}), [10_00, 30_00]);
});

test("a value that arrives leaves an even split alone", () => {
    assert.deepEqual(costsOnceValued({ split: "even" }), []);
});

test("a value that arrives never replaces a cost that the user typed", () => {
    assert.deepEqual(costsOnceValued({ lampCost: 5_00 }), []);
});

test("an order's one fee and one label are shared as its price is", () => {
    const order = {
        soldPrice: 60_00,
        fees: 8_56,
        shipping: 9_00,
        shippingCharged: 0,
    };
    assert.deepEqual(
        orderShares(order, [
            stocked({ listPrice: 50_00 }),
            stocked({ listPrice: 25_00 }),
        ]),
        [
            {
                soldPrice: 40_00,
                fees: 5_71,
                shipping: 6_00,
                shippingCharged: 0,
            },
            {
                soldPrice: 20_00,
                fees: 2_85,
                shipping: 3_00,
                shippingCharged: 0,
            },
        ],
    );
});
