import { periodOf } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { closestFit, fitsWhole } from "./matching/fit.js";
import { questionsMeantBy } from "./matching/followUp.js";
import { stepsOf } from "./matching/steps.js";
import { nearestQuestions } from "./matching/suggestions.js";
import { has, implied, only } from "./patterns.js";
import { linked, withSenses } from "./reading/links.js";
import { partsReader } from "./reading/parts.js";
import { withSearches } from "./reading/search.js";
import { partsFor, select } from "./selecting/select.js";
import { RANK_SENSES } from "./vocabulary/senses.js";
import { TOPICS } from "./vocabulary/topics.js";
import { answerNothing } from "./wording/items.js";
import { CannotAnswer, listText, sentences } from "./wording/text.js";

// A stored context of another format is ignored, which costs one follow-up.
const CONTEXT_FORMAT = 5;
const MOST_WORDS_QUOTED = 4;

function quoted(parts) {
    const texts = new Set(parts.map(({ text }) => text).filter(Boolean));
    return listText(
        [...texts].slice(0, MOST_WORDS_QUOTED).map(text => `“${text}”`),
    );
}

function declineOtherTopics(parts) {
    const raised = only(parts, "topic").map(({ value }) => value);
    const name =
        parts.length === 0
            ? "help"
            : Object.keys(TOPICS).find(each => raised.includes(each));
    if (name)
        throw new CannotAnswer(TOPICS[name].reply, TOPICS[name].suggestions);
}

function refusalOf(parts) {
    const unknown = quoted(only(parts, "unknown"));
    if (unknown)
        return `I didn't understand ${unknown}, and found no such platform, category, store or item in your records.`;
    const unclear = quoted(only(parts, "unclear"));
    if (unclear)
        return `I'm not sure what ${unclear} means here, so I won't guess.`;
    const leftOver = quoted(closestFit(parts)?.leftOver ?? []);
    return leftOver
        ? `I can't fit ${leftOver} into the rest of your question, so I won't guess.`
        : "I can't tell what you'd like to know, so I won't guess.";
}

function selectionFor({ shape, measure }, parts, summary) {
    if (!measure) return { parts, summary };
    const month = implied("period", periodOf("month", summary.today));
    const isOfMonth = shape.isMonthly && !has(parts, "filter");
    return select({ measure, summary }, isOfMonth ? [...parts, month] : parts);
}

function answerStep(typed, summary, previous) {
    const meant = questionsMeantBy(typed, previous).map(parts =>
        withSenses(parts, RANK_SENSES),
    );
    const parts = meant.find(fitsWhole);
    if (!parts) throw new CannotAnswer(refusalOf(meant[0]));

    const { shape, measure } = closestFit(parts);
    const selection = selectionFor({ shape, measure }, parts, summary);
    const needsRows = measure && !shape.takesNoRows && !measure.takesNoRows;
    const { focus, ...answer } =
        needsRows && selection.rows.length === 0
            ? answerNothing(selection)
            : shape.answer(selection);
    const rows = measure
        ? partsFor(selection)
        : only(parts, "stock|filter|moment");
    const context = { format: CONTEXT_FORMAT, parts, rows, focus };
    return { link: measure?.link, ...answer, context };
}

function answerParts(parts, summary, previous) {
    declineOtherTopics(parts);
    const shown = [];
    let context = previous;
    for (const step of stepsOf(parts)) {
        const answer = answerStep(step.parts, summary, context);
        context = answer.context;
        // With no winner, there is nothing more to ask about.
        if (step.isHidden && !context.focus) return answer;
        if (!step.isHidden) shown.push(answer);
    }
    if (shown.length === 1) return shown[0];
    return {
        text: sentences(shown.map(({ text }) => text)),
        figures: shown.flatMap(({ figures }) =>
            figures.filter(({ itemId }, at) => at === 0 || itemId),
        ),
        context,
    };
}

/**
 * An answerer is a module that exports `answer({question, summary, context})`, which gives or promises
 * `{text, figures, context, suggestions?, link?}`. It sees nothing but the summary. `context` is its
 * own JSON, handed back with the next question so that follow-ups work.
 */
export function answer({ question, summary: books, context }) {
    const summary = withSearches(books);
    const previous = context?.format === CONTEXT_FORMAT ? context : null;
    const read = partsReader(summary);
    const { parts: typed, respelled } = read(question);
    const parts = linked(typed);
    try {
        const answered = answerParts(parts, summary, previous);
        const text = sentences(
            answered.text,
            only(parts, "platformName").map(
                ({ value }) =>
                    value.values.length === 0 &&
                    `${value.label} isn't one of your platforms.`,
            ),
            respelled.map(([word, meant]) => `I read “${word}” as “${meant}”.`),
            summary.otherCurrencyCount > 0 &&
                `This leaves out ${countText(summary.otherCurrencyCount, "record")} in other currencies.`,
        );
        return { ...answered, text };
    } catch (error) {
        if (!(error instanceof CannotAnswer)) throw error;
        return {
            text: error.message,
            figures: [],
            suggestions: error.suggestions ?? nearestQuestions(parts, read),
            // A failed follow-up can be tried again in other words.
            context:
                parts[0]?.tag === "and" ? previous : { format: CONTEXT_FORMAT },
        };
    }
}
