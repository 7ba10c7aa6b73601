export function sumOf(things, amountOf) {
    return things.reduce((sum, thing) => sum + amountOf(thing), 0);
}

/** A Map from each key to the things that have it. */
export function groupBy(things, keyOf) {
    const groups = new Map();
    for (const thing of things) {
        const key = keyOf(thing);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(thing);
    }
    return groups;
}

/** Compares two numbers, dates or texts, for sorting. */
export const rising = (a, b) => (a < b ? -1 : Number(a > b));
