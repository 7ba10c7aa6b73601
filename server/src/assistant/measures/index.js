// A measure is one figure of some rows. It has:
// - `forms` and `allows`, as a shape has (see shapes/index.js);
// - the `kind` of rows, and `of(selection)`, which gives the figure in its `unit`, or null if it is unknown;
// - its wording: a `label`, a sentence that `says` it, perhaps another that it `saysOfOne` item, and perhaps a
//   `phrase` for use in other sentences. Each is a template for `say` in wording/figures.js;
// - the names of the measures that an answer `shows` beside it, with "?" after one that is left out when it is 0;
// - `isSum` if the figures of some rows add up to that of all, `isCost` if less is better, `isLoss` if it is
//   negative, and the `needsField` without which an item is left out;
// - perhaps a `link` to its screen, `takesNoRows` as a shape may, and its own words for its `extremes`.
// Of two measures that fit a question, the earlier one answers.

import { SALES } from "../selecting/kinds.js";
import { countOf } from "../selecting/select.js";
import { BUSINESS_MEASURES } from "./business.js";
import { SALES_MEASURES } from "./sales.js";
import { STOCK_MEASURES } from "./stock.js";

export const MEASURES = {
    ...BUSINESS_MEASURES,
    ...SALES_MEASURES,
    ...STOCK_MEASURES,
};

/** Rounds down, as Analytics does, so that the smallest loss stays a loss. */
export function averageOf(measure) {
    const each = measure.kind === SALES ? "a sale" : `an ${measure.kind.noun}`;
    return {
        ...measure,
        isSum: false,
        forms: measure.forms.replace(/,|$/g, " &average$&"),
        allows: `${measure.allows ?? ""} average average+sale`,
        label: `${measure.label} ${each}`,
        of(selection) {
            const isKnown = row => row[measure.needsField] !== null;
            const count = countOf({
                ...selection,
                rows: selection.rows.filter(isKnown),
            });
            const sum = measure.of(selection);
            return sum === null || count === 0 ? null : Math.floor(sum / count);
        },
        phrase: `{value} ${each}`,
        says: `You average {phrase} in ${measure.label.toLowerCase()}, over {rows}.`,
    };
}

const { profit, revenue, fees, shipping, cogs, spend, stockCost, listPrice } =
    MEASURES;

export const EVERY_MEASURE = [
    ...Object.values(MEASURES).filter(measure => measure.forms),
    ...[profit, revenue, fees, shipping, cogs, spend, stockCost, listPrice].map(
        averageOf,
    ),
];

/** For a question that names no measure. */
export const usualProfit = forms => ({ ...profit, forms });
