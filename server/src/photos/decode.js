// Every picture file is decoded here, because its size says little of its cost: a progressive JPEG
// or an interlaced PNG of 1 MB can take 200 MB of memory.
import sharp from "sharp";
import { Refusal } from "../core/refusal.js";
import { takingTurns } from "../core/takingTurns.js";

// Resizing holds many whole rows, so one strip a million pixels wide would take over a gigabyte.
const MAX_SIDE = 16_384;
// A picture up to this size takes little memory in any format. The app sends none larger.
const SMALL_SIDE = 2048;

// The cache would keep decoded pictures, which are never asked for again.
sharp.cache(false);

const inOwnersTurn = takingTurns();
const inTurn = takingTurns();

/** Only a baseline JPEG is shrunk as it is read, and so is never in memory at its full size. */
export const isBaselineJpeg = ({ format, isProgressive }) =>
    format === "jpeg" && !isProgressive;

/**
 * Gives what `render` makes of a sharp pipeline on the upright picture. `check(header)` can refuse
 * the file first. Costly pictures are decoded one at a time, and their `owner`s take turns.
 */
export async function decode(bytes, { owner, check }, render) {
    const header = await sharp(bytes, { limitInputPixels: false }).metadata();
    check(header);
    const side = Math.max(header.width, header.height);
    if (side > MAX_SIDE) {
        throw new Refusal(
            413,
            "too_large",
            `A photo can be up to ${MAX_SIDE.toLocaleString("en-US")} pixels a side.`,
        );
    }

    const run = () => render(sharp(bytes).autoOrient());
    if (side <= SMALL_SIDE || isBaselineJpeg(header)) return run();
    return inOwnersTurn(owner, () => inTurn("costly pictures", run));
}

export function refuseOverMegapixels(limit, { width, height }) {
    if (width * height <= limit * 1_000_000) return;
    throw new Refusal(
        413,
        "too_large",
        `A photo can have up to ${limit} megapixels.`,
    );
}
