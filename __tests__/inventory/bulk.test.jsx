import { screen, userEvent } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { goOffline, goOnline } from "../support/signal";
import {
    expectOnServer,
    expectTitles,
    itemsOnServer,
    LISTING,
    openInventory,
    row,
    SALE,
    sellerWith,
} from "./steps";

const VASE = { ...LISTING, title: "Vase", listPrice: 15_00 };

async function selectAll(...items) {
    const user = await sellerWith(...items);
    await openInventory(user);
    await tap("Select");
    await tap("Select all");
    return user;
}

const shows = async text =>
    expect(await screen.findByText(text)).toBeOnTheScreen();

async function deleteBoth() {
    const user = await selectAll(LISTING, VASE);
    await tap("More");
    await tap(/^Delete/);
    await tap("Delete 2 items");
    await screen.findByText("2 items deleted.");
    return user;
}

test("a long press starts selecting with that item", async () => {
    await openInventory(await sellerWith(LISTING, VASE));
    await userEvent.longPress(await row(/^Vase/));
    expect(
        await screen.findByRole("checkbox", { name: /^Vase/ }),
    ).toBeChecked();
});

test("Select all takes only the items that match", async () => {
    await openInventory(await sellerWith(LISTING, VASE));
    await type("Search inventory", "vase");
    await expectTitles(["Vase"]);
    await tap("Select");
    await tap("Select all");
    await shows("1 selected");
});

test("a price drop first says what will change and what won't", async () => {
    await selectAll(LISTING, VASE, SALE);
    await tap("Drop price");
    await shows("List prices fall from $60.00 to $54.00 in all.");
    await shows("Already sold: 1 item won't change.");
});

test("a price drop warns of items that would sell at a loss", async () => {
    await selectAll(LISTING, VASE);
    await tap("Drop price");
    await tap("50%", "radio");
    await shows("1 item would then sell at a loss.");
});

test("an unclear percentage is an error beside its field", async () => {
    await selectAll(LISTING);
    await tap("Drop price");
    await type("Drop by", "100");
    await tap("Drop 1 price");
    await shows("Enter a number from 1 to 99");
});

test("a price drop can be undone", async () => {
    const user = await selectAll(LISTING);
    await tap("Drop price");
    await tap("Drop 1 price");
    await expectOnServer(user, [{ listPrice: 40_50 }]);
    await tap("Undo");
    await expectOnServer(user, [{ listPrice: 45_00 }]);
});

test("a move to a bin made offline syncs later", async () => {
    const user = await selectAll(LISTING, VASE);
    goOffline();
    await tap("Move to bin");
    await type("Bin", "B2");
    await tap("Move 2 items");
    await shows("2 items moved to Bin B2.");
    goOnline();
    await expectOnServer(user, [{ bin: "B2" }, { bin: "B2" }]);
});

test("selected items can be removed from stock", async () => {
    const user = await selectAll(LISTING, VASE);
    await tap("More");
    await tap(/^Remove from stock/);
    await tap("Lost", "radio");
    await tap("Remove 2 items");
    await expectOnServer(user, [
        { removalReason: "lost" },
        { removalReason: "lost" },
    ]);
});

test("selling selected items together can be undone", async () => {
    const user = await selectAll(LISTING, VASE);
    await tap("More");
    await tap(/^Sell together/);
    await tap("Save sale");
    await expectOnServer(user, [{ status: "sold" }, { status: "sold" }]);
    await tap("Undo");
    await expectOnServer(user, [{ status: "listed" }, { status: "listed" }]);
});

test("a sold item can't be sold together with others", async () => {
    await selectAll(SALE, VASE);
    await tap("More");
    await tap(/^Sell together/);
    await shows(/^“Brass lamp” is no longer in stock/);
});

test("a delete that is undone never reaches the server", async () => {
    const user = await deleteBoth();
    await tap("Undo");
    await expectTitles(["Brass lamp", "Vase"]);
    expect(await itemsOnServer(user)).toHaveLength(2);
});

test("a delete is sent once its offer of Undo has gone", async () => {
    const user = await deleteBoth();
    await tap("Back");
    await expectOnServer(user, []);
});
