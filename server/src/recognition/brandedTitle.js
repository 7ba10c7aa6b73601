import { BRANDS } from "../comps/brands.js";
import { wordsOf } from "../comps/words.js";
import { KINDS } from "./kindList.js";
import { shareExplained, splitWords, textOf } from "./print.js";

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
    return [brand, model, asPrinted(kind, print).name]
        .filter(Boolean)
        .join(" ");
}

/** A label that says "wool" knows better than the look model what sort of shirt it is on. */
function asPrinted(kind, print) {
    const noun = kind.name.split(" ").at(-1);
    const names = splitWords(textOf(print)).map(word => `${word} ${noun}`);
    return KINDS.find(({ name }) => names.includes(name)) ?? kind;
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
    const numbers = print
        .flatMap(line => line.text.match(MODEL_NUMBER) ?? [])
        // "ON6" is "on 6 discs" without its space, and the store would look up only the 6.
        .filter(
            number => wordsOf(number).join("") === splitWords(number).join(""),
        );
    for (const number of numbers) {
        const query = wordsOf(`${brand} ${number}`).join(" & ");
        if (
            await db.row(
                "select from comp_titles where word_vector @@ $1::tsquery limit 1",
                [query],
            )
        )
            return number.toUpperCase();
    }
    return null;
}
