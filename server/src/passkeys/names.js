// No two of an account's passkeys share a name, so that the user can tell which one to remove.
import { foldText } from "@tagworth/rules/text";
import { withUserLocked } from "../account/lock.js";
import { notFound, Refusal } from "../core/refusal.js";
import { addPasskey, listPasskeys, setName } from "./store.js";

const isTaken = (name, passkeys) =>
    passkeys.some(passkey => foldText(passkey.name) === foldText(name));

/** Names the passkey after the phone that made it: "iPhone", then "iPhone (2)". Null if the credential is in use. */
export function addNamedPasskey(db, userId, credential, phoneName, now) {
    return withUserLocked(db, userId, async tx => {
        const others = await listPasskeys(tx, userId);
        const firstChoice = phoneName || "Passkey";
        let name = firstChoice;
        for (let number = 2; isTaken(name, others); number++)
            name = `${firstChoice} (${number})`;
        return addPasskey(tx, userId, { ...credential, name }, now);
    });
}

export function renamePasskey(db, userId, id, name) {
    return withUserLocked(db, userId, async tx => {
        const passkeys = await listPasskeys(tx, userId);
        const others = passkeys.filter(passkey => passkey.id !== id);
        if (isTaken(name, others))
            throw new Refusal(
                409,
                "name_taken",
                "Another passkey has that name.",
                { field: "name" },
            );

        const renamed = await setName(tx, userId, id, name);
        if (!renamed) throw notFound("passkey");
        return renamed;
    });
}
