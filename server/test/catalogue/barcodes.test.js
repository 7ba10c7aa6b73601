import assert from "node:assert/strict";
import { test } from "node:test";
import {
    barcodeKey,
    isbnIn,
    isShopBarcode,
    issueNumberOf,
    parseBarcode,
} from "../../src/catalogue/barcodes.js";

const CELLS = [
    ["an ISBN-10 is read as its EAN", "0306406152", "9780306406157"],
    ["an ISBN-10 may end in X", "080442957X", "9780804429573"],
    ["an ISBN may be labelled", "ISBN-10: 0-306-40615-2", "9780306406157"],
    ["an ISBN-10 may have lost its leading zero", "306406152", "9780306406157"],
    ["an ISBN-10 may have lost two zeros", "61120081", "9780061120084"],
    [
        "ten digits that are no ISBN stay as they are",
        "1234567891",
        "1234567891",
    ],
    ["an EAN-8 is never taken for an ISBN", "40000176", "40000176"],
    ["a book's price add-on is dropped", "978030640615751299", "9780306406157"],
    ["a comic keeps its add-on", "71234567890400311", "712345678904+00311"],
    ["an add-on may stand apart", "712345678904 00311", "712345678904+00311"],
    ["a magazine's add-on has two digits", "71234567890405", "712345678904+05"],
    ["a padded UPC has no add-on", "00712345678904", "00712345678904"],
    ["a UPC may be spaced as it is printed", "7 12345 67890 4", "712345678904"],
    [
        "a long number with a wrong check digit is refused",
        "71234567890500311",
        null,
    ],
];
for (const [rule, cell, barcode] of CELLS)
    test(rule, () => assert.equal(parseBarcode(cell), barcode));

for (const line of [
    "ISBN 0-306-40615-2",
    "ISBN0306406152",
    "0-306-40615-2",
    "ISBN-13: 978-0-306-40615-7",
    "978-0-306-40615-7",
    "ISBN 0-306-40615-2 $12.99",
]) {
    test(`"${line}" spells out an ISBN`, () =>
        assert.equal(isbnIn(line), "9780306406157"));
}

test("a misread ISBN is not accepted", () => {
    assert.equal(isbnIn("ISBN 0-306-40616-2"), null);
});

test("a phone number is no ISBN, even if it passes the check", () => {
    assert.equal(isbnIn("030-640-6152"), null);
});

test("a UPC and its EAN have one key, with or without an add-on", () => {
    assert.equal(barcodeKey("712345678904"), barcodeKey("0712345678904"));
    assert.equal(barcodeKey("712345678904+05"), barcodeKey("0712345678904+05"));
});

test("a comic's add-on starts with its issue number", () => {
    assert.equal(issueNumberOf("712345678904+01221"), 12);
});

test("a shop's own barcode is told from a maker's", () => {
    assert.deepEqual(
        ["2000000000015", "400000000008", "4006209700068"].map(isShopBarcode),
        [true, true, false],
    );
});
