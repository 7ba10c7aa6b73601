import { screen } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { goOffline, goOnline } from "../support/signal";
import {
    expectOnServer,
    itemsOnServer,
    LAMP,
    LISTING,
    openLamp,
    row,
    SALE,
    sellerWith,
} from "./steps";

test("the list shows an edit after going back to it", async () => {
    await openLamp(await sellerWith({}));
    await type("Cost", "12");
    await tap("Save changes");
    await screen.findByText("Changes saved.");
    await tap("Back");
    expect(await row(/^Brass lamp.*Cost \$12\.00/)).toBeVisible();
});

test("saving an item five times leaves its dates alone", async () => {
    const user = await sellerWith({ ...LISTING, ...SALE });
    await openLamp(user);
    for (const notes of ["one", "two", "three", "four", "five"]) {
        await type("Notes", notes);
        await tap("Save changes");
        await expectOnServer(user, [{ ...LAMP, ...LISTING, ...SALE, notes }]);
    }
});

test("notes can be cleared", async () => {
    const user = await sellerWith({ notes: "Needs a bulb" });
    await openLamp(user);
    await type("Notes", "");
    await tap("Save changes");
    await expectOnServer(user, [{ notes: "" }]);
});

test("leaving with unsaved edits asks first, and staying keeps them", async () => {
    await openLamp(await sellerWith({}));
    await type("Notes", "Rewired");
    await tap("Back");
    await tap("Keep editing");
    expect(await screen.findByDisplayValue("Rewired")).toBeVisible();
});

test("a change from another phone while typing leaves both edits standing", async () => {
    const user = await sellerWith({});
    await openLamp(user);
    await type("Notes", "Rewired");

    const [{ id }] = await itemsOnServer(user);
    goOffline();
    await user.patch(`/items/${id}`, { title: "Copper lamp" });
    goOnline();
    await screen.findByText("Copper lamp");

    await tap("Save changes");
    await expectOnServer(user, [{ title: "Copper lamp", notes: "Rewired" }]);
});
