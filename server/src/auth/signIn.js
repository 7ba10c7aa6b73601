import { accountView, findOrCreateUser } from "../account/store.js";
import { perMinute } from "../core/rateLimits.js";
import { startSession } from "./sessions.js";

// The limit is generous, because a mobile carrier puts many phones behind one address.
export const signInRoute = {
    config: { public: true, ...perMinute(60) },
};

/** The answer to a proven sign-in. A new address gets a new account. */
export async function signIn({ db, clock }, { email, timeZone }) {
    const now = clock.now();
    const user = await findOrCreateUser(db, { email, timeZone }, now);
    return {
        token: await startSession(db, user.id, now),
        account: accountView(user, now),
    };
}
