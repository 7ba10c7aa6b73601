// Sellers leave out a measure's unit, but a bare number is as often a model: an "iPhone 16" is no 16 GB iPhone.
import { LENS } from "./lenses.js";

// A smaller number is a generation or a screen's size.
const LEAST_GIGABYTES = 32;

/** Whether a `product`'s bare `number` is the `measure` without its unit: the 13 of a 13.3-inch laptop. */
export function isShortFor(number, measure, product) {
    if (!measure.startsWith(number)) return false;

    const [, whole, unit] = /^(\d+)(?:\.\d)?(in|gb|mm)$/.exec(measure) ?? [];
    if (whole !== number) return false;
    if (unit === "gb") return Number(number) >= LEAST_GIGABYTES;
    return unit === "in" || mayBeMillimetres(number, product);
}

/** The first number names the model, as in "Olympus 35", unless it is a lens's only focal length. */
function mayBeMillimetres(number, { terms, models, kind }) {
    const next = terms[terms.indexOf(number) + 1];
    const opensRange = parseFloat(next) > Number(number);
    return !opensRange && (kind === LENS || number !== models[0]);
}
