import assert from "node:assert/strict";
import { test } from "node:test";
import { loadRecogniser } from "../../src/recognition/recogniser.js";
import { OCR_MODEL_DIR } from "./helpers.js";

const NO_MODELS = import.meta.dirname;

test("the recogniser refuses to load without the text reader's weights", async () => {
    await assert.rejects(
        loadRecogniser({ settings: { OCR_MODEL_DIR: NO_MODELS } }),
        /OCR_MODEL_DIR .* holds no text detector/,
    );
});

test("the recogniser refuses to load without the look model", async () => {
    await assert.rejects(
        loadRecogniser({ settings: { OCR_MODEL_DIR, LOOK_MODEL: NO_MODELS } }),
        /Can't load LOOK_MODEL/,
    );
});
