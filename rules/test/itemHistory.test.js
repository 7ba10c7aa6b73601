import assert from "node:assert/strict";
import { test } from "node:test";
import { earlierListingsAfter } from "../earlierListings.js";
import { historyOf } from "../itemHistory.js";
import { stocked } from "./support/business.js";

/** The history of an item after each `[day, changes]`, without its purchase. */
function historyAfter(...edits) {
    const item = edits.reduce((before, [day, changes]) => {
        const after = { ...before, ...changes };
        return {
            ...after,
            earlierListings: earlierListingsAfter(before, after, day),
        };
    }, stocked());
    return historyOf(item, [])
        .slice(1)
        .map(({ type, date, listPrice }) =>
            [type, date, listPrice].filter(Boolean),
        );
}

const listedOn = (day, listPrice) => [
    day,
    { status: "listed", listedDate: day, listPrice },
];
const LISTED = listedOn("2027-02-01", 45_00);

test("a history runs from the listing through each markdown to the sale", () => {
    const sale = { status: "sold", soldDate: "2027-04-01", soldPrice: 35_00 };
    assert.deepEqual(
        historyAfter(
            LISTED,
            ["2027-03-01", { listPrice: 40_00 }],
            ["2027-04-01", sale],
        ),
        [
            ["listed", "2027-02-01", 45_00],
            ["repriced", "2027-03-01", 40_00],
            ["sold", "2027-04-01"],
        ],
    );
});

test("an item that is listed again shows both listings", () => {
    assert.deepEqual(
        historyAfter(
            LISTED,
            ["2027-03-01", { status: "unsold" }],
            listedOn("2027-04-01", 30_00),
        ),
        [
            ["listed", "2027-02-01", 45_00],
            ["listed", "2027-04-01", 30_00],
        ],
    );
});

test("a markdown that was undone leaves no trace", () => {
    assert.deepEqual(
        historyAfter(
            LISTED,
            ["2027-03-01", { listPrice: 40_00 }],
            ["2027-03-01", { listPrice: 45_00 }],
        ),
        [["listed", "2027-02-01", 45_00]],
    );
});

test("a corrected listed date is not a second listing", () => {
    assert.deepEqual(
        historyAfter(
            LISTED,
            ["2027-03-01", { listPrice: 40_00 }],
            ["2027-03-02", { listedDate: "2027-02-03" }],
        ),
        [
            ["listed", "2027-02-03", 45_00],
            ["repriced", "2027-03-01", 40_00],
        ],
    );
});
