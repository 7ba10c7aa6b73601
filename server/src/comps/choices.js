// The main products that a title covers, for the user to choose among.
import { groupBy } from "@tagworth/rules/lists";
import { isLot, leadingOf, saysAll } from "../catalogue/compare.js";
import { nameIn } from "../catalogue/names.js";
import { arePricedApart, countOf } from "./prices.js";

const MAX_CHOICES = 4;
// One sale may be a seller's slip rather than a product.
const MIN_SALES = 2;
// Beside the title's own product, one with under this share of its sales is not a main one.
const MIN_SHARE = 0.25;
// A term that this share of a group's sales have is part of that product's name.
const NEARLY_ALL = 0.8;

/**
 * @typedef {object} Choice
 * @property {string} title What to search for.
 * @property {string} label What sets it apart from the other choices.
 */

/**
 * The products among `sales` whose titles say all that the wanted one does, or none if there is only one.
 * The title's own `comps`, if it has any, are the first.
 *
 * @returns {Choice[]}
 */
export function choicesAmong(sales, comps, search) {
    const wanted = search.wanted.product;
    // The words that lots add only say what happened to be in them.
    if (isLot(wanted)) return [];

    const covered = sales.filter(sale => saysAll(sale.comparison));
    const isMain = group =>
        countOf(group) >= Math.max(MIN_SALES, MIN_SHARE * countOf(comps));
    const others = [...groupBy(covered, keyTermOf)]
        .filter(([term, group]) => term && isMain(group))
        .filter(
            ([, group]) => comps.length === 0 || arePricedApart(group, comps),
        )
        .sort(([, a], [, b]) => countOf(b) - countOf(a))
        .slice(0, MAX_CHOICES)
        .map(([term, group]) => choiceOf(term, group, wanted));

    const choices =
        comps.length > 0 ? [ownChoiceOf(comps, search), ...others] : others;
    return choices.length > 1 ? choices.slice(0, MAX_CHOICES) : [];
}

/** The first term by which a sale departs from the wanted title. A lot or a copy has none. */
function keyTermOf({ product, comparison: { added, differences }, additions }) {
    if (!differences.every(term => added.includes(term))) return null;
    const variantOf = stem =>
        product.variants.findLast(variant => variant.startsWith(`${stem}.`)) ??
        stem;
    const naming = leadingOf(product, [...product.names, ...product.models]);
    return variantOf(
        added.find(term => differences.includes(term)) ??
            additions.find(term => naming.includes(term)),
    );
}

function choiceOf(keyTerm, group, wanted) {
    const [{ sale, product }] = group;
    const terms = phraseAround(keyTerm, group);
    const withStems = product.terms.filter(term =>
        terms.some(own => `${own}.`.startsWith(`${term}.`)),
    );
    return {
        title: nameIn(sale.title, [
            ...wanted.terms,
            ...wanted.forms,
            ...withStems,
        ]),
        label: nameIn(sale.title, withStems),
    };
}

/** A name or model with the neighbours that nearly all of its sales have: "444" gives "444 Spring Blossom". */
function phraseAround(keyTerm, group) {
    const { terms, names, editions, kinds, models } = group[0].product;
    const isShared = term =>
        ![...kinds, ...models].includes(term) &&
        group.filter(sale => sale.comparison.added.includes(term)).length >=
            NEARLY_ALL * group.length;
    const at = terms.indexOf(keyTerm);
    const [before, next, afterNext] = [
        terms[at - 1],
        terms[at + 1],
        terms[at + 2],
    ];

    if ([...names, ...editions].includes(keyTerm))
        return [keyTerm, ...[before, next].filter(isShared)];
    if (models.includes(keyTerm) && names.includes(next) && isShared(next))
        return [keyTerm, ...[next, afterNext].filter(isShared)];
    return [keyTerm];
}

function ownChoiceOf(comps, { title, wanted }) {
    const whole = comps.find(
        ({ comparison }) => comparison.lacking.length === 0,
    );
    return {
        title,
        label: nameIn(whole?.sale.title ?? title, wanted.product.terms),
    };
}
