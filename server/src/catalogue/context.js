// Words whose neighbours give them another role than the lists do.
import { isFashionBrand, isWearable, listedBrand } from "./lexicon.js";

const NOUNS = ["brand", "name", "kind"];
const BARE_NUMBER = /^ \d\d?(\.5)?( |,|$)/;

/** The Tokens of a title, with those roles changed. */
export function inContext(tokens, title) {
    return tokens
        .map(asEdition)
        .map(asImitation)
        .map((token, at) => asSize(token, tokens.slice(0, at), title))
        .map((token, at) =>
            asPartOfName(token, tokens[at - 1], tokens[at + 1], title),
        );
}

/** "Founders" before "Edition", and "Hello" in "Vans x Hello Kitty". */
function asEdition(token, at, tokens) {
    const isWord = ["name", "descriptor"].includes(token.role);
    const isCrossedWithMaker = [1, -1].some(
        step =>
            tokens[at + step]?.term === "x" && isMaker(tokens[at + 2 * step]),
    );
    // Two fashion labels stay brands: compare.js knows them for a collaboration, with an "x" or without.
    const isEdition = isCrossedWithMaker
        ? isWord || (isMaker(token) && !isFashionBrand(token.term))
        : isWord && tokens[at + 1]?.term === "edition";
    return isEdition ? { ...token, role: "edition" } : token;
}

/** A "Tiffany style" lamp is another product, as a generation is. "Coach style 9966" is a Coach. */
function asImitation(token, at, tokens) {
    const [before, next] = [tokens[at - 1], tokens[at + 1]];
    const isImitation =
        token.term === "style" &&
        ["brand", "name"].includes(before?.role) &&
        ["name", "descriptor", "kind"].includes(next?.role);
    return isImitation ? { ...token, role: "generation" } : token;
}

/** The number in "jeans blue 32" and "men's 11", but not in "shoes Air Max 90" or "Iron Man 2". */
function asSize(token, before, title) {
    if (!BARE_NUMBER.test(title.slice(token.start - 1))) return token;

    const noun = before.findLast(({ role }) => NOUNS.includes(role));
    const isSize =
        isWearable(noun?.term) ||
        /\b(wo)?men\W?s $/i.test(title.slice(0, token.start));
    return isSize ? { ...token, role: "size" } : token;
}

/** "New" and "Broken" state no condition in "Brave New World" and "Broken Arrow". */
function asPartOfName(token, before, next, title) {
    const { role, term, start, end } = token;
    const isLoneWord =
        role === "condition" && /^(new|broken)$/i.test(title.slice(start, end));
    if (!isLoneWord || next?.role !== "name" || next.start !== end + 1)
        return token;

    const isInName = term === "broken" || before?.role === "name";
    return isInName ? { ...token, role: "name" } : token;
}

/** A listed brand that is not a product line. */
export function isMaker(token) {
    return token?.role === "brand" && !listedBrand(token.term).maker;
}
