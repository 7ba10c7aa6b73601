import { settingsEdit } from "@tagworth/rules/account";
import { withUserLocked } from "../account/lock.js";
import { accountView, findOrCreateUser } from "../account/store.js";
import { perMinute } from "../core/rateLimits.js";
import { applyOrRefuse } from "../records/edits.js";
import { startSession } from "./sessions.js";

// The limit is generous, because a mobile carrier puts many phones behind one address.
export const signInRoute = {
    config: { public: true, ...perMinute(60) },
};

/** The answer to a proven sign-in. A new address gets a new account. */
export async function signIn({ db, clock }, { email, timeZone, currency }) {
    const now = clock.now();
    const user = await findOrCreateUser(db, { email, timeZone, currency }, now);
    if (timeZone && timeZone !== user.timeZone) {
        await withUserLocked(db, user.id, tx =>
            applyOrRefuse(tx, user.id, [settingsEdit({ timeZone }, user)], now),
        );
        user.timeZone = timeZone;
    }
    return {
        token: await startSession(db, user.id, now),
        account: accountView(user, now),
    };
}
