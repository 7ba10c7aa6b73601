import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { kindText } from "../../src/Screens/scan/kindText";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { addSlowScan, CANON, endScan } from "./scanning";

async function openUnsureScan(madeOut) {
    const user = await newUser();
    await addSlowScan(user);
    await endScan(user, madeOut);
    await openApp(user);
    await tap(/Tap to name it/);
}

test("a scan that found only the kind of thing offers it as the title", async () => {
    await openUnsureScan({ kind: "dress" });
    await screen.findByRole("heading", { name: "Looks like a dress" });
    await tap("Add brand or model");
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("dress");
});

test("no scan is spent on searching for the kind alone", async () => {
    await openUnsureScan({ kind: "dress" });
    await tap("Add brand or model");
    await tap("Search");
    expect(await screen.findByText("Add the brand or model")).toBeOnTheScreen();
});

test("tapping a candidate gives its verdict", async () => {
    await openUnsureScan({ candidates: ["Canon A-1 35mm Film Camera", CANON] });
    await tap(new RegExp(CANON));
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("what was read from the photo can be looked up on eBay", async () => {
    await openUnsureScan({ suggestedTitle: "9780000000002" });
    await tap("Search sold on eBay");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
        expect.stringContaining("9780000000002&LH_Sold=1"),
    );
});

test("what was read from the photo can be edited and searched for", async () => {
    await openUnsureScan({ suggestedTitle: "Canon" });
    await type("Title", CANON);
    await tap("Search");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test.each([
    "a dress",
    "a camera lens",
    "an armchair",
    "an MP3 player",
    "jeans",
    "flatware",
])("a kind is worded as %s", words => {
    const kind = words.replace(/^an? /, "");
    expect(kindText(kind)).toBe(`Looks like ${words}`);
});
