import { isWithin } from "@tagworth/rules/periods";
import { EVERY_MEASURE, MEASURES, usualProfit } from "../measures/index.js";
import { find, has, is } from "../patterns.js";
import { groupsOf } from "../selecting/groups.js";
import { ranked, winnersOf } from "../selecting/ranks.js";
import { rivalsIn, select } from "../selecting/select.js";
import { groupFigure, say } from "../wording/figures.js";
import { sentences } from "../wording/text.js";

const MOST_GROUPS = 12;

/** The measure stands before the second name or after both, so that each side can't have its own. */
const duel = name => `how? vs? ... rank? ... ${name} ... rank? ... vs+${name},
    how? vs? field? rank? ${name} rank? vs+${name} ... rank? ...`;

/** The `groups` to rank, the `whole` that they divide, and the question's `own` names or period among them. */
function contestOf(selection) {
    const { parts } = selection;
    const tag = find(parts, "group")?.tag ?? "product";
    const rivals = rivalsIn(parts);
    const isDuel = rivals.length > 0;
    // "Is eBay my best platform?" ranks every platform.
    const isContender = part =>
        (part.tag === `${tag}Name` && !part.isExcluded) ||
        part.value?.kind === tag;
    const own = isDuel ? rivals : parts.filter(isContender);

    const rest = parts.filter(part => !own.includes(part));
    const whole = select(selection, rest);
    const side = part => ({
        ...select(selection, [...rest, part]),
        part,
        label: part.value.label,
    });
    const groups = isDuel ? rivals.map(side) : groupsOf(whole, tag);
    return { whole, own, groups };
}

function verdictOf(rank) {
    if (!rank) return " leads";
    return is(rank, "best|worst") ? sentences(" is", rank.place, rank.tag) : "";
}

function answer(selection) {
    const { parts, measure, summary } = selection;
    const { groups, whole, own } = contestOf(selection);
    const named = groups.filter(({ part }) => part);
    const unnamed = ranked(groups.filter(({ part }) => !part));
    const winners = winnersOf(named, whole, MOST_GROUPS).slice(0, MOST_GROUPS);
    const [winner, ...others] = winners;
    const ties = others.filter(({ value }) => value === winner.value);

    const isRival = ({ label, period }) =>
        label !== winner.label &&
        own.some(
            ({ value }) => value.label === label || value.from === period.from,
        );
    const rival = named.find(isRival);
    const verdict = verdictOf(find(parts, "rank"));
    const size = measure.unit === "count" ? "" : " on {count}";
    const isRunning =
        has(parts, "unit") && isWithin(summary.today, winner.period);
    const text = sentences(
        has(parts, "losing") && winner.value >= 0 && "None lost money overall.",
        say(`{label}${verdict}, with {phrase}${size}`, winner) +
            say("{scope}.", whole) +
            say("{notes}", winner),
        ties.length > 0
            ? `It ties with ${ties.length > 1 ? "several others" : ties[0].label}.`
            : rival && say("{label} has {phrase}.", rival),
        isRunning && "It isn't over yet.",
        has(parts, "brand") && "Brands are read from your titles.",
    );
    const figures = [...winners, ...unnamed].map(groupFigure);
    return { text, figures, focus: winner.part };
}

export const ranking = {
    forms: `... rank ... group ...,
        group ... rank ...,
        ... which+group+rank,
        which? most|fewest sell !rank:comparative,
        which? sell most|fewest !rank:comparative,
        how|by? ... by+field ...,
        how|vs+field ...,
        field ... by|how|vs,
        field+by ...,
        which+field ... &field+sell|make|profit|buy !limit|named,
        ${duel("platformName")},
        ${duel("sourceName")},
        ${duel("categoryName|title")}`,
    allows: "[which]+group|rank|figure|sell|name|number when losing number source+[buy] [by]+figure|howMany|average|held",
    measures: [
        usualProfit(
            "best|worst flip|buy:plural? sell|buy:to? !loss|sale, highest|lowest+unit !sale",
        ),
        usualProfit("should buy|sell?"),
        ...EVERY_MEASURE,
        { ...MEASURES.salesCount, forms: "sell !vs" },
        { ...MEASURES.boughtCount, forms: "buy !vs" },
        usualProfit("&vs buy|sell?, !rank|item"),
    ],
    examples: [
        "Which platform makes the most profit?",
        "What's my best category?",
        "Which source has the highest ROI?",
        "What was my best month?",
        "What sells fastest?",
        "What are my sales by platform?",
    ],
    answer,
};
