import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import {
    AttributeProto_AttributeType as AttributeType,
    TensorProto_DataType as DataType,
} from "onnx-buf";
import pino from "pino";
import { loadLookModel } from "../../src/recognition/models/look.js";
import { decodePicture } from "../../src/recognition/pixels.js";
import { likeness, meanOf } from "../../src/recognition/vectors.js";
import { plain } from "./drawings.js";
import { networkOf, noise } from "./networks.js";

const LENGTH = 16;
const TO_FLOATS = {
    name: "to",
    type: AttributeType.INT,
    i: BigInt(DataType.FLOAT),
};

// A model in SigLIP's layout that sees one pixel and knows no words.
const FILES = {
    "config.json": JSON.stringify({ model_type: "siglip" }),
    "preprocessor_config.json": JSON.stringify({
        image_processor_type: "SiglipImageProcessor",
        size: { width: 1, height: 1 },
    }),
    "tokenizer_config.json": JSON.stringify({
        tokenizer_class: "SiglipTokenizer",
        pad_token: "?",
    }),
    "tokenizer.json": JSON.stringify({
        model: { type: "WordPiece", unk_token: "?", vocab: { "?": 1 } },
        added_tokens: [],
        normalizer: null,
        pre_tokenizer: null,
        post_processor: null,
        decoder: null,
    }),
    "onnx/vision_model.onnx": networkOf({
        input: "pixel_values",
        firstStep: { opType: "Flatten" },
        rows: 3,
        columns: LENGTH,
    }),
    "onnx/text_model.onnx": networkOf({
        input: "input_ids",
        inputType: DataType.INT64,
        firstStep: { opType: "Cast", attribute: [TO_FLOATS] },
        rows: 64,
        columns: LENGTH,
    }),
};

const folder = await mkdtemp(join(tmpdir(), "tagworth-"));
after(() => rm(folder, { recursive: true }));
await mkdir(join(folder, "onnx"));
for (const [name, content] of Object.entries(FILES))
    await writeFile(join(folder, name), content);

async function startAndEmbed(colour) {
    const look = await loadLookModel(
        { LOOK_MODEL: folder, MODEL_CACHE_DIR: join(folder, "cache") },
        pino({ level: "silent" }),
    );
    return look
        .embedPicture(await decodePicture(await plain(colour)))
        .finally(look.close);
}

test("the network is given red, green and blue from -1 to 1", async () => {
    const [red, green, blue] = [1, -1, -1].map((level, row) =>
        noise(3 * LENGTH)
            .slice(row * LENGTH, (row + 1) * LENGTH)
            .map(weight => weight * level),
    );
    assert.ok(
        likeness(await startAndEmbed("red"), meanOf([red, green, blue])) >
            0.999,
    );
});

test("a later start uses the 8-bit copy that the first one made", async () => {
    const first = await startAndEmbed("teal");
    await rm(join(folder, "onnx"), { recursive: true });
    assert.deepEqual(await startAndEmbed("teal"), first);
});
