import { isWithin } from "@tagworth/rules/periods";
import { EVERY_MEASURE, MEASURES, usualProfit } from "../measures/index.js";
import { groupsOf } from "../selecting/groups.js";
import { ranked, winnersOf } from "../selecting/ranks.js";
import { select } from "../selecting/select.js";
import { find, has } from "../vocabulary/tags.js";
import { groupFigure, say } from "../wording/figures.js";
import { sentences } from "../wording/text.js";

const MOST_GROUPS = 12;
const VERDICTS = { best: " is best", worst: " is worst", none: " leads" };
const FIELD = "platform|category|source|brand|weekday";

/** The `groups` to rank, the `whole` that they divide, and the question's `own` names or period among them. */
function contestOf(selection) {
    const { parts } = selection;
    const tag = find(parts, "group")?.tag ?? "product";
    const pair = find(parts, "pair")?.value;
    const isDuel =
        pair &&
        (tag === "product" || tag === "brand" || pair[0].tag.startsWith(tag));
    // "Is eBay my best platform?" ranks every platform.
    const isContender = part =>
        (part.tag === `${tag}Name` && !part.isExcluded) ||
        part.value?.kind === tag;
    const own = isDuel ? pair : parts.filter(isContender);

    const rest = parts.filter(part => !own.includes(part));
    const whole = select(selection, rest);
    const side = part => ({
        ...select(selection, [...rest, part]),
        part,
        label: part.value.label,
    });
    const groups = isDuel ? pair.map(side) : groupsOf(whole, tag);
    return { whole, own, groups };
}

function answer(selection) {
    const { parts, measure, summary } = selection;
    const { groups, whole, own } = contestOf(selection);
    const named = groups.filter(({ part }) => part);
    const unnamed = ranked(groups.filter(({ part }) => !part));
    const winners = winnersOf(named, whole, MOST_GROUPS).slice(0, MOST_GROUPS);
    const [winner, next] = winners;

    const isRival = ({ label, period }) =>
        label !== winner.label &&
        own.some(
            ({ value }) => value.label === label || value.from === period.from,
        );
    const rival = named.find(isRival);
    const verdict = VERDICTS[find(parts, "place|rank")?.tag ?? "none"] ?? "";
    const size = measure.unit === "count" ? "" : " on {count}";
    const isRunning =
        has(parts, "unit") && isWithin(summary.today, winner.period);
    const text = sentences(
        has(parts, "losing") && winner.value >= 0 && "None lost money overall.",
        say(`{label}${verdict}, with {phrase}${size}`, winner) +
            say("{scope}.", whole) +
            say("{notes}", winner),
        next?.value === winner.value
            ? `${next.label} ties with it.`
            : rival && say("{label} has {phrase}.", rival),
        isRunning && "It isn't over yet.",
        has(parts, "brand") && "Brands are read from your titles.",
    );
    const figures = [...winners, ...unnamed].map(groupFigure);
    return { text, figures, focus: winner.part };
}

export const ranking = {
    needs: `rank group, pair vs|rank|how, most|fewest sell !rank:comparative, by|how|vs+${FIELD} !rank, ${FIELD}+by|how !rank,
        [which+${FIELD}]+sell|make|profit|buy !limit`,
    allows: "what which show when how losing number place pair [vs]+name source+[buy] [by]+figure|howMany|average|held",
    measures: [
        usualProfit(
            "best|worst !loss|sale, should rank, highest|lowest+unit !sale",
            "should buy",
        ),
        ...EVERY_MEASURE,
        { ...MEASURES.salesCount, needs: "sell !pair" },
        { ...MEASURES.boughtCount, needs: "buy !pair" },
        usualProfit("pair, !rank", "should+buy|sell"),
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
