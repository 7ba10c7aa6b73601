import assert from "node:assert/strict";
import { test } from "node:test";
import { expandUpcE, isSameBarcode, withoutStickers } from "../barcodes.js";

for (const [short, long] of [
    ["04252614", "042100005264"],
    ["01234531", "012300000451"],
    ["01234543", "012340000053"],
    ["01234565", "012345000065"],
]) {
    test(`the UPC-E ${short} stands for ${long}`, () => {
        assert.equal(expandUpcE(short), long);
    });
}

test("a UPC is the same barcode as its EAN", () => {
    assert.ok(isSameBarcode("012345000065", "0012345000065"));
});

test("two things without a barcode do not share one", () => {
    assert.equal(isSameBarcode(null, null), false);
});

test("a shop's sticker gives way to the maker's barcode", () => {
    assert.deepEqual(withoutStickers(["2000000000015", "012345000065"]), [
        "012345000065",
    ]);
});
