import { daysBetween } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import moment from "moment";
import { addUnits, datesText } from "../calendar.js";
import { CannotAnswer, namesItems } from "../planning/asked.js";
import { IN_STOCK } from "../planning/status.js";
import { answerNothing, describeItem, itemFigures } from "./items.js";
import { measuresIn } from "./forms.js";
import { MEASURES, percentOf } from "./measures.js";
import { dateFieldOf, selectItems } from "./selection.js";
import {
    figure,
    figureOf,
    listText,
    measureText,
    notesOn,
    resultText,
    scopeText,
    sentences,
    valueText,
} from "./wording.js";

const MOST_ITEMS_NAMED = 10;
const STATUS_LABELS = {
    sold: "Items sold",
    listed: "Listed",
    sourced: "Not listed yet",
    unsold: "Marked unsold",
};

/** The figures that a total rests on. */
function supportingFigures(measures, items, { status }, summary) {
    const keys =
        status === "sold"
            ? ["revenue", "cost", "profit"]
            : IN_STOCK.includes(status)
              ? ["value", "cost"]
              : [];
    const others = keys
        .map(key => MEASURES[key])
        .filter(
            measure =>
                !measures.includes(measure) &&
                !(
                    measure === MEASURES.cost &&
                    measures.includes(MEASURES.cogs)
                ),
        );
    const counts = Object.entries(STATUS_LABELS).map(([each, label]) =>
        figure(
            label,
            items.filter(item => item.status === each).length,
            "count",
            summary,
        ),
    );
    const repeatsCount = ({ value }) =>
        value === items.length && measures.includes(MEASURES.count);
    return [
        ...others.map(measure => figureOf(measure, items, summary)),
        ...counts.filter(count => count.value > 0 && !repeatsCount(count)),
    ];
}

export function answerTotal(query, summary) {
    const { filters } = query;
    const items = selectItems(filters, summary);
    const measures = measuresIn(query);
    const [main] = measures;
    if (items.length === 0) return answerNothing(query, summary);

    const showsItems =
        namesItems(filters) &&
        main.unit !== "count" &&
        items.length <= MOST_ITEMS_NAMED;
    if (showsItems && items.length === 1)
        return describeItem(items[0], query, summary, main);

    return {
        text: sentences(
            `${resultText(measures, items, filters, summary)}${scopeText(filters, summary)}.`,
            notesOn(measures, items),
        ),
        figures: [
            ...measures.map(measure => figureOf(measure, items, summary)),
            ...(showsItems
                ? itemFigures(items, main, summary)
                : supportingFigures(measures, items, filters, summary)),
        ],
    };
}

/** What was bought beside what was sold, over the same dates. */
export function answerInAndOut({ filters }, summary) {
    const [bought, sold] = [
        { status: "any", on: "purchaseDate", measures: [MEASURES.cost] },
        {
            status: "sold",
            on: "soldDate",
            measures: [MEASURES.revenue, MEASURES.profit],
        },
    ].map(({ status, on, measures }) => {
        const side = {
            ...filters,
            status,
            periods: filters.periods.map(period => ({ ...period, on })),
        };
        const items = selectItems(side, summary);
        return {
            text: sentences(
                `${resultText(measures, items, side, summary)}${scopeText(side, summary)}.`,
                notesOn(measures, items),
            ),
            figures: measures.map(measure => figureOf(measure, items, summary)),
        };
    });
    return {
        text: sentences(bought.text, sold.text),
        figures: [...bought.figures, ...sold.figures],
    };
}

/** A total spread over the days, weeks or months that it took. */
export function answerRate(query, summary) {
    const { filters, per } = query;
    const field = dateFieldOf(filters);
    const items = selectItems(filters, summary).filter(item => item[field]);
    const [measure] = measuresIn(query);
    if (!measure.isSum)
        throw new CannotAnswer(
            `${measure.label} doesn't add up over time. Ask for it by ${per} instead.`,
        );
    if (items.length === 0) return answerNothing(query, summary);

    const period = filters.periods.find(({ isExcluded }) => !isExcluded);
    const from =
        period?.from ??
        items.reduce(
            (first, item) => (item[field] < first ? item[field] : first),
            summary.today,
        );
    const to =
        period?.to && period.to < summary.today ? period.to : summary.today;
    const units = moment
        .utc(addUnits(to, 1, "day"))
        .diff(moment.utc(from), per, true);
    const total = figureOf(measure, items, summary);
    const rate = total.value === null ? null : total.value / Math.max(units, 1);
    const average = figure(
        `${measure.label} a ${per}`,
        measure.unit === "money" && rate ? Math.floor(rate) : rate,
        measure.unit,
        summary,
    );

    return {
        text: sentences(
            `${average.text} a ${per} on average: ${resultText([measure], items, filters, summary)}${scopeText(filters, summary)}.`,
            `That is spread over the ${countText(daysBetween(from, to) + 1, "day")} of ${datesText({ from, to })}.`,
            notesOn([measure], items),
        ),
        figures: [average, total],
    };
}

/** Only the last filter picks the part: "what share of shoe sales were on eBay", "what share of shoes have sold". */
function wholeOf({ filters, endsInStatus }) {
    if (!endsInStatus && filters.names.length + filters.bounds.length > 0) {
        return filters.bounds.length > 0
            ? { ...filters, bounds: [] }
            : { ...filters, names: filters.names.slice(0, -1) };
    }
    if (
        filters.periods.length > 0 &&
        filters.periods.every(({ on }) => on === "soldDate")
    )
        return { ...filters, periods: [] };
    return {
        ...filters,
        status: ["sold", "stock"].includes(filters.status) ? "any" : "stock",
    };
}

/** The selected items as a part of all those like them. */
export function answerShare(query, summary) {
    const { filters } = query;
    const whole = wholeOf(query);
    const [partItems, wholeItems] = [filters, whole].map(each =>
        selectItems(each, summary),
    );
    if (partItems.length === 0) return answerNothing(query, summary);

    const measures =
        whole.status === "any" ? [MEASURES.count] : measuresIn(query);
    const shares = measures.map(measure => ({
        measure,
        share: percentOf(
            measure.of(partItems, summary),
            measure.of(wholeItems, summary),
        ),
    }));
    const shareTexts = shares.map(
        ({ measure, share }) =>
            `${valueText(share, "percent", summary)} of ${measureText(measure, wholeItems, whole, summary)}`,
    );

    return {
        text: sentences(
            `${resultText(measures, partItems, filters, summary)}${scopeText(filters, summary)}.`,
            `That is ${listText(shareTexts)}${scopeText(whole, summary)}.`,
            notesOn(measures, wholeItems),
        ),
        figures: shares.flatMap(({ measure, share }) => [
            figure(`${measure.label}, share`, share, "percent", summary),
            figureOf(measure, partItems, summary),
        ]),
    };
}
