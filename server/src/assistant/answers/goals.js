import { salesTotals, soldIn } from "@tagworth/rules/analytics";
import { daysBetween, monthOf, monthText } from "@tagworth/rules/dates";
import { goalFor, goalProgress } from "@tagworth/rules/goals";
import { groupBy } from "@tagworth/rules/lists";
import { percentText } from "@tagworth/rules/money";
import { monthPeriod } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { datesText } from "../calendar.js";
import { CannotAnswer } from "../planning/asked.js";
import { MEASURES } from "./measures.js";
import { selectItems } from "./selection.js";
import {
    figure,
    figureOf,
    gapNotes,
    notesOn,
    nothingText,
    resultText,
    scopeText,
    sentences,
    valueText,
} from "./wording.js";

const STANDINGS = {
    reached: "You reached",
    missed: "You missed",
    onTrack: "You're on track for",
    behind: "You're behind on",
};
const TARGETS = {
    profit: { name: "profit", label: "Profit", unit: "money" },
    itemsSold: { name: "items-sold", label: "Items sold", unit: "count" },
};

/** The progress toward each target that the month has. */
function targetsOf(month, summary) {
    const totals = salesTotals(soldIn(summary.items, monthPeriod(month)));
    const progress = goalProgress(
        goalFor(summary.goals, month),
        totals,
        summary,
    );
    return Object.keys(TARGETS)
        .filter(key => progress[key])
        .map(key => ({ ...TARGETS[key], ...progress[key] }));
}

function targetText(
    { name, unit, standing, achieved, target, left, neededPerDay, percent },
    month,
    summary,
) {
    const text = value => valueText(value, unit, summary);
    const pace =
        unit === "money"
            ? Math.ceil(neededPerDay)
            : Math.ceil(neededPerDay * 10) / 10;
    const toGo =
        left > 0 && neededPerDay !== null
            ? `, so ${text(left)} to go, or ${text(pace)} a day`
            : "";
    return `${STANDINGS[standing]} your ${name} goal for ${monthText(month)}: ${text(achieved)} of ${text(target)} (${percentText(percent)})${toGo}.`;
}

function paceFigure(sales, { from, to }, summary) {
    const share =
        (daysBetween(from, summary.today) + 1) / (daysBetween(from, to) + 1);
    return figure(
        "Month's profit at this pace",
        Math.floor(salesTotals(sales).profit / share),
        "money",
        summary,
    );
}

function answerMonth(month, isAboutCount, summary) {
    const period = monthPeriod(month);
    const sales = soldIn(summary.items, period);
    const targets = isAboutCount
        ? targetsOf(month, summary).reverse()
        : targetsOf(month, summary);
    const isRunning = month === monthOf(summary.today);
    const lacks =
        targets.length === 0
            ? "goal"
            : isAboutCount && targets[0].unit !== "count" && "items-sold goal";

    const figures = targets.flatMap(
        ({ label, unit, achieved, target, left }) => [
            figure(label, achieved, unit, summary),
            figure(`${label}, goal`, target, unit, summary),
            figure(`${label}, to go`, left, unit, summary),
        ],
    );
    return {
        text: sentences(
            lacks &&
                `You have no ${lacks} for ${monthText(month)}, which has ${resultText([MEASURES.profit], sales, { status: "sold" }, summary)}.`,
            targets.map(target => targetText(target, month, summary)),
            isRunning &&
                targets.length > 0 &&
                `${percentText(targets[0].monthGonePct)} of the month is gone, with ${countText(targets[0].daysLeft, "day")} left.`,
            gapNotes([MEASURES.profit], sales),
        ),
        figures: [
            ...(figures.length > 0
                ? figures
                : [figureOf(MEASURES.profit, sales, summary)]),
            ...(isRunning ? [paceFigure(sales, period, summary)] : []),
        ],
    };
}

function answerMonths(period, summary) {
    const isInPeriod = month =>
        (!period.from || month >= monthOf(period.from)) &&
        (!period.to || month <= monthOf(period.to));
    const rows = summary.goals
        .filter(({ month }) => isInPeriod(month))
        .flatMap(({ month }) =>
            targetsOf(month, summary).map(target => ({ month, ...target })),
        );
    const tallies = [...groupBy(rows, ({ name }) => name)].map(
        ([name, months]) => {
            const count = wanted =>
                months.filter(({ standing }) => standing === wanted).length;
            return `You reached your ${name} goal in ${countText(count("reached"), "month")} and missed it in ${count("missed")}.`;
        },
    );

    return {
        text: sentences(
            `Monthly goals, ${datesText(period)}.`,
            rows.length === 0 ? "You set none." : tallies,
        ),
        figures: rows.map(
            ({ month, name, unit, achieved, target, standing }) => ({
                ...figure(monthText(month), achieved, unit, summary),
                detail: `${STANDINGS[standing]} your ${name} goal of ${valueText(target, unit, summary)}`,
            }),
        ),
    };
}

export function answerGoal({ filters, groupBy, measures, price }, summary) {
    if (
        filters.names.length + filters.bounds.length > 0 ||
        filters.periods.length > 1 ||
        price !== undefined
    ) {
        throw new CannotAnswer(
            "I can only check the goals that you set, which cover your whole business for one month.",
        );
    }
    const [
        period = groupBy === "month"
            ? { kind: "all" }
            : monthPeriod(monthOf(summary.today)),
    ] = filters.periods;
    const isOneMonth =
        period.from && monthOf(period.from) === monthOf(period.to);
    return isOneMonth
        ? answerMonth(monthOf(period.from), measures.includes("count"), summary)
        : answerMonths(period, summary);
}

export function answerRoiTarget(query, summary) {
    const periods = query.hasPeriod
        ? query.filters.periods
        : [{ ...monthPeriod(monthOf(summary.today)), on: "soldDate" }];
    const filters = { ...query.filters, status: "sold", periods };
    const sales = selectItems(filters, summary);
    const { profit, cost } = salesTotals(sales);
    const target = figure(
        "ROI target",
        summary.roiTargetPct,
        "percent",
        summary,
    );
    const standing =
        profit * 100 >= summary.roiTargetPct * cost
            ? "You're meeting"
            : "You're under";

    return {
        text: sentences(
            cost > 0
                ? `${standing} your ROI target of ${target.text}.`
                : `Your ROI target is ${target.text}.`,
            sales.length > 0
                ? `You have ${resultText([MEASURES.roi], sales, filters, summary)}${scopeText(filters, summary)}.`
                : nothingText(filters, summary),
            notesOn([MEASURES.roi], sales),
        ),
        figures: [figureOf(MEASURES.roi, sales, summary), target],
    };
}
