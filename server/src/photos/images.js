import { Refusal } from "../core/refusal.js";
import { takingTurns } from "../core/takingTurns.js";
import { decode, refuseOverMegapixels } from "./decode.js";

export const MAX_MEGAPIXELS = 25;
// Not HEIC: sharp's prebuilt binary reads its header but cannot decode it.
const FORMATS = ["jpeg", "png", "webp"];

// The longest side in pixels: enough for a phone's full width, and for a list row.
const KEPT_SIDE = 1600;
const THUMBNAIL_SIDE = 320;

// More than a phone leaves stalled on a weak signal, and few enough to hold in memory.
export const REQUESTS_AT_ONCE = 8;

/** Runs the part of a request that holds whole photos in memory, given the account's id. */
export const inAccountsTurn = takingTurns(REQUESTS_AT_ONCE);

/**
 * Refuses anything but a whole photo within the limits, and gives its thumbnail.
 * Making the thumbnail is the cheapest proof that the file decodes to its end.
 */
export function checkedThumbnail(userId, upload) {
    return uprightJpeg(userId, upload, THUMBNAIL_SIDE).catch(refuseUnreadable);
}

/** Refuses what `checkedThumbnail` does, and gives the clean image. */
export function checkedCleanImage(userId, upload) {
    return cleanImage(userId, upload).catch(refuseUnreadable);
}

/** The photo as we keep and serve it: upright, and without the metadata that tells where it was taken. */
export function cleanImage(userId, upload) {
    return uprightJpeg(userId, upload, KEPT_SIDE);
}

function uprightJpeg(userId, upload, side) {
    return decode(upload, { owner: userId, check: checkUpload }, image =>
        image
            .resize(side, side, { fit: "inside", withoutEnlargement: true })
            .flatten({ background: "white" })
            .jpeg()
            .toBuffer(),
    );
}

function checkUpload(header) {
    if (!FORMATS.includes(header.format)) throw notAPhoto();
    refuseOverMegapixels(MAX_MEGAPIXELS, header);
}

function refuseUnreadable(error) {
    throw error instanceof Refusal ? error : notAPhoto();
}

function notAPhoto() {
    return new Refusal(
        415,
        "not_a_photo",
        "That file isn't a photo we can read. Use a JPEG, PNG or WebP.",
    );
}
