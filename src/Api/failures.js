const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 60_000;

/** A failed request. `message` is fit to show, and `status` is null when the API gave no answer. */
export class ApiError extends Error {
    constructor(status, body) {
        super(body?.message ?? fallbackMessage(status));
        this.status = status;
        this.code = body?.code ?? null;
        this.body = body;
    }
}

function fallbackMessage(status) {
    return status === null
        ? "Can't reach Tagworth. Check your connection and try again."
        : "Something went wrong on our side. Try again.";
}

/** True when the failure says nothing about the request itself, so the same one may yet succeed. */
export function isTransient({ status }) {
    return status === null || status >= 500 || status === 408 || status === 429;
}

/** True when the API has judged the request itself. An ended session says nothing about it. */
export function isRefusal(error) {
    return (
        error instanceof ApiError && error.status !== 401 && !isTransient(error)
    );
}

/** How long to wait after `failures` earlier failures in a row. */
export function retryDelay(failures) {
    return Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS);
}

export function isOutOfScans(error) {
    return error?.status === 402;
}
