import assert from "node:assert/strict";
import { test } from "node:test";
import { loadOcr } from "../../src/recognition/models/ocr.js";
import { scratchFolder } from "./hub.js";

test("a folder without the OCR files is refused, and the missing one is named", async t => {
    await assert.rejects(
        loadOcr({ OCR_MODEL_DIR: await scratchFolder(t) }),
        /OCR_MODEL_DIR .* holds no text detector/,
    );
});
