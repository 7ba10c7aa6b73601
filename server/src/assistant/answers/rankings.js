import { countText } from "@tagworth/rules/text";
import { isCalendarUnit } from "../calendar.js";
import { splitItems } from "./groups.js";
import { answerNothing } from "./items.js";
import { measuresIn } from "./forms.js";
import { MEASURES, percentOf } from "./measures.js";
import { fromPlace, selectItems } from "./selection.js";
import {
    figureOf,
    listText,
    measureText,
    notesOn,
    resultText,
    scopeText,
    sentences,
    valueText,
} from "./wording.js";

const PLURALS = {
    platform: "platforms",
    category: "categories",
    source: "sources",
};
const MOST_RANKED = 12;
const MOST_IN_SEQUENCE = 31;

/** A row for a group, with the other figures that help to judge it underneath. */
export function groupFigure(
    { label, items },
    [main, ...others],
    filters,
    summary,
    extras = [],
) {
    const usual =
        filters.status === "sold"
            ? ["count", "profit", "roi", "daysToSell"]
            : ["count", "cost"];
    const details = [
        ...new Set([...usual.map(key => MEASURES[key]), ...others]),
    ]
        .filter(
            measure =>
                measure !== main &&
                items.length > 0 &&
                measure.of(items, summary) !== null,
        )
        .map(measure => measureText(measure, items, filters, summary));
    return {
        ...figureOf(main, items, summary),
        label,
        detail: [...details, ...extras].join(" · "),
    };
}

/** Best first. A group with no name or no figure cannot win, and a month that is not over cannot lose. */
export function ranked(groups, measure, { isLowestFirst }, summary) {
    return groups
        .map(group => ({ ...group, value: measure.of(group.items, summary) }))
        .map(group => ({
            ...group,
            canWin:
                !group.isUnnamed &&
                group.value !== null &&
                !(
                    group.isRunning &&
                    isLowestFirst &&
                    measure.isSum &&
                    groups.length > 1
                ),
        }))
        .sort(
            (a, b) =>
                b.canWin - a.canWin ||
                (isLowestFirst ? a.value - b.value : b.value - a.value) ||
                b.items.length - a.items.length,
        );
}

const winnersOf = ([first, ...rest]) =>
    [first, ...rest].filter(
        group => group?.canWin && group.value === first.value,
    );

function extraDetails(group, { groupBy, form, filters }, total, summary) {
    if (form === "share")
        return [
            `${valueText(percentOf(group.value, total), "percent", summary)} of the total`,
        ];
    if (groupBy !== "source" || filters.status !== "sold" || !group.focus)
        return [];
    const stock = selectItems(
        { status: "stock", names: group.focus.names, periods: [], bounds: [] },
        summary,
    );
    return [
        `${valueText(MEASURES.cost.of(stock) ?? 0, "money", summary)} still unsold`,
    ];
}

/** "across 5 platforms" or "by month". */
function splitText(groups, groupBy) {
    if (!(groupBy in PLURALS)) return `by ${groupBy}`;
    const named = groups.filter(group => !group.isUnnamed);
    return `across ${countText(named.length, groupBy, PLURALS[groupBy])}`;
}

export function answerGroups(query, summary) {
    const { filters, groupBy } = query;
    const items = selectItems(filters, summary);
    if (items.length === 0) return answerNothing(query, summary);

    const measures = [
        ...new Set([
            ...measuresIn(query),
            ...query.reported.map(key => MEASURES[key]),
        ]),
    ];
    const groups = splitItems(items, query, summary);
    const ranking = ranked(groups, measures[0], query, summary);
    const isSequence = isCalendarUnit(groupBy) && !query.rank;
    const winners = isSequence
        ? []
        : winnersOf(fromPlace(ranking, query.place));
    const shown = isSequence
        ? groups
              .slice(-MOST_IN_SEQUENCE)
              .map(({ label }) => ranking.find(group => group.label === label))
        : ranking.slice(
              0,
              Math.min(query.listLength ?? MOST_RANKED, MOST_IN_SEQUENCE),
          );

    const scope = scopeText(filters, summary);
    const [winner, ...tied] = winners;
    const [topWord, bottomWord] = query.isLowestFirst
        ? ["lowest", "highest"]
        : ["highest", "lowest"];
    const standingText = (group, word) =>
        `${group.label} is ${word}, with ${resultText(measures, group.items, filters, summary)}`;
    const winnerText =
        winner && standingText(winner, sentences(query.place, topWord));
    const [loser] = query.wantsBothEnds
        ? winnersOf(
              ranked(
                  groups,
                  measures[0],
                  { isLowestFirst: !query.isLowestFirst },
                  summary,
              ),
          )
        : [];
    const lead =
        winner && query.rank
            ? `${winnerText}${scope}.`
            : [
                  `${resultText(measures, items, filters, summary)}${scope}, ${splitText(groups, groupBy)}.`,
                  winner && `${winnerText}.`,
              ];
    const total = measures[0].of(items, summary);

    return {
        text: sentences(
            lead,
            tied.length > 0 &&
                `It ties with ${tied.length > 2 ? `${tied.length} others` : listText(tied.map(({ label }) => label))}.`,
            loser && `${standingText(loser, bottomWord)}.`,
            shown.length < groups.length &&
                `Here are ${isSequence ? "the last " : ""}${shown.length} of ${groups.length}.`,
            notesOn(measures, items),
        ),
        figures: shown.map(group =>
            groupFigure(
                group,
                measures,
                filters,
                summary,
                extraDetails(group, query, total, summary),
            ),
        ),
        focus: { one: winner?.focus, many: winner?.focus },
    };
}
