import { screen, waitFor } from "@testing-library/react-native";
import { CANON, scanPhoto, scanTitle } from "../scan/scanning";
import { openApp, signInByCode, tap, type } from "../support/app";
import { newEmail, newUser } from "../support/backend";
import { goOffline } from "../support/signal";

async function signOut() {
    await tap(/^Settings/);
    await tap(/^Sign out, /);
    await tap("Sign out");
    await screen.findByLabelText("Email");
}

test("a past scan keeps its currency when the account's changes", async () => {
    await openApp(await newUser());
    await scanTitle(CANON, "35");
    await tap("Back");
    await tap(/^Settings/);
    await tap(/^Currency/);
    await tap("Euro (EUR)", "radio");
    await screen.findByText("€5");
    await tap("Back");
    expect(
        await screen.findByText("$35.00 meets your 50% target"),
    ).toBeVisible();
});

test("signing out ends the session on the server", async () => {
    const user = await newUser();
    await openApp(user);
    await signOut();
    await waitFor(() => expect(user.get("/account")).rejects.toThrow("401"));
});

test("signing out with something unsynced warns first", async () => {
    await openApp(await newUser());
    goOffline();
    await scanPhoto();
    await tap("Back");
    await tap(/^Settings/);
    await tap(/^Sign out, /);
    expect(await screen.findByText(/1 unsynced change/)).toBeOnTheScreen();
});

test("a price changed with no signal counts as unsynced", async () => {
    await openApp(await newUser());
    await scanTitle(CANON);
    goOffline();
    await type("Asking price", "12");
    await tap("Back");
    await tap(/^Settings/);
    await tap(/^Sign out, /);

    expect(await screen.findByText(/1 unsynced change/)).toBeOnTheScreen();
});

test("the next account on a phone sees nothing of the last one's", async () => {
    await openApp(await newUser());
    await scanTitle(CANON);
    await tap("Back");
    await signOut();
    await signInByCode(newEmail());

    await screen.findByRole("button", { name: "Menu" });
    expect(screen.queryByText(CANON)).toBeNull();
});

test("signing out clears the phone without waiting for the server", async () => {
    const phone = await openApp(await newUser());
    const noAnswer = jest
        .spyOn(global, "fetch")
        .mockImplementation(() => new Promise(() => {}));
    await signOut().finally(() => noAnswer.mockRestore());
    await phone.restart();
    expect(await screen.findByLabelText("Email")).toBeVisible();
});
