import { isReturn } from "@tagworth/rules/ledger";
import { groupBy } from "@tagworth/rules/lists";
import { ALL_TIME, isWithin } from "@tagworth/rules/periods";
import { find, has, implied, is, only, runsOf, without } from "../patterns.js";
import { FILTERS } from "./filters.js";
import { RETURNS, STOCK } from "./kinds.js";

/**
 * A question with the rows that it is about.
 *
 * @typedef {object} Selection Also has the question's `parts`, its `measure` and the account's `summary`.
 * @property {import("./kinds.js").RowKind} kind
 * @property {object[]} rows
 * @property {object} period
 * @property {object[]} filters The parts that picked the rows, other than the period.
 * @property {string} words Those filters as an answer says them: " in Shoes on eBay".
 */

/** An entry is a list of one row or, for a sale, of its line and then those of its returns. */
function entriesOf(rows) {
    const entries = [];
    for (const row of rows) {
        const last = entries.at(-1);
        if (last?.[0].id === row.id && last[0].saleId === row.saleId)
            last.push(row);
        else entries.push([row]);
    }
    return entries;
}

/** Of the stock, "list" means listed now, and "in stock" is said only if nothing narrower is. */
function stateOf(kind, parts) {
    if (kind !== STOCK) return [];
    if (has(parts, "list|listed|reprice")) return [implied("listed")];
    return has(parts, "unlisted|delisted|listNext|binName")
        ? []
        : [implied("stock")];
}

/** The names that a question sets against each other, as in "eBay vs Depop". */
export function rivalsIn(parts) {
    const [[second] = []] = runsOf(parts, "vs+[name]");
    const alike = is(second, "goods") ? "categoryName|title" : second?.tag;
    return only(parts, alike);
}

/** @returns {Selection} The rows of a measure's kind that the question's parts, or other `parts`, pick out. */
export function select(question, parts = question.parts) {
    const { measure, summary } = question;
    const { kind } = measure;
    const dating = find(parts, "period") ?? find(parts, kind.datedBy);
    const period = dating?.value ?? ALL_TIME;
    const others = without(parts, "listed|stock")
        .filter(part => part !== dating && part.value?.kind !== "all")
        .concat(stateOf(kind, parts));
    const filters = Object.keys(FILTERS).flatMap(tag => only(others, tag));

    function testOf({ tag, value, isExcluded }) {
        const [words, keeps] = FILTERS[tag](value, { summary, kind });
        return isExcluded
            ? [`not ${words}`, rows => !keeps(rows)]
            : [words, keeps];
    }
    // A row must pass every filter, but only one of some rivals or of a list of names.
    const rivals = rivalsIn(parts);
    const choices = groupBy(
        filters,
        part => rivals.includes(part) || (part.isExcluded ? part : part.tag),
    );
    const tests = [...choices.values()].map(anyOf => anyOf.map(testOf));
    const isKept = entry =>
        tests.every(anyOf => anyOf.some(([, keeps]) => keeps(entry)));
    const words = tests
        .map(anyOf => ` ${anyOf.map(([text]) => text).join(" or ")}`)
        .join("");

    const all = kind.all(summary);
    const dated = all.filter(row => isWithin(kind.dateOf(row), period));
    const rows = words ? entriesOf(dated).filter(isKept).flat() : dated;
    return { parts, measure, summary, kind, period, filters, rows, words };
}

/** A return is no sale. */
export const countOf = ({ kind, rows }) =>
    kind === RETURNS ? rows.length : rows.filter(row => !isReturn(row)).length;

/** A selection for each sale or item of one. */
export const eachOf = selection =>
    entriesOf(selection.rows)
        .map(rows => ({ ...selection, rows }))
        .filter(countOf);

/** The parts that would pick the same rows for a question about another kind, as "those" does. */
export function partsFor({ kind, period, filters }) {
    const dates =
        period.kind === "all"
            ? []
            : [implied(kind.datedBy ?? "period", period)];
    return [implied(kind.tag), ...without(filters, kind.tag), ...dates];
}
