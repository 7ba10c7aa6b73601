import assert from "node:assert/strict";
import { after, test } from "node:test";
import { withCheckDigit } from "@tagworth/rules/barcodes";
import { printed } from "../server/test/recognition/drawings.js";
import { sell } from "../server/test/support/scans.js";
import { until } from "../server/test/support/until.js";
import { signInWith, usageOf } from "../server/test/support/usage.js";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

const PLACES = [
    "Norvale",
    "Quillmoor",
    "Ashgarth",
    "Brindlewick",
    "Calderon",
    "Dunmarrow",
];
const SUBJECTS = ["Weavers", "Orchards", "Smugglers", "Harvests", "Pilgrims"];
const BOOKS = PLACES.flatMap(place =>
    SUBJECTS.map(subject => `${subject} of ${place}`),
).map((title, n) => ({
    title,
    barcode: withCheckDigit(String(978100000000 + n)),
}));
for (const { title, barcode } of BOOKS)
    await sell(preview.backend, title, {
        count: 5,
        soldPrice: 24_00,
        category: "Books",
        barcode,
    });

/** Opens shelf mode at $2 a book, for an account with three free scans and these credits. */
async function openShelf(credits) {
    const user = await signInWith(preview.backend, { credits });
    const page = await preview.signIn(user.email);
    await page.evaluate(() => {
        window.tapCount = 0;
        window.addEventListener("pointerdown", () => window.tapCount++, true);
    });
    await tap(page, "Shelf mode");
    await page.getByRole("textbox", { name: "Asking price" }).fill("2");
    return { user, page };
}

const holdUp = (page, item) => page.evaluate(held => window.holdUp(held), item);
const tapCountOf = page => page.evaluate(() => window.tapCount);
const cardOf = (page, { title }) =>
    page.getByRole("checkbox", { name: `Keep ${title}` });

async function scanBarcodes(page, books) {
    for (const book of books) {
        await holdUp(page, book);
        await cardOf(page, book).waitFor();
    }
}

async function assertAllAreBuys(user) {
    const scans = await until(async () => {
        const { body } = await user.get("/scans");
        return (
            body.scans.every(({ status }) => status !== "pending") && body.scans
        );
    });
    assert.deepEqual(
        scans.map(scan => [scan.title, scan.askingPrice, scan.verdict]).sort(),
        BOOKS.map(({ title }) => [title, 2_00, "BUY"]).sort(),
    );
}

test("thirty barcodes take no taps after the first", async () => {
    const { user, page } = await openShelf(27);
    await scanBarcodes(page, BOOKS);

    assert.equal(await tapCountOf(page), 1);
    await assertAllAreBuys(user);
});

test("thirty covers take one tap each, and none waits for the one before", async () => {
    const { user, page } = await openShelf(27);
    let releaseUploads;
    const released = new Promise(resolve => (releaseUploads = resolve));
    await page.route("**/api/scans", route =>
        released.then(() => route.continue()),
    );

    for (const { title } of BOOKS) {
        const cover = await printed(title.replace(" of ", "\nof "));
        await holdUp(page, {
            uri: `data:image/png;base64,${cover.toString("base64")}`,
        });
        await tap(page, "Take photo");
    }
    releaseUploads();
    await cardOf(page, BOOKS.at(-1)).waitFor({ timeout: 180_000 });

    assert.equal(await tapCountOf(page), 1 + BOOKS.length);
    await assertAllAreBuys(user);
});

test("a shelf that runs past the last scan is charged for exactly those that were left", async () => {
    const { user, page } = await openShelf(2);
    await scanBarcodes(page, BOOKS.slice(0, 5));
    await holdUp(page, BOOKS[5]);
    await page.getByText("You're out of free scans").waitFor();

    const { freeLeft, credits } = await usageOf(user);
    const { scans } = (await user.get("/scans")).body;
    assert.deepEqual([freeLeft, credits, scans.length], [0, 0, 5]);
});
