import { binText } from "@tagworth/rules/bins";
import { STOCK } from "../selecting/kinds.js";
import { eachOf } from "../selecting/select.js";
import { say } from "../wording/figures.js";
import { answerStory, answerWithItems } from "../wording/items.js";
import { sentences } from "../wording/text.js";

const BIN = {
    forms: "",
    kind: STOCK,
    unit: "text",
    of: ({ rows: [{ bin }] }) => (bin ? binText(bin) : "No bin"),
};

export const whereabouts = {
    forms: "where|bin bin? &named|categoryName|held !buy|list",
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
    forms: "&named howMuch|price|day|platform|source? buy|sell|list|listed? price?",
    allows: "named which when where",
    answer: answerStory,
};
