// Which terms move the price: a ridge regression of log price on terms, by coordinate descent.
import { setImmediate } from "node:timers/promises";

// A term counts as if this many more products had shown it to have no effect.
const RIDGE = 2;
const PASSES = 25;

/** How far the log of a price strays from the regression's, for a term that the store hardly knows. */
export const USUAL_NOISE = 0.3;
// A term's noise counts this many products of USUAL_NOISE beside its own.
const NOISE_PRIOR = 5;

/**
 * For each term, its `effect`, which it adds to the log of a price, and its `noise`, by which its
 * products' prices still differ from what their terms explain.
 *
 * @param {{terms: string[], logPrice: number}[]} examples Each price is relative to its currency's mean.
 * @param {Map<string, number[]>} holders For each term, the places in `examples` of those that hold it.
 */
export async function learnPriceEffects(examples, holders) {
    const residuals = Float64Array.from(examples, ({ logPrice }) => logPrice);
    // Common terms go first, so that a rare one is left only what they don't explain.
    const terms = Array.from(holders, ([term, places]) => ({
        term,
        places,
        effect: 0,
    })).sort((a, b) => b.places.length - a.places.length);

    for (let pass = 0; pass < PASSES; pass++) {
        for (const term of terms) refit(term, residuals);
        // A worker runs scans on the same thread.
        await setImmediate();
    }
    return terms.map(({ term, places, effect }) => ({
        term,
        effect,
        noise: noiseOf(places, residuals),
    }));
}

function refit(term, residuals) {
    let unexplained = 0;
    for (const at of term.places) unexplained += residuals[at] + term.effect;
    const effect = unexplained / (term.places.length + RIDGE);
    for (const at of term.places) residuals[at] -= effect - term.effect;
    term.effect = effect;
}

function noiseOf(places, residuals) {
    let total = USUAL_NOISE * NOISE_PRIOR;
    // The cap keeps one absurd price from speaking for a term.
    for (const at of places) total += Math.min(1, Math.abs(residuals[at]));
    return total / (places.length + NOISE_PRIOR);
}
