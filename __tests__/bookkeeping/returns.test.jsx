import { screen, waitFor } from "@testing-library/react-native";
import { figure } from "../analytics/steps";
import {
    expectOnServer,
    expectTitles,
    itemsOnServer,
    LISTING,
    openLamp,
    pickDate,
    row,
    SALE,
    sellerWith,
} from "../inventory/steps";
import { tap, type } from "../support/app";
import { goOffline, goOnline } from "../support/signal";
import { expectRecords } from "./steps";

async function returnInFull() {
    await tap("Return");
    await tap("Save return");
    await waitFor(() => expect(screen.queryByText("Save return")).toBeNull());
}

async function removeAs(reason) {
    await tap("More actions");
    await tap(/^Remove from stock/);
    await tap(reason, "radio");
    await tap("Remove item");
}

test("a return made offline restocks the item, and syncs with its sale on record", async () => {
    const user = await sellerWith(SALE);
    await openLamp(user);
    goOffline();
    await returnInFull();
    goOnline();

    await expectRecords(user, "returns", [
        { refund: 40_00, sale: { soldDate: SALE.soldDate } },
    ]);
    await expectOnServer(user, [{ status: "sourced" }]);
});

test("a return of an earlier month's sale comes off this month's profit on Home", async () => {
    await openLamp(await sellerWith(SALE));
    await returnInFull();
    await tap("Back");
    await tap("Back");

    expect(await figure("Profit: −$30.00")).toBeVisible();
});

/** Sells a lamp and a vase, and restocks the lamp at a loss of $6 in shipping. */
async function returnOneOfTwoSales() {
    const lamp = { ...SALE, shipping: 6_00 };
    await openLamp(await sellerWith(lamp, { ...SALE, title: "Vase" }));
    await returnInFull();
}

test("the Sold list says what its profit leaves out for restocked items", async () => {
    await returnOneOfTwoSales();
    await tap("Back");
    await screen.findByText("Profit made $24.00");
    await tap("Sold 1", "radio");

    expect(await screen.findByText("Profit made $30.00")).toBeVisible();
    expect(
        screen.getByText("Leaves out −$6.00 on 1 returned item"),
    ).toBeVisible();
});

test("the Removed list shows no profit for an item that once sold", async () => {
    await returnOneOfTwoSales();
    await removeAs("Donated");
    await tap("Back");
    await tap("Removed 1", "radio");

    await expectTitles(["Brass lamp"]);
    expect(screen.queryByText(/^Profit made/)).toBeNull();
});

test("a part refund lowers the profit of an item that stays sold", async () => {
    await openLamp(await sellerWith(SALE));
    await tap("Return");
    await tap("Not restocked", "radio");
    await type("Refund", "12");
    await tap("Save return");
    await row(/^Refunded \$12\.00/);
    await tap("Back");

    expect(await row(/^Brass lamp.*Sold.*Profit \$18\.00/)).toBeVisible();
});

test("a refund above what was paid is an error beside its field", async () => {
    await openLamp(await sellerWith(SALE));
    await tap("Return");
    await type("Refund", "40.01");
    await tap("Save return");

    expect(await screen.findByRole("alert")).toHaveTextContent(
        "Refunds can't come to more than the buyer paid",
    );
});

test("a return before its sale is an error beside its field", async () => {
    await openLamp(await sellerWith(SALE));
    await tap("Return");
    await pickDate("Return date", "2026-07-12");
    await tap("Save return");

    expect(await screen.findByRole("alert")).toHaveTextContent(
        "A return can't be before its sale",
    );
});

test("a return can be corrected", async () => {
    const user = await sellerWith(SALE);
    await openLamp(user);
    await returnInFull();
    await tap(/^Refunded/);
    await type("Return shipping you paid", "6");
    await tap("Save return");

    await expectRecords(user, "returns", [{ returnPostage: 6_00 }]);
});

test("undoing a return puts the sale back", async () => {
    const user = await sellerWith(SALE);
    await openLamp(user);
    await returnInFull();
    await expectOnServer(user, [{ status: "sourced" }]);
    await tap(/^Refunded/);
    await tap("Undo return");
    await tap("Delete");

    await expectOnServer(user, [SALE]);
    await expectRecords(user, "returns", []);
});

test("a return that met another phone's correction can be put back, on the corrected sale", async () => {
    const user = await sellerWith(SALE);
    const [{ id }] = await itemsOnServer(user);
    await openLamp(user);
    goOffline();
    await returnInFull();
    await user.patch(`/items/${id}`, { soldPrice: 80_00 });
    goOnline();
    await tap("Review");
    await tap("Put it back");

    await expectRecords(user, "returns", [
        { refund: 40_00, sale: { soldPrice: 80_00 } },
    ]);
});

test("a removed item is no longer among the listed ones", async () => {
    await openLamp(await sellerWith(LISTING));
    await removeAs("Lost");
    await row("Undo removal");
    await tap("Back");

    expect(
        await screen.findByRole("radio", { name: "Listed 0" }),
    ).toBeVisible();
    expect(screen.getByRole("radio", { name: "Removed 1" })).toBeVisible();
});

test("a removal can be undone", async () => {
    const user = await sellerWith(LISTING);
    await openLamp(user);
    await removeAs("Kept");
    await expectOnServer(user, [{ removalReason: "kept" }]);
    await tap("Undo removal");

    await expectOnServer(user, [{ ...LISTING, removedDate: null }]);
});
