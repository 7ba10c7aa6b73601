/**
 * Reads a list such as "hoodie / hoody, vest". Commas part its entries, and slashes part an
 * entry's usual name from the other ways in which sellers write it.
 *
 * @returns {{name: string, spellings: string[]}[]}
 */
export function entries(list) {
    return list
        .trim()
        .split(/\s*,\s*/)
        .map(entry => entry.split(/\s+\/\s+/))
        .map(spellings => ({ name: spellings[0], spellings }));
}
