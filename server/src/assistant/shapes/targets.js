import { MEASURES } from "../measures/index.js";
import { has } from "../patterns.js";
import { figureOf, say } from "../wording/figures.js";
import { figure } from "../wording/text.js";

function answer(sales) {
    const { parts, summary } = sales;
    const { roiTargetPct, minProfit } = summary;
    const target = figure("ROI target", roiTargetPct, "percent", summary);
    const least = figure("Minimum profit", minProfit, "money", summary);
    const roi = figureOf(sales);
    if (has(parts, "minProfit") || roi.value === null) {
        const text = `Your minimum profit is ${least.text} a flip, and your ROI target is ${target.text}.`;
        return { text, figures: [least, target] };
    }
    const standing = roi.value >= target.value ? "meeting" : "under";
    const text = `You're ${standing} your ROI target of ${target.text}, with {value} on {rows}.{notes}`;
    return { text: say(text, sales), figures: [roi, target] };
}

export const targets = {
    forms: "how? roi vs? goal !item, goal+roi !item, goal roi+goal, minProfit !filter|item",
    measures: [{ ...MEASURES.roi, forms: "", allows: "" }],
    isMonthly: true,
    takesNoRows: true,
    examples: ["Am I hitting my ROI target?"],
    answer,
};
