// Shapes, measures and senses all describe a question's parts with one kind of pattern:
//   sell|sale     a part with either tag, where a class below stands for any of its tags
//   sell:habit    one that also has a trait below, or else was typed as that word
//   most+sell     one part straight after the other
//   most sell     both, anywhere
//   [by]+figure   the same as by+figure, but only the part in brackets is taken
//   !group        no such part
import { memoize } from "../../core/memoize.js";

/**
 * A stretch of a question with a meaning.
 *
 * @typedef {object} Part
 * @property {string} tag From phrases.js, senses.js or a reader, or "unknown".
 * @property {*} [value] A name, a period, an amount or the like.
 * @property {string} text As it was typed.
 * @property {string} lead The filler straight before it, such as "did i" or "on the".
 * @property {string} [trail] The filler straight after it.
 */

const NAME = "platformName categoryName sourceName brandName productName title";
const UNIT = "day week month quarter year";
const LIMIT =
    "profitLimit costLimit priceLimit roiLimit heldLimit listedLimit speedLimit";

const CLASSES = {
    asking: "what which where when howMuch howMany howManyDays howLong how show",
    name: NAME,
    goods: "item categoryName title it those",
    named: "title items",
    held: "stock left listed unlisted delisted stale binName",
    gone: "donated kept lost removed",
    rank: "best worst most fewest highest lowest",
    end: "latest first",
    place: "second third",
    unit: UNIT,
    group: `platform category source brand weekday ${UNIT}`,
    dates: "period boughtIn listedIn",
    limit: LIMIT,
    figure: `profit make net netProfit revenue sale payout roi margin fees shipping shippingCharged cost pay cogs
        soldPrice listPrice price worth potential speed sellThrough refund return expense`,
    filter: `${NAME} ${LIMIT} period boughtIn listedIn items binName expenseName note weekdayName loss profitable noCost free`,
};

const ledBy = filler => part => filler.test(part.lead);

const TRAITS = {
    bare: ledBy(/^$/),
    definite: ledBy(/(my|the)$/),
    the: ledBy(/the$/),
    // "Did I pay", "I usually pay".
    byMe: ledBy(/\bi( \w+ly)?$/),
    // The verb of "the days that I sold".
    clause: ledBy(/^(that )?i$/),
    afterAt: ledBy(/^(at|to)\b/),
    afterFor: ledBy(/^for\b/),
    afterFrom: ledBy(/\bfrom\b/),
    afterIs: ledBy(/^is$/),
    afterLike: ledBy(/^(like|with)\b/),
    afterOf: ledBy(/^of\b/),
    afterOff: ledBy(/^off( of)?$/),
    afterOn: ledBy(/^on\b/),
    afterTo: ledBy(/^to\b/),
    afterVerb: ledBy(/^(am|are|is|did|do|have|come)\b/),
    beforeAt: ({ trail }) => /^(at|for)$/.test(trail),
    beforeFrom: ({ trail }) => /from$/.test(trail),
    beforeOut: ({ trail }) => trail === "out",
    final: ({ trail }) => !trail || trail === "are there",
    toMe: ({ text, trail }) => /\bme\b/.test(`${text} ${trail}`),
    // "Every sale" and "on all platforms", unlike "at all" and "across all platforms".
    every: ({ text, lead, trail }) =>
        /^(every|each|it all|all of)/.test(text) ||
        /(?<!at |across )\b(all|every)\b/.test(`${lead} ${trail}`),
    openEnded: ({ lead, trail }) => /from (on|to)$/.test(`${lead} ${trail}`),
    // The verb of "cost to sell" and "spent selling".
    purpose: ({ text, lead }) =>
        lead ? /\bto$/.test(lead) : /ing$/.test(text),
    // "What sells", "what do I sell", unlike "what did I sell".
    habit: ({ text, lead }) =>
        /^(sells|makes|moves|\w+ing)\b/.test(text) || /\b(do|to)\b/.test(lead),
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

// Every question is held against the same few hundred patterns, so each is read only once.
/** "any" is any part, and "edge" is the lack of one at either end of the question. */
const testFor = memoize(step => {
    const [names, trait] = step.split(":");
    const tags = new Set(
        names.split("|").flatMap(name => CLASSES[name]?.split(/\s+/) ?? name),
    );
    const hasTrait = TRAITS[trait] ?? (({ text }) => !trait || text === trait);
    return part =>
        part
            ? (tags.has(part.tag) || tags.has("any")) && hasTrait(part)
            : tags.has("edge");
});
const readRun = memoize(run => {
    const steps = run.split("+");
    const opening = steps.findIndex(step => step.startsWith("["));
    const to = steps.findIndex(step => step.endsWith("]")) + 1 || steps.length;
    const tests = steps.map(step => testFor(step.replace(/[![\]]/g, "")));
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

export const has = (parts, pattern) =>
    runsIn(pattern).every(
        run => (runsOf(parts, run).length === 0) === run.startsWith("!"),
    );

/** A part that was not typed, but goes without saying. */
export const implied = (tag, value) => ({ tag, value, text: "", lead: "" });
