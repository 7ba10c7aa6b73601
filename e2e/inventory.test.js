import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LISTING, sellerWithItem } from "../server/test/items/seller.js";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

const listPriceOn = page => page.getByRole("textbox", { name: "List price" });

test("acceptance 9: a list price edited in airplane mode appears on a second device", async () => {
    const { user } = await sellerWithItem(preview.backend, LISTING);
    const phone = await preview.signIn(user.email);
    const tablet = await preview.signIn(user.email);
    await tap(phone, /^Inventory/);
    await tap(phone, /^Brass lamp/);

    await phone.context().setOffline(true);
    await listPriceOn(phone).fill("39.50");
    await tap(phone, "Save changes");
    await phone
        .getByText("Offline. 1 change will sync later.")
        .last()
        .waitFor();
    await Promise.all([
        phone.waitForResponse(
            response =>
                response.request().method() === "PATCH" &&
                response.url().includes("/items/"),
        ),
        phone.context().setOffline(false),
    ]);

    await tap(tablet, /^Inventory/);
    await tablet.getByText("Stock value $39.50").waitFor();
    await tap(tablet, /^Brass lamp/);
    assert.equal(await listPriceOn(tablet).inputValue(), "39.50");
});
