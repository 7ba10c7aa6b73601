import { screen } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { sql } from "../support/backend";
import {
    addPlatforms,
    expectOnServer,
    expectTitles,
    itemsOnServer,
    LISTING,
    openInventory,
    openLamp,
    row,
    SALE,
    sellerWith,
} from "./steps";

test("an empty inventory says how to start", async () => {
    await openInventory(await sellerWith());
    expect(await screen.findByText("No items yet")).toBeVisible();
});

test("a status filter counts its items and shows only them", async () => {
    await openInventory(await sellerWith({}, { title: "Vase", ...LISTING }));
    await tap("Listed 1", "radio");
    await expectTitles(["Vase"]);
});

test("items with an unknown cost have a filter", async () => {
    const user = await sellerWith({ cost: 0 }, { title: "Vase" });
    await sql(
        "update items set cost = null where user_id = $1 and title = 'Vase'",
        [user.id],
    );
    await openInventory(user);
    await tap("Filter");
    await tap(/^Cost unknown, 1 item/, "radio");
    await expectTitles(["Vase"]);
});

test("a search for cafe finds café", async () => {
    await openInventory(await sellerWith({}, { title: "Café table" }));
    await type("Search inventory", "cafe");
    await expectTitles(["Café table"]);
});

test("an unsold item's profit is marked as an estimate and enters no total", async () => {
    await openInventory(await sellerWith(LISTING, { title: "Vase", ...SALE }));
    expect(await row(/^Brass lamp.*Est\. profit \$29\.15/)).toBeVisible();
    expect(screen.getByText("Profit made $30.00")).toBeVisible();
});

test("totals say how many items in another currency they leave out", async () => {
    await openInventory(await sellerWith({}, { currency: "EUR" }));
    expect(await screen.findByText("Portfolio value $10.00")).toBeVisible();
    expect(
        screen.getByText("Leaves out 1 item in another currency"),
    ).toBeVisible();
});

test("acceptance 12: a deleted item leaves the list and its totals", async () => {
    const user = await sellerWith(SALE, {
        title: "Vase",
        ...SALE,
        cost: 35_00,
    });
    await openLamp(user);
    await tap("Delete item");
    await tap("Delete");
    expect(await screen.findByText("Profit made $5.00")).toBeVisible();
    await expectTitles(["Vase"]);
    await expectOnServer(user, [{ title: "Vase" }]);
});

test("a delete that is not confirmed keeps the item", async () => {
    await openLamp(await sellerWith({}));
    await tap("Delete item");
    await tap("Cancel");
    await tap("Back");
    await expectTitles(["Brass lamp"]);
});

test("a row shows the list price, the platform, the bin and the SKU", async () => {
    const user = await sellerWith({ ...LISTING, bin: "A1", sku: "TW-7" });
    const [platformId] = await addPlatforms(user, "Depop");
    await user.patch(`/items/${(await itemsOnServer(user))[0].id}`, {
        platformId,
    });
    await openInventory(user);
    expect(await row(/^Brass lamp/)).toHaveTextContent(
        /\$45\.00.*Listed.*Depop.*Bin A1 · TW-7/,
    );
});

test("a stale filter says how much cash it ties up, and shows only its items", async () => {
    await openInventory(await sellerWith(LISTING, { title: "Vase" }));
    await tap("Filter");
    await tap("Listed over 90 days, 1 item, $10.00 tied up", "radio");
    await expectTitles(["Brass lamp"]);
});

test("a bin's filter says how many of its items are still in stock", async () => {
    await openInventory(
        await sellerWith({ bin: "A1" }, { ...SALE, bin: "A1" }),
    );
    await tap("Filter");
    await tap("Bin", "radio");
    expect(await screen.findByText("2 items, 1 in stock")).toBeVisible();
});

test("a bin's filter comes off with a tap", async () => {
    await openInventory(
        await sellerWith({ bin: "A1" }, { title: "Vase", bin: "A12" }),
    );
    await tap("Filter");
    await tap("Bin", "radio");
    await tap(/^A1,/, "radio");
    await expectTitles(["Brass lamp"]);
    await tap("Clear filter: Bin A1");
    await expectTitles(["Brass lamp", "Vase"]);
});
