// Further attempts on a photo whose text was not enough as taken.
import { isShopBarcode } from "../../catalogue/barcodes.js";
import { edit, pixelsOf, regionIn } from "../pixels.js";
import { hasWords, mainLines } from "./ocrText.js";
import { isBrandLabel, viewOf } from "./views.js";

// A name spans most of the width of a cover, which is taller than it is wide.
const WIDTH_PER_NAME = 1.45;
const HEIGHT_PER_WIDTH = 1.4;
// These are shares of the photo's shorter side.
const MIN_WIDTH = 0.55;
const MIN_HEIGHT = 0.85;
// People aim at the item, so text further than this to one side is on something else.
const MAX_OFFSET = 0.25;

// OCR knows ordinary type, so these undo the shapes that lettering takes.
const RESHAPINGS = [
    { stretch: 2, side: 1280 }, // Tall and thin
    { stretch: 1, side: 304 }, // Large and ornate
    { stretch: 0.5, side: 640 }, // Wide
];

/**
 * Yields another View for as long as one could help. Each costs as much as the photo did, so only
 * text that names things gets any.
 */
export async function* retriesOf(tools, { views, appearance, scanned }) {
    const { ocr, imageModel } = tools;
    const { isCover } = appearance;
    // A page is read whole for its ISBN, which would only repeat a maker's barcode.
    const page = views.find(({ subject }) => subject === "page");
    if (page && scanned.every(isShopBarcode))
        yield viewOf({ ocr: { read: ocr.readPage } }, page.picture);

    // People photograph an item's front first.
    const front = isCover || !imageModel ? views[0] : views.find(isBrandLabel);
    if (!front) return;
    const close = await viewOf(isCover ? tools : { ocr }, await closeUp(front));
    yield close;
    const turned = await viewOf({ ocr }, await quarterTurned(front));
    yield turned;

    // Text that reads the same twice was read right, and is just not in the store.
    if (mainTextOf(close) === mainTextOf(turned)) return;
    const clearest =
        mainTextOf(turned).length > mainTextOf(close).length
            ? await closeUp(turned)
            : close.picture;
    for (const shape of RESHAPINGS)
        yield viewOf({ ocr }, await reshaped(clearest, shape));
}

const mainTextOf = ({ lines }) =>
    mainLines(lines)
        .map(line => line.letters)
        .sort()
        .join("");

/**
 * The item turned upright and cut out of its surroundings, going by its most prominent line
 * of text. A name says where an item's sides are but not its top, so that comes from the framing.
 */
async function closeUp({ picture, lines }) {
    const side = Math.min(picture.width, picture.height);
    const [name = { across: 0, length: 0, degrees: 0 }] = lines
        .filter(
            line => hasWords(line) && Math.abs(line.across) < MAX_OFFSET * side,
        )
        .sort((a, b) => prominenceOf(b) - prominenceOf(a));

    const upright = await pixelsOf(
        edit(picture).rotate(-name.degrees, { background: "white" }),
    );
    const width = Math.max(name.length * WIDTH_PER_NAME, side * MIN_WIDTH);
    const region = regionIn(upright, {
        x: upright.width / 2 + name.across,
        width,
        height: Math.max(width * HEIGHT_PER_WIDTH, side * MIN_HEIGHT),
    });
    return pixelsOf(edit(upright).extract(region));
}

/** The whole picture on its side, since the text detector misses some text that runs up or down. */
function quarterTurned({ picture, lines }) {
    const runsUp = lines.some(line => line.weight === 1 && line.degrees > 180);
    return pixelsOf(edit(picture).rotate(runsUp ? 90 : -90));
}

/** A picture made `stretch` times as wide, then scaled so that its longer side is `side`. */
function reshaped(picture, { stretch, side }) {
    const scale = side / Math.max(picture.width * stretch, picture.height);
    return pixelsOf(
        edit(picture).resize({
            width: Math.ceil(picture.width * stretch * scale),
            height: Math.ceil(picture.height * scale),
            fit: "fill",
        }),
    );
}

// Length counts only up to a long word's, or a sentence on a page behind the item would win.
const prominenceOf = line => line.weight * Math.min(line.letters.length, 10);
