/** A blank counts as 0. */
export function sum(numbers) {
    return numbers.reduce((total, number) => total + (number ?? 0), 0);
}

/** Shares of `cents` in proportion to `prices`. They add up to the cent. */
export function splitByPrice(cents, prices) {
    const weights = sum(prices) > 0 ? prices : prices.map(() => 1);
    let centsLeft = cents;
    let weightLeft = sum(weights);
    return weights.map(weight => {
        const share = weight
            ? Math.round((centsLeft * weight) / weightLeft)
            : 0;
        centsLeft -= share;
        weightLeft -= weight;
        return share;
    });
}
