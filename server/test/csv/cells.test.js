import assert from "node:assert/strict";
import { test } from "node:test";
import {
    CellError,
    DAY_FIRST,
    dateOrderIn,
    foreignMark,
    MONTH_FIRST,
    readAmount,
    readDate,
} from "../../src/csv/cells.js";

test("an amount reads the same however a spreadsheet spells it", () => {
    for (const text of [
        "1299.5",
        "$1,299.50",
        "1.299,50 €",
        "1 299,50",
        "US $1,299.50",
        "GBP 1299.50",
    ]) {
        assert.equal(readAmount(text), 1299_50, text);
    }
});

test("a minus sign or brackets make an amount negative", () => {
    for (const text of [
        "-4.2",
        "-$4.20",
        "$-4.20",
        "($4.20)",
        "$(4.20)",
        "4,20-",
    ]) {
        assert.equal(readAmount(text), -4_20, text);
    }
});

test("a dash in place of the cents is not a minus sign", () => {
    for (const text of ["45,- €", "€ 45,-", "45,--", "CHF 45.–", "45:-"])
        assert.equal(readAmount(text), 45_00, text);
});

test("an amount with a dash for its cents can be large or negative", () => {
    assert.equal(readAmount("-1.200,- €"), -1200_00);
});

test("a placeholder is no amount, which differs from 0", () => {
    for (const text of ["", "-", "--", "$-", "N/A", "?"])
        assert.equal(readAmount(text), null, text);
});

test("a formula's long result is rounded to the cent", () => {
    assert.equal(readAmount("4.7586"), 4_76);
});

test("three digits after a mark follow the file's decimal mark", () => {
    assert.deepEqual(
        [readAmount("1.255", "."), readAmount("1.255", ",")],
        [1_26, 1255_00],
    );
});

test("an unclear amount is an error, never a guess", () => {
    for (const text of [
        "1.255",
        "about 5",
        "#REF!",
        "5-10",
        "1e3",
        "9999999",
    ]) {
        assert.throws(() => readAmount(text), CellError, text);
    }
});

test("a bare dollar sign fits any dollar", () => {
    assert.deepEqual(
        [foreignMark("$5", "USD"), foreignMark("$5", "CAD")],
        [null, null],
    );
});

test("another currency's sign or code is foreign", () => {
    const marks = ["£5", "C $5", "5 eur", "JPY", "¥500"].map(text =>
        foreignMark(text, "USD"),
    );
    assert.deepEqual(marks, ["£", "C$", "EUR", "JPY", "¥"]);
});

test("a date reads the same however it is spelled", () => {
    const spellings = [
        "2026-03-24",
        "2026/3/24",
        "20260324",
        "3/24/26",
        "24.03.2026",
        "Mar-24-26",
        "24-Mar-26",
        "Tuesday, March 24th, 2026",
    ];
    for (const text of spellings)
        assert.equal(readDate(text), "2026-03-24", text);
});

test("a time of day never moves the date", () => {
    for (const text of ["2026-03-24T23:30:00-08:00", "3/24/2026 11:58 PM"]) {
        assert.equal(readDate(text), "2026-03-24", text);
    }
});

test("a date that could be either way round is an error without an order", () => {
    assert.throws(() => readDate("03/04/2026"), /day or the month first/);
});

test("the order decides a date that could be either way round", () => {
    assert.deepEqual(
        [
            readDate("03/04/2026", DAY_FIRST),
            readDate("03/04/2026", MONTH_FIRST),
        ],
        ["2026-04-03", "2026-03-04"],
    );
});

test("a partial or impossible date is an error", () => {
    for (const text of ["June", "June 2026", "3/24", "2026-02-30", "46105"]) {
        assert.throws(() => readDate(text), CellError, text);
    }
});

for (const [cell, date] of Object.entries({
    "14. Dez 2026": "2026-12-14",
    "2. Mrz 2026": "2026-03-02",
    "2. März 2026": "2026-03-02",
    "1er août 2026": "2026-08-01",
    "5 de enero de 2026": "2026-01-05",
    "7 października 2026": "2026-10-07",
})) {
    test(`a month in another language is read: ${cell}`, () => {
        assert.equal(readDate(cell), date);
    });
}

test("an abbreviation that fits two months is refused", () => {
    assert.throws(() => readDate("3 jui 2026"), /isn't a full date/);
});

test("a month's name is read in any language that is named", () => {
    assert.equal(readDate("14 Aralık 2026", undefined, "tr"), "2026-12-14");
    assert.equal(readDate("3 ноября 2026", undefined, "ru"), "2026-11-03");
});

test("a language says whether the day comes first, unless it is plain English", () => {
    assert.deepEqual(["de", "en-GB", "en-US", "en"].map(dateOrderIn), [
        DAY_FIRST,
        DAY_FIRST,
        MONTH_FIRST,
        undefined,
    ]);
});
