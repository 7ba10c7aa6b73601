import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { startThreads } from "./threads.js";

// A photo's lines are shared out among them.
const THREADS = 2;
// Reading takes time in proportion to a line's length in line heights. This much, spent on the
// largest print first, covers a name and its maker and skips the small print.
const READING_BUDGET = 60;

const largestFirst = (a, b) => b.height - a.height;

/** Loads the text reader from OCR_MODEL_DIR, or throws. */
export async function loadTextModel({ OCR_MODEL_DIR: folder }) {
    const names = await readdir(folder, { recursive: true });
    function find(pattern, what) {
        const name = names.find(each => pattern.test(each));
        if (!name)
            throw new Error(`OCR_MODEL_DIR (${folder}) holds no ${what}.`);
        return join(folder, name);
    }

    const files = {
        detector: find(/det.*\.onnx$/, "text detector (*det*.onnx)"),
        reader: find(/rec.*\.onnx$/, "text reader (*rec*.onnx)"),
        dictionary: find(
            /(keys|dict).*\.txt$/,
            "character list (*keys*.txt or *dict*.txt)",
        ),
    };
    const { call, close } = await startThreads({
        moduleUrl: import.meta.resolve("./textThread.js"),
        count: THREADS,
        workerData: files,
        warmUp: "findLines",
    });
    return { read: picture => readText(call, picture), close };
}

/**
 * The largest lines of print, each `{text, height, length, x, y, degrees}`: its size and centre
 * in pixels, and how far it is turned clockwise from upright.
 */
async function readText(call, picture) {
    const shares = shareOut(await call("findLines", picture));
    const lines = await Promise.all(
        shares.map(boxes => call("readLines", { picture, boxes })),
    );
    return lines.flat().sort(largestFirst);
}

/** The boxes that fit the budget, in a list for each thread that has any to read. */
function shareOut(boxes) {
    const shares = Array.from({ length: THREADS }, () => ({
        cost: 0,
        boxes: [],
    }));
    let budget = READING_BUDGET;
    for (const box of boxes.toSorted(largestFirst)) {
        const cost = box.length / box.height;
        if (cost > budget) continue;
        budget -= cost;

        const [lightest] = shares.toSorted((a, b) => a.cost - b.cost);
        lightest.cost += cost;
        lightest.boxes.push(box);
    }
    return shares.filter(share => share.cost > 0).map(share => share.boxes);
}
