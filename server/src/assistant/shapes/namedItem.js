import { binText } from "@tagworth/rules/bins";
import { STOCK } from "../selecting/kinds.js";
import { eachOf } from "../selecting/select.js";
import { say } from "../wording/figures.js";
import { answerStory, answerWithItems } from "../wording/items.js";
import { sentences } from "../wording/text.js";

const BIN = {
    kind: STOCK,
    unit: "text",
    of: ({ rows: [{ bin }] }) => (bin ? binText(bin) : "No bin"),
};

export const whereabouts = {
    needs: "where|bin named|categoryName|held !buy|list !any:beforeFrom",
    allows: "what",
    measures: [BIN],
    answer(selection) {
        const [{ title, bin, sku }, ...others] = selection.rows;
        const place = bin
            ? `is in ${binText(bin)}.`
            : "has no bin yet. Open it to give it one.";
        const text =
            others.length > 0
                ? say("You have {rows}. Here is where they are.", selection)
                : sentences(title, place, sku && `Its SKU is ${sku}.`);
        return answerWithItems(text, eachOf(selection));
    },
};

export const itemStory = {
    needs: "named",
    allows: "what which when where show howMuch price item day buy sell list listed platform source",
    answer: answerStory,
};
