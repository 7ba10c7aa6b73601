// Other pictures of an item, for when its photo is not enough as taken. Each is made from a view.
import { edit, pixelsOf, regionIn } from "./pixels.js";
import { isWording } from "./print.js";

// A name spans most of the width of a cover or a pack, which is taller than it is wide.
const WIDTH_PER_NAME = 1.45;
const HEIGHT_PER_WIDTH = 1.4;
// These are shares of the photo's shorter side.
const MIN_WIDTH = 0.55;
const MIN_HEIGHT = 0.85;
// People aim at the item, so print further than this to one side is on something else.
const MAX_OFFSET = 0.25;

/**
 * The item turned upright and cut out of its surroundings, going by its most prominent line
 * of print. A name says where an item's sides are but not its top, so that comes from the framing.
 */
export async function closeUp({ picture, print }) {
    const side = Math.min(picture.width, picture.height);
    const [name = { offset: 0, length: 0, degrees: 0 }] = print
        .map(line => ({ ...line, offset: offsetAlong(line, picture) }))
        .filter(
            line =>
                isWording(line) && Math.abs(line.offset) < MAX_OFFSET * side,
        )
        .sort((a, b) => prominenceOf(b) - prominenceOf(a));

    const upright = await pixelsOf(
        edit(picture).rotate(-name.degrees, { background: "white" }),
    );
    const width = Math.max(name.length * WIDTH_PER_NAME, side * MIN_WIDTH);
    const region = regionIn(upright, {
        x: upright.width / 2 + name.offset,
        width,
        height: Math.max(width * HEIGHT_PER_WIDTH, side * MIN_HEIGHT),
    });
    return pixelsOf(edit(upright).extract(region));
}

/** The whole picture on its side, since the text detector misses some print that runs up or down. */
export function quarterTurned({ picture, print }) {
    const runsUp = print.some(line => line.weight === 1 && line.degrees > 180);
    return pixelsOf(edit(picture).rotate(runsUp ? 90 : -90));
}

/** The text reader knows ordinary type, so these undo the shapes that a cover's lettering takes. */
export const RESHAPINGS = [
    view => reshaped(view, { stretch: 2, side: 1280 }), // Tall and thin
    view => reshaped(view, { stretch: 1, side: 304 }), // Large and ornate
    view => reshaped(view, { stretch: 0.5, side: 640 }), // Wide
];

/** A close-up made `stretch` times as wide, then scaled so that its longer side is `side`. */
async function reshaped(view, { stretch, side }) {
    const picture = await closeUp(view);
    const scale = side / Math.max(picture.width * stretch, picture.height);
    return pixelsOf(
        edit(picture).resize({
            width: Math.ceil(picture.width * stretch * scale),
            height: Math.ceil(picture.height * scale),
            fit: "fill",
        }),
    );
}

/** How far a line lies to the right of the picture's middle, once it is upright. */
function offsetAlong({ x, y, degrees }, { width, height }) {
    const radians = (degrees * Math.PI) / 180;
    return (
        (x - width / 2) * Math.cos(radians) +
        (y - height / 2) * Math.sin(radians)
    );
}

// Length counts only up to a long word's, or a sentence on a page behind the item would win.
const prominenceOf = line => line.weight * Math.min(line.letters.length, 10);
