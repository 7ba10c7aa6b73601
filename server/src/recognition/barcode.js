import { readFile } from "node:fs/promises";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { edit, pixelsOf } from "./pixels.js";
import { findStripes } from "./stripes.js";

const READER_OPTIONS = {
    formats: ["EANUPC"],
    tryInvert: false,
    maxNumberOfSymbols: 1,
};
// Stretching gives thin bars several pixels each, and squashing averages the noise along them.
const STRIP = { width: 1000, height: 40, fit: "fill" };
// For slight and for heavy blur.
const SHARPENINGS = [2, 4].map(sharpeningAcross);

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({
    overrides: {
        wasmBinary: await readFile(
            new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")),
        ),
    },
});

/**
 * The spellings of a picture's retail barcode, or none. A UPC-E has two: the eight digits
 * printed under it, and the full number that they stand for.
 */
export async function readBarcode(picture) {
    const symbol =
        (await scan(edit(picture))) ?? (await scanStraightened(picture));
    if (!symbol) return [];
    return symbol.format === "UPCE"
        ? [JSON.parse(symbol.extra).UPCE, symbol.text]
        : [symbol.text];
}

/** The barcodes that a line of print could be the digits of, for when the bars are unreadable. */
export function barcodesPrintedAs(text) {
    const digits = text.replaceAll(" ", "");
    if (/^(\d{8}|\d{12,13})$/.test(digits)) return [digits];
    // A UPC's first and last digits are small and set apart, so the text reader misses them.
    if (/^\d{10}$/.test(digits))
        return [..."0123456789"].map(first => withCheckDigit(first + digits));
    return [];
}

function withCheckDigit(digits) {
    const sum = [...digits].reduce(
        (total, digit, at) => total + digit * (at % 2 === 0 ? 3 : 1),
        0,
    );
    return digits + ((10 - (sum % 10)) % 10);
}

async function scanStraightened(picture) {
    const stripes = findStripes(picture);
    if (!stripes) return null;

    const upright = await pixelsOf(
        edit(picture)
            .extract(stripes.region)
            .rotate(-stripes.degrees, { background: "white" }),
    );
    const strip = await pixelsOf(edit(upright).resize(STRIP));
    for (const sharpening of SHARPENINGS) {
        const symbol = await scan(edit(strip).convolve(sharpening));
        if (symbol) return symbol;
    }
    return null;
}

async function scan(pipeline) {
    const [symbol] = await readBarcodes(
        await pixelsOf(pipeline.ensureAlpha()),
        READER_OPTIONS,
    );
    return symbol;
}

/** An unsharp mask that works across the bars only, in a quarter of the time that sharp's own takes. */
function sharpeningAcross(sigma) {
    const strength = 3;
    const reach = 2 * sigma;
    const bell = Array.from({ length: 2 * reach + 1 }, (_, at) =>
        Math.exp(-(((at - reach) / sigma) ** 2) / 2),
    );
    const total = bell.reduce((sum, value) => sum + value);
    const row = bell.map(value => (-strength * value) / total);
    row[reach] += 1 + strength;

    // sharp takes no kernel of fewer than three rows.
    const blank = row.map(() => 0);
    return {
        width: row.length,
        height: 3,
        kernel: [...blank, ...row, ...blank],
    };
}
