// Terms that say the same: "Spider-Man" and "Spiderman", "64" and "64GB", "Genesis" and "Sega Genesis".
import { isShortFor } from "./bareNumbers.js";
import { lineCalled } from "./lexicon.js";

/** A Product's terms that the other does not say in any way. */
export function termsOnlyIn(product, other) {
    const { terms } = product;
    const theirs = other.terms;
    const isSaid = (term, at) =>
        theirs.some(
            (their, place) =>
                their === term ||
                isShortFor(term, their, product) ||
                isShortFor(their, term, other) ||
                lineCalled(their)?.term === term ||
                lineCalled(term)?.term === their ||
                isJoinOf(their, terms[at - 1], term) ||
                isJoinOf(their, term, terms[at + 1]) ||
                isJoinOf(term, their, theirs[place + 1]),
        );
    return terms.filter((term, at) => !isSaid(term, at));
}

function isJoinOf(whole, head, tail) {
    return (
        head?.length + tail?.length === whole.length && head + tail === whole
    );
}
