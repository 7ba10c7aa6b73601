import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { createDevice } from "../support/device";
import {
    bookSoldAt,
    CANON,
    holdUp,
    madeUpIsbn,
    scanPhoto,
    shoot,
} from "./scanning";

let book;
let user;
beforeEach(async () => {
    book = await bookSoldAt(30_00);
    user = await newUser();
});

async function scanBarcode(item) {
    await tap(/Scan an item|Scan another/);
    await screen.findByRole("button", { name: "Take photo" });
    await type("Asking price", "2");
    await shoot(item);
}

test("outside shelf mode, a barcode in view waits for the shutter", async () => {
    const phone = await openApp(user);
    await tap(/Scan an item/);
    await holdUp(book);

    expect(screen.getByText("Barcode found. Tap the shutter")).toBeVisible();
    expect(phone.camera.capture).not.toHaveBeenCalled();
    expect((await user.get("/scans")).scans).toEqual([]);
});

test("a known barcode gets its verdict without uploading the photo", async () => {
    await openApp(user);
    await scanBarcode(book);
    await screen.findByText("BUY");

    expect((await user.get("/scans")).scans).toMatchObject([
        { title: book.title, photoIds: [] },
    ]);
});

test("the digits do not wait for the photo to be taken", async () => {
    const phone = await openApp(user);
    phone.camera.capture.mockReturnValue(new Promise(() => {}));
    await scanBarcode(book);

    await waitFor(async () =>
        expect((await user.get("/scans")).scans).toHaveLength(1),
    );
});

test("the photo follows a barcode that names no product", async () => {
    await openApp(user);
    await scanBarcode({ barcode: madeUpIsbn() });

    expect((await screen.findAllByText(CANON))[0]).toBeVisible();
    expect((await user.get("/usage")).freeLeft).toBe(2);
});

test("the photo follows when the item is kept, even after a restart", async () => {
    const phone = await openApp(user);
    await scanBarcode(book);
    await screen.findByText("BUY");
    await phone.restart();
    await tap(new RegExp(book.title));
    await tap("Add to inventory");

    await waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject([
            { photoId: expect.any(String) },
        ]),
    );
});

test("a barcode does not wait behind a stalled upload", async () => {
    const photos = {
        ...createDevice().photoFolder(),
        uploadPart: () => new Promise(() => {}),
    };
    await openApp(user, { photoFolder: () => photos });
    await scanPhoto();
    await scanBarcode(book);

    expect(await screen.findByText("BUY")).toBeVisible();
});

test("today's barcode shows again with no scans left, and no paywall", async () => {
    await openApp(user);
    for (const item of [
        book,
        await bookSoldAt(20_00),
        await bookSoldAt(20_00),
        book,
    ]) {
        await scanBarcode(item);
        await screen.findByText("BUY");
    }
    expect(
        screen.getByText("Already scanned today, so no charge."),
    ).toBeVisible();
});
