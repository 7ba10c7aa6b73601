// Joins the parts that belong together. What finds nothing to join stays as it is, and so is left over.
import { addDays } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { SENSES } from "../vocabulary/senses.js";
import { has, implied, is, only, runsIn, runsOf } from "../vocabulary/tags.js";
import { keysOf } from "./words.js";

const textOf = run => [...new Set(run.map(({ text }) => text))].join(" ");
const replaced = (parts, run, others) =>
    parts.flatMap(part =>
        part === run[0] ? others : run.includes(part) ? [] : part,
    );

function withSense(typed, sense) {
    const [pattern, tags] = sense.split(" =>");
    const [run, ...conditions] = pattern.split(" ");
    if (!has(typed, conditions.join(" "))) return typed;

    return runsOf(typed, run).reduce((parts, meant) => {
        const { value } = meant.find(part => part.value) ?? {};
        const part = (tag, at) => ({
            tag,
            value,
            text: textOf(meant),
            lead: at ? "" : meant[0].lead,
            trail: meant.at(-1).trail,
        });
        return replaced(parts, meant, runsIn(tags).map(part));
    }, typed);
}

const excluded = name => ({ ...name, isExcluded: true });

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
    "not+name": ([, name]) => excluded(name),
    "name+and|vs+name"([first, and, second]) {
        if (first.isExcluded) return [first, excluded(second)];
        return is(and, "and") && first.tag === second.tag && [first, second];
    },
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

/** A question's parts, each in its sense and joined to those that it belongs with. */
export function linked(typed, senses = SENSES) {
    // A name that is both a platform and a source is the source when the question is about buying.
    const isBuying = has(typed, "buy|pay !fees|sell");
    const named = typed.map(({ asSource, ...part }) =>
        isBuying ? { ...part, ...asSource } : part,
    );
    return Object.entries(JOINS).reduce(
        withJoin,
        Object.values(senses).reduce(withSense, named),
    );
}

/** Marks a second period as "otherPeriod", and adds a "pair" for names that are alternatives to each other. */
export function paired(parts) {
    const names = only(parts, "name").filter(name => !name.isExcluded);
    const isVersus = names.length === 2 && has(parts, "name+vs+name");
    const pairs = [
        ...groupBy(names, name => isVersus || name.tag).values(),
    ].filter(alike => alike.length > 1);
    const [first, second] = only(parts, "dates");
    const other =
        second && (second.tag === first.tag || has(parts, "vs")) && second;
    return [
        ...parts.map(part =>
            part === other ? { ...part, tag: "otherPeriod" } : part,
        ),
        ...pairs.map(alike => ({
            ...implied("pair", alike),
            text: alike[1].text,
        })),
    ];
}
