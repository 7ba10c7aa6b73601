import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const pathOf = specifier => fileURLToPath(import.meta.resolve(specifier));
const FONT = {
    font: "Poppins SemiBold 64",
    fontfile: pathOf(
        "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf",
    ),
};

prepareZXingModule({
    overrides: {
        wasmBinary: await readFile(
            pathOf("zxing-wasm/writer/zxing_writer.wasm"),
        ),
    },
});

const ground = background =>
    sharp({ create: { width: 720, height: 960, channels: 3, background } });

export const plain = colour => ground(colour).png().toBuffer();

/** A PNG of `text` in the middle of a plain ground. */
export function printed(text, colour = "white") {
    const lettering = { text: { ...FONT, text, align: "centre", rgba: true } };
    return ground(colour)
        .composite([{ input: lettering }])
        .png()
        .toBuffer();
}

export async function barcoded(digits, format = "EAN13") {
    const { svg } = await writeBarcode(digits, { format, scale: 4 });
    return ground("white")
        .composite([
            {
                input: await sharp(Buffer.from(svg))
                    .resize(440, 120, { fit: "fill" })
                    .toBuffer(),
            },
        ])
        .png()
        .toBuffer();
}

export const turned = (picture, degrees) =>
    sharp(picture).rotate(degrees, { background: "white" }).toBuffer();
