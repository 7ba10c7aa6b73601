import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BUY_PACK } from "../billing/steps";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { createDevice, samplePhoto } from "../support/device";
import { goOffline, goOnline } from "../support/signal";
import {
    bookSoldAt,
    CANON,
    holdUp,
    madeUpIsbn,
    shoot,
    spendFreeScans,
} from "./scanning";

let book;
let user;
beforeEach(async () => {
    book = await bookSoldAt(30_00);
    user = await newUser();
});

async function openShelf(askingPrice = "2", services = {}) {
    const phone = await openApp(user, services);
    await screen.findByText("Where do you sell?");
    await tap("Shelf mode");
    await type("Asking price", askingPrice);
    return phone;
}

async function scan(item) {
    await holdUp(item);
    await screen.findByRole("checkbox", { name: `Keep ${item.title}` });
}

async function keep(item) {
    await holdUp(item);
    await tap(`Keep ${item.title}`, "checkbox");
}

const expectItems = expected =>
    waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject(expected),
    );

test("a steady barcode gets its verdict and pay-up-to price with no tap", async () => {
    await openShelf();
    await scan(book);

    expect(screen.getByText("BUY")).toBeVisible();
    expect(screen.getByText("Up to $17.39")).toBeVisible();
});

test("the shutter scans a cover, and the camera stays open", async () => {
    await openShelf();
    await tap("Take photo");

    expect(await screen.findByText(CANON)).toBeVisible();
    expect(screen.getByTestId("running camera")).toBeVisible();
});

test("photos join the strip in the order that they were taken", async () => {
    const photos = createDevice().photoFolder();
    const { keep: shrink } = photos;
    let finishFirst;
    jest.spyOn(photos, "keep").mockImplementationOnce(
        (id, uri) =>
            new Promise(
                resolve => (finishFirst = () => resolve(shrink(id, uri))),
            ),
    );
    const phone = await openShelf("2", { photoFolder: () => photos });
    await tap("Take photo");
    phone.camera.capture.mockResolvedValue(samplePhoto("wii-barcode"));
    await tap("Take photo");
    finishFirst();
    await screen.findByText(/Wii Sports/);

    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName(
        /Wii Sports/,
    );
});

test("each verdict has its own buzz", async () => {
    const phone = await openShelf();
    for (const item of [
        book,
        await bookSoldAt(30_00, 2),
        await bookSoldAt(3_00),
    ])
        await scan(item);

    expect(phone.haptics.buzz.mock.calls.flat()).toEqual([
        "BUY",
        "WAIT",
        "PASS",
    ]);
});

test("a barcode that nothing is known of still buzzes, to say that it was read", async () => {
    const phone = await openShelf();
    phone.camera.capture.mockResolvedValue(samplePhoto("blank-wall"));
    await holdUp({ barcode: madeUpIsbn() });
    await screen.findByText("Not found. Tap to name it");

    expect(phone.haptics.buzz.mock.calls.flat()).toEqual(["NONE"]);
});

test("a barcode saved with no signal buzzes, to say that it was read", async () => {
    const phone = await openShelf();
    goOffline();
    await scan({ ...book, title: book.barcode });

    expect(phone.haptics.buzz.mock.calls.flat()).toEqual(["NONE"]);
});

test("the shutter on a kept barcode gives a second copy to keep", async () => {
    await openShelf();
    await keep(book);
    await holdUp(book);
    await screen.findByText("Tap the shutter for another copy");
    await shoot(book);
    await screen.findByText(/Free repeat/);
    fireEvent.press(
        screen.getByRole("checkbox", { name: /^Keep/, checked: false }),
    );
    await tap("Finish (2)");
    await tap("Add 2 items as a haul");

    await expectItems([{ title: book.title }, { title: book.title }]);
});

test("a barcode shown again repeats its verdict for nothing", async () => {
    const phone = await openShelf();
    await scan(book);
    await holdUp(book);

    expect(await screen.findByText(/Free repeat/)).toBeVisible();
    expect(phone.haptics.buzz).toHaveBeenCalledTimes(2);
    expect(await screen.findByText("2 scans left")).toBeVisible();
});

test("finishing shows the kept items' total cost and estimated profit", async () => {
    await openShelf();
    await keep(book);
    await scan(await bookSoldAt(50_00));
    await keep(await bookSoldAt(20_00));
    await tap("Finish (2)");

    expect(await screen.findByLabelText("Total cost: $4.00")).toBeVisible();
    expect(screen.getByLabelText("Estimated profit: $39.48")).toBeVisible();
});

test("one tap adds the kept items as a haul, each at its own price", async () => {
    await openShelf();
    await keep(book);
    await type("Asking price", "5");
    await keep(await bookSoldAt(20_00));
    await tap("Finish (2)");
    await tap("Add 2 items as a haul");

    await expectItems([
        { title: book.title, cost: 2_00, listPrice: 29_99 },
        { cost: 5_00 },
    ]);
    expect((await user.get("/hauls")).hauls).toMatchObject([{ total: 7_00 }]);
});

test("an item kept without a price is not added at 0", async () => {
    await openShelf("");
    await keep(book);
    await tap("Finish (1)");
    await tap("Add 1 item as a haul");

    expect(await screen.findByText("Enter what you paid, or 0")).toBeVisible();
});

test("a kept item that was added from its result is not added twice", async () => {
    await openShelf();
    await keep(book);
    await tap(new RegExp(book.title));
    await tap("Add to inventory");
    await screen.findByText("View item");
    await tap("Scan another");
    await tap("Finish (1)");

    expect(
        await screen.findByText("1 kept item is already in your inventory."),
    ).toBeVisible();
});

test("what was kept outlasts a restart with no signal", async () => {
    const phone = await openShelf();
    await keep(book);
    goOffline();
    await phone.restart();
    await tap("Finish");

    expect(
        await screen.findByLabelText("Estimated profit: $24.09"),
    ).toBeVisible();
});

test("a barcode kept with no signal is named when the signal returns", async () => {
    await openShelf();
    goOffline();
    await keep({ ...book, title: book.barcode });
    await tap("Finish (1)");
    await tap("Add 1 item as a haul");
    await screen.findByText("Added 1 item to your inventory.");
    goOnline();

    await expectItems([{ title: book.title, cost: 2_00 }]);
});

test("past the last scan the paywall opens, and buying runs the barcode that met it", async () => {
    await spendFreeScans(user);
    await openShelf();
    await holdUp(book);
    await tap(/^10 credits/, "radio");
    await tap(BUY_PACK);

    expect(await screen.findByText("Up to $17.39")).toBeVisible();
    expect(await screen.findByText("9 scans left")).toBeVisible();
});

test("with no scans left, further barcodes are not saved up to be charged later", async () => {
    await spendFreeScans(user);
    const phone = await openShelf();
    await holdUp(book);
    await tap("Back");
    await holdUp(await bookSoldAt(20_00));

    expect(screen.getByText("No scans left.")).toBeVisible();
    expect(phone.camera.capture).toHaveBeenCalledTimes(1);
});
