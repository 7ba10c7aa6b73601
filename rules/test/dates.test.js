import assert from "node:assert/strict";
import { test } from "node:test";
import {
    addDays,
    addMonths,
    dateIn,
    daysBetween,
    dayText,
    isCalendarDate,
} from "../dates.js";

test("the time zone decides which day it is", () => {
    const instant = new Date("2026-07-31T20:00:00Z");
    assert.equal(dateIn("Australia/Sydney", instant), "2026-08-01");
    assert.equal(dateIn("Pacific/Honolulu", instant), "2026-07-31");
});

test("a day that the calendar lacks is not a date", () => {
    assert.deepEqual(
        ["2026-02-29", "2026-13-01", "2028-02-29"].map(isCalendarDate),
        [false, false, true],
    );
});

test("a change of the clocks does not change the number of days", () => {
    assert.equal(daysBetween("2026-03-01", addDays("2026-03-01", 40)), 40);
});

test("a month after January 31 is the end of February", () => {
    assert.equal(addMonths("2027-01-31", 1), "2027-02-28");
});

test("a date shows its year only when that is not this year", () => {
    assert.equal(dayText("2027-01-04", "2027-01-07"), "Jan 4");
    assert.equal(dayText("2026-12-29", "2027-01-07"), "Dec 29, 2026");
});
