// The one rule: a question is answered only if each of its parts has a place in one shape's form.
// A form is runs (see patterns.js) in the order that they must be said. Each takes its parts once.
//   pay? fees       "fees", perhaps after "pay"
//   ... by+field    in a shape's form, the dots are where its measure's form may stand
//   &period sell    "sell", provided that there is a period anywhere
import { find, has, is, runsIn, runsOf, without } from "../patterns.js";
import { SHAPES } from "../shapes/index.js";

// These add nothing to any question.
const ALWAYS_ALLOWED = "what show item";
// Any measure can be of fewer rows. After goods, "bought" and "listed" then only introduce the filter beside them.
const GOODS = "edge|asking|goods|held|list|sale|sell";
const FILTERS = `filter sourceName|boughtIn:attached+[buy] sourceName|boughtIn:subject+[buy]
    ${GOODS}+[buy]+sourceName|boughtIn|limit ${GOODS}+[buy]+goods+sourceName|boughtIn
    ${GOODS}+[list]+listedIn ${GOODS}+[list]+name+listedIn`;
const UNIT_WORDS = {
    money: "howMuch money total",
    percent: "howMuch total",
    count: "howMany total",
};
// These may tell which measure is meant, but only a shape can act on them.
const FOR_SHAPES = "rank|end|group";

/** Each way to lay runs over some parts in order: the parts `taken`, and those left `open` to a measure. */
function layoutsOf([run, ...rest], parts, laid) {
    if (!run) return [laid];
    const { next, taken, open } = laid;
    const goOn = changes => layoutsOf(rest, parts, { ...laid, ...changes });
    if (run === "...") return goOn({ open: [...open, ...parts.slice(next)] });
    if (/^[!&]/.test(run)) return has(parts, run) ? goOn() : [];

    const leftOut = run.endsWith("?") ? goOn() : [];
    const found = runsOf(parts, run).find(
        ([first]) => parts.indexOf(first) >= next,
    );
    if (!found) return leftOut;
    const start = parts.indexOf(found[0]);
    return goOn({
        next: start + found.length,
        taken: [...taken, ...found],
        open: open.filter(part => parts.indexOf(part) < start),
    }).concat(leftOut);
}

const layoutsFor = ({ forms }, parts) =>
    forms
        .split(/,\s+/)
        .flatMap(form =>
            layoutsOf(runsIn(form), parts, { next: 0, taken: [], open: [] }),
        );

/** The parts that need no place in the order. A second filter of one kind does, unless it is in a list. */
function allowedBy(parts, ...patterns) {
    const isRepeat = part =>
        is(part, "filter|number") &&
        !part.isInList &&
        part !== find(parts, part.tag);
    return patterns
        .flatMap(runsIn)
        .flatMap(run => runsOf(parts, run).flat())
        .filter(part => !isRepeat(part));
}

/** For each way to say a measure within a shape's `layout`, the parts that then have a place. */
function placedWith(measure, layout, parts) {
    const { allows, kind, unit } = measure;
    return layoutsFor(measure, parts).map(({ taken }) => {
        const own = [
            ...taken.filter(part => layout.open.includes(part)),
            ...allowedBy(parts, allows, kind.allows, UNIT_WORDS[unit]),
            ...allowedBy(parts, FILTERS),
        ];
        return [...layout.taken, ...without(own, FOR_SHAPES)];
    });
}

function fitsOf(shape, parts) {
    const layouts = layoutsFor(shape, parts);
    const allowed = allowedBy(parts, ALWAYS_ALLOWED, shape.allows);
    const fit = (placed, measure) => {
        const usable = without([...placed, ...allowed], measure?.kind.lacks);
        const leftOver = parts.filter(part => !usable.includes(part));
        return { shape, measure, leftOver };
    };
    if (!shape.measures) return layouts.map(({ taken }) => fit(taken));
    return shape.measures.flatMap(measure =>
        layouts
            .flatMap(layout => placedWith(measure, layout, parts))
            .map(placed => fit(placed, measure)),
    );
}

/** The first `{shape, measure, leftOver}` of those that leave the fewest parts over, if any form is met at all. */
export const closestFit = parts =>
    SHAPES.flatMap(shape => fitsOf(shape, parts)).sort(
        (a, b) => a.leftOver.length - b.leftOver.length,
    )[0];

export const fitsWhole = parts => closestFit(parts)?.leftOver.length === 0;
