import { foldText } from "@tagworth/rules/text";

/** The distinct words of a title. */
export function wordsOf(title) {
    return [...new Set(foldText(title).match(/\p{L}+|\d+/gu) ?? [])];
}
