import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { FULL_PHOTO, SCAN_PHOTO } from "../../src/Config/photos";
import { openApp, tap, type } from "../support/app";
import { newUser, sql } from "../support/backend";
import { createDevice, samplePhoto } from "../support/device";
import { goOffline, goOnline } from "../support/signal";
import {
    bookSoldAt,
    CANON,
    giveCredits,
    scanPhoto,
    searchFor,
    shoot,
} from "./scanning";

/** Opens the app on a link that never finishes an upload, and gives its photo folder. */
async function openOnStalledLink(user) {
    const photos = {
        ...createDevice().photoFolder(),
        uploadPart: () => new Promise(() => {}),
    };
    jest.spyOn(photos, "keep");
    await openApp(user, { photoFolder: () => photos });
    return photos;
}

/** Opens the camera with no signal, on a phone that priced a book long ago. */
async function openCameraAfterPricing() {
    const [user, book] = [await newUser(), await bookSoldAt(30_00)];
    await user.post("/scans", {
        id: randomUUID(),
        barcode: book.barcode,
        askingPrice: 2_00,
    });
    await sql(
        "update scans set appraised_on = '2025-11-03' where user_id = $1",
        [user.id],
    );
    const phone = await openApp(user);
    await screen.findByText("BUY");
    goOffline();
    await phone.restart();
    await tap(/Scan an item/);
    return book;
}

test("a stalled upload says so, and lets the user go on", async () => {
    await openOnStalledLink(await newUser());
    await scanPhoto();
    expect(await screen.findByText("Uploading your photo")).toBeVisible();

    await tap("Scan another");
    expect(await screen.findByTestId("running camera")).toBeVisible();
});

test("a standard scan uploads a small photo", async () => {
    const photos = await openOnStalledLink(await newUser());
    await scanPhoto();
    await screen.findByText("Uploading your photo");
    expect(photos.keep.mock.lastCall[2]).toBe(SCAN_PHOTO);
});

test("a Deep Scan uploads full photos", async () => {
    const user = await newUser();
    await giveCredits(user, 3);
    const photos = await openOnStalledLink(user);
    await tap(/Scan an item/);
    await tap("Deep Scan", "switch");
    await tap("Take photo");
    await tap("Scan 1 photo");
    await screen.findByText("Uploading your photo");
    expect(photos.keep.mock.lastCall[2]).toBe(FULL_PHOTO);
});

test("a waiting scan shows its photo", async () => {
    await openApp(await newUser());
    goOffline();
    await scanPhoto();
    await screen.findByText("Saved for later");

    // One is on Home, under the result.
    const source = { uri: samplePhoto("canon-box") };
    await waitFor(() =>
        expect(
            screen.root.findAllByType("Image").map(image => image.props.source),
        ).toEqual([source, source]),
    );
});

test("a waiting scan can be kept, and its item is named when the signal returns", async () => {
    const user = await newUser();
    await openApp(user);
    goOffline();
    await scanPhoto("35");
    await tap("Keep it");
    await screen.findByText("View item");
    goOnline();

    await waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject([
            { title: CANON, cost: 35_00, photoId: expect.any(String) },
        ]),
    );
});

test("an item whose scan named nothing leads back to that scan, and takes the title typed there", async () => {
    const user = await newUser();
    const phone = await openApp(user);
    phone.camera.capture.mockResolvedValue(samplePhoto("blank-wall"));
    goOffline();
    await scanPhoto("35");
    await tap("Keep it");
    await tap("View item");
    goOnline();
    await tap("Open its scan");
    await tap("Type a title");
    await searchFor(CANON);

    await waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject([
            { title: CANON },
        ]),
    );
});

test("an item with no name yet offers no price check", async () => {
    await openApp(await newUser());
    goOffline();
    await scanPhoto("35");
    await tap("Keep it");
    await tap("View item");

    await screen.findByText("Its scan hasn't named it yet.");
    expect(screen.queryByText("Check the price")).toBeNull();
});

test("a title kept with no signal gets its list price when the signal returns", async () => {
    const [user, book] = [await newUser(), await bookSoldAt(30_00)];
    await openApp(user);
    goOffline();
    await tap(/Scan an item/);
    await type("Asking price", "2");
    await tap("Type it");
    await searchFor(book.title);
    await tap("Keep it");
    await screen.findByText("View item");
    goOnline();

    await waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject([
            { listPrice: 29_99 },
        ]),
    );
});

test("a cost that is being typed outlasts the result's arrival", async () => {
    await openApp(await newUser());
    goOffline();
    await scanPhoto();
    await tap("Keep it");
    await type("Cost", "20");
    goOnline();
    await screen.findAllByText("BUY", { includeHiddenElements: true });

    expect(screen.getByLabelText("Cost")).toHaveDisplayValue("20");
});

test("with no signal, a barcode priced before shows that result with its date", async () => {
    await shoot(await openCameraAfterPricing());

    expect(await screen.findByText("As priced on Nov 3, 2025")).toBeVisible();
    expect(screen.getByText("BUY")).toBeVisible();
});

test("with no signal, a title priced before is judged at today's asking price", async () => {
    const { title } = await openCameraAfterPricing();
    await type("Asking price", "25");
    await tap("Type it");
    await searchFor(title.toUpperCase());

    expect(await screen.findByText("PASS")).toBeVisible();
});

test("a lookup that gets no answer shows the earlier result without waiting to fail", async () => {
    const book = await openCameraAfterPricing();
    const deadLink = jest
        .spyOn(global, "fetch")
        .mockReturnValue(new Promise(() => {}));
    goOnline();
    await shoot(book);

    expect(await screen.findByText("As priced on Nov 3, 2025")).toBeVisible();
    expect(screen.getByText("Looking up the barcode")).toBeVisible();
    deadLink.mockRestore();
});
