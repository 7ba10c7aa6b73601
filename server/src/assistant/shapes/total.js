import { averageOf, EVERY_MEASURE, usualProfit } from "../measures/index.js";
import { find, has } from "../patterns.js";
import { isWithinBounds } from "../selecting/filters.js";
import { countOf, eachOf } from "../selecting/select.js";
import { figureOf, figuresBeside, say } from "../wording/figures.js";
import { answerWithItems } from "../wording/items.js";
import { sentences } from "../wording/text.js";

/** The sentence that gives a measure, of one item by its title if `isOfOne`. */
export function sentenceOf(selection, isOfOne) {
    const { of, says, saysOfOne } = selection.measure;
    const ofAll =
        of(selection) === null ? "There is {phrase} for {rows}." : says;
    const ofOne =
        (ofAll === says && saysOfOne) || ofAll.replace("{rows}", "{title}");
    return say(isOfOne ? ofOne : ofAll, selection);
}

function answer(selection) {
    const { parts } = selection;
    const lead = figureOf(selection);
    const bounds = find(parts, "threshold")?.value;
    const namesItems = has(parts, "named") && lead.unit !== "count";
    const isOfOne = namesItems && countOf(selection) === 1;
    const text = sentences(
        bounds &&
            (isWithinBounds(lead.value, lead.unit, bounds) ? "Yes." : "No."),
        sentenceOf(selection, isOfOne) + say("{notes}", selection),
    );
    const beside = figuresBeside(selection);
    if (!namesItems) return { text, figures: [lead, ...beside] };

    const each = answerWithItems(text, eachOf(selection)).figures;
    return { text, figures: isOfOne ? [...each, ...beside] : [lead, ...each] };
}

export const total = {
    forms: "how? ... threshold? ..., ... how",
    measures: [...EVERY_MEASURE, averageOf(usualProfit("&average+average"))],
    examples: [
        "How much profit did I make?",
        "How many items did I sell?",
        "How much revenue did I make?",
        "What was my net profit?",
        "What's my ROI?",
        "What's my margin?",
        "What's my average sale price?",
        "How much did I pay in fees?",
        "How much did I pay for shipping?",
        "How much did I spend on stock?",
        "How many returns did I have?",
        "How long do things take to sell?",
        "How many items are listed?",
        "What's my inventory worth?",
    ],
    answer,
};
