// An address signs in again on a phone that still has its data, and gets a new account.
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { expectOnServer, LAMP, row, sellerWith } from "../inventory/steps";
import { openApp, signInByCode, tap } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";
import { newUser, sql } from "../support/backend";

/** The phone has downloaded a lamp when `endSession` happens on the server. */
async function signedOutBy(endSession) {
    const user = await sellerWith(LAMP);
    await openApp(user);
    await row(/^Inventory, 1 in stock/);
    leaveApp();
    await endSession(user);
    returnToApp();
    await screen.findByText(/Your session has ended/);
    return user;
}

/** A backup from before the account was made has no trace of it. */
async function restoreOlderBackup(user) {
    await user.post("/auth/sign-out");
    await sql("delete from users where id = $1", [user.id]);
    await sql("delete from deleted_accounts where id_hash = sha256($1)", [
        user.id,
    ]);
}

test("an account that a restored backup lacks gets its records back from the phone", async () => {
    const user = await signedOutBy(restoreOlderBackup);
    await signInByCode(user.email);
    await row(/^Inventory/);
    await expectOnServer(await newUser(user.email), [LAMP]);
});

test("an account that was deleted after its session ended is erased, not brought back", async () => {
    const user = await signedOutBy(({ post }) => post("/auth/sign-out"));
    await (await newUser(user.email)).delete("/account");
    await signInByCode(user.email);
    await tap(/^Inventory/);

    await screen.findByText("No items yet");
    const storage = createAsyncStorage(`account-${user.id}`);
    const rows = await storage.getMany(await storage.getAllKeys());
    expect(JSON.stringify(rows)).not.toContain(LAMP.title);
});
