import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { LAMP, row, sellerWith } from "../inventory/steps";
import { giveCredits } from "../scan/scanning";
import { openApp } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";
import { newUser } from "../support/backend";

test("an item added on another phone shows on returning to the app", async () => {
    const user = await sellerWith(LAMP);
    await openApp(user);
    await row("Inventory, 1 in stock");
    leaveApp();
    await user.put(`/items/${randomUUID()}`, LAMP);
    returnToApp();

    expect(await row("Inventory, 2 in stock")).toBeVisible();
});

test("credits bought on another phone show on returning to the app", async () => {
    const user = await newUser();
    await openApp(user);
    await screen.findByText("3 scans left");
    leaveApp();
    await giveCredits(user, 10);
    returnToApp();

    expect(await screen.findByText("13 scans left")).toBeVisible();
});
