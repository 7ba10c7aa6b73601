import assert from "node:assert/strict";
import { test } from "node:test";
import { appearanceOf } from "../../src/recognition/evidence/kind.js";
import {
    classifyImage,
    subjectOf,
} from "../../src/recognition/evidence/labels.js";
import { axisOf, colourModel, embeddingOf } from "./colourModel.js";

/** The kind in a photo that has these scores for labels, and these words printed on it. */
function kindOf(scores, words = []) {
    const axes = Object.entries(scores).map(([kind, score]) => [
        axisOf(kind),
        score,
    ]);
    const labelScores = classifyImage(
        colourModel,
        embeddingOf(Object.fromEntries(axes)),
    );
    const view = {
        labelScores,
        subject: subjectOf(labelScores),
        lines: [{ words }],
    };
    return appearanceOf([view]).kind?.name;
}

test("a close call goes to the more common kind", () => {
    assert.equal(kindOf({ pitcher: 0.085, mug: 0.08 }), "mug");
});

test("a rare kind is named when it is plain to see", () => {
    assert.equal(kindOf({ pitcher: 0.11, mug: 0.08 }), "pitcher");
});

test("a kind that is printed on the item wins a close call", () => {
    assert.equal(
        kindOf({ "fountain pen": 0.06, lighter: 0.04 }, ["lighter"]),
        "lighter",
    );
});

test("a slogan doesn't change what a thing plainly is", () => {
    assert.equal(
        kindOf({ hoodie: 0.1, skateboard: 0.02 }, ["skateboard"]),
        "hoodie",
    );
});

test("the cloth around a label gives no kind", () => {
    assert.equal(kindOf({ blouse: 0.1, "waistband label": 0.09 }), undefined);
});

test("a blur gives no kind", () => {
    assert.equal(
        kindOf({ mug: 0.08, "blurry out of focus scene": 0.07 }),
        undefined,
    );
});
