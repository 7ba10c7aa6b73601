import { screen } from "@testing-library/react-native";
import { openApp, signInByCode, tap, type } from "../support/app";
import { newEmail, newUser } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";
import {
    editLamp,
    expectOnServer,
    itemsOnServer,
    LISTING,
    openInventory,
    row,
    saveChanges,
    sellerWith,
} from "./steps";

async function repriceOffline() {
    const user = await sellerWith(LISTING);
    const phone = await editLamp(user);
    goOffline();
    await type("List price", "39");
    await saveChanges();
    return { user, phone };
}

test("the app opens with no connection and marks what is waiting", async () => {
    const { phone } = await repriceOffline();
    await phone.restart();
    await tap(/^Inventory/);
    expect(await row(/^Brass lamp.*To sync/)).toBeVisible();
    expect(
        screen.getByText("Offline. 1 change will sync later."),
    ).toBeVisible();
});

test("an inventory that was never downloaded is not shown as empty", async () => {
    const user = await sellerWith({});
    goOffline();
    await openInventory(user);
    expect(await screen.findByText("You're offline")).toBeVisible();
});

test("a sale made offline has its platform's fees though only Home was opened online", async () => {
    const user = await sellerWith(LISTING);
    await user.post("/platforms", { name: "Poshmark", feePct: 20 });
    await openApp(user);
    await screen.findByRole("button", { name: /^Inventory, 1/ });

    goOffline();
    await tap(/^Inventory/);
    await tap(/^Brass lamp/);
    await tap("Mark sold");
    expect(await screen.findByLabelText("Fees")).toHaveDisplayValue("9.00");
});

test("an edit of an item that was deleted meanwhile is reported", async () => {
    const { user } = await repriceOffline();
    const [{ id }] = await itemsOnServer(user);
    await user.delete(`/items/${id}`);
    goOnline();
    await screen.findByText("No items yet");
    expect(
        screen.getByText(
            "“Brass lamp” was changed on one phone and deleted on another.",
        ),
    ).toBeVisible();
});

test("an edit waits through an expired session for the same account", async () => {
    const { user } = await repriceOffline();
    await user.post("/auth/sign-out");
    goOnline();
    await signInByCode(user.email);
    await expectOnServer(await newUser(user.email), [{ listPrice: 39_00 }]);
});

test("another account sees nothing of what an expired session left", async () => {
    const { user } = await repriceOffline();
    await user.post("/auth/sign-out");
    goOnline();
    await signInByCode(newEmail());
    await tap(/^Inventory/);
    expect(await screen.findByText("No items yet")).toBeVisible();
});
