import assert from "node:assert/strict";
import { test } from "node:test";
import { goalProgress, goalToOffer } from "../goals.js";
import { GOAL_TEXTS } from "../goalText.js";

const JUNE = {
    month: "2026-06",
    currency: "USD",
    profitTarget: 30000,
    itemsSoldTarget: 10,
};

function progressOn(today, totals, currency = "USD") {
    return goalProgress(
        JUNE,
        { profit: 0, itemsSold: 0, ...totals },
        { currency, today },
    );
}

test("on track means level with an even pace through the days that are over", () => {
    assert.equal(
        progressOn("2026-06-11", { profit: 10000 }).profit.standing,
        "onTrack",
    );
    assert.equal(
        progressOn("2026-06-11", { profit: 9999 }).profit.standing,
        "behind",
    );
});

test("a goal can still be reached on the month's last day, and is missed after it", () => {
    assert.equal(progressOn("2026-06-30").profit.neededPerDay, 30000);
    assert.equal(progressOn("2026-07-01").profit.standing, "missed");
});

test("a goal that is passed has nothing left", () => {
    const { standing, left } = progressOn("2026-06-11", {
        itemsSold: 12,
    }).itemsSold;
    assert.deepEqual([standing, left], ["reached", 0]);
});

test("a losing month is negative progress, and adds to what is left", () => {
    const { percent, left } = progressOn("2026-06-11", {
        profit: -3000,
    }).profit;
    assert.deepEqual([percent, left], [-10, 33000]);
});

test("the pace needed rounds up, so that keeping to it is enough", () => {
    const { profit, itemsSold } = progressOn("2026-06-28", { profit: 20000 });
    assert.equal(GOAL_TEXTS.profit.pace(profit, "USD"), "$33.34 a day");
    assert.equal(GOAL_TEXTS.itemsSold.pace(itemsSold), "3.4 a day");
});

test("a slow pace is given in days between sales", () => {
    const { itemsSold } = progressOn("2026-06-11", { itemsSold: 7 });
    assert.equal(GOAL_TEXTS.itemsSold.pace(itemsSold), "1 every 6 days");
});

test("after a change of currency, only the items-sold target still applies", () => {
    const { profit, itemsSold } = progressOn("2026-06-11", {}, "EUR");
    assert.deepEqual([profit, itemsSold.target], [null, 10]);
});

test("a month without goals is offered the latest before it", () => {
    const goals = [
        { ...JUNE, month: "2026-12" },
        JUNE,
        { ...JUNE, month: "2026-05" },
    ];
    assert.equal(goalToOffer(goals, "2026-08", "USD"), JUNE);
});

test("goals that were cleared are not offered again", () => {
    const cleared = {
        ...JUNE,
        month: "2026-07",
        profitTarget: 0,
        itemsSoldTarget: null,
    };
    assert.equal(goalToOffer([cleared, JUNE], "2026-08", "USD"), null);
});

test("goals in another currency are not offered", () => {
    assert.equal(goalToOffer([JUNE], "2026-07", "EUR"), null);
});
