import { screen, waitFor } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { sql } from "../support/backend";
import {
    expectOnServer,
    LISTING,
    openInventory,
    openLamp,
    row,
    SALE,
    sellerWith,
} from "./steps";

const expectTitles = titles =>
    waitFor(() => {
        const rows = screen.getAllByRole("button", { name: /, Cost / });
        expect(
            rows.map(({ props }) => props.accessibilityLabel.split(",")[0]),
        ).toEqual(titles);
    });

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
    await tap("Cost unknown 1", "radio");
    await expectTitles(["Vase"]);
});

test("a search for cafe finds café", async () => {
    await openInventory(await sellerWith({}, { title: "Café table" }));
    await type("Search inventory", "cafe");
    await expectTitles(["Café table"]);
});

test("an unsold item's profit is marked as an estimate and enters no total", async () => {
    await openInventory(await sellerWith(LISTING, { title: "Vase", ...SALE }));
    expect(await row(/^Brass lamp.*\$29\.15 est\. profit/)).toBeVisible();
    expect(screen.getByText("Profit made $30.00")).toBeVisible();
});

test("totals say how many items in another currency they leave out", async () => {
    await openInventory(await sellerWith({}, { currency: "EUR" }));
    expect(await screen.findByText("Stock value $10.00")).toBeVisible();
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
