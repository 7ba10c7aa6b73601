import sharp from "sharp";
import {
    decode,
    isBaselineJpeg,
    refuseOverMegapixels,
} from "../photos/decode.js";
import { MAX_MEGAPIXELS } from "../photos/images.js";

// Small print and barcodes stay legible at this size, and every later step pays for each pixel.
const MAX_SIDE = 1280;
// Sales' pictures come in more formats than uploads do. sharp calls AVIF "heif".
const FORMATS = ["jpeg", "png", "webp", "gif", "heif"];
// Above any phone camera's usual output.
const MAX_BASELINE_JPEG_MEGAPIXELS = 64;

/** @typedef {{data: Uint8Array, width: number, height: number}} Picture Upright RGB pixels. */

/** For warming a model up. */
export const BLANK_PICTURE = { data: new Uint8Array(3), width: 1, height: 1 };

/** Decodes a scan's photo once for every reader. */
export function decodePicture(bytes) {
    return decodeResized(bytes, MAX_SIDE, {
        fit: "inside",
        withoutEnlargement: true,
    });
}

/** Decodes a picture and squeezes it into a square. A large JPEG is never decoded at full size. */
export function decodeSquare(bytes, side) {
    return decodeResized(bytes, side, { fit: "fill" });
}

function decodeResized(bytes, side, resizeOptions) {
    return decode(bytes, { owner: "recognition", check: checkPicture }, image =>
        pixelsOf(
            image
                .resize(side, side, resizeOptions)
                .flatten({ background: "white" })
                .toColourspace("srgb"),
        ),
    );
}

function checkPicture(header) {
    if (!FORMATS.includes(header.format))
        throw new Error("It is not a JPEG, PNG, WebP, GIF or AVIF.");
    refuseOverMegapixels(
        isBaselineJpeg(header) ? MAX_BASELINE_JPEG_MEGAPIXELS : MAX_MEGAPIXELS,
        header,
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
