import { BRANDS } from "../comps/brands.js";
import { wordsOf } from "../comps/words.js";
import { shareExplained, splitWords } from "./print.js";

// A maker's name stands nearly alone on its line, unlike "gap" or "coach" in a sentence.
const MIN_SHARE_OF_LINE = 0.4;
// Letters with digits, or three digits and more. Not a measure such as 50mm or 120V.
const MODEL_NUMBER = /\b(?:[a-z]{1,4}-?\d[a-z\d-]*|\d{3,6})\b(?![%.,]\d?)/gi;

/** A title such as "Pendleton wool shirt" or "Nikon FM2 film camera", if the print gives enough for `kind`. */
export async function brandedTitle(db, kind, print) {
    const brand = brandIn(print);
    if (!brand || kind.knownBy === "title") return null;

    const model = await modelNumberIn(db, print, brand);
    if (!model && kind.knownBy === "model") return null;
    return [brand, model, kind.name].filter(Boolean).join(" ");
}

function brandIn(print) {
    const printed = BRANDS.filter(brand => {
        const words = splitWords(brand);
        const lines = print.filter(
            line => shareExplained([line], brand) >= MIN_SHARE_OF_LINE,
        );
        const read = lines.flatMap(line => [line.letters, ...line.words]);
        return (
            read.includes(words.join("")) ||
            words.every(word => read.includes(word))
        );
    });
    return printed.sort((a, b) => b.length - a.length)[0];
}

// Labels also carry serial and batch numbers. A model number is one that sellers list with the brand.
async function modelNumberIn(db, print, brand) {
    for (const number of print.flatMap(
        line => line.text.match(MODEL_NUMBER) ?? [],
    )) {
        const isListed = await db.row(
            "select from comp_titles where word_vector @@ $1::tsquery limit 1",
            [wordsOf(`${brand} ${number}`).join(" & ")],
        );
        if (isListed) return number.toUpperCase();
    }
    return null;
}
