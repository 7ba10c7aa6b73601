/** A request that we turn down. The message is written for the user, and the app shows it. */
export class Refusal extends Error {
    constructor(statusCode, code, message, details = {}) {
        super(message);
        this.statusCode = statusCode;
        this.code = code;
        this.details = details;
    }
}

/** Also the answer for another account's record, so that nobody learns that it exists. */
export function notFound(thing, details) {
    return new Refusal(
        404,
        "not_found",
        `That ${thing} doesn't exist.`,
        details,
    );
}

export function signedOut() {
    return new Refusal(
        401,
        "signed_out",
        "Your session has ended. Sign in again.",
    );
}

export function accountDeleted() {
    return new Refusal(401, "signed_out", "This account has been deleted.", {
        accountDeleted: true,
    });
}
