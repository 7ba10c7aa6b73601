import { addDays } from "@tagworth/rules/dates";
import moment from "moment";
import { EVERY_MEASURE, usualProfit } from "../measures/index.js";
import { find, has } from "../patterns.js";
import { daysSoFar, groupsOf } from "../selecting/groups.js";
import { ranked } from "../selecting/ranks.js";
import { figureOf, groupFigure, say } from "../wording/figures.js";
import { sentences } from "../wording/text.js";
import { total } from "./total.js";

const MOST_UNITS = { day: 31, week: 13, month: 13, quarter: 8, year: 10 };

/** The total spread evenly over the days so far. Less than one unit counts as one, so that nothing is forecast. */
function averagePer(unit, selection) {
    const { measure } = selection;
    const period = daysSoFar(selection);
    const units = moment
        .utc(addDays(period.to, 1))
        .diff(period.from, unit, true);
    const exact = measure.of(selection) / Math.max(units, 1);
    const of = () => (measure.unit === "money" ? Math.floor(exact) : exact);
    const average = { ...selection, period, measure: { ...measure, of } };
    return {
        text: say(`You average {phrase} a ${unit}{scope}.{notes}`, average),
        figures: [{ ...figureOf(average), label: `Average a ${unit}` }],
    };
}

function answer(selection) {
    const { parts, measure } = selection;
    const unit = find(parts, "unit").tag;
    const groups = groupsOf(selection, unit);
    const [highest] = ranked(groups);
    if (!highest || measure.of(selection) === null)
        return total.answer(selection);

    const { text, figures = [] } =
        measure.isSum && has(parts, "perUnit|average")
            ? averagePer(unit, selection)
            : { text: say("It comes to {phrase}{scope}.{notes}", selection) };
    const shown = groups.slice(-MOST_UNITS[unit]).map(groupFigure);
    return {
        text: sentences(
            text,
            say(`The highest ${unit} was {label}, with {phrase}.`, highest),
            shown.length < groups.length &&
                `Here are the latest ${shown.length}.`,
        ),
        figures: [...figures, ...shown],
    };
}

export const overTime = {
    forms: `how|by? ... by|perUnit+unit by? ... by|how? !unit+any:i:describing,
        ... average+unit ... !price !unit+any:i:describing`,
    allows: "average",
    measures: [...EVERY_MEASURE, usualProfit("!item")],
    examples: ["What's my profit by month?", "How many sales do I make a day?"],
    answer,
};
