import { isWithin } from "@tagworth/rules/periods";
import { datesText } from "../calendar.js";
import { measuresIn } from "./forms.js";
import { groupFigure, ranked } from "./rankings.js";
import { selectItems } from "./selection.js";
import {
    figure,
    lackingPlatformNotes,
    nameLabel,
    narrowingText,
    notesOn,
    nounOf,
    resultText,
    scopeText,
    sentences,
    valueText,
} from "./wording.js";

function sideLabel({ period, name }) {
    if (period) return datesText(period);
    return name.isExcluded ? "Everything else" : nameLabel(name);
}

/** The filters that every side shares. */
function sharedScope({ filters, sides }, summary) {
    if (sides[0].period)
        return (
            narrowingText(filters, summary) +
            {
                purchaseDate: ", by purchase date",
                listedDate: ", by listed date",
                soldDate: "",
            }[sides[0].period.on]
        );
    return scopeText(
        {
            ...filters,
            names: sides[0].names.filter(name => name !== sides[0].name),
        },
        summary,
    );
}

function verdictText(ranking, measure, { isLowestFirst }, summary) {
    const [first, second] = ranking;
    const noun = measure.unit === "count" ? "count" : nounOf(measure);
    if (!second.canWin) return "There is too little to compare";
    if (first.value === second.value)
        return `${first.label} and ${second.label} are level on ${noun}`;
    const gap =
        measure.unit === "percent"
            ? ""
            : `, by ${valueText(Math.abs(first.value - second.value), measure.unit, summary)}`;
    return `${first.label} has the ${isLowestFirst ? "lower" : "higher"} ${noun}${gap}`;
}

export function answerComparison(query, summary) {
    const { filters } = query;
    const measures = measuresIn(query);
    const [main] = measures;
    const sides = query.sides.map(side => ({
        ...side,
        label: sideLabel(side),
        items: selectItems({ ...filters, ...side }, summary),
    }));
    const running = sides.find(
        ({ period }) =>
            period?.to > summary.today && isWithin(summary.today, period),
    );
    const all = [...new Set(sides.flatMap(side => side.items))];

    return {
        text: sentences(
            `${verdictText(ranked(sides, main, query, summary), main, query, summary)}${sharedScope(query, summary)}.`,
            sides.map(
                side =>
                    `${side.label}: ${resultText([main], side.items, filters, summary)}.`,
            ),
            running && `${running.label} isn't over yet.`,
            lackingPlatformNotes(filters),
            notesOn(measures, all),
        ),
        figures: [
            ...sides.map(side => groupFigure(side, measures, filters, summary)),
            ...(main.isSum
                ? [
                      figure(
                          "Together",
                          main.of(all, summary),
                          main.unit,
                          summary,
                      ),
                  ]
                : []),
        ],
    };
}
