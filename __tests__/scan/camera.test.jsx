import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { samplePhoto } from "../support/device";
import { CANON, giveCredits, scanPhoto, searchFor } from "./scanning";

async function openDeniedCamera() {
    const phone = await openApp(await newUser());
    phone.camera.useAccess.mockReturnValue({ status: "denied" });
    await tap(/Scan an item/);
    return phone;
}

async function takeFourPhotos(user) {
    await giveCredits(user, 3);
    await openApp(user);
    await tap(/Scan an item/);
    await tap("Deep Scan", "switch");
    for (let shot = 0; shot < 4; shot++) await tap("Take photo");
}

test("a new user is asked to scan their first item", async () => {
    await openApp(await newUser());
    expect(await screen.findByText("Scan your first item")).toBeVisible();
});

test("from Home, a verdict takes two taps", async () => {
    await openApp(await newUser());
    await tap(/Scan an item/);
    await tap("Take photo");

    expect(await screen.findByText("BUY")).toBeVisible();
    expect(screen.getAllByText(CANON)[0]).toBeVisible();
});

test("acceptance 11: with the camera denied, Scan explains why and offers the gallery", async () => {
    const phone = await openDeniedCamera();
    expect(
        await screen.findByText(/needs the camera to photograph an item/),
    ).toBeVisible();

    phone.gallery.pickPhoto.mockResolvedValue(samplePhoto("wii-barcode"));
    await tap("Pick from gallery");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("with the camera denied, Open Settings opens the phone's settings", async () => {
    await openDeniedCamera();
    await tap("Open Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
});

test("an unclear asking price stops the scan instead of counting as 0", async () => {
    await openApp(await newUser());
    await tap(/Scan an item/);
    await type("Asking price", "12.3.4");

    expect(await screen.findByText("Enter an amount like 12.50")).toBeVisible();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("an item that was not recognised can be named by hand", async () => {
    const phone = await openApp(await newUser());
    phone.camera.capture.mockResolvedValue(samplePhoto("blank-wall"));
    await scanPhoto();
    await screen.findByText("Couldn't recognise this item");

    await tap("Type a title");
    await searchFor(CANON);
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("a retake keeps the asking price", async () => {
    const phone = await openApp(await newUser());
    phone.camera.capture.mockResolvedValue(samplePhoto("blank-wall"));
    await scanPhoto("16,55");
    await tap("Retake");
    expect(await screen.findByLabelText("Asking price")).toHaveDisplayValue(
        "16.55",
    );
});

test("a file that is not a photo is refused and costs nothing", async () => {
    const user = await newUser();
    const phone = await openApp(user);
    phone.camera.capture.mockResolvedValue(__filename);
    await scanPhoto();

    expect(await screen.findByText("Couldn't scan this")).toBeVisible();
    expect((await user.get("/usage")).freeLeft).toBe(3);
});

test("acceptance 6: Deep Scan shows the upsell to a free account with no credits", async () => {
    await openApp(await newUser());
    await tap(/Scan an item/);
    await tap("Deep Scan, locked", "switch");
    expect(await screen.findByText("Unlock Deep Scan")).toBeOnTheScreen();
});

test("switching Deep Scan off and on again loses no photo", async () => {
    await takeFourPhotos(await newUser());
    await tap("Deep Scan", "switch");
    await screen.findByRole("button", { name: "Scan 1 photo" });

    await tap("Deep Scan", "switch");
    expect(screen.getByRole("button", { name: "Scan 4 photos" })).toBeVisible();
});

test("a Deep Scan sends the photos that were not removed", async () => {
    const user = await newUser();
    await takeFourPhotos(user);
    await tap("Remove photo 4");
    await tap("Scan 3 photos");
    await screen.findByText("BUY");

    const [scan] = (await user.get("/scans")).scans;
    expect([scan.deep, scan.photoIds.length]).toEqual([true, 3]);
});
