import { CannotAnswer, namesA, says } from "./asked.js";
import {
    aboutSameItems,
    continued,
    QUESTION_CUES,
    varied,
} from "./carryOver.js";
import { IN_STOCK } from "./status.js";

const SUBJECT_CUES = [
    ...QUESTION_CUES,
    "statement",
    "make",
    "pay",
    "buy",
    "sell",
    "sale",
    "list",
    "price",
    "loss",
    "inventory",
    "stale",
];
const NARROWING_CUES = ["narrows", "continues", "and", "list", "stale", "item"];

/** "It" and "those" point back, and so does a price with no item: "would I lose money at 20?" */
function pointsBack(asked) {
    if (namesA(asked, "title") || asked.names.length > 1) return false;
    const pricesSomething =
        asked.price !== undefined || asked.intent === "breakEven";
    return (
        says(asked, "one", "many") ||
        (pricesSomething && !namesA(asked, "category"))
    );
}

export const isFollowUp = ({ asked, isFragment }) =>
    isFragment || pointsBack(asked) || says(asked, "continues");

const hasSubject = asked =>
    Boolean(asked.intent) ||
    asked.measures.length > 0 ||
    says(asked, ...SUBJECT_CUES);

function variesLast(previous, { asked, isFragment }) {
    // "And the slowest?" names a measure, but only the one already in use.
    const onlyReranks =
        asked.ranks.length > 0 &&
        asked.measures.every(measure =>
            previous.asked.measures.includes(measure),
        );
    const isNewSubject = hasSubject(
        onlyReranks ? { ...asked, measures: [] } : asked,
    );
    const comparesWithLast =
        pointsBack(asked) &&
        says(asked, "compare", "trend") &&
        asked.measures.length === 0;
    const reranksGroups = isFragment && onlyReranks && previous.query.groupBy;
    const narrowsStock =
        says(asked, "narrows") &&
        IN_STOCK.includes(previous.query.filters.status) &&
        asked.measures.length === 0 &&
        asked.cues.every(cue => NARROWING_CUES.includes(cue));
    return !isNewSubject || comparesWithLast || reranksGroups || narrowsStock;
}

/** The question in full: as it stands, or filled in from the last one if it leans on that. */
export function withFollowUp(reading, previous) {
    const { asked, isFragment } = reading;
    const hasAnswer = Boolean(previous?.query);
    if (!hasAnswer && pointsBack(asked) && asked.names.length === 0) {
        throw new CannotAnswer(
            "I'm not sure which items you mean. Name an item, a category, a platform or a store.",
        );
    }
    if (
        previous?.wasRefused &&
        says(asked, "continues") &&
        !hasSubject(asked)
    ) {
        throw new CannotAnswer(
            "I couldn't answer your last question, so ask this one in full.",
        );
    }
    if (!hasAnswer || !isFollowUp(reading)) return asked;

    if (variesLast(previous, reading)) return varied(previous, asked);

    const isBareQuestion = isFragment && says(asked, ...QUESTION_CUES);
    return pointsBack(asked) || isBareQuestion
        ? aboutSameItems(previous, asked)
        : continued(previous, asked);
}
