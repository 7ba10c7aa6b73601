// Senses, shapes and measures all describe a question's parts with runs of neighbours:
//   sell|sale     a part with either tag, where a class below stands for any of its tags
//   sell:habit    one that also has a trait below
//   sale:on|of    one that was typed as either word, or straight after it
//   most+sell     one part straight after the other
//   [by]+figure   the same as by+figure, but only the part in brackets is taken
//   !group        no such part anywhere
import { memoize } from "../core/memoize.js";

/**
 * A stretch of a question with a meaning.
 *
 * @typedef {object} Part
 * @property {string} tag From the vocabulary or a reader, or "unknown".
 * @property {*} [value] A name, a period, an amount or the like.
 * @property {string} text As it was typed.
 * @property {string} lead The small words that introduce it, such as "did i" or "on the".
 */

const NAME = "platformName categoryName sourceName brandName productName title";
const UNIT = "day week month quarter year";
const FIELD = "platform category source brand weekday";
const LIMIT =
    "profitLimit costLimit priceLimit roiLimit heldLimit listedLimit speedLimit";

const CLASSES = {
    asking: "what which where when howMuch howMany howManyDays howLong how show",
    preposition: "on for from at to with off as like out",
    name: NAME,
    goods: "item categoryName title it those",
    named: "title items",
    held: "stock left listed unlisted delisted stale binName",
    gone: "donated kept lost removed",
    rank: "best worst most fewest highest lowest",
    end: "latest first",
    unit: UNIT,
    field: FIELD,
    group: `${FIELD} ${UNIT}`,
    dates: "period boughtIn listedIn",
    limit: LIMIT,
    figure: `profit make net netProfit revenue sale payout roi margin fees shipping shippingCharged cost pay cogs
        soldPrice listPrice price worth potential speed sellThrough refund return expense`,
    filter: `${NAME} ${LIMIT} period boughtIn listedIn items binName expenseName note weekdayName loss profitable noCost`,
};

const TRAITS = {
    bare: ({ lead }) => lead === "",
    implied: ({ text }) => text === "",
    afterVerb: ({ lead }) => /^(am|are|is|did|do|have|come)\b/.test(lead),
    attached: ({ lead }) => /\b(on|of|off|in|for|from)\b/.test(lead),
    // Goodwill in "did Goodwill pay", unlike in "did I pay Goodwill".
    subject: ({ lead }) => /^(did|do|have)( the| my)?$/.test(lead),
    verb: ({ lead }) => /\b(did|do|have) i$/.test(lead),
    // The verb of "items sold" and "items that I sold", unlike that of "did I sell".
    describing: ({ lead }) => !/\b(am|are|did|do|have) i\b/.test(lead),
    passive: ({ lead }) => /\b(is i|i get|i been)$/.test(lead),
    imperative: ({ lead }) => /(^|\bme|\byou|please)$/.test(lead),
    toMe: ({ text }) => text.endsWith(" me"),
    // "Every sale" and "on all platforms".
    every: ({ text, lead }) => /\b(every|each|all\b)/.test(`${lead} ${text}`),
    // "What sells", "what do I sell", unlike "what did I sell".
    habit: ({ text, lead }) =>
        /^(sells|makes|moves|\w+ing)\b/.test(text) || /\bdo\b/.test(lead),
    plural: ({ text }) => /(?<!s)s$|stuff/.test(text),
    singular: part => !TRAITS.plural(part),
    comparative: ({ text }) => /^(more|less|worse|\w+er)\b/.test(text),
    // These three are of amounts and bounds.
    whole: ({ value }) =>
        value.unit === null && Number.isInteger(value.value) && value.value > 0,
    unitless: ({ value }) => value[0].unit === null,
    upper: ({ value, text }) =>
        /under|at most/.test(value[0].relation) && !text.endsWith("ago"),
};

const saidWith =
    words =>
    ({ text, lead }) =>
        [text, ...lead.split(" ")].some(word => words.includes(word));

// Every question is held against the same few hundred runs, so each is read only once.
/** "any" is any part, and "edge" is the lack of one at either end of the question. */
const testFor = memoize((step = "") => {
    const [names, ...traits] = step.split(":");
    const tags = new Set(
        names.split("|").flatMap(name => CLASSES[name]?.split(/\s+/) ?? name),
    );
    const tests = traits.map(name => TRAITS[name] ?? saidWith(name.split("|")));
    return part =>
        part
            ? (tags.has(part.tag) || tags.has("any")) &&
              tests.every(test => test(part))
            : tags.has("edge");
});
const readRun = memoize(run => {
    const steps = run.split("+");
    const opening = steps.findIndex(step => step.startsWith("["));
    const to = steps.findIndex(step => step.includes("]")) + 1 || steps.length;
    const tests = steps.map(step => testFor(step.replace(/[!&?[\]]/g, "")));
    return { from: Math.max(opening, 0), to, tests };
});
export const runsIn = memoize((pattern = "") => pattern.match(/\S+/g) ?? []);

export const is = (part, step) => testFor(step)(part);
export const find = (parts, step) => parts.find(testFor(step));
export const only = (parts, step) => parts.filter(testFor(step));
export const without = (parts, step) => parts.filter(part => !is(part, step));

/** The parts that a run such as "most+sell" takes, wherever it fits. */
export function runsOf(parts, run) {
    const { from, to, tests } = readRun(run);
    const found = [];
    for (let at = -1; at < parts.length; at++) {
        if (tests.every((test, more) => test(parts[at + more])))
            found.push(parts.slice(Math.max(at + from, 0), at + to));
    }
    return found;
}

/** Whether every run of a pattern such as "sell !group" holds, anywhere in the question. */
export const has = (parts, pattern) =>
    runsIn(pattern).every(
        run => (runsOf(parts, run).length === 0) === run.startsWith("!"),
    );

/** A part that was not typed, but goes without saying. */
export const implied = (tag, value) => ({ tag, value, text: "", lead: "" });
