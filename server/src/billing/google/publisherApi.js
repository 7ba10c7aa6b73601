import axios from "axios";
import { importPKCS8, SignJWT } from "jose";
import { MINUTE_MS, shifted } from "../../core/clock.js";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
// A sign-in and a lookup must both fit in the 15 seconds that the app waits.
const TIMEOUT_MS = 7000;

/** A failed call to Google. Unlike axios's own error, it gives Google's reason and holds no credentials. */
class PlayError extends Error {
    constructor({ message, response }) {
        const { error, error_description: description } = response?.data ?? {};
        // Google's sign-in names its error in a string, and the API describes it in an object.
        const [reason, explanation] =
            typeof error === "string"
                ? [error, description]
                : [error?.errors?.[0]?.reason ?? error?.status, error?.message];

        super([message, reason, explanation].filter(Boolean).join(": "));
        this.httpStatus = response?.status;
        this.reason = reason;
    }
}

/** Calls paths under the app's purchases in the Play Developer API. */
export function publisherApi({ apiUrl, packageName, serviceAccount }) {
    const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
    let access = null;

    async function call(path, now, request) {
        if (!access || access.renewAt <= now)
            access = await signIn(serviceAccount, now);

        return askGoogle({
            ...request,
            url: `${purchasesUrl}/${path}`,
            headers: { Authorization: `Bearer ${access.token}` },
        });
    }

    return {
        get: (path, now, params) => call(path, now, { method: "GET", params }),
        post: (path, now) => call(path, now, { method: "POST", data: {} }),
    };
}

async function askGoogle(request) {
    try {
        const { data } = await axios({ ...request, timeout: TIMEOUT_MS });
        return data;
    } catch (error) {
        throw new PlayError(error);
    }
}

async function signIn(serviceAccount, now) {
    const assertion = await new SignJWT({ scope: SCOPE })
        .setProtectedHeader({ alg: "RS256", typ: "JWT" })
        .setIssuer(serviceAccount.client_email)
        .setAudience(serviceAccount.token_uri)
        .setIssuedAt(now)
        .setExpirationTime(shifted(now, 10 * MINUTE_MS))
        .sign(await importPKCS8(serviceAccount.private_key, "RS256"));
    const form = new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
    });

    try {
        const data = await askGoogle({
            method: "POST",
            url: serviceAccount.token_uri,
            data: form,
        });
        return {
            token: data.access_token,
            renewAt: shifted(now, data.expires_in * 1000 - MINUTE_MS),
        };
    } catch (error) {
        // A new error with no status, so that our bad key is never taken for the user's bad receipt.
        throw new Error(`Can't sign in to Google Play: ${error.message}`);
    }
}
