import { screen } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { goOffline, goOnline } from "../support/signal";
import {
    editLamp,
    expectOnServer,
    itemsOnServer,
    LAMP,
    LISTING,
    pickDate,
    row,
    SALE,
    saveChanges,
    sellerWith,
} from "./steps";

test("the list shows an edit after going back to it", async () => {
    await editLamp(await sellerWith({}));
    await type("Cost", "12");
    await saveChanges();
    await tap("Back");
    expect(await row(/^Brass lamp.*Cost \$12\.00/)).toBeVisible();
});

test("saving an item five times leaves its dates alone", async () => {
    const user = await sellerWith({ ...LISTING, ...SALE });
    await editLamp(user);
    for (const notes of ["one", "two", "three", "four", "five"]) {
        await type("Notes", notes);
        await saveChanges();
        await tap("Edit item");
        await expectOnServer(user, [{ ...LAMP, ...LISTING, ...SALE, notes }]);
    }
});

test("notes can be cleared", async () => {
    const user = await sellerWith({ notes: "Needs a bulb" });
    await editLamp(user);
    await type("Notes", "");
    await tap("Save changes");
    await expectOnServer(user, [{ notes: "" }]);
});

test("leaving with unsaved edits asks first, and staying keeps them", async () => {
    await editLamp(await sellerWith({}));
    await type("Notes", "Rewired");
    await tap("Back");
    await tap("Keep editing");
    expect(await screen.findByDisplayValue("Rewired")).toBeVisible();
});

test("a change from another phone while typing leaves both edits standing", async () => {
    const user = await sellerWith({});
    await editLamp(user);
    await type("Notes", "Rewired");

    const [{ id }] = await itemsOnServer(user);
    goOffline();
    await user.patch(`/items/${id}`, { title: "Copper lamp" });
    goOnline();
    await screen.findAllByText("Copper lamp", { includeHiddenElements: true });

    await tap("Save changes");
    await expectOnServer(user, [{ title: "Copper lamp", notes: "Rewired" }]);
});

test("an item can be given a bin and a SKU", async () => {
    const user = await sellerWith({});
    await editLamp(user);
    await type("Bin", "A1");
    await type("SKU", "TW-7");
    await saveChanges();
    await expectOnServer(user, [{ bin: "A1", sku: "TW-7" }]);
});

test("correcting a sold price from 28 to 280 works out filled-in fees again", async () => {
    await editLamp(await sellerWith({ ...SALE, soldPrice: 28_00, fees: 3_64 }));
    await type("Sold price", "280");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("36.40");
});

test("correcting a sold price leaves the seller's own fees", async () => {
    await editLamp(await sellerWith({ ...SALE, soldPrice: 28_00, fees: 3_00 }));
    await type("Sold price", "280");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("3.00");
});

test("a listed date before the purchase is an error beside its field", async () => {
    await editLamp(await sellerWith(LISTING));
    await pickDate("Listed date", "2026-06-30");
    await tap("Save changes");
    expect(
        await screen.findByText(
            "The listed date can't be before the purchase date",
        ),
    ).toBeVisible();
});
