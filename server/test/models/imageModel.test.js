import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { meanOf, similarity } from "../../src/recognition/embeddings.js";
import { loadImageModel } from "../../src/recognition/models/imageModel.js";
import { convertedFiles } from "../../src/recognition/models/imageModelFiles.js";
import { recordingLog, scratchFolder, startHub } from "./hub.js";
import { TINY_FILES, TINY_SIGLIP } from "./tinySiglip.js";

const STRIPES = {
    data: Uint8Array.from({ length: 224 * 224 * 3 }, (_, at) => at % 251),
    width: 224,
    height: 224,
};
// What SiglipModel in Hugging Face's transformers gives with the tiny model's weights.
const PUBLISHERS = {
    stripes: [
        0.055, 0.26, -0.114, -0.137, -0.029, -0.127, 0.048, 0.154, -0.229, 0.11,
        0.083, -0.001, -0.179, 0.502, -0.06, 0.062, 0.009, 0.22, -0.028, -0.326,
        -0.367, 0.414, -0.096, 0.147,
    ],
    redDress: [
        -0.011, 0.142, -0.109, 0.033, 0.106, -0.385, -0.207, 0.075, -0.195,
        0.017, -0.014, 0.146, 0.333, -0.116, -0.312, -0.502, 0.071, -0.08,
        -0.027, -0.137, 0.01, 0.254, -0.349, -0.083,
    ],
};

function assertClose(embedding, expected) {
    const cosine = similarity(embedding, expected);
    assert.ok(cosine > 0.999, `Their similarity is ${cosine}.`);
}

async function load(t, given = {}) {
    const log = recordingLog();
    const settings = {
        IMAGE_MODEL_SOURCE: (await startHub(t, TINY_FILES)).url,
        MODEL_CACHE_DIR: await scratchFolder(t),
        ...given,
    };
    const model = await loadImageModel({ settings, log }, TINY_SIGLIP);
    t.after(model.close);
    return { ...model, settings, log };
}

async function folderWith(t, files) {
    const folder = await scratchFolder(t);
    for (const [name, bytes] of Object.entries(files))
        await writeFile(join(folder, name), bytes);
    return folder;
}

test("a picture's embedding is the one that the publisher's implementation gives", async t => {
    const model = await load(t);
    assertClose(await model.embedImage(STRIPES), PUBLISHERS.stripes);
});

test("a text's embedding is the one that the publisher's implementation gives", async t => {
    const model = await load(t);
    assertClose(await model.embedText("red dress"), PUBLISHERS.redDress);
});

test("a text is cut after 63 tokens", async t => {
    const { embedText } = await load(t);
    const longest = Array(63).fill("red").join(" ");
    assert.deepEqual(
        await embedText(`${longest} blue vase`),
        await embedText(longest),
    );
});

test("a label's embedding is the mean of its phrases'", async t => {
    const { embedLabels, embedText } = await load(t);
    const phrases = ["red vase", "blue vase"];
    assert.deepEqual(await embedLabels([phrases]), [
        meanOf(await Promise.all(phrases.map(embedText))),
    ]);
});

test("a later start embeds only the labels that are new", async t => {
    const first = await load(t);
    await first.embedLabels([["dress"]]);
    const later = await load(t, first.settings);
    await later.embedLabels([["dress"], ["red vase"], ["blue vase"]]);
    assert.match(later.log.lines[0], /Embedding 2 labels/);
});

test("a later start needs no hub", async t => {
    const { settings } = await load(t);
    const emptyHub = await startHub(t, {});
    await load(t, { ...settings, IMAGE_MODEL_SOURCE: emptyHub.url });
    assert.equal(emptyHub.respond.mock.callCount(), 0);
});

test("the publisher's files can come from a folder", async t => {
    const model = await load(t, {
        IMAGE_MODEL_SOURCE: await folderWith(t, TINY_FILES),
    });
    assertClose(await model.embedText("red dress"), PUBLISHERS.redDress);
});

test("a damaged network in the cache fails the load, and is named", async t => {
    const { settings } = await load(t);
    await writeFile(convertedFiles(settings, TINY_SIGLIP).vision, "damaged");
    await assert.rejects(load(t, settings), /vision\.onnx/);
});

test("a folder with other weights is refused", async t => {
    const files = { ...TINY_FILES, "model.safetensors": "other weights" };
    await assert.rejects(
        load(t, { IMAGE_MODEL_SOURCE: await folderWith(t, files) }),
        /model.safetensors is not tiny-siglip's file/,
    );
});
