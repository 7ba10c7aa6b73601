import { listedBrand, listedKind, phraseAt } from "../../catalogue/lexicon.js";
import { typosOf } from "../../catalogue/spelling.js";
import { splitWords } from "../../catalogue/words.js";
import { is } from "../patterns.js";
import { meaningOf, QUESTION_WORDS } from "./phrases.js";

// A shorter word is too often another real one, as "save" is beside Savers.
const SHORTEST_MISSPELT_NAME = 5;

/** What an unknown word may stand for: the catalogue's usual name for it, a word that it starts, or a known word one slip away. */
export function meantBy(typed, partBefore, { names, titles }) {
    const pieces = splitWords(typed);
    const isRealWord = pieces.some(({ word }) => QUESTION_WORDS.has(word));
    if (pieces.length !== 1 || isRealWord || /\d/.test(typed)) return null;
    const term = phraseAt(pieces, 0)?.meaning.at(-1).term;
    if (term) return (listedBrand(term) ?? listedKind(term))?.name;

    // "Strat" in "Squier strat".
    const whole = is(partBefore, "title") && titles.oneOf([`${typed}\\w+`]);
    if (whole) return whole;

    const typos = [typed, pieces[0].word].flatMap(typosOf);
    const common = typos.find(word => QUESTION_WORDS.has(word));
    if (typed.length < SHORTEST_MISSPELT_NAME || typos.length === 0)
        return common;
    const isInName = word =>
        names.some(({ key }) => key.split(" ").includes(word));
    return (
        typos.find(meaningOf) ??
        common ??
        typos.find(isInName) ??
        titles.oneOf(typos)
    );
}
