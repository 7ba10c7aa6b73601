// A film's DVD, tape and novel share their title and often their cover, but not their price.
import { splitWords } from "./print.js";

/** The kind that each word in a title stands for. */
const FORMATS = new Map([
    ["book", "book"],
    ["paperback", "book"],
    ["hardcover", "book"],
    ["hardback", "book"],
    ["dvd", "DVD"],
    ["blu", "Blu-ray"],
    ["bluray", "Blu-ray"],
    ["vhs", "VHS tape"],
    ["cd", "CD"],
    ["lp", "vinyl record"],
]);

export const isFormat = word => FORMATS.has(word);

export function formatsNamedIn(title) {
    return splitWords(title).flatMap(word => FORMATS.get(word) ?? []);
}
