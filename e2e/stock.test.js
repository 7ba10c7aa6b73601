import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { dateIn } from "@tagworth/rules/dates";
import { listedPlatformIds } from "@tagworth/rules/listings";
import { saveItems } from "../server/src/items/store.js";
import { LAMP, LISTING } from "../server/test/support/seller.js";
import { until } from "../server/test/support/until.js";
import {
    PHONE,
    SMALL_PHONE,
    startPreview,
    stillScreenshot,
    tap,
} from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

const { db, clock } = preview.backend;
const FRESH_LISTING = { ...LISTING, listedDate: dateIn("UTC", clock.now()) };

const times = (count, fields) => Array(count).fill(fields);

/** A phone on Home, whose account has three platforms and a lamp for each set of fields. */
async function phoneWith(fieldSets, viewport = PHONE) {
    const user = await preview.backend.signIn();
    for (const name of ["Facebook Marketplace", "eBay", "Poshmark"])
        await user.post("/platforms", { name, feePct: 10 });
    const items = fieldSets.map(fields => ({
        ...LAMP,
        id: randomUUID(),
        currency: "USD",
        ...fields,
    }));
    await db.transaction(tx => saveItems(tx, user.id, items, clock.now()));

    const page = await preview.signIn(user.email, { viewport });
    let tapCount = 0;
    await page.exposeFunction("countTap", () => tapCount++);
    await page.evaluate(() =>
        window.addEventListener("pointerdown", () => window.countTap(), true),
    );
    return {
        page,
        tapCount: () => tapCount,
        countOnServer: async matches =>
            (await user.get("/items")).body.items.filter(matches).length,
    };
}

const choose = (page, name) => page.getByRole("radio", { name }).click();
const tick = (page, name) =>
    page.getByRole("checkbox", { name, exact: true }).click();

async function boxesOf(locator) {
    await locator.first().waitFor();
    await stillScreenshot(locator.page());
    return Promise.all((await locator.all()).map(each => each.boundingBox()));
}

test("from Home, dropping sixty stale prices by 10% takes six taps", async () => {
    const { page, tapCount, countOnServer } = await phoneWith([
        ...times(60, LISTING),
        ...times(20, FRESH_LISTING),
    ]);
    await tap(page, /^Inventory/);
    await tap(page, "Filter");
    await choose(page, /^Listed over 60 days/);
    await tap(page, "Select all 60");
    await tap(page, "Drop price");
    await tap(page, "Drop 60 prices");

    await until(
        async () =>
            (await countOnServer(item => item.listPrice === 40_50)) === 60,
    );
    assert.equal(tapCount(), 6);
});

test("from Home, listing ten priced items on two platforms takes eight taps", async () => {
    const { page, tapCount, countOnServer } = await phoneWith([
        ...times(10, { listPrice: 45_00 }),
        ...times(20, LISTING),
    ]);
    await tap(page, /^Inventory/);
    await choose(page, "Sourced 10");
    await tap(page, "Select");
    await tap(page, "Select all");
    await tap(page, "List");
    await tick(page, "eBay");
    await tick(page, "Poshmark");
    await tap(page, "List 10 items");

    await until(
        async () =>
            (await countOnServer(
                item => listedPlatformIds(item).length === 2,
            )) === 10,
    );
    assert.equal(tapCount(), 8);
});

test("a small phone shows more than five whole rows without scrolling", async () => {
    const { page } = await phoneWith(
        times(12, { ...LISTING, bin: "Garage, top shelf", sku: "TW-1001" }),
        SMALL_PHONE,
    );
    await tap(page, /^Inventory/);
    const rows = await boxesOf(
        page.getByRole("button", { name: /^Brass lamp/ }),
    );
    assert.ok(
        rows.filter(({ y, height }) => y + height <= SMALL_PHONE.height)
            .length > 5,
    );
});

test("the search box keeps its focus on a small phone when nothing matches", async () => {
    const { page } = await phoneWith([LISTING], SMALL_PHONE);
    await tap(page, /^Inventory/);
    const box = page.getByRole("textbox", { name: "Search inventory" });
    await box.fill("x");
    await page.getByText("No items match").waitFor();
    await page.keyboard.type("yz");
    assert.equal(await box.inputValue(), "xyz");
});

test("every status filter is in sight on a small phone", async () => {
    const donated = { removedDate: "2026-08-01", removalReason: "donated" };
    const { page } = await phoneWith([LISTING, donated], SMALL_PHONE);
    await tap(page, /^Inventory/);
    const pills = await boxesOf(page.getByRole("radio"));
    assert.equal(
        pills.filter(({ x, width }) => x + width <= SMALL_PHONE.width).length,
        6,
    );
});

test("Facebook Marketplace fits its field on a small phone", async () => {
    const { page } = await phoneWith([LISTING], SMALL_PHONE);
    for (const name of [/^Inventory/, /^Brass lamp/, "Mark sold"])
        await tap(page, name);
    const name = page.getByText("Facebook Marketplace", { exact: true });
    assert.ok(
        await name.evaluate(text => text.scrollWidth <= text.clientWidth),
    );
});

test("a double tap on Save changes does not open Mark sold", async () => {
    const { page } = await phoneWith([LISTING]);
    for (const name of [/^Inventory/, /^Brass lamp/, "Edit item"])
        await tap(page, name);
    await page.getByRole("textbox", { name: "Title" }).fill("Copper lamp");
    const [{ x, y, width, height }] = await boxesOf(
        page.getByRole("button", { name: "Save changes" }),
    );
    for (let taps = 0; taps < 2; taps++) {
        await page.mouse.click(x + width * 0.7, y + height / 2);
        await page.waitForTimeout(150);
    }

    await page.getByRole("heading", { name: "Copper lamp" }).waitFor();
    assert.equal(await page.getByText("Save sale").count(), 0);
});
