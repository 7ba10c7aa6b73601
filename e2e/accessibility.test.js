import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import axe from "axe-core";
import { DEMO_EMAIL, seedDemoAccount } from "../dev/samples/demoAccount.js";
import { scan } from "../server/test/support/scans.js";
import { LAMP } from "../server/test/support/seller.js";
import { startPreview, stillScreenshot, tap } from "./support/preview.js";
import { addNotices } from "./support/sampleNotices.js";
import { addUncertainScans } from "./support/sampleScans.js";
import { VIEWS } from "./support/views.js";

const preview = await startPreview();
after(preview.stop);

const { db, clock } = preview.backend;
await seedDemoAccount(db, clock.now());
await db.run("update users set credits = 30");
const demo = await preview.backend.signIn({ email: DEMO_EMAIL });
await addUncertainScans(db, demo);
await addNotices(demo);
const { appraisedOn: today } = await scan(demo, {
    title: "Nintendo Wii Sports Game",
});
await demo.put(`/items/${randomUUID()}`, {
    ...LAMP,
    listPrice: 45_00,
    purchaseDate: today,
});
const phone = await preview.signIn(DEMO_EMAIL);

/** What axe-core, with its rules as they come, finds serious once the page has come to rest. */
async function seriousFindings(page) {
    await stillScreenshot(page);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());

    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("every screen of the app is checked", async () => {
    // Node cannot import JSX, so the route names are read from the table's text.
    const table = await readFile(
        new URL("../src/Routes/screens.js", import.meta.url),
        "utf8",
    );
    const routes = table.split("SCREENS = {")[1].match(/(?<=^ +)\w+/gm);

    assert.deepEqual(Object.keys(VIEWS).sort(), routes.sort());
});

for (const [route, views] of Object.entries(VIEWS)) {
    for (const { steps, shows } of views) {
        test(`${route}, showing "${shows}", is accessible`, async () => {
            await phone.reload();
            for (const step of steps)
                await (typeof step === "function"
                    ? step(phone)
                    : tap(phone, step));
            await phone
                .getByText(shows)
                .filter({ visible: true })
                .first()
                .waitFor();

            assert.deepEqual(await seriousFindings(phone), []);
        });
    }
}

test("a camera that was denied is accessible", async () => {
    const page = await preview.signIn("shy@example.com", {
        query: "?camera=denied",
    });
    await tap(page, /Scan an item/);
    await page.getByText("Camera access is off").waitFor();

    assert.deepEqual(await seriousFindings(page), []);
});

test("asking for a sign-in code is accessible", async () => {
    const page = await preview.openPhone();
    await page.getByText("Sign in with a passkey").waitFor();

    assert.deepEqual(await seriousFindings(page), []);
});

test("entering a wrong sign-in code is accessible", async () => {
    const page = await preview.openPhone();
    await page.getByRole("textbox", { name: "Email" }).fill("new@example.com");
    await tap(page, "Email me a code");
    await page.getByText("Check your email").waitFor();
    const code = preview.backend.inbox.get("new@example.com");
    await page
        .getByLabel("Sign-in code")
        .fill(code === "000000" ? "000001" : "000000");
    await page.getByRole("alert").waitFor();

    assert.deepEqual(await seriousFindings(page), []);
});
