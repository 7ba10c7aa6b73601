// Reads a maker's name and a model number, for items whose text is no stored product's name.
import { groupBy } from "@tagworth/rules/lists";
import { listedKind } from "../../catalogue/lexicon.js";
import { readProduct } from "../../catalogue/listing.js";
import { brandsAmong } from "../../catalogue/vocabulary.js";
import { listingsByText } from "../candidates/byText.js";
import { distinctListings } from "../candidates/listings.js";
import { isShouted } from "../candidates/names.js";
import { weightOf } from "../candidates/products.js";
import { shareExplained, textMatcher } from "../candidates/textMatch.js";
import { joinedLines, mainLines, runsOf } from "../evidence/ocrText.js";
import { linesOf } from "../evidence/views.js";

const LONGEST_BRAND = 4;
// A maker's name stands nearly alone on its line, unlike "gap" or "coach" in a sentence.
const MIN_SHARE_OF_LINE = 0.4;
const MIN_OPENINGS = 3;
const WORN = ["Clothing", "Shoes", "Bags and accessories"];

/** The most prominent brand in the views' text and its model, as `{brand, model}`, or null. */
export async function brandAndModelIn(db, views, listings) {
    const lines = linesOf(views);
    const printed = [
        ...lines.flatMap(line =>
            runsOf(line.words, 1, LONGEST_BRAND).map(words => words.join("")),
        ),
        ...views.flatMap(view => joinedLines(view.lines)),
    ];
    // A misread brand can still have brought up its listings.
    const leading = listings.flatMap(({ nameTerms }) =>
        runsOf(nameTerms.slice(0, LONGEST_BRAND), 1, LONGEST_BRAND).map(terms =>
            terms.join(""),
        ),
    );
    const onTags = linesOf(views.filter(({ subject }) => subject === "tag"));
    const byLargestLine = await listingsByLargestLine(db, onTags);
    const brands = [
        ...(await brandsAmong(db, [...printed, ...leading])),
        ...openingsIn(
            distinctListings([...listings, ...byLargestLine]),
            textMatcher(onTags),
        ),
    ];

    const match = textMatcher(lines);
    const [best] = brands
        .map(({ term, name }) => match([{ term, name, letters: term }])[0])
        .map(brand => ({ ...brand, prominence: prominenceOf(brand) }))
        .filter(({ prominence }) => prominence > 0)
        .sort((a, b) => b.prominence - a.prominence);
    return best
        ? { brand: best.name, model: await modelIn(db, lines, best.name) }
        : null;
}

/** A tag's other words, such as "black blouse", can crowd its maker's listings out of a search. */
async function listingsByLargestLine(db, lines) {
    const [largest] = mainLines(lines);
    if (!largest) return [];

    const listings = await listingsByText(db, [{ lines: [largest] }]);
    // A lone misread word is a letter away from too many names.
    return listings.filter(({ nameTerms }) =>
        largest.tokens.some(({ term }) => nameTerms.includes(term)),
    );
}

/**
 * Sellers lead with the maker, so the words on a garment's label that open several listings are a
 * brand. This finds those that the catalogue takes for ordinary words, such as "Mother".
 */
function openingsIn(listings, match) {
    const opened = listings
        .filter(
            ({ product }) =>
                !product.kind ||
                WORN.includes(listedKind(product.kind).category),
        )
        .map(listing => ({
            ...listing,
            tokens: openingOf(match(listing.tokens)),
        }))
        .filter(({ tokens }) => tokens.length > 0);
    const lettersRead = ({ tokens }) =>
        takeWhile(tokens, token => token.read > 0)
            .map(({ letters }) => letters)
            .join("");

    return [...groupBy(opened, lettersRead)]
        .filter(([, group]) => weightOf(group) >= MIN_OPENINGS)
        .map(([term, group]) => {
            const { tokens, title } =
                group.find(each => !isShouted(each.tokens[0].text)) ?? group[0];
            const shared = takeWhile(tokens, ({ letters }, at) =>
                group.every(other => other.tokens[at]?.letters === letters),
            );
            return {
                term,
                name: title.slice(shared[0].start, shared.at(-1).end),
            };
        });
}

/** A title's first name with the small words around it, as in "7 For All Mankind", if that name was read. */
function openingOf(tokens) {
    const nameAt = tokens.findIndex(
        ({ role }) => role === "name" || role === "brand",
    );
    if (tokens[nameAt]?.role !== "name" || tokens[nameAt].read === 0) return [];

    const start =
        tokens.findLastIndex(
            (token, at) =>
                at < nameAt && (token.read === 0 || !mayBeBrand(token)),
        ) + 1;
    return takeWhile(
        tokens.slice(start),
        token => mayBeBrand(token) && (token.read > 0 || token.role === "name"),
    );
}

const mayBeBrand = ({ role }) => role !== "kind" && role !== "size";

function takeWhile(list, isWanted) {
    const end = list.findIndex((each, at) => !isWanted(each, at));
    return end < 0 ? list : list.slice(0, end);
}

function prominenceOf(brand) {
    const weights = brand.matches
        .filter(
            ({ line }) => shareExplained([line], [brand]) >= MIN_SHARE_OF_LINE,
        )
        .map(({ line }) => line.weight);
    return Math.max(0, ...weights) * brand.letters.length * brand.read;
}

/** Labels also carry serial and batch numbers. A model number is one that sellers list with the brand. */
async function modelIn(db, lines, brand) {
    const models = lines.flatMap(({ tokens, text }) =>
        tokens
            .filter(
                ({ role, term }) =>
                    role === "model" && !/^[\d.]{1,2}$/.test(term),
            )
            .map(({ term, start, end }) => ({
                term,
                text: text.slice(start, end),
            })),
    );
    for (const { term, text } of models) {
        const isListed = await db.row(
            "select from comp_products where terms @@ $1::tsquery limit 1",
            [[...readProduct(brand).terms, term].join(" & ")],
        );
        if (isListed) return text.toUpperCase();
    }
    return null;
}
