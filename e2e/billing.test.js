import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

test("upgrading from the menu returns to Home with a subscriber's scans", async () => {
    const page = await preview.signIn("upgrader@example.com");
    await tap(page, "Menu");
    await tap(page, "Upgrade");
    await page.getByRole("radio", { name: "Yearly" }).click();
    await tap(page, "Subscribe for $79.99 a year");

    await page.getByRole("button", { name: "Scan an item" }).waitFor();
    assert.ok(
        await page.getByText("500 scans left", { exact: true }).isVisible(),
    );
});
