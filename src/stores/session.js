import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createClient } from "../Api/client";
import { openAccountStorage } from "./accountStorage";

const ACCOUNT_ROW = "v1/account";
const SIGNED_OUT = {
    status: "signedOut",
    account: null,
    scope: null,
    signedInBy: null,
};

export function createSessionStore({ apiUrl, keychain, photoFolder }) {
    const storage = createAsyncStorage("session");

    return createStore((set, get) => {
        function open({ token, account }, signedInBy) {
            const authHeaders = { Authorization: `Bearer ${token}` };
            const scope = {
                authHeaders,
                api: createClient(apiUrl, {
                    headers: authHeaders,
                    onSessionEnded: () => expire(scope),
                }),
                storage: openAccountStorage(account.id),
                photos: photoFolder(account.id),
            };
            set({
                status: "signedIn",
                account,
                scope,
                signedInBy,
                expiredEmail: null,
            });
        }

        function forgetToken() {
            return Promise.all([
                storage.removeItem(ACCOUNT_ROW),
                keychain.clear(),
            ]);
        }

        // The account's data stays, so that its queued changes go out when it signs in again.
        async function expire(scope) {
            if (get().scope !== scope) return;
            set({ ...SIGNED_OUT, expiredEmail: get().account.email });
            await forgetToken();
        }

        return {
            ...SIGNED_OUT,
            status: "starting",
            expiredEmail: null,

            async resume() {
                try {
                    const [token, account] = await Promise.all([
                        keychain.read(),
                        storage.getItem(ACCOUNT_ROW),
                    ]);
                    // The iOS keychain outlives a reinstall, so a token alone is not a session.
                    if (token && account)
                        open({ token, account: JSON.parse(account) }, null);
                    else set(SIGNED_OUT);
                } catch {
                    // A keychain can become unreadable. Signing in again mends it and loses nothing.
                    set(SIGNED_OUT);
                }
            },

            /** `signedInBy` is "code" or "passkey". */
            async begin(session, signedInBy) {
                await keychain.save(session.token);
                await storage.setItem(
                    ACCOUNT_ROW,
                    JSON.stringify(session.account),
                );
                open(session, signedInBy);
            },

            /** Signs out and removes everything of the account's from the phone. */
            async end(scope) {
                set({ ...SIGNED_OUT, expiredEmail: null });
                await Promise.all([
                    forgetToken(),
                    scope.storage.erase(),
                    scope.photos.clear(),
                ]);
            },
        };
    });
}
