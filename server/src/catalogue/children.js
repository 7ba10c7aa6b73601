// A child's garment, shoe or sports gear is another product than an adult's.
import { isChild, isClothingBrand, isWearable, listedKind } from "./lexicon.js";

const MADE_IN_CHILD_SIZES = [
    "Clothing",
    "Shoes",
    "Bags and accessories",
    "Sports and outdoors",
];
// Not "man" or "woman", which end many a hero's name on a child's shirt.
const FOR_ADULT = /\b((wo)?men\W?s?|ladies|adults?)\b/i;
// The largest children's sizes are sold to women too: "Youth 6Y / Women's 7.5".
const YOUTH = "youth";
const SMALL_CHILDREN = ["baby", "toddler"];

/** Sizes that say whom a thing is for, by the descriptor that says the same. */
const CHILD_SIZES = {
    [YOUTH]: /\b([1-7](\.5)? ?y|gs|grade school)\b(?!-)/gi,
    toddler: /\b([2-5]t|\d\d?(\.5)?c)\b/gi,
    baby: /\b(\d\d?-)?\d\d? ?(months?|mos?)\b/gi,
};

/** The Tokens of a title, in which a child's descriptor stands wherever the thing is a child's, and only there. */
export function withChildren(tokens, title) {
    const isForAdult = FOR_ADULT.test(title);
    const counts = term => term === YOUTH || !isForAdult;
    const isWorn = tokens.some(
        ({ term }) => isWearable(term) || isClothingBrand(term),
    );
    const sizes = isWorn ? childSizesIn(title) : [];

    return tokens.map(token => {
        const size = sizes.find(
            ({ start, end }) => start < token.end && token.start < end,
        );
        if (size && counts(size.term))
            return { ...token, role: "descriptor", term: size.term };

        // On a men's shirt, "Beach Boys" is a name.
        const isName = isChild(token.term) && !counts(token.term);
        return isName ? { ...token, role: "name" } : token;
    });
}

function childSizesIn(title) {
    return Object.entries(CHILD_SIZES).flatMap(([term, pattern]) =>
        Array.from(title.matchAll(pattern), ({ 0: written, index }) => ({
            term,
            start: index,
            end: index + written.length,
        })),
    );
}

/** If two Products are for different ages, the term among their `unshared` ones that says so. */
export function otherAgeOf(first, second, unshared) {
    if (!comeInChildSizes(first, second)) return undefined;

    const [ofFirst, ofSecond] = [first, second].map(childTermsOf);
    const areApart = isOlder(ofFirst, ofSecond) || isOlder(ofSecond, ofFirst);
    return areApart
        ? [...ofFirst, ...ofSecond].find(term => unshared.includes(term))
        : undefined;
}

/** An adult is older than any child, and a youth than a toddler. "Kids", "boys" and "girls" give no age. */
function isOlder(childTerms, others) {
    const isSmall = term => SMALL_CHILDREN.includes(term);
    if (childTerms.length === 0) return others.length > 0;
    return (
        childTerms.includes(YOUTH) &&
        !childTerms.some(isSmall) &&
        others.some(isSmall)
    );
}

function childTermsOf({ terms, names }) {
    return terms.filter(term => isChild(term) && !names.includes(term));
}

/** Either title may say what both are: "Air Max 90 toddler" names neither a brand nor a kind. */
function comeInChildSizes(first, second) {
    const kind = first.kind ?? second.kind;
    return kind
        ? MADE_IN_CHILD_SIZES.includes(listedKind(kind).category)
        : [...first.brands, ...second.brands].some(isClothingBrand);
}
