import { Platform } from "react-native";
import { Passkey } from "react-native-passkey";

const MESSAGES = {
    NoCredentials:
        "This phone has no Tagworth passkey. Sign in with an email code.",
    CredentialAlreadyExists:
        "This phone already has a passkey for your account.",
    NoCreateOption:
        "To add a passkey, first set up a screen lock and a password manager on this phone.",
};
const OTHER_FAILURE =
    "The passkey didn't work. Try again, or use an email code.";

/** Both prompts take the server's WebAuthn options, and give its answer or null when cancelled. */
export const passkeys = {
    phoneName: Platform.select({
        ios: "iPhone",
        android: Platform.constants.Model,
    }),
    isSupported: async () => Passkey.isSupported(),
    create: options => Passkey.create(options).catch(nullIfCancelled),
    get: options => Passkey.get(options).catch(nullIfCancelled),
};

// The library rejects with a plain `{ error, message }`, worded for programmers.
function nullIfCancelled(cause) {
    if (cause.error === "UserCancelled") return null;
    throw new Error(MESSAGES[cause.error] ?? OTHER_FAILURE, { cause });
}
