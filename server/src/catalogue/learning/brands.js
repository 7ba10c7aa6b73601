// Sellers lead with the maker, so a name that opens their titles, and seldom stands elsewhere, is a brand.
import { groupBy, sumOf } from "@tagworth/rules/lists";
import { listedKind } from "../lexicon.js";
import { tokensOf } from "../tokens.js";

const MIN_SALES = 3;
export const LONGEST_BRAND = 3;
// "Cordless" opens some titles too, but under this share of those that hold it.
const MIN_OPENING_SHARE = 0.6;
// A word that follows in this share of the sales belongs to the brand's name.
const NEARLY_ALL = 0.8;

/** The unlisted words that open a product's title, if a maker's name could stand there. */
export function openingOf({ terms, names, brands, kind }) {
    const start = terms.indexOf(names[0]);
    const hasMaker = kind && listedKind(kind).knownBy !== "title";
    if (!hasMaker || brands.length > 0 || start < 0) return [];
    if (start > terms.indexOf(kind)) return [];

    const words = terms.slice(start, start + LONGEST_BRAND);
    const end = words.findIndex(word => !names.includes(word));
    return end < 0 ? words : words.slice(0, end);
}

/**
 * Each brand as `{term, name}`.
 *
 * @param {{title: string, opening: string[], saleCount: number}[]} examples
 * @param {Map<string, number[]>} holders For each term, the places in `examples` of those that hold it.
 */
export function learnBrands(examples, holders) {
    const opened = examples.filter(({ opening }) => opening.length > 0);
    return [...groupBy(opened, ({ opening }) => opening[0]).values()]
        .filter(group => salesOf(group) >= MIN_SALES)
        .map(group => sharedOpening(group, 1))
        .filter(({ words, group }) => {
            const uses = Math.min(
                ...words.map(word => holders.get(word).length),
            );
            return group.length >= MIN_OPENING_SHARE * uses;
        })
        .map(({ words, group }) => ({
            term: words.join(""),
            name: usualSpelling(words, group),
        }));
}

const salesOf = group => sumOf(group, ({ saleCount }) => saleCount);

const largestOf = groups =>
    [...groups].reduce((a, b) => (salesOf(b[1]) > salesOf(a[1]) ? b : a));

/** The longest opening that nearly all of a group share, given that they share `length` words. */
function sharedOpening(group, length) {
    const [next, longer] = largestOf(
        groupBy(group, ({ opening }) => opening[length]),
    );
    return next && salesOf(longer) >= NEARLY_ALL * salesOf(group)
        ? sharedOpening(longer, length + 1)
        : { words: group[0].opening.slice(0, length), group };
}

function usualSpelling(words, group) {
    const spellingIn = ({ title }) => {
        const tokens = tokensOf(title);
        const tokenOf = word => tokens.find(({ term }) => term === word);
        return title.slice(tokenOf(words[0]).start, tokenOf(words.at(-1)).end);
    };
    return largestOf(groupBy(group, spellingIn))[0];
}
