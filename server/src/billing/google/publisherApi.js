import axios from "axios";
import { importPKCS8, SignJWT } from "jose";
import { MINUTE_MS, shifted } from "../../core/clock.js";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
// A sign-in and a lookup must both fit in the 15 seconds that the app waits.
const TIMEOUT_MS = 7000;

/** Gives a function that reads a path under the app's purchases in the Play Developer API. */
export function publisherApi({ apiUrl, packageName, serviceAccount }) {
    const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
    let access = null;

    return async function read(path, now, params) {
        if (!access || access.renewAt <= now)
            access = await signIn(serviceAccount, now);

        const { data } = await axios.get(`${purchasesUrl}/${path}`, {
            params,
            headers: { Authorization: `Bearer ${access.token}` },
            timeout: TIMEOUT_MS,
        });
        return data;
    };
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
        const { data } = await axios.post(serviceAccount.token_uri, form, {
            timeout: TIMEOUT_MS,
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
