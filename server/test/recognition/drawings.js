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

/** A PNG of one or several barcodes, one under another. */
export async function barcoded(codes, format = "EAN13") {
    const symbols = [codes].flat().map(async (digits, place) => {
        const { svg } = await writeBarcode(digits, { format, scale: 4 });
        const width = digits.includes("+") ? 660 : 440;
        const input = await sharp(Buffer.from(svg))
            .resize(width, 120, { fit: "fill" })
            .toBuffer();
        return { input, left: (720 - width) / 2, top: 420 + 240 * place };
    });
    return ground("white")
        .composite(await Promise.all(symbols))
        .png()
        .toBuffer();
}

/** A PNG of lines of small type under a few long, larger ones. */
export function page(smallPrint, colour) {
    const blurb = "The tide came in over the looms again and nobody\n".repeat(
        6,
    );
    return printed(
        `<span size="24pt">${blurb}</span><span size="17pt">${smallPrint}</span>`,
        colour,
    );
}

export const turned = (picture, degrees) =>
    sharp(picture).rotate(degrees, { background: "white" }).toBuffer();
