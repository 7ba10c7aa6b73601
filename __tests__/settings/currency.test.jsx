import { screen, waitFor } from "@testing-library/react-native";
import {
    expectOnServer,
    LISTING,
    openLamp,
    sellerWith,
} from "../inventory/steps";
import { openApp, signInByCode, tap } from "../support/app";
import { newEmail } from "../support/backend";

async function sellerWithPostage() {
    const user = await sellerWith(LISTING);
    const platform = await user.post("/platforms", {
        name: "Tradera",
        feePct: 10,
        shippingDefault: 6_00,
    });
    return { user, platform };
}

async function changeToKronor(user) {
    await openApp(user);
    await screen.findByRole("button", { name: "Inventory, 1 in stock" });
    await tap(/^Settings/);
    await tap(/^Currency/);
    await tap("Swedish krona (SEK)", "radio");
}

test("a new account starts in the currency of the phone's region", async () => {
    const formats = Intl.DateTimeFormat.prototype;
    const inSweden = {
        ...new Intl.DateTimeFormat().resolvedOptions(),
        locale: "en-SE",
    };
    const region = jest
        .spyOn(formats, "resolvedOptions")
        .mockReturnValue(inSweden);
    await openApp();
    await signInByCode(newEmail());
    await tap(/^Settings/);
    region.mockRestore();
    expect(
        await screen.findByRole("button", { name: "Currency, SEK" }),
    ).toBeVisible();
});

test("Mark sold fills in the postage of the item's own currency", async () => {
    const { user, platform } = await sellerWithPostage();
    await user.patch("/account", { currency: "SEK" });
    await user.patch(`/platforms/${platform.id}`, { shippingDefault: 60_00 });
    await openLamp(user);
    await tap("Mark sold");
    expect(await screen.findByLabelText("Shipping cost")).toHaveDisplayValue(
        "6.00",
    );
});

test("items that were in the new currency all along take it, with the same figures", async () => {
    const { user } = await sellerWithPostage();
    await changeToKronor(user);
    await tap("Yes, they were in SEK");
    await expectOnServer(user, [{ currency: "SEK", cost: 10_00 }]);
});

test("postage that was in the new currency all along comes too", async () => {
    const { user } = await sellerWithPostage();
    await changeToKronor(user);
    await tap("Yes, they were in SEK");
    await waitFor(async () =>
        expect((await user.get("/platforms")).platforms).toMatchObject([
            { shippingDefault: 6_00 },
        ]),
    );
});

test("records kept in the old currency can still be relabelled later", async () => {
    const { user } = await sellerWithPostage();
    await changeToKronor(user);
    await tap("No, keep them in USD");
    await tap("Records in USD, 1 item, not in your totals");
    await tap("Yes, they were in SEK");
    await expectOnServer(user, [{ currency: "SEK" }]);
});
