import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LISTING, sellerWithItem } from "../server/test/support/seller.js";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

const listPriceOn = page => page.getByRole("textbox", { name: "List price" });

const editSentBy = page =>
    page.waitForResponse(
        response =>
            response.url().endsWith("/sync") &&
            response.request().postDataJSON().edits.length > 0,
    );

async function editLamp(page) {
    await tap(page, /^Inventory/);
    await tap(page, /^Brass lamp/);
    await tap(page, "Edit item");
}

test("acceptance 9: a list price edited in airplane mode appears on a second device", async () => {
    const { user } = await sellerWithItem(preview.backend, LISTING);
    const phone = await preview.signIn(user.email);
    const tablet = await preview.signIn(user.email);
    await editLamp(phone);

    await phone.context().setOffline(true);
    await listPriceOn(phone).fill("39.50");
    await tap(phone, "Save changes");
    await phone
        .getByText("Offline. 1 change will sync later.")
        .last()
        .waitFor();
    await Promise.all([editSentBy(phone), phone.context().setOffline(false)]);

    await tap(tablet, /^Inventory/);
    await tablet.getByText("Portfolio value $39.50").waitFor();
    await tap(tablet, /^Brass lamp/);
    await tap(tablet, "Edit item");
    assert.equal(await listPriceOn(tablet).inputValue(), "39.50");
});

test("13 July entered in Sydney reads 13 July in Honolulu", async () => {
    const { user } = await sellerWithItem(preview.backend);
    const inSydney = await preview.signIn(user.email, {
        timezoneId: "Australia/Sydney",
    });
    await editLamp(inSydney);
    await tap(inSydney, /^Purchase date/);
    await inSydney.getByLabel("Date", { exact: true }).fill("2026-07-13");
    await Promise.all([editSentBy(inSydney), tap(inSydney, "Save changes")]);

    const inHonolulu = await preview.signIn(user.email, {
        timezoneId: "Pacific/Honolulu",
    });
    await editLamp(inHonolulu);
    await tap(inSydney, "Edit item");
    for (const page of [inSydney, inHonolulu]) {
        const field = page.getByRole("button", { name: /^Purchase date/ });
        assert.match(await field.textContent(), /Jul 13, 2026/);
    }
});
