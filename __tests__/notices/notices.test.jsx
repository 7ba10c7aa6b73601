import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import {
    expectOnServer,
    itemsOnServer,
    LISTING,
    openLamp,
    pickDate,
    SALE,
    saveChanges,
    sellerWith,
} from "../inventory/steps";
import { openApp, tap, type } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";
import { goOffline, goOnline } from "../support/signal";

/** The phone shows a lamp and loses its signal. `address` reaches the lamp from another. */
async function offlineOnLamp(fields = LISTING) {
    const user = await sellerWith(fields);
    await openLamp(user);
    goOffline();
    const [{ id }] = await itemsOnServer(user);
    return { user, address: `/items/${id}` };
}

async function sellFor(price) {
    await tap("Mark sold");
    await type("Sold price", price);
    await tap("Save sale");
    await screen.findByRole("button", { name: "Undo sale" });
}

async function loseSaleToAnother() {
    const { user, address } = await offlineOnLamp();
    await sellFor("50");
    await user.patch(address, SALE);
    goOnline();
    await screen.findAllByText(/was marked sold twice/);
    return user;
}

test("Home tells of a sale that lost, with its price", async () => {
    await loseSaleToAnother();
    await tap("Back");
    await tap("Back");
    expect(
        await screen.findByText(/The sale for \$50\.00 on .* was set aside/),
    ).toBeVisible();
});

test("a sale that lost is shown beside the one that stands", async () => {
    await loseSaleToAnother();
    await tap("Review");
    expect(
        await screen.findByLabelText(
            "Sold price: $50.00 set aside, now $40.00",
        ),
    ).toBeVisible();
});

test("a sale that lost is put back with one tap", async () => {
    const user = await loseSaleToAnother();
    await tap("Review");
    await tap("Put it back");
    await expectOnServer(user, [{ soldPrice: 50_00 }]);
});

test("a notice can be dismissed with no signal", async () => {
    await loseSaleToAnother();
    goOffline();
    await tap("Review");
    await tap("Dismiss");
    expect(await screen.findByText("Nothing to review")).toBeVisible();
});

test("a sold item that another phone deleted is put back whole", async () => {
    const { user, address } = await offlineOnLamp();
    await sellFor("50");
    await user.delete(address);
    goOnline();
    await screen.findByText("No items yet");
    await tap("Review");
    await tap("Put it back");
    await expectOnServer(user, [
        { title: "Brass lamp", cost: 10_00, soldPrice: 50_00 },
    ]);
});

test("a date that still breaks its rule cannot be put back, and the card says why", async () => {
    const { user, address } = await offlineOnLamp({ status: "sourced" });
    await tap("Edit item");
    await pickDate("Purchase date", "2026-07-20");
    await saveChanges();
    await user.patch(address, SALE);
    goOnline();
    await tap("Review");
    await tap("Put it back");
    expect(
        await screen.findByText(
            "The sold date can't be before the purchase date",
        ),
    ).toBeVisible();
});

test("a sale that arrives while Mark sold is open is not overwritten unseen", async () => {
    const user = await sellerWith(LISTING);
    await openLamp(user);
    await tap("Mark sold");
    await user.patch(`/items/${(await itemsOnServer(user))[0].id}`, SALE);
    leaveApp();
    returnToApp();
    await screen.findByText("Undo sale", { includeHiddenElements: true });
    await tap("Save sale");
    expect(
        await screen.findByText(/The sale for \$40\.00 .* was set aside/),
    ).toBeVisible();
});

test("several notices can be dismissed at once", async () => {
    const user = await sellerWith(SALE, SALE);
    for (const { id } of await itemsOnServer(user))
        await user.patch(`/items/${id}`, {
            ...SALE,
            soldPrice: 50_00,
            editId: randomUUID(),
            updatedAt: new Date().toISOString(),
        });
    await openApp(user);
    await tap("Review");
    await tap("Dismiss all");
    await tap("Dismiss them");
    expect(await screen.findByText("Nothing to review")).toBeVisible();
});

test("the notice of a deleted item shows the refund that went with it", async () => {
    const { user } = await offlineOnLamp(SALE);
    const [{ id: itemId }] = await itemsOnServer(user);
    await user.put(`/returns/${randomUUID()}`, {
        itemId,
        date: "2026-07-20",
        refund: 5_00,
    });
    await tap("Delete item");
    await tap("Delete");
    await screen.findByText("Item deleted.");
    goOnline();
    await tap("Back");
    await tap("Review");
    expect(await screen.findByLabelText("Refunded: $5.00")).toBeVisible();
});
