// Some questions are two. Each step is answered in turn, and a later one may follow up an earlier one.
import { has, implied, is, runsOf, without } from "../patterns.js";
import { CannotAnswer } from "../wording/text.js";

const NO_QUESTION = "goods|what|which|when|show|howMuch|filter|and|instead";
const WINNERS = "goods|sale|flip|buy|loss|group|list";

/** "What did I make in May, and what was my best sale?" */
function clauses(parts) {
    const at = parts.indexOf(runsOf(parts, "any+[and]+asking")[0]?.[0]);
    const [first, second] = [parts.slice(0, at), parts.slice(at)];
    // A filter at the very end may belong to both halves or only to the second.
    const isUnclear = has(second, "filter") && !has(first, "filter");
    return at === -1 || isUnclear
        ? null
        : [{ parts: first }, { parts: second }];
}

/** "Revenue, fees and profit in May" and "best and worst category" ask the same of each. */
function alternatives(parts) {
    const runs = has(parts, "rank")
        ? ["rank+and+rank"]
        : [
              "figure+figure:bare+and+figure",
              "figure+and|vs+figure",
              "held|list+and|vs+held|list|sell",
              "buy|sell+vs+buy|sell|list",
              "buy:verb+and+sell",
          ];
    const [run] = runs.flatMap(each => runsOf(parts, each));
    // The period is of both, though it stands beside only one.
    const shared = parts.map(part =>
        is(part, "dates") && has(run ?? [], "buy|list")
            ? { ...part, tag: "period" }
            : part,
    );
    const keeping = one => ({
        parts: shared.filter(part => part === one || !run.includes(part)),
    });
    return run && without(run, "and|vs").map(keeping);
}

/** "The fees on my biggest sale" finds that sale first, and then asks about "it". */
function aboutWinner(parts) {
    const start = parts.findIndex(part => is(part, "rank|end"));
    const after = (index, test) =>
        parts.findIndex((part, at) => at > index && test(part));
    const noun = after(start, part => is(part, WINNERS) || part.lead);
    if (start === -1 || !is(parts[noun], `${WINNERS}:bare`)) return null;
    if (is(parts[noun - 1], "average")) return null;

    // What follows the winner describes it, except in "what did my best flip cost?".
    const isSubject = /\b(did|do|have) \w+$/.test(parts[start].lead);
    const verb = after(noun, part => isSubject && !is(part, "filter"));
    const winner = parts.slice(start, verb === -1 ? undefined : verb);
    const rest = parts.toSpliced(start, winner.length, implied("it"));
    const asked = without(rest, NO_QUESTION);
    if (!has(asked, "any !by|rank|earlier")) return null;
    if (is(parts[noun], "any:singular"))
        return [{ parts: winner, isHidden: true }, { parts: rest }];
    if (!has(asked, "figure !group") || has(winner, "vs")) return null;
    throw new CannotAnswer("I can only do that for one at a time.");
}

/** @returns {{parts: object[], isHidden?: boolean}[]} */
export const stepsOf = parts =>
    clauses(parts) ?? alternatives(parts) ?? aboutWinner(parts) ?? [{ parts }];
