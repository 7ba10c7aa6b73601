import { averageOf, usualProfit } from "../measures/index.js";
import { find } from "../patterns.js";
import { select } from "../selecting/select.js";
import { groupFigure, say } from "../wording/figures.js";

function answer(own) {
    const { parts, measure } = own;
    const name = find(parts, "name");
    const opposite = { ...name, isExcluded: !name.isExcluded };
    const rest = select(own, parts.with(parts.indexOf(name), opposite));
    const each = side =>
        say("{phrase}", { ...side, measure: averageOf(measure) });
    return {
        text: `${say(measure.says, own)} That's ${each(own)}, against ${each(rest)} on everything else.${say("{notes}", own)}`,
        figures: [
            groupFigure({ ...own, label: name.value.label }),
            groupFigure({ ...rest, label: "Everything else" }),
        ],
    };
}

export const worthIt = {
    forms: `&name buy|sell|flip? worthIt,
        &name how? ... rank:comparative? ... vs others,
        &name should worst buy|sell?,
        &name ... rank:comparative ... !howMuch`,
    measures: [usualProfit("make? profit?")],
    answer,
};
