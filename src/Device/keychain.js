import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from "react-native-keychain";
import { withFailureMessage } from "./failure";

const ENTRY = { service: "tagworth.session.v1" };

// Readable without a prompt, and never restored to another phone from a backup.
const PROTECTION = {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const NOT_SAVED = "Couldn't save your sign-in on this phone. Try again.";

export const keychain = {
    async read() {
        const saved = await getGenericPassword(ENTRY);
        return saved ? saved.password : null;
    },

    save: token =>
        withFailureMessage(NOT_SAVED, () =>
            setGenericPassword("session", token, { ...ENTRY, ...PROTECTION }),
        ),

    clear: () => resetGenericPassword(ENTRY),
};
