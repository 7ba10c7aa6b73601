import assert from "node:assert/strict";
import { test } from "node:test";
import {
    isWithin,
    periodOf,
    periodText,
    periodToCompare,
    stepPeriod,
} from "../periods.js";

const datesOf = ({ from, to }) => [from, to];

test("February of a leap year has 29 days", () => {
    assert.deepEqual(datesOf(periodOf("month", "2028-02-10")), [
        "2028-02-01",
        "2028-02-29",
    ]);
});

test("a quarter and a year follow the calendar", () => {
    assert.deepEqual(datesOf(periodOf("quarter", "2026-08-31")), [
        "2026-07-01",
        "2026-09-30",
    ]);
    assert.deepEqual(datesOf(periodOf("year", "2026-08-31")), [
        "2026-01-01",
        "2026-12-31",
    ]);
});

test("a step back from the first quarter is the last of the year before", () => {
    assert.equal(
        periodText(stepPeriod(periodOf("quarter", "2027-01-07"), -1)),
        "Q4 2026",
    );
});

test("a period holds its first and last days and no others", () => {
    const june = periodOf("month", "2026-06-15");
    assert.deepEqual(
        ["2026-05-31", "2026-06-01", "2026-06-30", "2026-07-01"].map(date =>
            isWithin(date, june),
        ),
        [false, true, true, false],
    );
});

test("a running month is compared with the same days of the one before", () => {
    const march = periodOf("month", "2027-03-07");
    assert.deepEqual(datesOf(periodToCompare(march, "2027-03-07")), [
        "2027-02-01",
        "2027-02-07",
    ]);
});

test("a finished month is compared with the whole of the one before", () => {
    const february = periodOf("month", "2027-02-01");
    assert.deepEqual(datesOf(periodToCompare(february, "2027-03-07")), [
        "2027-01-01",
        "2027-01-31",
    ]);
});
