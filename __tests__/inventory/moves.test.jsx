import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import {
    expectOnServer,
    itemsOnServer,
    LISTING,
    openLamp,
    pickDate,
    row,
    SALE,
    sellerWith,
} from "./steps";

async function startSaleOnPoshmark() {
    const user = await sellerWith({});
    await user.post("/platforms", {
        name: "Poshmark",
        feePct: 20,
        feeMinimum: 2_95,
        shippingDefault: 1_50,
    });
    await openLamp(user);
    await tap("Mark sold");
}

async function saveSaleAndGoBack() {
    await tap("Save sale");
    await screen.findByRole("button", { name: "Undo sale" });
    await tap("Back");
}

test("acceptance 8: cost 10, sold at 40 with fees 5 and shipping 4, shows a profit of 21", async () => {
    await openLamp(await sellerWith({ cost: 10_00 }));
    await tap("Mark sold");
    await type("Sold price", "40");
    await type("Fees", "5");
    await type("Shipping cost", "4");
    expect(await screen.findByLabelText("Profit: $21.00")).toBeOnTheScreen();

    await saveSaleAndGoBack();
    expect(await row(/^Brass lamp.*Sold.*Profit \$21\.00/)).toBeVisible();
});

test("fees and shipping are filled in from the platform", async () => {
    await startSaleOnPoshmark();
    await type("Sold price", "50");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("10.00");
    expect(screen.getByLabelText("Shipping cost")).toHaveDisplayValue("1.50");
});

test("fees are still filled in after a save that lacked the price", async () => {
    await startSaleOnPoshmark();
    await tap("Save sale");
    await screen.findByText("Enter what it sold for");
    await type("Sold price", "50");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("10.00");
});

test("fees that were typed stay when the price changes", async () => {
    await startSaleOnPoshmark();
    await type("Fees", "3");
    await type("Sold price", "50");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("3");
});

test("a cash sale's fees of 0 stay when typed before the price", async () => {
    await openLamp(await sellerWith({}));
    await tap("Mark sold");
    await type("Fees", "0");
    await type("Sold price", "50");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("0");
});

test("a sale before the purchase is refused beside its date", async () => {
    await openLamp(await sellerWith(LISTING));
    await tap("Mark sold");
    await pickDate("Sold date", "2026-06-30");
    await tap("Save sale");
    expect(
        await screen.findByText(
            "The sold date can't be before the purchase date",
        ),
    ).toBeOnTheScreen();
});

test("a sheet says beside its button that it was not saved, since the field may be out of sight", async () => {
    await openLamp(await sellerWith(LISTING));
    await tap("Mark sold");
    await pickDate("Sold date", "2026-06-30");
    await tap("Save sale");
    expect(await screen.findByText(/^Not saved/)).toBeVisible();
});

test("a sold item leaves the stock value", async () => {
    await openLamp(await sellerWith(LISTING, { title: "Vase", cost: 7_00 }));
    await tap("Mark sold");
    await saveSaleAndGoBack();
    expect(await screen.findByText("Portfolio value $7.00")).toBeVisible();
});

test("Mark listed needs a list price", async () => {
    await openLamp(await sellerWith({}));
    await tap("Mark listed");
    await tap("Save listing");
    expect(
        await screen.findByText("A listed item needs a list price"),
    ).toBeOnTheScreen();
});

test("a listed item can be marked unsold and listed again", async () => {
    const user = await sellerWith(LISTING);
    await openLamp(user);
    await tap("Mark unsold");
    await tap("End listing");
    await expectOnServer(user, [{ status: "unsold" }]);

    await tap("Mark listed");
    await type("List price", "39");
    await tap("Save listing");
    await expectOnServer(user, [{ status: "listed", listPrice: 39_00 }]);
});

test("a sale marked by mistake can be undone", async () => {
    const user = await sellerWith({ ...LISTING, ...SALE, fees: 5_00 });
    await openLamp(user);
    await tap("Undo sale");
    await tap("Put back in stock");
    await expectOnServer(user, [
        { status: "listed", soldPrice: null, fees: 0 },
    ]);
});

test("Undo sale says at once that a refund is in the way", async () => {
    const user = await sellerWith(SALE);
    const [{ id: itemId }] = await itemsOnServer(user);
    await user.put(`/returns/${randomUUID()}`, {
        itemId,
        date: "2026-07-20",
        refund: 5_00,
    });
    await openLamp(user);
    await tap("Undo sale");
    expect(await screen.findByText(/Undo the return first/)).toBeOnTheScreen();
});

test("the usual fee covers the shipping that the buyer paid", async () => {
    await startSaleOnPoshmark();
    await type("Sold price", "50");
    await type("Buyer's shipping", "10");
    expect(screen.getByLabelText("Fees")).toHaveDisplayValue("12.00");
});

test("Mark sold says where the item is", async () => {
    await openLamp(await sellerWith({ bin: "A1", sku: "TW-7" }));
    await tap("Mark sold");
    expect(
        await screen.findByText("Where to find it: Bin A1 · TW-7"),
    ).toBeOnTheScreen();
});

test("a sale from before the listed date asks for that date in the same form", async () => {
    const user = await sellerWith({ ...LISTING, listedDate: "2026-07-20" });
    await openLamp(user);
    await tap("Mark sold");
    await pickDate("Sold date", "2026-07-13");
    await pickDate("Listed date", "2026-07-05");
    await tap("Save sale");
    await expectOnServer(user, [
        { listedDate: "2026-07-05", soldDate: "2026-07-13" },
    ]);
});
