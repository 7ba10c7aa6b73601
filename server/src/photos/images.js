import sharp from "sharp";
import { Refusal } from "../core/refusal.js";

const MAX_MEGAPIXELS = 25;
// Not HEIC: sharp's prebuilt binary reads its header but cannot decode it.
const FORMATS = ["jpeg", "png", "webp"];

// The longest side in pixels: enough for a phone's full width, and for a list row.
const KEPT_SIDE = 1600;
const THUMBNAIL_SIDE = 320;

/**
 * Refuses anything but a whole photo within the limits, and gives its thumbnail.
 * Making the thumbnail is the cheapest proof that the file decodes to its end.
 */
export async function checkedThumbnail(upload) {
    if (upload.length === 0) refuseAsNotAPhoto();
    const { format, width, height } = await sharp(upload, {
        limitInputPixels: false,
    })
        .metadata()
        .catch(refuseAsNotAPhoto);
    if (!FORMATS.includes(format)) refuseAsNotAPhoto();
    if (width * height > MAX_MEGAPIXELS * 1_000_000) {
        throw new Refusal(
            413,
            "too_large",
            `A photo can have up to ${MAX_MEGAPIXELS} megapixels.`,
        );
    }
    return uprightJpeg(upload, THUMBNAIL_SIDE).catch(refuseAsNotAPhoto);
}

/** The photo as we keep and serve it: upright, and without the metadata that tells where it was taken. */
export function cleanImage(upload) {
    return uprightJpeg(upload, KEPT_SIDE);
}

function uprightJpeg(upload, side) {
    return sharp(upload)
        .autoOrient()
        .resize(side, side, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg()
        .toBuffer();
}

function refuseAsNotAPhoto() {
    throw new Refusal(
        415,
        "not_a_photo",
        "That file isn't a photo we can read. Use a JPEG, PNG or WebP.",
    );
}
