// PaddleOCR, on a thread of its own. Its detector and reader are used apart, because its
// pipeline reads every line it finds and pads each to the length of the longest.
import { readFile } from "node:fs/promises";
import * as ort from "onnxruntime-node";
import {
    DetectionService,
    normalizeInputToRgb,
    RecognitionService,
} from "paddleocr";
import { workerData as files } from "piscina";
import { edit, pixelsOf } from "../pixels.js";
import { sessionOptions } from "./threads.js";

// At 480 pixels the detector misses a quarter of the words on book covers.
const DETECTION_SIDE = 640;
// The print on a picture this small is found only once it is enlarged.
const THUMBNAIL_SIDE = 300;
const DETECTION_OPTIONS = {
    channelOrder: "bgr",
    // The defaults suit scanned pages and drop the ends of lines under glare.
    textPixelThreshold: 0.1,
    boxScoreThreshold: 0.25,
    unclipRatio: 1.8,
};
// Reading takes time in proportion to a line's length in line heights. This much, spent on the
// largest print first, covers a name and its maker and skips the small print.
const READING_BUDGET = 60;
// A line read upside down seldom scores this high.
const CLEAR_CONFIDENCE = 0.85;
const MIN_CONFIDENCE = 0.6;
// These models' steps are too small to share out among more.
const MAX_CORES = 2;

const openModel = file =>
    ort.InferenceSession.create(file, {
        ...sessionOptions(MAX_CORES),
        // Each photo and line has a size of its own, and memory planned for one is kept for ever.
        enableMemPattern: false,
        enableCpuMemArena: false,
    });
const characters = (await readFile(files.dictionary, "utf8"))
    .trimEnd()
    .split(/\r?\n/);
const detector = new DetectionService(
    ort,
    await openModel(files.detector),
    DETECTION_OPTIONS,
);
const reader = new RecognitionService(ort, await openModel(files.reader), {
    channelOrder: "bgr",
    imageWidth: 48,
    charactersDictionary: [...characters, " "],
});

/**
 * The largest lines of print, each `{text, height, length, x, y, degrees}`: its size and centre
 * in pixels, and how far it is turned clockwise from upright.
 */
export async function readText(picture) {
    const image = normalizeInputToRgb(picture);
    const lines = [];
    let budget = READING_BUDGET;
    let flipped = false;

    for (const { corners, ...box } of await findLines(picture)) {
        const cost = box.length / box.height;
        if (cost > budget) continue;
        budget -= cost;

        const reading = await readEitherWay(
            image.cropRotated(corners),
            flipped,
        );
        if (reading.confidence < MIN_CONFIDENCE) continue;
        flipped = reading.flipped;
        lines.push({
            ...box,
            text: reading.text,
            degrees: box.degrees + (flipped ? 180 : 0),
        });
    }
    return lines;
}

async function findLines(picture) {
    const isThumbnail =
        Math.max(picture.width, picture.height) <= THUMBNAIL_SIDE;
    const small = await pixelsOf(
        edit(picture).resize(DETECTION_SIDE, DETECTION_SIDE, {
            fit: "inside",
            withoutEnlargement: !isThumbnail,
        }),
    );
    const scale = picture.width / small.width;
    const boxes = await detector.run(normalizeInputToRgb(small));
    return boxes
        .map(box =>
            measure(
                box.points.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
            ),
        )
        .sort((a, b) => b.height - a.height);
}

function measure(corners) {
    const [topLeft, topRight, bottomRight] = corners;
    const across = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
    const down = Math.hypot(
        bottomRight.x - topRight.x,
        bottomRight.y - topRight.y,
    );
    const tilt =
        (Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x) * 180) /
        Math.PI;
    // The library lays a box this tall on its side when it crops it.
    const isSideways = down >= 1.5 * across;
    return {
        corners,
        height: isSideways ? across : down,
        length: isSideways ? down : across,
        x: (topLeft.x + bottomRight.x) / 2,
        y: (topLeft.y + bottomRight.y) / 2,
        degrees: tilt + (isSideways ? 90 : 0),
    };
}

// PaddleOCR's orientation classifier turns many lines of capitals the wrong way, so the
// reader's own confidence decides. The way up of the line before is tried first.
async function readEitherWay(crop, flipped) {
    const first = await read(crop, flipped);
    if (first.confidence >= CLEAR_CONFIDENCE) return first;
    const second = await read(crop, !flipped);
    return second.confidence > first.confidence ? second : first;
}

async function read(crop, flipped) {
    const whole = { x: 0, y: 0, width: crop.width, height: crop.height };
    const [{ text, confidence }] = await reader.run(
        flipped ? crop.rotate180() : crop,
        [whole],
    );
    // Any blot reads as one character or another.
    return {
        text,
        flipped,
        confidence: text.trim().length > 1 ? confidence : 0,
    };
}
