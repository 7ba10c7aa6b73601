import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";
import { newUser } from "../support/backend";

const camera = state =>
    screen.findByTestId(`${state} camera`, { includeHiddenElements: true });

beforeEach(async () => {
    await openApp(await newUser());
    await tap(/Scan an item/);
    await camera("running");
});

test("the camera stops while another screen covers it", async () => {
    await tap("Deep Scan, locked", "switch");
    await tap("See plans");

    expect(await camera("stopped")).toBeOnTheScreen();
});

test("the camera stops when the user leaves the app", async () => {
    leaveApp();

    expect(await camera("stopped")).toBeOnTheScreen();
});

test("the camera starts again when the user returns", async () => {
    leaveApp();
    returnToApp();

    expect(await camera("running")).toBeOnTheScreen();
});
