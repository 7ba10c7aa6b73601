import { groupBy, rising } from "./lists.js";
import { foldText } from "./text.js";

/** A bin or a SKU is matched whole, whatever its letter case: "a1" is "A1", and "A12" is not. */
export const codeKey = code => foldText(code).trim().replace(/\s+/g, " ");

/** "Bin A1", but "Shelf 2" and "Garage" as they are. */
export const binText = bin => (/[a-z]{3}/i.test(bin) ? bin : `Bin ${bin}`);

/** A text to sort bins by. Padding each number puts A2 before A10. */
export const shelfOrder = bin =>
    codeKey(bin).replace(/\d+/g, digits => digits.padStart(9, "0"));

/** `{key, name, items}` for each bin that holds some of the items, in shelf order. */
export function binsOf(items) {
    const groups = groupBy(
        items.filter(item => item.bin),
        item => codeKey(item.bin),
    );
    return [...groups]
        .map(([key, inBin]) => ({ key, inBin, order: shelfOrder(key) }))
        .sort((a, b) => rising(a.order, b.order))
        .map(({ key, inBin }) => ({ key, name: inBin[0].bin, items: inBin }));
}
