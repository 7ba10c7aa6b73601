import { screen } from "@testing-library/react-native";
import { scanPhoto, spendFreeScans } from "../scan/scanning";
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

test("after a purchase the camera still has the photo and asking price", async () => {
    const user = await newUser();
    await spendFreeScans(user);
    const phone = await openApp(user);
    await screen.findByText("0 scans left");
    await scanPhoto("35");

    await tap(/^10 credits/, "radio");
    await tap(BUY_PACK);
    await tap("Scan 1 photo");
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
