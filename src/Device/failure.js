/** Runs `work`. Native errors are worded for programmers, so a failure takes on `message`. */
export async function withFailureMessage(message, work) {
    try {
        return await work();
    } catch (cause) {
        throw new Error(message, { cause });
    }
}
