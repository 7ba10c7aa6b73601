import { foldText } from "@tagworth/rules/text";

/** The title less its case, accents and punctuation: "Levi’s AE-1" and "levis ae1" are the same. */
export function plainTitle(title) {
    const words = foldText(title)
        .replace(/['’]/g, "")
        .match(/\p{L}+|\p{N}+/gu);
    return words?.join(" ") ?? title;
}
