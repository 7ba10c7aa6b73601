import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";
import { CANON, scanTitle } from "./scanning";

const PENTAX = "Pentax K1000 35mm Film Camera";
const GAME = "Nintendo Wii Sports Game";

let user;
beforeEach(async () => {
    user = await newUser();
    await openApp(user);
    await scanTitle(CANON, "35");
    await tap(/Add shipping/);
    await tap(/^Medium/, "radio");
});

async function saveAndScan(title) {
    await tap("Save shipping");
    await screen.findByText(/^Shipping \$/);
    await tap("Back");
    await scanTitle(title);
}

test("postage shows apart from the fees, with or without a signal", async () => {
    goOffline();
    await tap("Save shipping");

    expect(await screen.findByText("Shipping $9.00")).toBeVisible();
    expect(screen.getByText(/^Fees \$[\d.]+, assuming 13%/)).toBeVisible();
});

test("dear postage turns a BUY into a PASS", async () => {
    await type("Medium shipping", "80");
    await tap("Save shipping");
    expect(await screen.findByText("PASS")).toBeVisible();
});

test("the next item of the kind gets the same postage, at the edited amount", async () => {
    await type("Medium shipping", "11.50");
    await saveAndScan(PENTAX);
    expect(screen.getByText("Shipping $11.50")).toBeVisible();
});

test("an item of another kind does not", async () => {
    await saveAndScan(GAME);
    expect(screen.getByText("Add shipping")).toBeVisible();
});

test("postage can be for this item alone", async () => {
    await tap(/Remember for this kind/, "checkbox");
    await saveAndScan(PENTAX);
    expect(screen.getByText("Add shipping")).toBeVisible();
});

test("a size without an amount is not taken as free", async () => {
    await type("Medium shipping", "");
    await tap("Save shipping");
    expect(await screen.findByText("Enter an amount")).toBeOnTheScreen();
});

test("the item keeps the postage that it was judged with", async () => {
    await tap("Save shipping");
    await screen.findByText("Shipping $9.00");
    await tap("Add to inventory");

    await waitFor(async () =>
        expect((await user.get("/items")).items).toMatchObject([
            { shipping: 9_00 },
        ]),
    );
});
