import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { BLANK_PICTURE } from "../pixels.js";
import { startThread } from "./thread.js";

/** Loads the text reader from OCR_MODEL_DIR, or throws. */
export async function loadTextModel({ OCR_MODEL_DIR: folder }) {
    const names = await readdir(folder, { recursive: true });
    function find(pattern, what) {
        const name = names.find(each => pattern.test(each));
        if (!name)
            throw new Error(`OCR_MODEL_DIR (${folder}) holds no ${what}.`);
        return join(folder, name);
    }

    const thread = startThread(import.meta.resolve("./textThread.js"), {
        detector: find(/det.*\.onnx$/, "text detector (*det*.onnx)"),
        reader: find(/rec.*\.onnx$/, "text reader (*rec*.onnx)"),
        dictionary: find(
            /(keys|dict).*\.txt$/,
            "character list (*keys*.txt or *dict*.txt)",
        ),
    });
    const read = picture => thread.call("readText", picture);
    // Broken weights should stop the worker now, not fail the first scan.
    await read(BLANK_PICTURE);
    return { read, close: thread.close };
}
