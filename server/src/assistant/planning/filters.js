import { MEASURES } from "../answers/measures.js";
import { dateFieldOf } from "../answers/selection.js";
import { TOPICS } from "../vocabulary/topics.js";
import { CannotAnswer, namesItems, says } from "./asked.js";
import { asksForDetails } from "./grouping.js";
import { wantsList } from "./kind.js";
import { measureFor } from "./measures.js";
import { periodsOf } from "./sides.js";
import { IN_STOCK } from "./status.js";

// Resellers commonly give an item a quarter to sell before they call it stale.
const STALE_DAYS = 90;
const LOSS = { measure: "profit", relation: "under", value: 0 };
const OPPOSITE = {
    over: "under",
    under: "over",
    atLeast: "atMost",
    atMost: "atLeast",
};

/** "What did I lose money on?" means the losing sales. "Am I losing money?" means the total. */
function picksOutLosses(asked, groupBy) {
    if (asked.measures.includes("fees") || asked.measures.includes("shipping"))
        return false;
    const countsOrLists =
        asked.measures.includes("count") ||
        says(
            asked,
            "what",
            "show",
            "item",
            "flip",
            "sale",
            "sell",
            "howMuch",
            "share",
        );
    return (
        says(asked, "loss") &&
        (groupBy
            ? asked.measures.includes("count")
            : countsOrLists || asked.ranks.length > 0)
    );
}

function boundsOf(asked, status, groupBy) {
    const bounds = asked.bounds.flatMap(bound => {
        if (bound.measure !== "loss") return bound;
        return [
            LOSS,
            {
                measure: "profit",
                relation: OPPOSITE[bound.relation],
                value: -bound.value,
            },
        ];
    });
    if (says(asked, "stale") && !bounds.some(bound => bound.unit === "days")) {
        bounds.push({
            measure: "age",
            relation: "over",
            value: STALE_DAYS,
            unit: "days",
        });
    }
    if (picksOutLosses(asked, groupBy) && !bounds.includes(LOSS))
        bounds.push(LOSS);
    return bounds.map(bound => ({
        ...bound,
        measure: measureFor(bound.measure, status),
    }));
}

function datedPeriods(asked, status, [measure], today) {
    const periods = periodsOf(asked, today);
    const saidOn = asked.periods[0]?.on;
    if (periods.some(({ from }) => from > today) && asked.intent !== "goal")
        throw new CannotAnswer(TOPICS.forecast.reply);

    if (IN_STOCK.includes(status) && !saidOn && periods.length > 0) {
        if (periods.every(({ from }) => from === today)) return [];
        if (
            periods.length > 1 ||
            (!asked.status && (measure === "value" || says(asked, "have")))
        ) {
            throw new CannotAnswer(
                "I only see your stock as it is today. Analytics charts its value over time.",
            );
        }
    }
    const usualDate = dateFieldOf({ status, periods: [] });
    return periods.map(period => {
        const on = period.on ?? saidOn ?? usualDate;
        return {
            ...period,
            on: on === "soldDate" && IN_STOCK.includes(status) ? usualDate : on,
        };
    });
}

/** The wording decides which items are meant, and where it does not, the measures do. */
function statusOf(asked, said, measures) {
    if (measures.includes("sellThrough")) return "offered";
    if (said && said !== "any") return said;

    const isLookUp =
        namesItems(asked) &&
        asked.ranks.length + asked.bounds.length === 0 &&
        !says(asked, "should", "worthIt", "compare") &&
        wantsList(asked, asked);
    if ((isLookUp && asked.groupings.length === 0) || asksForDetails(asked))
        return "any";
    const countsOverTime =
        measures[0] === "count" &&
        asked.groupings.length + asked.periods.length + asked.ranks.length > 0;
    if (countsOverTime && !said && !says(asked, "buy", "pay")) return "sold";

    const keys = [
        ...measures,
        ...asked.bounds.map(({ measure }) => measureFor(measure)),
    ];
    return keys.map(key => MEASURES[key]?.about).find(Boolean) ?? "any";
}

export function filtersOf(asked, { said, measures, groupBy }, today) {
    const status = statusOf(asked, said, measures);
    return {
        status,
        names: asked.names,
        itemIds: asked.itemIds,
        bounds: boundsOf(asked, status, groupBy),
        periods: datedPeriods(asked, status, measures, today),
    };
}
