import { averageOf, usualProfit } from "../measures/index.js";
import { select } from "../selecting/select.js";
import { find } from "../vocabulary/tags.js";
import { groupFigure, say } from "../wording/figures.js";

function answer(own) {
    const { parts, measure } = own;
    const name = find(parts, "name");
    const opposite = { ...name, isExcluded: !name.isExcluded };
    const rest = select(own, parts.with(parts.indexOf(name), opposite));
    const each = side =>
        say("{phrase}", { ...side, measure: averageOf(measure) });
    return {
        text: `${say(measure.says, own)} That's ${each(own)}, against ${each(rest)} on everything else.`,
        figures: [
            groupFigure({ ...own, label: name.value.label }),
            groupFigure({ ...rest, label: "Everything else" }),
        ],
    };
}

export const worthIt = {
    needs: "worthIt name, others name, should worst name, rank:comparative name !vs",
    allows: "vs how best worst",
    measures: [usualProfit("", "buy profit make")],
    answer,
};
