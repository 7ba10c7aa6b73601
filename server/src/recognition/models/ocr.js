import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { BLANK_PICTURE } from "../pixels.js";
import { openThreads } from "./threads.js";

// A photo's lines are shared out among them.
const THREADS = 2;
// Reading takes time in proportion to a line's length in line heights. This `budget`, spent on the
// largest text first, covers a name and its maker and skips the small print. Long lines are
// narrowed by `stretch`, to read them sooner.
const QUICK = { budget: 60, stretch: 0.7 };
// About a book's copyright page. Narrowing would run an ISBN's repeated digits together.
const WHOLE_PAGE = { budget: 600, stretch: 1 };

const largestFirst = (a, b) => b.height - a.height;

/** Loads the OCR models from OCR_MODEL_DIR, or throws. */
export async function loadOcr({ OCR_MODEL_DIR: folder }) {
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
    const { call, close } = openThreads(import.meta.resolve("./ocrThread.js"), {
        count: THREADS,
        workerData: files,
    });
    // Every thread runs once, so that a damaged file fails here and not in a scan.
    await Promise.all(
        Array.from({ length: THREADS }, () => call("findLines", BLANK_PICTURE)),
    );
    return {
        read: picture => readText(call, picture, QUICK),
        readPage: picture => readText(call, picture, WHOLE_PAGE),
        close,
    };
}

/**
 * The largest lines of text, each `{text, height, length, x, y, degrees}`: its size and centre
 * in pixels, and how far it is turned clockwise from upright.
 */
async function readText(call, picture, { budget, stretch }) {
    const shares = shareOut(await call("findLines", picture), budget);
    const lines = await Promise.all(
        shares.map(boxes => call("readLines", { picture, boxes, stretch })),
    );
    return lines.flat().sort(largestFirst);
}

/** The boxes that fit the budget, in a list for each thread that has any to read. */
function shareOut(boxes, wholeBudget) {
    const shares = Array.from({ length: THREADS }, () => ({
        cost: 0,
        boxes: [],
    }));
    let budget = wholeBudget;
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
