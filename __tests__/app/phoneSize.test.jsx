import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { openInventory, sellerWith } from "../inventory/steps";
import { CANON, scanTitle } from "../scan/scanning";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";

const TALL_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SHORT_PHONE = { width: 375, height: 667, scale: 2, fontScale: 1 };
const KEYBOARD_HEIGHT = 300;

const setScreen = size =>
    act(() => Dimensions.set({ screen: size, window: size }));

/** As on Android, where the keyboard takes its room from the window. */
function openKeyboard() {
    const size = Dimensions.get("screen");
    const window = { ...size, height: size.height - KEYBOARD_HEIGHT };
    act(() => Dimensions.set({ screen: size, window }));
}

async function openResultOn(phone) {
    setScreen(phone);
    await openApp(await newUser());
    await scanTitle(CANON);
}

test("the keyboard leaves a result's asking price in place", async () => {
    await openResultOn(TALL_PHONE);
    const field = screen.getByLabelText("Asking price");
    openKeyboard();
    expect(field).toBeOnTheScreen();
});

test("the keyboard leaves the inventory's search box in place", async () => {
    setScreen(TALL_PHONE);
    await openInventory(await sellerWith({}));
    const field = await screen.findByLabelText("Search inventory");
    openKeyboard();
    expect(field).toBeOnTheScreen();
});

test("a folding phone that opens to a tall screen shows a result's fields", async () => {
    await openResultOn(SHORT_PHONE);
    expect(screen.queryByLabelText("Asking price")).toBeNull();
    setScreen(TALL_PHONE);
    expect(screen.getByLabelText("Asking price")).toBeVisible();
});

test("an unclear asking price can't be hidden on a short phone", async () => {
    await openResultOn(SHORT_PHONE);
    await tap("Add price");
    await type("Asking price", "123.455");
    expect(screen.getByRole("button", { name: "Hide" })).toBeDisabled();
});
