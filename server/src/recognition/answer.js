/** Every field of the recogniser's answer, as it is when nothing was made out. */
export const NOTHING_SEEN = {
    title: null,
    /** Whether `title` is only the likeliest product, which the user has yet to confirm. */
    isGuess: false,
    category: null,
    barcode: null,
    kind: null,
    /** Other titles that the item could be. */
    candidates: [],
};
