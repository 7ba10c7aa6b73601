import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { CODE_MINUTES } from "@tagworth/rules/account";
import { ACCOUNT_HEADER } from "@tagworth/rules/api";
import moment from "moment";
import { createStore } from "zustand";
import { isAccountDeleted } from "../Api/account";
import { createClient } from "../Api/client";
import { openAccountStorage } from "./accountStorage";

const ACCOUNT_ROW = "v1/account";
const AWAITED_CODE_ROW = "v1/awaitedCode";
const expiredRow = email => `v1/expired/${email}`;
const SIGNED_OUT = {
    status: "signedOut",
    account: null,
    scope: null,
    signedInBy: null,
    wasDeleted: false,
    codeSentTo: null,
};

export function createSessionStore({ apiUrl, keychain, photoFolder }) {
    const storage = createAsyncStorage("session");

    /** The address whose code was awaited when the app last closed, if that code can still work. */
    async function readAwaitedCode() {
        const awaited = JSON.parse(await storage.getItem(AWAITED_CODE_ROW));
        return awaited && moment().isBefore(awaited.until)
            ? awaited.email
            : null;
    }

    const dataOf = ({ id, dataId = id }) => ({
        storage: openAccountStorage(dataId),
        photos: photoFolder(dataId),
    });
    const erase = data =>
        Promise.all([data.storage.erase(), data.photos.clear()]);

    /**
     * Gives an account the data that its address's last session left here. The address has a new
     * account if the old one was deleted, or was newer than a backup that has been restored.
     */
    async function withLeftData(account) {
        const old = JSON.parse(
            await storage.getItem(expiredRow(account.email)),
        );
        if (!old) return account;
        if (old.id !== account.id && (await isAccountDeleted(apiUrl, old.id))) {
            await erase(dataOf(old));
            return account;
        }
        return { ...account, dataId: old.dataId ?? old.id };
    }

    return createStore((set, get) => {
        function open({ token, account }, signedInBy) {
            const authHeaders = { Authorization: `Bearer ${token}` };
            const scope = {
                account,
                authHeaders,
                api: createClient(apiUrl, {
                    headers: { ...authHeaders, [ACCOUNT_HEADER]: account.id },
                    onSessionEnded: error =>
                        error.body.accountDeleted
                            ? eraseDeleted(scope)
                            : expire(scope),
                }),
                ...dataOf(account),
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
            const { email } = scope.account;
            set({ ...SIGNED_OUT, expiredEmail: email });
            await storage.setItem(
                expiredRow(email),
                JSON.stringify(scope.account),
            );
            await forgetToken();
        }

        async function eraseDeleted(scope) {
            if (get().scope === scope)
                await get().end(scope, { wasDeleted: true });
        }

        return {
            ...SIGNED_OUT,
            status: "starting",
            expiredEmail: null,

            async resume() {
                try {
                    const [token, account, codeSentTo] = await Promise.all([
                        keychain.read(),
                        storage.getItem(ACCOUNT_ROW),
                        readAwaitedCode(),
                    ]);
                    // The iOS keychain outlives a reinstall, so a token alone is not a session.
                    if (token && account)
                        open({ token, account: JSON.parse(account) }, null);
                    else set({ ...SIGNED_OUT, codeSentTo });
                } catch {
                    // A keychain can become unreadable. Signing in again mends it and loses nothing.
                    set(SIGNED_OUT);
                }
            },

            /** Stored, because the phone may close the app while the user reads their mail. */
            async awaitCode(email) {
                const until = moment().add(CODE_MINUTES, "minutes");
                set({ codeSentTo: email });
                await storage.setItem(
                    AWAITED_CODE_ROW,
                    JSON.stringify({ email, until }),
                );
            },

            async stopAwaitingCode() {
                set({ codeSentTo: null });
                await storage.removeItem(AWAITED_CODE_ROW);
            },

            /** `signedInBy` is "code" or "passkey". */
            async begin(session, signedInBy) {
                const account = await withLeftData(session.account);
                await keychain.save(session.token);
                await storage.setItem(ACCOUNT_ROW, JSON.stringify(account));
                await storage.removeMany([
                    AWAITED_CODE_ROW,
                    expiredRow(account.email),
                ]);
                open({ ...session, account }, signedInBy);
            },

            /** Signs out and removes everything of the account's from the phone. */
            async end(scope, { wasDeleted = false } = {}) {
                set({ ...SIGNED_OUT, expiredEmail: null, wasDeleted });
                await Promise.all([forgetToken(), erase(scope)]);
            },
        };
    });
}
