import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";

// React logs every error that it catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => console.error.mockRestore());

async function openBrokenCamera() {
    const phone = await openApp(await newUser());
    phone.camera.useAccess.mockImplementation(() => {
        throw new Error("The camera library broke");
    });
    await tap(/Scan an item/);
    await screen.findByText("This screen ran into a problem");
    return phone;
}

test("a screen that throws shows a way back", async () => {
    await openBrokenCamera();
    await tap("Go back");

    expect(await screen.findByRole("button", { name: "Menu" })).toBeVisible();
});

test("a screen that threw can be tried again", async () => {
    const phone = await openBrokenCamera();
    phone.camera.useAccess.mockReturnValue({ status: "granted" });
    await tap("Try again");

    expect(
        await screen.findByRole("button", { name: "Take photo" }),
    ).toBeEnabled();
});
