import assert from "node:assert/strict";
import { test } from "node:test";
import { FILTERS } from "../../src/assistant/selecting/filters.js";
import { SHAPES } from "../../src/assistant/shapes/index.js";
import { PHRASES } from "../../src/assistant/vocabulary/phrases.js";
import { SENSES } from "../../src/assistant/vocabulary/senses.js";
import { is } from "../../src/assistant/patterns.js";

const FROM_READERS =
    "period moment earlier amount duration bounds dayBounds percentBounds edge";

const senses = Object.values(SENSES).map(sense => sense.split("=>"));
const tagsIn = texts =>
    texts
        .join(" ")
        .replace(/:[\w|]+/g, "")
        .match(/\w+/g);

test("every tag in a pattern is one that a question can have", () => {
    const possible = tagsIn([
        ...Object.keys({ ...PHRASES, ...FILTERS }),
        ...senses.map(([, tags]) => tags),
        FROM_READERS,
    ]);
    const patterns = SHAPES.flatMap(shape => [shape, ...(shape.measures ?? [])])
        .flatMap(({ forms, allows, kind }) => [
            forms,
            allows,
            kind?.allows,
            kind?.lacks,
        ])
        .concat(senses.map(([pattern]) => pattern));

    const misspelt = tagsIn(patterns).filter(
        name => !possible.some(tag => is({ tag }, name)),
    );
    assert.deepEqual(misspelt, []);
});
