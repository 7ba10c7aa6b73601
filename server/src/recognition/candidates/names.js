// Spells out a product's terms as its sellers do, without their chatter.
import { groupBy } from "@tagworth/rules/lists";
import { CONSOLE, GAME } from "../../catalogue/gameSystems.js";
import { listedBrand, listedKind } from "../../catalogue/lexicon.js";
import { isTerm } from "../../catalogue/listing.js";
import { isFormat, isNaming, isVersion } from "./listings.js";

// The "of the" in "Lord of the Rings". A longer run of chatter is the seller's own.
const MAX_SMALL_WORDS = 2;
const ARTICLES = ["the", "a", "an"];
// Sellers often leave these out, and then a game and its console read alike.
const IMPLIED_NOUNS = { [CONSOLE]: "console", [GAME]: "game" };

/** The commonest way in which `listings` write `terms`, as `{name, tokens}`. */
export function usualNameOf(listings, terms, kind) {
    const shared = terms.filter(
        term =>
            listings.filter(({ product }) => product.terms.includes(term))
                .length > 1,
    );
    const names = listings.map(listing => {
        const tokens = withSmallWords(
            tokensNaming(listing, terms, shared),
            listing,
        );
        return { tokens, name: spell(tokens, listing.title) };
    });

    const termCountOf = ([{ tokens }]) =>
        new Set(tokens.filter(isTerm).map(({ term }) => term)).size;
    const [usual] = [
        ...groupBy(names, ({ name }) => name.toLowerCase()).values(),
    ].sort((a, b) => termCountOf(b) - termCountOf(a) || b.length - a.length);
    const { name, tokens } =
        usual.find(
            each => /\p{Lu}\p{Ll}/u.test(each.name) && !isShouted(each.name),
        ) ?? usual[0];
    return {
        tokens,
        name: [name, nounOf(kind, tokens, listings)].filter(Boolean).join(" "),
    };
}

export const isShouted = text => /\p{Lu}{4}/u.test(text);

/** A lone seller agrees with all of their own remarks, so a detail counts only if it is `shared`. */
function tokensNaming({ tokens, detailsStart }, terms, shared) {
    const isKept = token =>
        token.start < detailsStart ||
        isVersion(token) ||
        (isNaming(token) && (shared.includes(token.term) || token.read > 0));
    // "PlayStation 4 PS4" says its name twice, but "Rich Man, Poor Man" does not.
    const isRepeat = (token, at) =>
        (token.role === "brand" || isVersion(token)) &&
        tokens.findIndex(({ term }) => term === token.term) < at;
    return tokens.filter(
        (token, at) =>
            isTerm(token) &&
            !isFormat(token) &&
            terms.includes(token.term) &&
            isKept(token) &&
            !isRepeat(token, at),
    );
}

/** The catalogue takes "the" and "new" for chatter, but in "The Emperor's New Clothes" they are the name's. */
function withSmallWords(kept, { tokens, title }) {
    const smallWords = kept.filter(isNaming).flatMap(token => {
        const before = tokens.slice(0, tokens.indexOf(token));
        const previous = before.findLast(isTerm);
        const between = before.slice(before.indexOf(previous) + 1);
        const isInsideName =
            kept.includes(previous) &&
            between.length <= MAX_SMALL_WORDS &&
            between.every(({ role }) => role !== "size") &&
            !/[-()[\]!*]/.test(title.slice(previous.end, token.start));
        return isInsideName
            ? between
            : fromArticle(between.slice(-MAX_SMALL_WORDS));
    });
    return tokens.filter(
        token => kept.includes(token) || smallWords.includes(token),
    );
}

function fromArticle(tokens) {
    const at = tokens.findLastIndex(({ term }) => ARTICLES.includes(term));
    return at < 0 ? [] : tokens.slice(at);
}

function spell(tokens, title) {
    const parts = tokens.map((token, at) => {
        const previous = tokens[at - 1];
        const text =
            token.role === "brand" ? listedBrand(token.term).name : token.text;
        if (!previous) return text;
        // "Denim jacket" is two tokens in one place.
        if (token.start === previous.start) return "";

        const gap = title.slice(previous.end, token.start);
        const isPartOfName =
            previous.role !== "brand" && /^([-/.]?|[:.] | #)$/.test(gap);
        return (isPartOfName ? gap : " ") + text;
    });
    return parts.join("");
}

/** The kind, unless the name has it: in the sellers' own word if they all use one, such as "Hardcover". */
function nounOf(kind, tokens, listings) {
    const isKind = ({ term }) => term === kind;
    if (!kind || tokens.some(isKind)) return null;

    const [word, ...others] = new Set(
        listings.map(listing => listing.tokens.find(isKind)?.text),
    );
    return (
        (others.length === 0 && word) ||
        (IMPLIED_NOUNS[kind] ?? listedKind(kind).name)
    );
}
