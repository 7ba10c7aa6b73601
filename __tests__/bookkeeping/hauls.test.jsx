import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { figure } from "../analytics/steps";
import {
    expectOnServer,
    itemsOnServer,
    openInventory,
    openLamp,
    row,
    sellerWith,
} from "../inventory/steps";
import { CANON, scanPhoto } from "../scan/scanning";
import { openApp, tap, type } from "../support/app";
import { goOffline, goOnline } from "../support/signal";

async function addTitles(...titles) {
    for (const title of titles) {
        await type("Next item", title);
        fireEvent(screen.getByLabelText("Next item"), "submitEditing");
        await figure(new RegExp(`^${title}: Cost`));
    }
}

async function startHaul(total, ...titles) {
    const user = await sellerWith();
    await openInventory(user);
    await tap("More options");
    await tap(/^Add a haul/);
    await type("Total paid", total);
    await addTitles(...titles);
    return user;
}

/** Waits until the server's items, in order of title, have these values of a field. */
const expectByTitle = (user, field, values) =>
    waitFor(async () => {
        const items = await itemsOnServer(user);
        items.sort((a, b) => a.title.localeCompare(b.title));
        expect(items.map(item => item[field])).toEqual(values);
    });

test("a haul's total is split evenly, in cents that add up", async () => {
    const user = await startHaul("10", "Bowl", "Cup", "Dish");
    await tap("Save haul");

    await expectByTitle(user, "cost", [3_34, 3_33, 3_33]);
});

test("a haul can be split by what each item should sell for", async () => {
    const user = await startHaul("40", "Bowl", "Cup");
    await tap("By value", "radio");
    await type("Expected value of Bowl", "75");
    await type("Expected value of Cup", "25");
    await tap("Save haul");

    await expectByTitle(user, "cost", [30_00, 10_00]);
});

for (const [what, name, role] of [
    ["its item is taken out", "Remove Cup", "button"],
    ["the split is even", "Evenly", "radio"],
]) {
    test(`an unclear value doesn't hold up a haul once ${what}`, async () => {
        await startHaul("40", "Bowl", "Cup");
        await tap("By value", "radio");
        await type("Expected value of Cup", "1.2.3");
        await tap(name, role);
        await tap("Save haul");

        expect(await row(/^Bowl, /)).toBeVisible();
    });
}

test("a title that was typed and not yet added is saved too", async () => {
    const user = await startHaul("10", "Bowl");
    await type("Next item", "Cup");
    await tap("Save haul");

    await expectByTitle(user, "title", ["Bowl", "Cup"]);
});

test("a haul lists no item twice as it is saved", async () => {
    await startHaul("10", "Bowl");
    // React reports two rows with one key.
    const logError = jest.spyOn(console, "error");
    await tap("Save haul");
    await row(/^Bowl/);

    expect(logError).not.toHaveBeenCalled();
    logError.mockRestore();
});

test("a haul needs an item", async () => {
    await startHaul("10");
    await tap("Save haul");

    expect(await screen.findByText("Add at least one item")).toBeVisible();
});

test("adding an item to a haul splits it again", async () => {
    const user = await startHaul("12", "Bowl", "Cup");
    await tap("Save haul");
    await tap(/^Bowl/);
    await tap(/^Part of a haul/);
    await addTitles("Dish");
    await tap("Save haul");

    await expectByTitle(user, "cost", [4_00, 4_00, 4_00]);
});

/** Scans a camera with no signal, and puts it in a new haul of 20.00. */
async function startHaulFromWaitingScan() {
    const user = await sellerWith();
    await openApp(user);
    await figure("Profit: $0.00");
    goOffline();
    await scanPhoto();
    await screen.findByText("Saved for later");
    await tap("Back");

    await tap(/^Inventory/);
    await tap("More options");
    await tap(/^Add a haul/);
    await type("Total paid", "20");
    await tap("From scans");
    await tap(/^Scanned item/, "checkbox");
    await tap("Add 1 scan");
    return user;
}

test("an item from a scan that is waiting for a signal gets its name when the scan does", async () => {
    const user = await startHaulFromWaitingScan();
    await tap("Save haul");
    await row(/^Scanned item.*Cost/);
    goOnline();

    await expectOnServer(user, [
        { title: CANON, cost: 20_00, photoId: expect.any(String) },
    ]);
});

test("a haul split by value follows the value that a waiting scan brings", async () => {
    const user = await startHaulFromWaitingScan();
    await addTitles("Strap");
    await tap("By value", "radio");
    await type("Expected value of Strap", "0");
    await tap("Save haul");
    await row(/^Strap.*Cost \$10/);
    goOnline();

    await expectByTitle(user, "cost", [20_00, 0]);
});

test("items sold together share one price and one fee", async () => {
    const user = await sellerWith(
        { listPrice: 50_00 },
        { title: "Vase", listPrice: 25_00 },
    );
    await user.post("/platforms", { name: "eBay", feePct: 10, feeFixed: 30 });
    await openLamp(user);
    await tap("More actions");
    await tap(/^Sell together/);
    await tap(/^Vase/, "checkbox");
    await tap("Sell 2 items");
    await type("Sold price", "60");
    await tap("Save sale");

    await expectByTitle(user, "soldPrice", [40_00, 20_00]);
    await expectByTitle(user, "fees", [4_20, 2_10]);
});
