import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";

const phoneWhosePrompt = get =>
    openApp(null, {
        passkeys: { isSupported: async () => true, get: jest.fn(get) },
    });

test("a cancelled passkey prompt is not an error", async () => {
    const phone = await phoneWhosePrompt(async () => null);
    await tap("Sign in with a passkey");
    await waitFor(() => expect(phone.passkeys.get).toHaveBeenCalled());

    await screen.findByRole("button", {
        name: "Sign in with a passkey",
        disabled: false,
    });
    expect(screen.queryByRole("alert")).toBeNull();
});

test("a failed passkey shows its message and a retry button", async () => {
    await phoneWhosePrompt(() =>
        Promise.reject(new Error("This phone has no passkey for Tagworth.")),
    );
    await tap("Sign in with a passkey");

    expect(await screen.findByRole("alert")).toHaveTextContent(
        "This phone has no passkey for Tagworth.",
    );
    expect(
        screen.getByRole("button", { name: "Try the passkey again" }),
    ).toBeVisible();
});
