import { screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";

/** What the native stack is told about the screen that has the charts. */
async function analyticsScreenProps() {
    await openApp(await newUser());
    await tap(/^Analytics/);
    await screen.findByRole("heading", { name: "Analytics" });
    return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
}

test("a drag across the middle of a screen does not go back", async () => {
    const { fullScreenSwipeEnabled } = await analyticsScreenProps();
    expect(fullScreenSwipeEnabled).toBe(false);
});

test("a swipe from the edge still goes back", async () => {
    const { gestureEnabled } = await analyticsScreenProps();
    expect(gestureEnabled).not.toBe(false);
});
