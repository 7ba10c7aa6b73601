// Fetches the few dozen stored titles that a photo's print could be from.
import { wordsOf } from "../comps/words.js";
import { stretchesOf } from "./print.js";

const WORD_LENGTHS = [3, 16];
// Misreadings are put right only in the lines that are likely to hold the name.
const MAIN_LINES = 3;
// Shorter words are one letter from too many others.
const CORRECTABLE = /^[a-z]{4,14}$/;
// The rarest words are followed up first, until this many titles are in hand.
const TITLES_TO_RANK = 2500;
const TITLES_TO_KEEP = 60;

/** Stored titles made up mostly of words in the print, as `{title, category}`. */
export async function titlesLike(db, print) {
    if (print.length === 0) return [];
    const known = await db.rows(
        `select word, sum(title_count) over (order by title_count::real / length(word) ^ 3, word) as titles_so_far
         from comp_words where word = any($1) order by titles_so_far`,
        [possibleWords(print)],
    );
    if (known.length === 0) return [];
    const rare = known.filter(
        (word, place) => place === 0 || word.titlesSoFar <= TITLES_TO_RANK,
    );

    return db.rows(
        `with indexed as materialized (select * from comp_titles where word_vector @@ $1::tsquery)
         select title, category
         from (select * from indexed limit $3) titles,
         lateral (
             select sum(length(word)) as letters, sum(length(word)) filter (where word = any($2)) as printed
             from unnest(tsvector_to_array(word_vector)) word
         ) counts
         order by printed ^ 2 / letters desc, id limit $4`,
        [
            rare.map(({ word }) => word).join(" | "),
            known.map(({ word }) => word),
            TITLES_TO_RANK,
            TITLES_TO_KEEP,
        ],
    );
}

function possibleWords(print) {
    const asRead = print.flatMap(line => wordsOf(line.text));
    // With spaces dropped, a word can start and end anywhere in a line.
    const unspaced = print.flatMap(line =>
        stretchesOf(line.letters, ...WORD_LENGTHS),
    );

    const main = print
        .toSorted((a, b) => b.weight - a.weight)
        .slice(0, MAIN_LINES);
    const overTwoLines = main.flatMap(first =>
        main
            .filter(second => second !== first)
            .map(second => first.letters + second.letters),
    );
    const corrected = [...main.map(line => line.text), ...overTwoLines]
        .flatMap(wordsOf)
        .filter(word => CORRECTABLE.test(word))
        .flatMap(withinOneLetterOf);

    return [...new Set([...asRead, ...unspaced, ...corrected])];
}

function withinOneLetterOf(word) {
    return ["", ..."abcdefghijklmnopqrstuvwxyz"].flatMap(letter =>
        [...word, ""].flatMap((_, at) => {
            const start = word.slice(0, at) + letter;
            return [start + word.slice(at), start + word.slice(at + 1)];
        }),
    );
}
