// `previous` is `{parts, rows, focus}`: the last question's parts, those that pick its rows, and the one
// that picks what its answer singled out, if anything.
import { find, has, implied, is, only, without } from "../patterns.js";
import { CannotAnswer } from "../wording/text.js";

const NOTHING_BEFORE =
    "I'm not sure what that refers to, so ask the question in full.";

const POINTERS = "it|those|there";
const RANKING = "rank|number|group|by|perUnit";
// These change a question without being one.
const CHANGES = `filter|moment|earlier|vs|percent|average|amount|held|list|${RANKING}`;
// A new part takes the place of the old ones of its kind.
const ALIKE =
    "dates|moment categoryName|named platformName sourceName expenseName limit rank group number amount held|list";
// Too little to be a question: "and Depop?", "by ROI", "the oldest?", "per day?", "how many on eBay?".
const FRAGMENTS =
    `edge+and, edge+by:by, instead, amount|breakEven !name|costAmount,
    edge+rank|percent|average|howMany|afterFees|netProfit|show+edge, edge+vs:vs, edge+[vs]+name|period+edge,
    edge+which+item|group+edge, edge+what+figure:the+edge, edge+what|which+rank+edge,
    edge+rank+howLong|speed|price|number+edge, edge+perUnit+unit+edge,
    edge+howMany|howMuch+platformName|sourceName|period+edge`.split(/,\s+/);

const isFragment = (parts, previous) =>
    FRAGMENTS.some(pattern => has(parts, pattern)) ||
    parts.every(part => is(part, "name|period|moment|earlier|limit")) ||
    // "How much did I pay?" is about an item that has just been named.
    (is(previous?.focus, "items") && has(parts, "edge+asking+pay:pay+edge"));

const isOfSales = ({ parts, rows }) =>
    has(rows, "sell") && !has(without(parts, "sale"), "figure|rank|group");

/** The last question with some parts swapped or added: "what about Depop?", "vs last year", "as a percent". */
function varied(last, changes) {
    return changes.reduce((parts, part) => {
        if (is(part, "by") && has(last, "rank")) return parts;
        const alike = ALIKE.split(" ").find(tags => is(part, tags));
        const [old, ...others] =
            alike && !has(changes, "vs") ? only(last, alike) : [];
        if (!parts.includes(old)) return [...parts, part];
        const swapped =
            is(part, "period") && is(old, "dates")
                ? { ...part, tag: old.tag }
                : part;
        return parts
            .with(parts.indexOf(old), swapped)
            .filter(each => !others.includes(each));
    }, last);
}

/** The filters alone, with a period that will date whatever the next question is about. */
const filtersIn = parts =>
    only(parts, "filter").map(part =>
        is(part, "dates") ? { ...part, tag: "period" } : part,
    );

/** What "it", "those" or "there" may stand for, the likelier first. */
function referents(pointer, { rows, focus }) {
    if (is(focus, "items"))
        return [
            [is(pointer, "it") ? implied("items", [focus.value[0]]) : focus],
        ];
    const picked = focus ? varied(rows, [focus]) : rows;
    // A winner, a place or a named item is more than the rows that the last answer counted.
    const isThing =
        focus ||
        is(pointer, "there") ||
        (is(pointer, "it:it") && has(rows, "named"));
    return isThing ? [filtersIn(picked), picked] : [picked];
}

/** A new measure keeps as much as it can: the last ranking, as in "by ROI", the last rows, or only their filters. */
function withNewMeasure(said, { parts, rows: last }) {
    const ranking = has(said, "asking") ? [] : only(parts, `${RANKING}|vs`);
    const filters = has(said, "held") ? only(last, "name") : filtersIn(last);
    const rows = has(last, "stock")
        ? last
        : [...without(last, "filter"), ...filters];
    const asked = is(said[0], "by") ? said.slice(1) : said;
    return [rows, filters].map(kept => varied([...ranking, ...kept], asked));
}

/** The questions that some parts may stand for, the likeliest first: themselves, unless they lean on the last one. */
export function questionsMeantBy(parts, previous) {
    const own = without(
        is(parts[0], "and") ? parts.slice(1) : parts,
        "instead",
    );
    if (own.every(part => is(part, "item|there")))
        throw new CannotAnswer(NOTHING_BEFORE);
    const said = without(own, POINTERS);
    const pointer = !has(said, "title|costAmount") && find(own, POINTERS);
    if (!pointer && !isFragment(parts, previous)) return [said];

    const changes = without(said, "what|how|howMuch");
    const isChange =
        changes.length > 0 && without(changes, CHANGES).length === 0;
    if (!previous?.parts) {
        const followsRefusal = previous && isChange && has(parts, "edge+and");
        if (followsRefusal || (pointer && !has(said, "name")))
            throw new CannotAnswer(NOTHING_BEFORE);
        return [said];
    }

    const changed = isChange ? [varied(previous.parts, changes)] : [];
    const isOfSameItem =
        is(previous.focus, "items") && !has(said, `filter|${RANKING}`);
    // A change that names no measure keeps the last one, or is refused.
    if (!pointer && isChange && !isOfSales(previous) && !has(said, "held|list"))
        return changed;
    if (!pointer && !isOfSameItem)
        return [...changed, ...withNewMeasure(said, previous), said];

    const at = pointer ? own.indexOf(pointer) : own.length;
    const filled = referents(pointer || implied("it"), previous).map(meant =>
        without(own.toSpliced(at, 1, ...meant), POINTERS),
    );
    const isNew =
        pointer && (is(pointer, "it:implied") || has(said, "held|list"));
    return isNew ? filled : [...changed, ...filled];
}
