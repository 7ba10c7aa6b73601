import assert from "node:assert/strict";
import { test } from "node:test";
import { omit } from "@tagworth/rules/lists";
import { linked } from "../../src/assistant/reading/links.js";
import { partsReader } from "../../src/assistant/reading/parts.js";
import { withSearches } from "../../src/assistant/reading/search.js";
import { SENSES } from "../../src/assistant/vocabulary/senses.js";
import { summaryWith } from "./shop.js";

const read = partsReader(withSearches(summaryWith({})));

function tagsOf(question, senses) {
    return linked(read(question).parts, senses)
        .map(({ tag }) => tag)
        .join(" ");
}

test("every sense changes how its own question is read", () => {
    const idle = Object.keys(SENSES).filter(
        question =>
            tagsOf(question, SENSES) ===
            tagsOf(question, omit(SENSES, [question])),
    );
    assert.deepEqual(idle, []);
});
