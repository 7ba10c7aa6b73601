/** Gives a function that runs `work` once, or again if it failed. */
export function once(work) {
    let result = null;
    return () =>
        (result ??= work().catch(error => {
            result = null;
            throw error;
        }));
}

/** Makes each function wait for every earlier call of any of them, and for `whenReady()`. */
export function takingTurns(functions, whenReady = () => {}) {
    let lastTurn = Promise.resolve();
    const inTurn =
        work =>
        (...inputs) => {
            const turn = lastTurn.then(whenReady).then(() => work(...inputs));
            lastTurn = turn.catch(() => {});
            return turn;
        };
    return Object.fromEntries(
        Object.entries(functions).map(([name, work]) => [name, inTurn(work)]),
    );
}
