import { screen, waitFor } from "@testing-library/react-native";
import { openAccountStorage } from "../../src/stores/accountStorage";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { createDevice } from "../support/device";
import { goOffline, goOnline } from "../support/signal";
import { scanPhoto, spendFreeScans } from "./scanning";

async function scanOffline(user) {
    const phone = await openApp(user);
    goOffline();
    await scanPhoto("35");
    await screen.findByText("Saved for later");
    await tap("Back");
    return phone;
}

test("a scan taken offline survives a restart and gets its verdict on reconnect", async () => {
    const phone = await scanOffline(await newUser());
    await phone.restart();
    expect(await screen.findByText("Waiting to upload")).toBeVisible();

    goOnline();
    expect(
        await screen.findByText("$35.00 meets your 50% target"),
    ).toBeVisible();
});

test("a scan taken offline is not charged while it waits", async () => {
    const user = await newUser();
    await scanOffline(user);
    expect((await user.get("/usage")).freeLeft).toBe(3);
});

test("an uploaded scan's photo leaves the phone", async () => {
    const phone = await scanOffline(await newUser());
    goOnline();
    await waitFor(() => expect(phone.keptPhotos.size).toBe(0));
});

test("a queued scan that meets an empty quota keeps its photo and waits on Home", async () => {
    const user = await newUser();
    const phone = await scanOffline(user);
    await spendFreeScans(user);
    goOnline();

    expect(await screen.findByText("Waiting for more scans")).toBeVisible();
    expect(phone.keptPhotos.size).toBe(1);
});

test("a scan that waits behind a slow upload is not said to be cut off", async () => {
    const device = createDevice();
    const neverFinishes = () => new Promise(() => {});
    await openApp(await newUser(), {
        photoFolder: () => ({
            ...device.photoFolder(),
            uploadPart: neverFinishes,
        }),
    });
    await scanPhoto();
    await tap("Back");
    await scanPhoto();
    await tap("Back");

    expect(await screen.findAllByText("Uploading")).toHaveLength(2);
});

test("what the phone kept is checked again at the next start, however soon", async () => {
    const user = await newUser();
    const phone = await openApp(user);
    const storage = openAccountStorage(user.id);
    await waitFor(async () =>
        expect(await storage.getItem("queries")).toContain("freeLeft"),
    );

    await spendFreeScans(user);
    await phone.restart();
    expect(await screen.findByText("0 scans left")).toBeVisible();
});
