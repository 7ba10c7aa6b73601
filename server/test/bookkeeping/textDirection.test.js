import assert from "node:assert/strict";
import { test } from "node:test";
import { openFont } from "../../src/bookkeeping/report/fonts.js";

const HEBREW = "שוק";
const ARABIC = "سوق";
const ARABIC_YEAR = "٢٠٢٦";

const font = openFont("alphabets");
const reversed = text => [...text].reverse().join("");

/** The signs that the PDF draws, from the left of the page to its right. */
const drawn = text =>
    String.fromCodePoint(
        ...font.layout(text).glyphs.flatMap(glyph => glyph.codePoints),
    );

test("a number in a Hebrew name keeps its order", () => {
    assert.equal(drawn(`${HEBREW} 12.50`), `12.50 ${reversed(HEBREW)}`);
});

test("Arabic digits keep their order", () => {
    assert.equal(
        drawn(`${ARABIC} ${ARABIC_YEAR}`),
        `${ARABIC_YEAR} ${reversed(ARABIC)}`,
    );
});

test("two numbers in a Hebrew name follow each other from the right", () => {
    assert.equal(drawn(`${HEBREW} 12 34`), `34 12 ${reversed(HEBREW)}`);
});

test("Latin words in an Arabic name keep their order", () => {
    assert.equal(drawn(`${ARABIC} eBay UK`), `eBay UK ${reversed(ARABIC)}`);
});

test("Hebrew after a Latin word still runs from the right", () => {
    assert.equal(drawn(`eBay ${HEBREW}`), `eBay ${reversed(HEBREW)}`);
});

test("brackets in a Hebrew name face their contents", () => {
    assert.equal(drawn(`${HEBREW} (24)`), `(24) ${reversed(HEBREW)}`);
});

test("Arabic after a Latin word has its letters joined", () => {
    const shapesOf = text => font.layout(text).glyphs.map(glyph => glyph.id);
    assert.deepEqual(shapesOf(`OLX ${ARABIC}`).slice(4), shapesOf(ARABIC));
});
