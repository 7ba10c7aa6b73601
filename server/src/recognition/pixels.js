import sharp from "sharp";

// Small print and barcodes stay legible at this size, and every later step pays for each pixel.
const MAX_SIDE = 1280;

/** Decodes a picture once for every reader: upright RGB, as `{data, width, height}`. */
export async function decodePicture(bytes) {
    const { data, info } = await sharp(bytes)
        .autoOrient()
        .resize(MAX_SIDE, MAX_SIDE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .toColourspace("srgb")
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
}

/** Starts a sharp pipeline on decoded pixels. */
export function edit({ data, width, height }) {
    return sharp(data, { raw: { width, height, channels: 3 } });
}
