// Reads a title into what is being sold. The store keeps these readings: see READER_VERSION.
import {
    CONSOLE,
    GAME,
    isGameSystem,
    isSurelyConsole,
    kindBesideGameSystem,
} from "./gameSystems.js";
import { listedKind } from "./lexicon.js";
import { tokensOf } from "./tokens.js";

/** Raise it with any change to the lists or the reader, and `npm run migrate` reads the store again. */
export const READER_VERSION = 3;

/**
 * What a title sells, in terms. Sellers' chatter is in none of its fields.
 *
 * @typedef {object} Product
 * @property {string[]} terms All that describes the thing itself, in the title's order.
 * @property {string[]} brands Listed brands and product lines. Those that the store taught are among `names`.
 * @property {?string} kind The kind of thing.
 * @property {string[]} kinds Every kind that it mentions: a "sweater vest" has two.
 * @property {string[]} names Words that no list knows, which name a product or its maker.
 * @property {string[]} models
 * @property {string[]} years
 * @property {string[]} variants Generations, sequels and added letters, each after its stem: "shrek.2".
 * @property {string[]} editions
 * @property {string[]} measures Capacities, lengths and weights, such as "64gb".
 * @property {string[]} parts The part or accessory that is sold in place of the whole.
 * @property {string[]} forms Any of lot, pick, empty, copy, graded and signed.
 * @property {number} quantity
 * @property {string[]} byline The author or artist that follows "by", whom other sellers may leave out.
 * @property {string[]} madeFor The terms of the product that this one only fits.
 * @property {string[]} extras The terms of what merely comes with it.
 */

/**
 * @typedef {object} Listing
 * @property {Product} product
 * @property {?string} size A shoe or a shirt is the same product in any adult size.
 * @property {?("new"|"used"|"broken")} condition
 */

const ROLES_OUTSIDE_TERMS = [
    "chatter",
    "link",
    "size",
    "quantity",
    "condition",
    "form",
];
// In "and the oak cabinet", the thing comes within this many terms of the link.
const LINK_REACH = 3;

export const isTerm = token => !ROLES_OUTSIDE_TERMS.includes(token.role);
const isThing = ({ role }) => role === "kind" || role === "part";
const withRole = (role, tokens) => tokens.filter(token => token.role === role);
const termsOf = tokens => [...new Set(tokens.map(({ term }) => term))];

/**
 * `statedCondition` is what the marketplace says beside the title, if anything.
 *
 * @returns {Listing}
 */
export function readListing(title, statedCondition) {
    const tokens = tokensOf(title);
    const parts = partsOfTitle(tokens, title);
    return {
        product: productOf(tokens, parts),
        size: withRole("size", tokens)[0]?.term ?? null,
        condition: conditionOf(tokens, statedCondition),
    };
}

export const readProduct = title => readListing(title).product;

/** A title's tokens, as those of the thing itself, of what it is made for, and of its extras. */
export function partsOfTitle(tokens, title) {
    const endAt = found => (found < 0 ? tokens.length : found);
    const extrasAt = endAt(
        tokens.findIndex((_, at) => opensExtras(tokens, at, title)),
    );
    const madeForAt = Math.min(extrasAt, endAt(tokens.findIndex(opensMadeFor)));
    return {
        own: tokens.slice(0, madeForAt),
        madeFor: tokens.slice(madeForAt, extrasAt),
        extras: tokens.slice(extrasAt),
    };
}

function productOf(tokens, parts) {
    const own = parts.own.filter(isTerm);
    const madeFor = parts.madeFor.filter(isTerm);
    const described = [...own, ...madeFor];
    const termsWith = role => termsOf(withRole(role, described));
    const kind = kindOf(parts.own);
    return {
        terms: termsOf(described),
        brands: termsWith("brand"),
        kind,
        kinds: termsOf([
            ...withRole("kind", own),
            ...(kind ? [{ term: kind }] : []),
        ]),
        names: termsWith("name"),
        models: termsWith("model"),
        years: termsWith("year"),
        variants: termsWith("variant"),
        editions: termsWith("edition"),
        measures: termsWith("measure"),
        parts: termsOf(own.filter(isPartOnSale)),
        forms: termsOf(withRole("form", tokens)).sort(),
        quantity: Number(withRole("quantity", parts.own)[0]?.term) || 1,
        byline: termsOf(bylineOf(parts.own)),
        madeFor: termsOf(madeFor),
        extras: termsOf(parts.extras.filter(isTerm)),
    };
}

/** "Camera with strap" is a camera. "Gone with the Wind" has named no thing yet, so it goes on. */
function opensExtras(tokens, at, title) {
    const { role, term } = tokens[at];
    const isFirm = role === "link" && ["with", "without"].includes(term);
    if (!isFirm && !continuesList(tokens, at, title)) return false;

    const before = tokens.slice(0, at);
    const hasThing = before.some(
        token => isObject(token) || isDevice(token) || isGameSystem(token),
    );
    const next = tokens.slice(at).filter(isTerm).slice(0, LINK_REACH);
    if (!isFirm) return hasThing && next.some(isObject);
    return (
        hasThing ||
        withRole("model", before).length > 0 ||
        (before.some(isTerm) && withRole("part", next).length > 0)
    );
}

/** Where sellers go on to a second thing: "camera and strap", "camera, strap", "camera 2 straps", "camera - strap". */
function continuesList(tokens, at, title) {
    const { role, term, start } = tokens[at];
    const gap = title.slice(tokens[at - 1]?.end ?? start, start);
    return (
        (role === "link" && term === "and") ||
        (role === "descriptor" && /^\d$/.test(term)) ||
        gap.includes(",") ||
        // After a garment, a dash more often leads to another name for it: "shirt - golf polo".
        (/ -|- |[(|]/.test(gap) && tokens.slice(0, at).some(isDevice))
    );
}

/** A camera is often called only a "body". */
function isDevice({ term }) {
    return listedKind(term)?.knownBy === "model" || term === "body";
}

/** A format, such as DVD, can stand anywhere in the title of a film. */
function isObject(token) {
    return (
        isThing(token) &&
        (token.term === GAME || listedKind(token.term)?.knownBy !== "title")
    );
}

/** "Grip for Nikon FM2", but not "Need for Speed". */
function opensMadeFor({ role, term }, at, tokens) {
    const next = tokens.slice(at).find(isTerm);
    return role === "link" && term === "for" && next?.role === "brand";
}

function bylineOf(tokens) {
    const at = tokens.findLastIndex(({ term }) => term === "by");
    const names = withRole("name", tokens.slice(at));
    // One word after it, as in "Stand by Me", is more often the end of the title.
    return at > 0 && names.length > 1 ? names : [];
}

/** The last of the first nouns: a "sweater fleece vest" is a vest. */
function kindOf(tokens) {
    if (isSurelyConsole(tokens)) return CONSOLE;

    const nouns = tokens.filter(
        token => isTerm(token) && token.role !== "descriptor",
    );
    const head = nouns.find(
        ({ role }, at) => role === "kind" && nouns[at + 1]?.role !== "kind",
    );
    return head?.term ?? kindBesideGameSystem(tokens);
}

/** A "camera strap" is a strap, but "strap sandals" are sandals. */
function isPartOnSale({ role }, at, tokens) {
    const next = tokens
        .slice(at + 1)
        .find(token => token.role !== "descriptor");
    return role === "part" && next?.role !== "kind";
}

/** The marketplace's word outranks the title's, unless that says that the thing is broken. */
function conditionOf(tokens, statedCondition) {
    // "New battery" says nothing of the camera.
    const ofThing = tokens.filter((_, at) => tokens[at + 1]?.role !== "part");
    const inTitle = termsOf(withRole("condition", ofThing));
    if (inTitle.includes("broken")) return "broken";
    if (!statedCondition) return inTitle[0] ?? null;

    // A grade that no list knows, such as "Very good", is a grade of used.
    return withRole("condition", tokensOf(statedCondition))[0]?.term ?? "used";
}
