/** A function that works out its result for each argument only once. */
export function memoize(compute) {
    const results = new Map();
    return key => {
        if (!results.has(key)) results.set(key, compute(key));
        return results.get(key);
    };
}
