import { distanceText } from "@tagworth/rules/distances";
import { expenseTotals } from "@tagworth/rules/expenses";
import { countText } from "@tagworth/rules/text";
import { MEASURES } from "../measures/index.js";
import { groupsOf } from "../selecting/groups.js";
import { ranked } from "../selecting/ranks.js";
import { figureOf, groupFigure, say } from "../wording/figures.js";
import { listText, sentences } from "../wording/text.js";

function answer(selection) {
    const { rows, summary, measure, words } = selection;
    const { distances, unratedTripCount } = expenseTotals(rows, summary);
    const driven = `You drove ${listText(distances.map(distanceText))}{scope}. That counts as {value} of expenses.`;
    const text = sentences(
        distances.length > 0 && /^ for mileage$/i.test(words)
            ? say(driven, { ...selection, words: "" })
            : say(measure.says, selection),
        unratedTripCount > 0 &&
            `Nothing is counted for ${countText(unratedTripCount, "trip")} in a year with no mileage rate.`,
    );
    const figures = ranked(groupsOf(selection, "category")).map(groupFigure);
    if (figures.length > 1) figures.unshift(figureOf(selection));
    return { text, figures };
}

export const expenses = {
    forms: "how|by? ... by|how? category? !by+expenseName",
    allows: "howMany",
    measures: [MEASURES.expenses],
    examples: ["What were my expenses?", "How many miles did I drive?"],
    answer,
};
