import { countText } from "@tagworth/rules/text";
import { answerComparison } from "./answers/comparisons.js";
import { answerGoal, answerRoiTarget } from "./answers/goals.js";
import { answerItems } from "./answers/items.js";
import { answerBreakEven, answerOffer } from "./answers/pricing.js";
import { answerGroups } from "./answers/rankings.js";
import {
    answerInAndOut,
    answerRate,
    answerShare,
    answerTotal,
} from "./answers/totals.js";
import { figure, listText, sentences } from "./answers/wording.js";
import { CannotAnswer } from "./planning/asked.js";
import { isFollowUp, withFollowUp } from "./planning/followUp.js";
import { planQuery } from "./planning/planQuery.js";
import { unusedPart } from "./planning/unused.js";
import { readQuestion } from "./reading/readQuestion.js";
import { TOPICS } from "./vocabulary/topics.js";

// A stored context of another format is ignored, which costs one follow-up.
const CONTEXT_FORMAT = 2;

const HELP =
    "Ask about your profit, sales, costs, stock or goals. Add a period, a platform, a category, a store or an item, as in “profit on shoes last month”.";

const ANSWERS = {
    total: answerTotal,
    inAndOut: answerInAndOut,
    rate: answerRate,
    share: answerShare,
    items: answerItems,
    groups: answerGroups,
    comparison: answerComparison,
    goal: answerGoal,
    roiTarget: answerRoiTarget,
    breakEven: answerBreakEven,
    offer: answerOffer,
    settings: (query, summary) => ({
        text: "These are your targets for a flip. Change them in Settings.",
        figures: [
            figure("Minimum profit", summary.minProfit, "money", summary),
            figure("ROI target", summary.roiTargetPct, "percent", summary),
        ],
    }),
};

const quoted = text => `“${text}”`;

function refuseIfUnanswerable({ topic, unknown, isEmpty, asked }) {
    if (topic) throw new CannotAnswer(TOPICS[topic].reply);
    if (unknown.length > 0) {
        throw new CannotAnswer(
            `I didn't understand ${listText(unknown.map(quoted))}, and found no such platform, category, store or item in your records. Try other words, or ask without that.`,
        );
    }
    if (isEmpty || asked.intent === "help") throw new CannotAnswer(HELP);
}

function refuseIfMisread(parts, query) {
    const unused = unusedPart(parts, query);
    if (!unused) return;
    throw new CannotAnswer(
        `I didn't understand how ${quoted(unused.words.join(" "))} fits the rest of your question. Ask one thing at a time, or try other words.`,
    );
}

function answerQuestion(reading, summary, previous) {
    refuseIfUnanswerable(reading);

    const asked = withFollowUp(reading, previous);
    const query = planQuery(asked, summary.today);
    refuseIfMisread(reading.parts, query);

    const { text, figures, focus = {} } = ANSWERS[query.kind](query, summary);
    return {
        text: sentences(
            text,
            reading.respelled.map(
                ({ typed, meant }) =>
                    `I read ${quoted(typed)} as ${quoted(meant)}.`,
            ),
            summary.otherCurrencyCount > 0 &&
                `This leaves out ${countText(summary.otherCurrencyCount, "item")} in other currencies.`,
        ),
        figures,
        context: { format: CONTEXT_FORMAT, asked, query, focus },
    };
}

/**
 * An answerer has one method, `answer({question, summary, context})`, which gives or promises
 * `{text, figures, context}`. It sees nothing but the summary. `context` is its own JSON, handed
 * back with the next question so that follow-ups work.
 */
export const ruleAnswerer = {
    answer({ question, summary, context }) {
        const previous = context?.format === CONTEXT_FORMAT ? context : null;
        const reading = readQuestion(question, summary);
        try {
            return answerQuestion(reading, summary, previous);
        } catch (error) {
            if (!(error instanceof CannotAnswer)) throw error;
            // A failed follow-up can be tried again in other words.
            return {
                text: error.message,
                figures: [],
                context: isFollowUp(reading)
                    ? previous
                    : { format: CONTEXT_FORMAT, wasRefused: true },
            };
        }
    },
};
