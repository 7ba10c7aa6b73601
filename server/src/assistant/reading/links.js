// Joins the parts that belong together. What finds nothing to join stays as it is, and so is left over.
import { addDays } from "@tagworth/rules/dates";
import { has, is, only, runsIn, runsOf } from "../patterns.js";
import { SENSES } from "../vocabulary/senses.js";
import { keysOf } from "./words.js";

const textOf = run => [...new Set(run.map(({ text }) => text))].join(" ");
const replaced = (parts, run, others) =>
    parts.flatMap(part =>
        part === run[0] ? others : run.includes(part) ? [] : part,
    );

/** The run's words become the start of the next part's `lead`. */
function asLead(parts, run) {
    const next = parts[parts.indexOf(run.at(-1)) + 1];
    if (!next) return replaced(parts, run, []);
    const lead = `${run[0].lead} ${textOf(run)} ${next.lead}`.trim();
    return replaced(parts, [...run, next], { ...next, lead });
}

function retagged(parts, run, tags) {
    const { value } = run.find(part => part.value) ?? {};
    const part = (tag, at) => ({
        tag,
        value,
        text: textOf(run),
        lead: at === 0 ? run[0].lead : "",
    });
    return replaced(parts, run, tags.map(part));
}

function withSense(typed, sense) {
    const [pattern, tags] = sense.split(" =>");
    const [run, ...conditions] = pattern.split(" ");
    if (!has(typed, conditions.join(" "))) return typed;
    return runsOf(typed, run).reduceRight(
        (parts, meant) =>
            tags ? retagged(parts, meant, runsIn(tags)) : asLead(parts, meant),
        typed,
    );
}

export const withSenses = (parts, senses) =>
    Object.values(senses).reduce(withSense, parts);

/** A list is of names of one kind, or else of names that are all left out. */
function listed(first, second) {
    const { tag, isExcluded } = first;
    const isList = isExcluded || (tag === second.tag && !second.isExcluded);
    return isList && [first, { ...second, isExcluded, isInList: true }];
}

/** For each run of neighbours whose values combine: what they become, or nothing if they stay as they are. */
const JOINS = {
    "title+title|categoryName:bare"(run) {
        const text = textOf(run);
        return {
            ...run[0],
            text,
            value: { label: `“${text}”`, keys: keysOf(text) },
        };
    },
    "second|third+rank": ([{ tag, lead }, rank]) => ({
        ...rank,
        lead,
        place: tag,
    }),
    "not+name": ([, name]) => ({ ...name, isExcluded: true }),
    "name|expenseName+and|vs+name|expenseName": ([first, and, second]) =>
        (first.isExcluded || is(and, "and")) && listed(first, second),
    "name+name:bare": ([first, second]) =>
        !second.isInList && first.tag === second.tag && listed(first, second),
    // "November and December" is one period, unless its `ends` are being compared.
    "dates+and+period"(run) {
        const [{ value: first }, , { value: second }] = run;
        const ends = [second, first];
        const value = { from: first.from, to: second.to, ends };
        const isUnbroken = first.to && addDays(first.to, 1) === second.from;
        return isUnbroken && { ...run[0], text: textOf(run), value };
    },
};

function withJoin(parts, [pattern, join]) {
    const run = runsOf(parts, pattern).find(join);
    return run
        ? withJoin(replaced(parts, run, join(run)), [pattern, join])
        : parts;
}

/** The second "sales" of "May sales vs June sales" says nothing new. */
function withoutEcho(parts) {
    const vs = parts.findLastIndex(part => is(part, "vs"));
    const said = only(parts.slice(0, vs + 1), "figure|sell|buy|list");
    const isEcho = (part, at) => at > vs && has(said, part.tag);
    return parts.filter((part, at) => !isEcho(part, at));
}

/** A question's parts, each in its sense and joined to those that it belongs with. */
export function linked(typed, senses = SENSES) {
    // A name that is both a platform and a source is the source when the question is about buying.
    const isBuying = has(typed, "buy|pay !fees|sell");
    const named = typed.map(({ asSource, ...part }) =>
        isBuying ? { ...part, ...asSource } : part,
    );
    const meant = withSenses(withoutEcho(named), senses);
    return Object.entries(JOINS).reduce(withJoin, meant);
}
