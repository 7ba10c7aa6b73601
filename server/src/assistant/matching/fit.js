// The one rule: a shape answers only if it leaves no part of the question over.
import { SHAPES } from "../shapes/index.js";
import { has, only, runsIn, runsOf, without } from "../vocabulary/tags.js";

// Any measure can be of fewer rows. "Bought" and "listed" then only introduce the filter beside them.
const FILTERS =
    "filter item buy+name|boughtIn|limit name|boughtIn+buy list+listedIn list+name+listedIn";
const UNIT_WORDS = {
    money: "howMuch money total",
    percent: "howMuch total",
    count: "howMany total",
};
// These may tell which measure is meant, but only a shape can act on them.
const FOR_SHAPES = "rank|end|group|pair";
// No answer has a use for a second of these.
const SAID_ONCE =
    "rank end place group pair period otherPeriod moment number amount threshold";

/** The parts that a shape or a measure has a use for, or null if the question lacks what it needs. */
function partsUsed(parts, needs = "", ...allowed) {
    const met = needs.split(/,\s+/).filter(pattern => has(parts, pattern));
    if (met.length === 0) return null;
    const runs = [...met, ...allowed].flatMap(runsIn);
    return runs.flatMap(run => runsOf(parts, run)).flat();
}

function fitsOf(shape, parts) {
    const byShape = partsUsed(parts, shape.needs, shape.allows);
    if (!byShape) return [];
    if (!shape.measures) return [{ shape, used: byShape }];

    const filters = partsUsed(parts, "", FILTERS);
    return shape.measures.flatMap(measure => {
        const { needs, allows, kind, unit } = measure;
        const allowed = [allows, kind.allows, UNIT_WORDS[unit]];
        const own = partsUsed(parts, needs, ...allowed);
        if (!own) return [];
        const used = [...byShape, ...filters, ...without(own, FOR_SHAPES)];
        return { shape, measure, used: without(used, kind.lacks) };
    });
}

/** The first `{shape, measure, leftOver}` of those that leave the fewest parts over, if any has what it needs. */
export function closestFit(parts) {
    const repeats = SAID_ONCE.split(" ").flatMap(tag =>
        only(parts, tag).slice(1),
    );
    const leftBy = ({ used }) =>
        parts.filter(part => !used.includes(part) || repeats.includes(part));
    return SHAPES.flatMap(shape => fitsOf(shape, parts))
        .map(fit => ({ ...fit, leftOver: leftBy(fit) }))
        .sort((a, b) => a.leftOver.length - b.leftOver.length)[0];
}

export const fitsWhole = parts => closestFit(parts)?.leftOver.length === 0;
