// What tells whether the median of some likely comps can be relied on.
import { sumOf } from "@tagworth/rules/lists";
import { USUAL_NOISE } from "../catalogue/learning/priceEffects.js";
import { medianOf } from "./prices.js";

/** A median this many times the true price makes max buy lose money, at the default ROI target. */
export const OVERPRICED = 1.5;
// How many of the closest sales, comps or not, show what such things can go for.
const NEIGHBOURS = 60;
// Keeps the log of a spread finite when all prices are equal.
const MIN_SPREAD = 0.03;
// A few comps that agree may do so by luck, so their share of cheap ones starts from this one.
const PRIOR = { cheapShare: 0.15, sales: 2 };

/**
 * @typedef {object} Signals
 * @property {number} similarity That of the closest comp.
 * @property {number} spread The log of how far the comps' prices lie from their median.
 * @property {number} cheapComps The share of the comps that the median overprices.
 * @property {number} cheapNeighbours The same share among the closest sales of any product.
 * @property {number} noise The log of how much the store's prices vary for things with these terms.
 */

/** `comps` are among `sales`, and both are RatedSales, best first. @returns {Signals} */
export function signalsOf(comps, sales, { wanted, vocabulary }) {
    const { terms } = wanted.product;
    const median = medianOf(comps);
    const neighbours = sales.slice(0, NEIGHBOURS);
    const cheapAmong = some =>
        some.filter(({ sale }) => median > OVERPRICED * sale.soldPrice).length;
    // The cap keeps one absurd price from deciding the spread.
    const distanceOf = ({ sale }) =>
        Math.min(1, Math.abs(Math.log(sale.soldPrice / median)));

    return {
        similarity: comps[0].similarity,
        spread: Math.log(
            MIN_SPREAD +
                (sumOf(comps, distanceOf) + USUAL_NOISE) / comps.length,
        ),
        cheapComps:
            (cheapAmong(comps) + PRIOR.cheapShare * PRIOR.sales) /
            (comps.length + PRIOR.sales),
        cheapNeighbours: cheapAmong(neighbours) / neighbours.length,
        noise: Math.log(sumOf(terms, vocabulary.noiseOf) / terms.length),
    };
}
