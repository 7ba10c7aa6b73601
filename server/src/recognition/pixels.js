import sharp from "sharp";

// Small print and barcodes stay legible at this size, and every later step pays for each pixel.
const MAX_SIDE = 1280;
// Above any phone camera's usual output. A larger picture would take gigabytes to decode.
const MAX_INPUT_PIXELS = 64_000_000;

/** Decodes a picture once for every reader: upright RGB, as `{data, width, height}`. */
export function decodePicture(bytes) {
    return pixelsOf(
        sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
            .autoOrient()
            .resize(MAX_SIDE, MAX_SIDE, {
                fit: "inside",
                withoutEnlargement: true,
            })
            .flatten({ background: "white" })
            .toColourspace("srgb"),
    );
}

/** Starts a sharp pipeline on decoded pixels. */
export function edit({ data, width, height }) {
    return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Runs a sharp pipeline. */
export async function pixelsOf(pipeline) {
    const { data, info } = await pipeline
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
}

/** A region for sharp to extract, centred on `x` and `y` as nearly as fits inside the picture. */
export function regionIn(
    picture,
    { x = picture.width / 2, y = picture.height / 2, ...wanted },
) {
    const [left, width] = span(picture.width, wanted.width, x);
    const [top, height] = span(picture.height, wanted.height, y);
    return { left, top, width, height };
}

function span(whole, wanted, centre) {
    const size = Math.min(whole, Math.ceil(wanted));
    const start = Math.round(centre - size / 2);
    return [Math.max(0, Math.min(whole - size, start)), size];
}
