import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pointCameraAt, startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

async function verdictOfSample(page, sample) {
    await tap(page, /Scan an item|Scan another/);
    await pointCameraAt(page, sample);
    await tap(page, "Take photo");
    await page.getByRole("heading", { name: "Sold comps" }).waitFor();
    return page
        .getByText(/^(BUY|WAIT|PASS)$/)
        .filter({ visible: true })
        .textContent();
}

test("a newcomer's three free scans of the samples give a BUY, a WAIT and a PASS", async () => {
    const page = await preview.signIn("newcomer@example.com");
    assert.equal(await verdictOfSample(page, "Camera"), "BUY");
    assert.equal(await verdictOfSample(page, "Bowl"), "WAIT");
    assert.equal(await verdictOfSample(page, "Tape"), "PASS");
});

test("each row of the drawer opens its screen", async () => {
    const page = await preview.signIn("explorer@example.com");
    for (const name of [
        "Inventory",
        "Scans",
        "Analytics",
        "Goals",
        "Assistant",
        "Settings",
    ]) {
        await tap(page, "Menu");
        await page
            .getByRole("navigation")
            .getByRole("button", { name: `${name},` })
            .click();
        await page.getByRole("button", { name: "Back" }).waitFor();
        assert.equal(
            await page.getByRole("heading", { level: 1 }).textContent(),
            name,
        );
        await tap(page, "Back");
    }
});

test("a result shows its first two sales without scrolling", async () => {
    const page = await preview.signIn("hurried@example.com");
    await verdictOfSample(page, "Camera");
    const second = await page
        .getByRole("button", { name: /^Leave out/ })
        .nth(1)
        .boundingBox();
    const footer = await page
        .getByRole("button", { name: "Add to inventory" })
        .boundingBox();

    assert.ok(second.y + second.height < footer.y);
});
