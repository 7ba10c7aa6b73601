// Every listed phrase, with the tokens that it stands for.
import { BRANDS } from "./lists/brands.js";
import { COMPONENTS, KINDS, PARTS } from "./lists/kinds.js";
import {
    CHATTER,
    CHILDREN,
    CONDITIONS,
    DESCRIPTORS,
    FORMS,
    GENERATIONS,
    LINKS,
    NUMERALS,
    SPECIAL_EDITIONS,
} from "./lists/wording.js";
import { wordsOf } from "./words.js";

const LONGEST_PHRASE = 4;

/** A phrase without its spacing, so that "T-Shirt", "t shirt" and "tshirt" are one term. */
export const termOf = phrase => wordsOf(phrase).join("");

const brandsByTerm = new Map(BRANDS.map(brand => [termOf(brand.name), brand]));
const linesByShortName = new Map(
    [...brandsByTerm]
        .filter(([term, { maker }]) => maker && term.startsWith(termOf(maker)))
        .map(([term, line]) => [
            term.slice(termOf(line.maker).length),
            { ...line, term },
        ]),
);
const kindsByTerm = new Map(KINDS.map(kind => [termOf(kind.name), kind]));
const childTerms = new Set(CHILDREN.map(({ name }) => termOf(name)));

const withRole = (role, list) =>
    list.map(entry => [entry, [{ role, term: termOf(entry.name) }]]);
const withRoleByGroup = (role, groups) =>
    Object.entries(groups).flatMap(([term, list]) =>
        list.map(entry => [entry, [{ role, term }]]),
    );

const MEANINGS = [
    ...withRole("chatter", CHATTER),
    ...withRole("descriptor", [...CHILDREN, ...DESCRIPTORS]),
    ...withRole("part", PARTS),
    ...withRole("generation", GENERATIONS),
    ...withRole("numeral", NUMERALS),
    ...withRole("edition", SPECIAL_EDITIONS),
    ...withRole("link", LINKS),
    ...withRole("brand", BRANDS),
    ...withRoleByGroup("condition", CONDITIONS),
    ...withRoleByGroup("form", FORMS),
    ...KINDS.map(kind => [kind, meaningOfKind(kind)]),
];

const meaningsByPhrase = new Map(
    MEANINGS.flatMap(([{ spellings }, meaning]) =>
        spellings.map(spelling => [termOf(spelling), meaning]),
    ),
);

const listedWords = new Set(
    MEANINGS.flatMap(([{ spellings }]) => spellings.flatMap(wordsOf)),
);

/** A "denim jacket" is a jacket that is denim, so that it compares with a "jacket in blue denim". */
function meaningOfKind({ name }) {
    const words = name.split(" ");
    const nounAt = words.findLastIndex((_, at) =>
        kindsByTerm.has(termOf(words.slice(at).join(" "))),
    );
    const modifier = termOf(words.slice(0, nounAt).join(" "));
    const noun = { role: "kind", term: termOf(words.slice(nounAt).join(" ")) };
    return modifier ? [{ role: "descriptor", term: modifier }, noun] : [noun];
}

/** The longest listed phrase that starts at `words[at]`, as `{length, meaning}`, or null. */
export function phraseAt(words, at) {
    let longest = null;
    let phrase = "";
    words.slice(at, at + LONGEST_PHRASE).forEach(({ word }, offset) => {
        phrase += word;
        const meaning = meaningsByPhrase.get(phrase);
        if (meaning) longest = { length: offset + 1, meaning };
    });
    return longest;
}

export const listedBrand = term => brandsByTerm.get(term);
/** The brand that a term spells in any way: "tnf" gives The North Face. */
export const brandSpelled = term =>
    listedBrand(meaningsByPhrase.get(term)?.[0].term);
export const listedKind = term => kindsByTerm.get(term);
export const isWearable = term =>
    ["Clothing", "Shoes"].includes(listedKind(term)?.category);
export const isFashionBrand = term =>
    Boolean(listedBrand(term)?.isFashion || listedBrand(term)?.isCollaborator);
/** A fashion label or one of its lines, but no maker of watches or jewelry. */
export function isClothingBrand(term) {
    const maker = listedBrand(term)?.maker;
    const label = maker ? termOf(maker) : term;
    return isFashionBrand(label) && !listedBrand(label).isJeweler;
}
export const isChild = term => childTerms.has(term);
export const isComponent = term => COMPONENTS.some(({ name }) => name === term);
/** The listed line, with its `term`, that a word names without its maker: "genesis" gives Sega Genesis. */
export const lineCalled = word => linesByShortName.get(word);
export const isListedWord = word => listedWords.has(word);
