import { readFile } from "node:fs/promises";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { isShopBarcode, withAddOn } from "../../catalogue/barcodes.js";
import { edit, pixelsOf } from "../pixels.js";
import { findStripes } from "./stripes.js";

const READER_OPTIONS = {
    formats: ["EANUPC"],
    tryInvert: false,
    eanAddOnSymbol: "Read",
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
 * The retail barcodes in a picture. A UPC-E is given twice: as the eight digits printed under it,
 * and as the full number that they stand for.
 *
 * @returns {Promise<Barcode[]>}
 */
export async function barcodesIn(picture) {
    const barcodes = await scan(edit(picture));
    // A shop's sticker is crisp and straight, and the maker's barcode beside it may be neither.
    return barcodes.every(isShopBarcode)
        ? [...barcodes, ...(await scanStraightened(picture))]
        : barcodes;
}

async function scanStraightened(picture) {
    const stripes = findStripes(picture);
    if (!stripes) return [];

    const upright = await pixelsOf(
        edit(picture)
            .extract(stripes.region)
            .rotate(-stripes.degrees, { background: "white" }),
    );
    const strip = await pixelsOf(edit(upright).resize(STRIP));
    for (const sharpening of SHARPENINGS) {
        const barcodes = await scan(edit(strip).convolve(sharpening));
        if (barcodes.length > 0) return barcodes;
    }
    return [];
}

async function scan(pipeline) {
    const symbols = await readBarcodes(
        await pixelsOf(pipeline.ensureAlpha()),
        READER_OPTIONS,
    );
    return symbols.flatMap(({ text, extra }) => {
        const { UPCE: short, EanAddOn: addOn = "" } = JSON.parse(extra || "{}");
        const full = text.slice(0, text.length - addOn.length);
        return [short, full]
            .filter(Boolean)
            .map(digits => withAddOn(digits, addOn));
    });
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
