import { readdir } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { startThreads } from "./threads.js";

// Each reads a photo on two cores.
const THREADS = availableParallelism() < 4 ? 1 : 2;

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
        warmUp: "readText",
    });
    return { read: picture => call("readText", picture), close };
}
