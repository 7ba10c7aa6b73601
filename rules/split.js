import { sumOf } from "./lists.js";

/**
 * Shares `total` cents in proportion to `weights`, by the largest remainder method: the shares are
 * whole cents and add up to the total. Weights that are all 0 share it evenly.
 */
export function splitCents(total, weights) {
    const counted = weights.some(Boolean) ? weights : weights.map(() => 1);
    // An amount times a weight can pass 2^53, where a Number starts to lose cents.
    const whole = BigInt(sumOf(counted, Number));
    const shares = counted.map((weight, place) => {
        const product = BigInt(total) * BigInt(weight);
        return {
            place,
            cents: Number(product / whole),
            remainder: Number(product % whole),
        };
    });

    const spareCents = total - sumOf(shares, share => share.cents);
    const largestRemainderFirst = [...shares].sort(
        (a, b) => b.remainder - a.remainder || a.place - b.place,
    );
    for (const share of largestRemainderFirst.slice(0, spareCents)) {
        share.cents += 1;
    }
    return shares.map(share => share.cents);
}

export function splitEvenly(total, count) {
    return splitCents(total, Array(count).fill(1));
}

/** Shares `total` by what each thing is worth. A value of null counts as the average of the others. */
export function splitByValue(total, values) {
    const known = values.filter(value => value !== null);
    if (known.length === 0) return splitEvenly(total, values.length);

    const average = Math.round(sumOf(known, Number) / known.length);
    return splitCents(
        total,
        values.map(value => value ?? average),
    );
}
