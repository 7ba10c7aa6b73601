import { saysAll } from "../catalogue/compare.js";
import { isVague } from "../catalogue/vague.js";
import { choicesAmong } from "./choices.js";
import { confirmComps } from "./doubt.js";
import { likelyComps, nearest } from "./match.js";
import { countOf } from "./prices.js";
import { rateSales } from "./rating.js";
import { PRODUCTS_KEPT } from "./search.js";

/**
 * @typedef {object} Answer
 * @property {?string} category
 * @property {object[]} comps The sales of the same product and then the similar ones, each newest first.
 * @property {{same: number, similar: number, isPartial: boolean}} saleCounts Before either was cut to
 *     its limit. They are partial if the store may hold more than the search fetched.
 * @property {?("vague"|"condition"|"mixed"|"unsure")} doubt Why the sales are only similar.
 * @property {import("./choices.js").Choice[]} choices
 */

// If any of this many last products of a full search still counted, more probably would have.
const LAST_PRODUCTS = 10;

/**
 * @param {import("./lookup.js").Search} search
 * @returns {Answer}
 */
export function answerOf(search) {
    const rated = rateSales(search);
    const { same, similar, doubt } = divide(rated, search);
    const choices = choicesAmong(
        rated,
        doubt === "condition" ? similar : same,
        search,
    );
    return {
        category:
            [...same, ...similar].find(sale => sale.category)?.category ?? null,
        comps: [
            ...listOf(same, "same", search),
            ...listOf(similar, "similar", search),
        ],
        saleCounts: {
            same: countOf(same),
            similar: countOf(similar),
            isPartial: reachEndOfSearch(
                same.length > 0 ? same : similar,
                search,
            ),
        },
        doubt: doubt === "unsure" && choices.length > 0 ? "mixed" : doubt,
        choices,
    };
}

/** The rated sales as `{same, similar, doubt}`. */
function divide(rated, search) {
    const { wanted, brandWords, vocabulary, condition } = search;
    const fitting = rated.filter(({ sale }) =>
        fitsCondition(sale.wear, condition),
    );
    const atHand = fitting.length > 0 ? fitting : rated;
    const doubted = (doubt, similar) => ({ same: [], similar, doubt });
    if (rated.length === 0) return doubted(null, []);

    if (
        !rated.some(sale => sale.hasBarcode) &&
        isVague(wanted.product, brandWords, vocabulary)
    ) {
        const covered = atHand.filter(sale => saysAll(sale.comparison));
        return doubted("vague", covered.length > 0 ? covered : nearest(atHand));
    }

    const same = compsAmong(fitting, search);
    if (same.length > 0) {
        const others = fitting.filter(sale => !same.includes(sale));
        return { same, similar: nearest(others), doubt: null };
    }

    const inOtherCondition =
        fitting.length < rated.length ? compsAmong(rated, search) : [];
    return inOtherCondition.length > 0 &&
        !inOtherCondition.some(sale => fitting.includes(sale))
        ? doubted("condition", inOtherCondition)
        : doubted("unsure", nearest(atHand));
}

function reachEndOfSearch(sales, { candidates }) {
    const last = candidates.slice(PRODUCTS_KEPT - LAST_PRODUCTS, PRODUCTS_KEPT);
    return (
        last.length === LAST_PRODUCTS &&
        last.some(({ product }) => sales.some(sale => sale.product === product))
    );
}

/** A sale that states no condition counts for either. Broken sales are rated only for a broken item. */
function fitsCondition(wear, condition) {
    return (
        condition === "any" || [condition, "unstated", "broken"].includes(wear)
    );
}

function compsAmong(sales, search) {
    const likely = likelyComps(sales, search.wanted.product);
    return confirmComps(likely, sales, search);
}

/** The user's own sales are never crowded out. */
function listOf(sales, match, { limit }) {
    const isOwn = ({ sale }) => sale.origin === "own";
    return sales
        .toSorted((a, b) => isOwn(b) - isOwn(a))
        .slice(0, limit)
        .map(({ sale }) => ({ ...asComp(sale), match }))
        .sort((a, b) => b.soldDate.localeCompare(a.soldDate));
}

function asComp({
    key,
    title,
    soldPrice,
    soldDate,
    platformName,
    url = null,
    condition = null,
    origin,
}) {
    return {
        key,
        title,
        soldPrice,
        soldDate,
        platformName,
        url,
        condition,
        origin,
    };
}
