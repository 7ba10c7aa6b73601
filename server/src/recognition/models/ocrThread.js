// PaddleOCR, on a thread of its own. Its detector and reader are used apart, because its
// pipeline reads every line it finds and pads each to the length of the longest.
import { readFile } from "node:fs/promises";
import * as ort from "onnxruntime-node";
import { DetectionService, Image, RecognitionService } from "paddleocr";
import { workerData as files } from "piscina";
import { edit, pixelsOf } from "../pixels.js";
import { levelled } from "./levelled.js";
import { sessionOptions } from "./threads.js";

// At 480 pixels the detector misses a quarter of the words on book covers.
const DETECTION_SIDE = 640;
// The text on a picture this small is found only once it is enlarged.
const THUMBNAIL_SIDE = 300;
// The detector takes sides that are multiples of this.
const SIDE_STEP = 32;
const DETECTION_OPTIONS = {
    channelOrder: "bgr",
    // The defaults suit scanned pages and drop the ends of lines under glare.
    textPixelThreshold: 0.1,
    boxScoreThreshold: 0.25,
    unclipRatio: 1.8,
};
// The reader takes lines of this height.
const LINE_HEIGHT = 48;
// A line this many times as long as it is tall is ordinary type, which can be narrowed.
const LONG_LINE = 4;
// A line read upside down seldom scores this high.
const CLEAR_CONFIDENCE = 0.85;
const MIN_CONFIDENCE = 0.6;
// Lines within this many degrees of each other are the same way up.
const PARALLEL_DEGREES = 20;
// These models' steps are too small to share out among more.
const CORES = { detector: 2, reader: 1 };

/** The library would resize even an image of the right size, in half the time that the detector takes. */
class ReadyImage extends Image {
    constructor({ data, width, height }) {
        super(width, height, 3, data);
    }

    resize(size) {
        const fits = size.width === this.width && size.height === this.height;
        return fits ? this : super.resize(size);
    }
}

const openModel = name =>
    ort.InferenceSession.create(files[name], {
        ...sessionOptions(CORES[name]),
        // Each photo and line has a size of its own, and memory planned for one is kept for ever.
        enableMemPattern: false,
    });
const characters = (await readFile(files.dictionary, "utf8"))
    .trimEnd()
    .split(/\r?\n/);
const detector = new DetectionService(
    ort,
    await openModel("detector"),
    DETECTION_OPTIONS,
);
const reader = new RecognitionService(ort, await openModel("reader"), {
    channelOrder: "bgr",
    imageWidth: LINE_HEIGHT,
    charactersDictionary: [...characters, " "],
});

/**
 * A box for each line of text, as `{height, length, x, y, degrees}`: its size and centre in
 * pixels, and how far it is turned clockwise. It may be upside down.
 */
export async function findLines(picture) {
    const side = Math.max(picture.width, picture.height);
    const isFine = side > THUMBNAIL_SIDE && side < DETECTION_SIDE;
    const scale = isFine ? 1 : DETECTION_SIDE / side;
    const [width, height] = [picture.width, picture.height].map(
        length =>
            Math.max(1, Math.round((length * scale) / SIDE_STEP)) * SIDE_STEP,
    );

    const small = await pixelsOf(
        edit(picture).resize(width, height, { fit: "fill" }),
    );
    const inPicture = ({ x, y }) => ({
        x: (x * picture.width) / width,
        y: (y * picture.height) / height,
    });
    const boxes = await detector.run(new ReadyImage(small));
    return boxes.map(box => measure(box.points.map(inPicture)));
}

function measure([topLeft, topRight, bottomRight]) {
    const across = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
    const down = Math.hypot(
        bottomRight.x - topRight.x,
        bottomRight.y - topRight.y,
    );
    const tilt =
        (Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x) * 180) /
        Math.PI;
    const isSideways = down >= 1.5 * across;
    return {
        height: isSideways ? across : down,
        length: isSideways ? down : across,
        x: (topLeft.x + bottomRight.x) / 2,
        y: (topLeft.y + bottomRight.y) / 2,
        degrees: tilt + (isSideways ? 90 : 0),
    };
}

/**
 * The boxes that can be read, each the right way up and with its `text`. PaddleOCR's orientation
 * classifier turns many lines of capitals the wrong way, so the reader's own confidence decides.
 */
export async function readLines({ picture, boxes, stretch }) {
    const lines = [];
    for (const box of boxes) {
        const ways = [box, { ...box, degrees: box.degrees + 180 }];
        const known = ways.find(way =>
            lines.some(line => showsWayUp(line) && areParallel(line, way)),
        );
        lines.push(await readBestOf(picture, known ? [known] : ways, stretch));
    }
    return lines.filter(line => line.confidence >= MIN_CONFIDENCE);
}

// A short word such as "NO" reads well either way up.
const showsWayUp = line =>
    line.confidence >= CLEAR_CONFIDENCE && line.text.length > 3;

function areParallel(first, second) {
    const apart = Math.abs(first.degrees - second.degrees);
    return Math.min(apart, 360 - apart) <= PARALLEL_DEGREES;
}

async function readBestOf(picture, [way, otherWay], stretch) {
    const first = await read(picture, way, stretch);
    if (!otherWay || first.confidence >= CLEAR_CONFIDENCE) return first;
    const second = await read(picture, otherWay, stretch);
    return second.confidence > first.confidence ? second : first;
}

async function read(picture, box, stretch) {
    const isLong = box.length >= LONG_LINE * box.height;
    const { pixels, region } = await levelled(picture, box, {
        height: LINE_HEIGHT,
        stretch: isLong ? stretch : 1,
    });
    const [{ text, confidence }] = await reader.run(new ReadyImage(pixels), [
        { ...region, x: region.left, y: region.top },
    ]);
    // Any blot reads as one character or another.
    return {
        ...box,
        text,
        confidence: text.trim().length > 1 ? confidence : 0,
    };
}
