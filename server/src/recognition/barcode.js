import { readFile } from "node:fs/promises";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { edit } from "./pixels.js";

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({
    overrides: {
        wasmBinary: await readFile(
            new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")),
        ),
    },
});

export async function readBarcode(pixels) {
    const data = await edit(pixels).ensureAlpha().raw().toBuffer();
    const [found] = await readBarcodes(
        { ...pixels, data },
        { formats: ["EANUPC"] },
    );
    return found?.text ?? null;
}
