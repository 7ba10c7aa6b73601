import { clearAllMockStorages } from "@react-native-async-storage/async-storage";
import { CODE_MINUTES } from "@tagworth/rules/account";
import { screen } from "@testing-library/react-native";
import { openApp, signInByCode, tap, type } from "../support/app";
import { codeMailedTo, newEmail, newUser } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";

afterEach(() => jest.spyOn(Date, "now").mockRestore());

function passMinutes(minutes) {
    const later = Date.now() + minutes * 60_000;
    jest.spyOn(Date, "now").mockReturnValue(later);
}

async function askForCode() {
    const email = newEmail();
    const phone = await openApp();
    await type("Email", email);
    await tap("Email me a code");
    await screen.findByText("Check your email");
    return { phone, email, code: await codeMailedTo(email) };
}

async function enterWrongCode() {
    const { code } = await askForCode();
    await type("Sign-in code", code === "000000" ? "000001" : "000000");
}

test("a mailed code leads a new user to Home", async () => {
    await openApp();
    await signInByCode(newEmail());
    expect(await screen.findByText("3 scans left")).toBeVisible();
});

test("a slip in the address is pointed out before anything is sent", async () => {
    await openApp();
    await type("Email", "you@example");
    await tap("Email me a code");
    expect(
        await screen.findByText(/Enter an email address like/),
    ).toBeVisible();
});

test("a wrong code shows the error and a retry button", async () => {
    await enterWrongCode();

    expect(
        await screen.findByText("That code is wrong or has expired."),
    ).toBeVisible();
    expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
});

test("trying again after a wrong code empties the field instead of using up a guess", async () => {
    await enterWrongCode();
    await tap("Try again");
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

test("a code pasted with a leading space signs in", async () => {
    const { code } = await askForCode();
    await type("Sign-in code", ` ${code}`);
    expect(await screen.findByText("3 scans left")).toBeVisible();
});

test("a code can be entered after the app is reopened", async () => {
    const { phone, code } = await askForCode();
    await phone.restart();
    await type("Sign-in code", code);
    expect(await screen.findByText("3 scans left")).toBeVisible();
});

test("an app reopened after its code has expired asks for the address", async () => {
    const { phone } = await askForCode();
    passMinutes(CODE_MINUTES);
    await phone.restart();
    expect(screen.getByLabelText("Email")).toBeVisible();
});

test("a reopened app waits for a resent code after the first has expired", async () => {
    const { phone } = await askForCode();
    passMinutes(CODE_MINUTES);
    await tap("Resend code");
    await screen.findByText("We sent a new code.");

    await phone.restart();
    expect(screen.getByText("Check your email")).toBeVisible();
});

test("Change email offers the address again, also after reopening", async () => {
    const { phone, email } = await askForCode();
    await phone.restart();
    await tap("Change email");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
});

test("a code that was already received can be entered without sending another", async () => {
    const { code } = await askForCode();
    await tap("Change email");
    await tap("I already have a code");
    await type("Sign-in code", code);
    expect(await screen.findByText("3 scans left")).toBeVisible();
});

test("a code that was already received still needs its address", async () => {
    await openApp();
    await tap("I already have a code");
    expect(await screen.findByText("Enter your email address")).toBeVisible();
});

test("an unreachable server can be tried again", async () => {
    await openApp();
    goOffline();
    await type("Email", newEmail());
    await tap("Email me a code");
    await screen.findByText(/Can't reach Tagworth/);

    goOnline();
    await tap("Try again");
    expect(await screen.findByText("Check your email")).toBeVisible();
});

test("the user stays signed in after a restart with no signal", async () => {
    const phone = await openApp(await newUser());
    goOffline();
    await phone.restart();
    expect(screen.getByRole("button", { name: "Menu" })).toBeVisible();
});

test("a token that outlived a reinstall does not sign anyone in", async () => {
    const phone = await openApp(await newUser());
    clearAllMockStorages();
    await phone.restart();
    expect(screen.getByLabelText("Email")).toBeVisible();
});

test("a session that the server ended asks the same user to sign in again", async () => {
    const user = await newUser();
    await user.post("/auth/sign-out");
    await openApp(user);

    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(user.email);
});
