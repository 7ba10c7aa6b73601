import assert from "node:assert/strict";
import { test } from "node:test";
import {
    KIND_PHRASES,
    kindIn,
    rankSights,
} from "../../src/recognition/kinds.js";
import { axisOf, colourLook, vectorOf } from "./colourLook.js";

/** A picture with these likenesses to kinds. Pictures of one `item` are nearly the same. */
function pictureOf(item, likenesses) {
    const axes = Object.entries(likenesses).map(([kind, likeness]) => [
        axisOf(kind),
        likeness,
    ]);
    return {
        vector: vectorOf({
            ...Object.fromEntries(axes),
            [KIND_PHRASES.length + item]: 0.99,
        }),
    };
}

function kindOf({ vector, print = [] }, ...lookAlikes) {
    const sights = rankSights(colourLook, vector);
    return kindIn(colourLook, [{ vector, sights, print, lookAlikes }])?.name;
}

test("a close call goes to the more common kind", () => {
    assert.equal(kindOf(pictureOf(0, { pitcher: 0.085, mug: 0.08 })), "mug");
});

test("a rare kind is named when it is plain to see", () => {
    assert.equal(kindOf(pictureOf(0, { pitcher: 0.11, mug: 0.08 })), "pitcher");
});

test("a kind that is printed on the item wins a close call", () => {
    const box = pictureOf(0, { "fountain pen": 0.06, lighter: 0.04 });
    assert.equal(
        kindOf({ ...box, print: [{ text: "POCKET LIGHTER" }] }),
        "lighter",
    );
});

test("a slogan doesn't change what a thing plainly is", () => {
    const hoodie = pictureOf(0, { hoodie: 0.1, skateboard: 0.02 });
    assert.equal(
        kindOf({ ...hoodie, print: [{ text: "SKATEBOARD" }] }),
        "hoodie",
    );
});

test("a sale's picture of the same item settles what the photo shows", () => {
    const lid = pictureOf(0, { "cookie jar": 0.06, teapot: 0.05 });
    assert.equal(kindOf(lid, pictureOf(0, { teapot: 0.12 })), "teapot");
});

test("a picture of something else has no say", () => {
    const lid = pictureOf(0, { "cookie jar": 0.06, teapot: 0.05 });
    assert.equal(kindOf(lid, pictureOf(1, { teapot: 0.12 })), "cookie jar");
});

test("a wall stays a wall, whatever picture looks like it", () => {
    const wall = pictureOf(0, { "blank wall": 0.05 });
    assert.equal(kindOf(wall, pictureOf(0, { mirror: 0.12 })), undefined);
});
