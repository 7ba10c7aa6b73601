import { screen, waitFor } from "@testing-library/react-native";
import { openAccountStorage } from "../../src/stores/accountStorage";
import { openApp, signInByCode, tap, type } from "../support/app";
import { newEmail, newUser } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";
import {
    expectOnServer,
    itemsOnServer,
    LISTING,
    openInventory,
    openLamp,
    row,
    sellerWith,
} from "./steps";

async function repriceOffline() {
    const user = await sellerWith(LISTING);
    const phone = await openLamp(user);
    goOffline();
    await type("List price", "39");
    await tap("Save changes");
    await screen.findByText("Changes saved.");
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
    const storage = openAccountStorage(user.session.account.id);
    await waitFor(async () => {
        expect(await storage.getItem("queries")).toContain("Poshmark");
        expect(await storage.getItem("inventory/v1/feed")).not.toBeNull();
    });

    goOffline();
    await tap(/^Inventory/);
    await tap(/^Brass lamp/);
    await tap("Mark sold");
    expect(await screen.findByLabelText("Fees")).toHaveDisplayValue("9.00");
});

test("a rejected edit names its item and says why", async () => {
    const { user } = await repriceOffline();
    const [{ id }] = await itemsOnServer(user);
    await user.delete(`/items/${id}`);
    goOnline();
    await screen.findByText("No items yet");
    expect(
        screen.getByText(
            "Your change to “Brass lamp” wasn't saved. This item has been deleted.",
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
