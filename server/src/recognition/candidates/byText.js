import { typosOf } from "../../catalogue/spelling.js";
import { joinedLines, mainLines, runsOf } from "../evidence/ocrText.js";
import { foundListing } from "./listings.js";

const TERM_LENGTHS = [3, 16];
// The rarest terms are followed up first, until this many listings are in hand.
const LISTINGS_TO_RANK = 2500;
const LISTINGS_TO_KEEP = 60;
// One seller's many sales under one title should not outvote all other sellers.
const MAX_WEIGHT = 5;

/** The few dozen stored listings that are most made up of words in the views' text. @returns {Promise<FoundListing[]>} */
export async function listingsByText(db, views) {
    const possible = new Set(views.flatMap(view => possibleTerms(view.lines)));
    if (possible.size === 0) return [];

    const known = await db.rows(
        `select term, sum(product_count) over (order by product_count::real / length(term) ^ 3, term) as listings_so_far
         from comp_terms where term = any($1) order by listings_so_far`,
        [[...possible]],
    );
    if (known.length === 0) return [];
    const rare = known.filter(
        (term, place) => place === 0 || term.listingsSoFar <= LISTINGS_TO_RANK,
    );

    const rows = await db.rows(
        `with indexed as materialized (select id, title, category, terms from comp_products where terms @@ $1::tsquery)
         select title, category,
                (select count(*)::integer from (select from comp_sales where product_id = best.id limit $5) sales) as weight
         from (
             select id, title, category
             from (select * from indexed limit $3) listings,
             lateral (
                 select sum(length(term)) as letters, sum(length(term)) filter (where term = any($2)) as printed
                 from unnest(tsvector_to_array(terms)) term
             ) counts
             order by printed ^ 2 / letters desc, id limit $4
         ) best`,
        [
            rare.map(({ term }) => term).join(" | "),
            known.map(({ term }) => term),
            LISTINGS_TO_RANK,
            LISTINGS_TO_KEEP,
            MAX_WEIGHT,
        ],
    );
    return rows.map(foundListing);
}

function possibleTerms(lines) {
    const asRead = lines.flatMap(line => line.tokens.map(({ term }) => term));
    // With spaces dropped, a word can start and end anywhere in a line.
    const unspaced = lines.flatMap(line =>
        runsOf(line.letters, ...TERM_LENGTHS),
    );
    const mainWords = mainLines(lines)
        .flatMap(line => line.words)
        .filter(word => /^[a-z]{4,}$/.test(word));
    return [
        ...asRead,
        ...unspaced,
        ...joinedLines(lines),
        ...mainWords.flatMap(misreadingsOf),
    ];
}

/** A typist seldom slips on a word's first letter, but OCR often does, so this tries it from both ends. */
function misreadingsOf(word) {
    const reversed = text => [...text].reverse().join("");
    return [...typosOf(word), ...typosOf(reversed(word)).map(reversed)];
}
