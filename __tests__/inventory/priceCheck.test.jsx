import { screen } from "@testing-library/react-native";
import { productSoldAt, spendFreeScans } from "../scan/scanning";
import { tap } from "../support/app";
import { goOffline } from "../support/signal";
import {
    expectOnServer,
    LISTING,
    openInventory,
    openLamp,
    row,
    sellerWith,
} from "./steps";

async function checkThePriceOf(title) {
    const user = await sellerWith({ ...LISTING, title });
    await openInventory(user);
    await tap(new RegExp(`^${title}`));
    await tap(/^Check the price/);
    return user;
}

test("a price check offers the list price that recent sales suggest", async () => {
    const user = await checkThePriceOf(
        await productSoldAt(28_00, 29_00, 30_00, 31_00, 32_00),
    );
    await tap("Set price to $29.99");
    await expectOnServer(user, [{ listPrice: 29_99 }]);
});

test("a price check uses one scan", async () => {
    const user = await checkThePriceOf(await productSoldAt(30_00));
    await row(/^Set price/);
    expect((await user.get("/usage")).freeLeft).toBe(2);
});

test("the sales of a price check lead to the item, and do not offer to add it again", async () => {
    await checkThePriceOf(await productSoldAt(30_00));
    await tap("See sales");
    expect(await row("View item")).toBeVisible();
});

test("a price from few sales comes with a warning", async () => {
    await checkThePriceOf(await productSoldAt(30_00, 31_00));
    expect(await screen.findByText(/^Few sold lately/)).toBeVisible();
});

test("a price check that finds no sales offers no price", async () => {
    await checkThePriceOf("Zorblax quantum teapot");
    expect(await screen.findByText("No price to suggest")).toBeVisible();
});

test("a price check needs a signal", async () => {
    await openLamp(await sellerWith(LISTING));
    goOffline();
    expect(await row("Check the price, Needs a signal")).toBeDisabled();
});

test("a price check that nothing could pay for does not wait to be charged later", async () => {
    const user = await sellerWith(LISTING);
    await spendFreeScans(user);
    await openLamp(user);
    await tap(/^Check the price/);
    await row("Get more scans");
    for (let screens = 0; screens < 3; screens++) await tap("Back");

    await screen.findAllByText(/Wii Sports/);
    expect(screen.queryByText("Brass lamp")).toBeNull();
});
