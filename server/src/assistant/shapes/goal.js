import { goalResults } from "@tagworth/rules/analyticsReport";
import { monthText } from "@tagworth/rules/dates";
import { GOAL_TEXTS } from "@tagworth/rules/goalText";
import { ALL_TIME, MONTHS_IN, periodOf } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { find, has } from "../patterns.js";
import { CannotAnswer, figure, sentences, whenText } from "../wording/text.js";

const link = { label: "Open Goals", screen: "Goals" };
const TARGET = "profit|sale|sell";
const PROFIT = { key: "profit", noun: "profit", unit: "money" };
const SALES = { key: "itemsSold", noun: "sales", unit: "count" };
const STANDINGS = {
    reached: "You reached",
    missed: "You missed",
    onTrack: "You're on track for",
    behind: "You're behind on",
};

function periodIn(parts, today) {
    const { value: period, text } = find(parts, "period") ?? {};
    if (!period)
        return has(parts, "month") ? ALL_TIME : periodOf("month", today);
    if (/^(by|before the end)/.test(text)) return periodOf("month", period.to);
    const isMonths = (period.unit ?? period.kind) in MONTHS_IN;
    if (period.kind === "all" || (isMonths && period.from <= today))
        return period;
    throw new CannotAnswer(
        "I can check goals for whole months that have begun.",
    );
}

/** One target of one month's goal, as a sentence and a figure. */
function progressOf({ key, noun, unit }, result, summary) {
    const [progress, month] = [result[key], monthText(result.month)];
    const { achieved, standing, left, daysLeft } = progress;
    const said = name => GOAL_TEXTS[key][name](progress, summary.currency);
    const text = sentences(
        `${STANDINGS[standing]} your ${month} ${noun} goal, with ${said("achieved")}.`,
        left > 0 &&
            daysLeft > 0 &&
            `That leaves ${said("left")} in ${countText(daysLeft, "day")}, or ${said("pace")}.`,
    );
    const shown = figure(GOAL_TEXTS[key].name, achieved, unit, summary);
    return {
        noun,
        month,
        standing,
        text,
        figure: { ...shown, detail: said("achieved") },
    };
}

function answer({ parts, summary }) {
    const period = periodIn(parts, summary.today);
    const when = period.from ? whenText(period) : "so far";
    const results = goalResults(summary, period, summary.today);
    if (results.length === 0)
        return { text: `You have no goal ${when}.`, figures: [], link };

    const targets = has(parts, "sale|item") ? [SALES, PROFIT] : [PROFIT, SALES];
    const all = targets.flatMap(target =>
        results
            .filter(result => result[target.key])
            .map(result => progressOf(target, result, summary)),
    );
    if (results.length === 1) {
        const text = sentences(all.map(each => each.text));
        return { text, figures: all.map(each => each.figure) };
    }

    const months = all.filter(({ noun }) => noun === all[0].noun);
    const count = wanted =>
        months.filter(({ standing }) => standing === wanted).length;
    return {
        text: `You reached your ${all[0].noun} goal in ${countText(count("reached"), "month")} ${when}, and missed it in ${count("missed")}.`,
        figures: months
            .slice(0, 12)
            .map(each => ({ ...each.figure, label: each.month })),
    };
}

export const goal = {
    forms: `how|howMuch|howMany|percent|will? make? ${TARGET}? vs? goal ${TARGET}? goal|how? !howMany+goal,
        howMuch|howMany|what? most? ${TARGET}? need|left make|sell? ${TARGET}? perUnit+day? make? ${TARGET}? goal,
        howMuch|howMany most? ${TARGET}? need make|sell? perUnit+day? &most|sale|make|sell,
        when+will goal,
        howManyDays+left goal,
        howMany|which+month goal`,
    allows: "period money",
    examples: ["Am I on track?"],
    answer,
};
