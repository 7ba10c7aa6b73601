// A lens is named by its focal length and aperture, and sellers often leave out the word.
import { termOf } from "./lexicon.js";

export const LENS = termOf("camera lens");
const CAMERA = termOf("camera");
const FILM_WIDTH = "35mm";

/** One digit and a decimal, which is no shoe's half size. */
export const mayBeAperture = term => /^\d\.[0-46-9]$/.test(term);

/** "Canon 50mm 1.8" is a lens, and no "Canon AE-1 camera" that came with one. */
export function isLensOf({ kind, terms, measures }, other) {
    return (
        !kind &&
        other.kind === CAMERA &&
        other.models.length > 0 &&
        !terms.includes(other.models[0]) &&
        measures.some(term => term.endsWith("mm") && term !== FILM_WIDTH)
    );
}
