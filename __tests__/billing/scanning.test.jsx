import { screen } from "@testing-library/react-native";
import {
    CANON,
    giveCredits,
    scanPhoto,
    scanTitle,
    searchFor,
    spendFreeScans,
} from "../scan/scanning";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { BUY_PACK, buyBeforehand, SUBSCRIBE } from "./steps";

test("acceptance 1: a fourth scan opens the paywall, and Home shows 0 scans left", async () => {
    await openApp(await newUser());
    for (let scan = 0; scan < 3; scan++) {
        await scanPhoto();
        await screen.findByText("Figures are estimates, not financial advice.");
        await tap("Back");
    }

    await scanPhoto();
    expect(await screen.findByText("You're out of free scans")).toBeVisible();

    await tap("Back");
    await tap("Remove photo 1");
    await tap("Close camera");
    await screen.findByRole("heading", { name: "Tagworth" });
    expect(screen.getByText("0 scans left")).toBeVisible();
});

test("acceptance 7: a subscriber's Deep Scan leaves the free quota and credits unchanged", async () => {
    const user = await newUser();
    await buyBeforehand(user, "plan_monthly");
    await buyBeforehand(user, "credits_10");
    await openApp(user);

    await tap(/Scan an item/);
    await tap("Deep Scan", "switch");
    await tap("Take photo");
    await tap("Scan 1 photo");
    await screen.findByText("BUY");

    expect(await user.get("/usage")).toMatchObject({
        freeLeft: 3,
        credits: 10,
        includedLeft: 499,
    });
});

test("after a purchase the scan runs, with its photo and asking price", async () => {
    const user = await newUser();
    await spendFreeScans(user);
    const phone = await openApp(user);
    await screen.findByText("0 scans left");
    await scanPhoto("35");

    await tap(/^10 credits/, "radio");
    await tap(BUY_PACK);
    await screen.findByText("Figures are estimates, not financial advice.");

    const [scan] = (await user.get("/scans")).scans;
    expect(scan).toMatchObject({ askingPrice: 3500, chargedFrom: "credit" });
    expect(phone.camera.capture).toHaveBeenCalledTimes(1);
});

test("subscribing from the upsell unlocks Deep Scan", async () => {
    await openApp(await newUser());
    await tap(/Scan an item/);
    await tap("Deep Scan, locked", "switch");
    await tap("See plans");
    await tap(SUBSCRIBE);

    expect(
        await screen.findByLabelText("Deep Scan", { exact: true }),
    ).toBeVisible();
});

async function typeTitleWithNoScans() {
    const user = await newUser();
    await spendFreeScans(user);
    await openApp(user);
    await screen.findByText("0 scans left");
    await tap(/Scan an item/);
    await tap("Type it");
    await searchFor(CANON);
}

test("after a purchase a typed scan runs", async () => {
    await typeTitleWithNoScans();
    await tap(SUBSCRIBE);
    expect((await screen.findAllByText(CANON))[0]).toBeVisible();
});

test("leaving the paywall without buying returns to the camera", async () => {
    await typeTitleWithNoScans();
    await tap("Back");
    expect(await screen.findByTestId("running camera")).toBeVisible();
});

test("after a purchase a search from a result runs", async () => {
    const user = await newUser();
    await openApp(user);
    await scanTitle("Zorblax quantum flange");
    await spendFreeScans(user);
    await tap(/Wrong item/);
    await searchFor(CANON);
    await tap(SUBSCRIBE);

    expect(await screen.findByText("BUY")).toBeVisible();
    expect(screen.queryByText(/You've used this month's/)).toBeNull();
});

async function openDeepScan() {
    const user = await newUser();
    await giveCredits(user, 3);
    await openApp(user);
    await tap(/Scan an item/);
    await tap("Deep Scan", "switch");
}

test("the camera shows what a Deep Scan costs", async () => {
    await openDeepScan();
    expect(screen.getByText("Uses 3 credits")).toBeVisible();
});

test("a search on a Deep Scan says what it costs", async () => {
    await openDeepScan();
    await tap("Type it");
    await searchFor("Zorblax quantum flange");
    await tap(/Wrong item/);

    expect(
        await screen.findByText("Uses 3 credits only if it finds sales."),
    ).toBeOnTheScreen();
});

test("Type it asks before it discards photos", async () => {
    await openDeepScan();
    await tap("Take photo");
    await tap("Type it");

    expect(
        await screen.findByText(/discards the 1 photo that you took/),
    ).toBeOnTheScreen();
});
