import { find, is } from "../patterns.js";
import { say } from "../wording/figures.js";
import { CannotAnswer } from "../wording/text.js";

/** Those of the selections whose measure is known, each with its `value`: highest first, or as `rank` asks. */
export function ranked(selections, rank) {
    const { isCost = false, isLoss = false } = selections[0]?.measure ?? {};
    const isRising = is(rank, "best|worst")
        ? is(rank, "best") === isCost
        : is(rank, "fewest|lowest") !== isLoss;
    return selections
        .map(each => ({ ...each, value: each.measure.of(each) }))
        .filter(({ value }) => value !== null)
        .sort((a, b) => (isRising ? a.value - b.value : b.value - a.value));
}

/** The places that a question asks for: "second best" passes over one, and "top 3" keeps three. */
export function winnersOf(selections, question, usualLength) {
    const { parts } = question;
    const rank = find(parts, "rank");
    const skipped = ["second", "third"].indexOf(rank?.place) + 1;
    const winners = ranked(selections, rank).slice(skipped);
    if (winners.length === 0)
        throw new CannotAnswer(
            say("There is too little to rank among {rows}.{notes}", question),
        );
    return winners.slice(0, find(parts, "number")?.value.value ?? usualLength);
}
