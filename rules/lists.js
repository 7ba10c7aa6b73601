export function sumOf(things, amountOf) {
    return things.reduce((sum, thing) => sum + amountOf(thing), 0);
}

/** A Map from each key to the things that have it. */
export function groupBy(things, keyOf) {
    const groups = new Map();
    for (const thing of things) {
        const key = keyOf(thing);
        const group = groups.get(key);
        if (group) group.push(thing);
        else groups.set(key, [thing]);
    }
    return groups;
}

/** Compares two numbers, dates or texts, for sorting. */
export const rising = (a, b) => (a < b ? -1 : Number(a > b));

const withKeys = (object, keep) =>
    Object.fromEntries(Object.entries(object).filter(([key]) => keep(key)));

export const pick = (object, keys) =>
    withKeys(object, key => keys.includes(key));

export const omit = (object, keys) =>
    withKeys(object, key => !keys.includes(key));

/** The entries of `after` that differ from those of `before`. */
export const changedEntries = (before, after) =>
    withKeys(after, key => after[key] !== before[key]);
