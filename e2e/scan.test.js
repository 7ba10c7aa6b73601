import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
    pointCameraAt,
    SMALL_PHONE,
    startPreview,
    stillScreenshot,
    tap,
} from "./support/preview.js";

const FOOTER_PADDING = 12;

const preview = await startPreview();
after(preview.stop);

const verdictOn = page =>
    page
        .getByText(/^(BUY|WAIT|PASS)$/)
        .filter({ visible: true })
        .textContent();

async function verdictOfSample(page, sample) {
    await tap(page, /Scan an item|Scan another/);
    await pointCameraAt(page, sample);
    await tap(page, "Take photo");
    await page.getByRole("heading", { name: "Sold comps" }).waitFor();
    return verdictOn(page);
}

/** How many of a result's sales are in sight down to their last line, which names the platform. */
async function salesInSight(page) {
    const lastLines = page.getByText(/Sample data/);
    await lastLines.first().waitFor();
    await stillScreenshot(page);
    const footer = await page
        .getByRole("button", { name: "Add to inventory" })
        .boundingBox();
    const boxes = await Promise.all(
        (await lastLines.all()).map(line => line.boundingBox()),
    );
    return boxes.filter(
        ({ y, height }) => y + height <= footer.y - FOOTER_PADDING,
    ).length;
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

test("a small phone's drawer shows its last row without scrolling", async () => {
    const page = await preview.signIn("small@example.com", {
        viewport: SMALL_PHONE,
    });
    await tap(page, "Menu");
    await stillScreenshot(page);
    const menu = page.getByRole("navigation");
    assert.ok(
        await menu.evaluate(list => list.scrollHeight <= list.clientHeight),
    );
});

test("a result shows its first two sales without scrolling", async () => {
    const page = await preview.signIn("hurried@example.com");
    await verdictOfSample(page, "Camera");
    assert.ok((await salesInSight(page)) >= 2);
});

test("a small phone shows the choice of products and the first sale without scrolling", async () => {
    const page = await preview.signIn("vague@example.com", {
        viewport: SMALL_PHONE,
    });
    await tap(page, /Scan an item/);
    await tap(page, "Type it");
    await page.getByRole("textbox", { name: "Title" }).fill("LEGO");
    await tap(page, "Search");
    await page.getByText("Which is yours?").waitFor();
    assert.ok((await salesInSight(page)) >= 1);
});

test("on a small phone the asking price is one tap away, and changes the verdict", async () => {
    const page = await preview.signIn("haggler@example.com", {
        viewport: SMALL_PHONE,
    });
    await verdictOfSample(page, "Camera");
    await tap(page, "Add price");
    await page.locator("input:focus").fill("200");
    assert.equal(await verdictOn(page), "PASS");
});
