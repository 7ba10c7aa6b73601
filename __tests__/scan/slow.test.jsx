import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";
import { addSlowScan, endScan, giveCredits } from "./scanning";

async function openWithSlowScan() {
    const user = await newUser();
    await addSlowScan(user);
    await openApp(user);
    await screen.findByText("3 scans left");
    await screen.findByText("Looking it up");
    return user;
}

test("a slow scan shows progress until it ends", async () => {
    const user = await openWithSlowScan();
    await tap(/Looking it up/);
    expect(await screen.findByText("Identifying your item")).toBeVisible();

    await endScan(user);
    expect(
        await screen.findByText("Couldn't recognise this item"),
    ).toBeVisible();
});

test("a scan that loses the signal stays pending on Home", async () => {
    await openWithSlowScan();
    await tap(/Looking it up/);
    goOffline();
    await tap("Back");
    expect(await screen.findByText("Pending")).toBeVisible();
});

test("Home counts the credit that a pending scan gives back when it fails", async () => {
    const user = await openWithSlowScan();
    await giveCredits(user, 1);
    await endScan(user);
    expect(await screen.findByText("4 scans left")).toBeVisible();
});

test("the list of scans shows a pending one end", async () => {
    const user = await openWithSlowScan();
    await tap("See all");
    await screen.findByText("1 scan");

    await endScan(user);
    expect(await screen.findByText("Tap to name it")).toBeVisible();
});
