// Further attempts on a photo whose text was not enough as taken.
import { isShopBarcode } from "../../catalogue/barcodes.js";
import { edit, pixelsOf, regionIn } from "../pixels.js";
import { hasWords } from "./ocrText.js";
import { isBrandLabel, viewOf } from "./views.js";

// A name spans most of the width of a cover, which is taller than it is wide.
const WIDTH_PER_NAME = 1.45;
const HEIGHT_PER_WIDTH = 1.4;
// These are shares of the photo's shorter side.
const MIN_WIDTH = 0.55;
const MIN_HEIGHT = 0.85;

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
    const turned = await viewOf({ ocr }, await quarterTurned(front.picture));
    yield turned;

    // A name that reads the same twice was read right, and is just not in the store.
    if (nameOf(close)?.letters === nameOf(turned)?.letters) return;
    yield viewOf({ ocr }, await widened(close.picture));
}

/** The line that is likeliest to be the item's name. */
function nameOf({ lines }) {
    // Length counts only up to a long word's, or a sentence on a page behind the item would win.
    const prominenceOf = line =>
        line.weight * Math.min(line.letters.length, 10);
    return lines
        .filter(hasWords)
        .sort((a, b) => prominenceOf(b) - prominenceOf(a))[0];
}

/**
 * The item turned upright and cut out of its surroundings. Its name says where its sides are
 * but not its top, so that comes from the framing.
 */
async function closeUp(view) {
    const { picture } = view;
    const side = Math.min(picture.width, picture.height);
    const { length = 0, degrees = 0, across = 0 } = nameOf(view) ?? {};

    const upright = await pixelsOf(
        edit(picture).rotate(-degrees, { background: "white" }),
    );
    const width = Math.max(length * WIDTH_PER_NAME, side * MIN_WIDTH);
    const region = regionIn(upright, {
        x: upright.width / 2 + across,
        width,
        height: Math.max(width * HEIGHT_PER_WIDTH, side * MIN_HEIGHT),
    });
    return pixelsOf(edit(upright).extract(region));
}

/** The whole picture on its side, since the text detector misses some text that runs up or down. */
const quarterTurned = picture => pixelsOf(edit(picture).rotate(-90));

/** OCR knows ordinary type, which tall and thin lettering becomes at twice the width. */
function widened(picture) {
    const { width, height } = picture;
    return pixelsOf(edit(picture).resize(2 * width, height, { fit: "fill" }));
}
