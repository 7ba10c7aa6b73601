// Saves the README's picture: four screens of the demo account, side by side.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import {
    PHONE,
    pointCameraAt,
    startPreview,
    stillScreenshot,
    tap,
} from "../e2e/support/preview.js";
import { DEMO_EMAIL, seedDemoAccount } from "./samples/demoAccount.js";

const FILE = fileURLToPath(new URL("../docs/screenshots.png", import.meta.url));
const SCALE = 2;
const WIDTH = PHONE.width * SCALE;
const HEIGHT = PHONE.height * SCALE;
const GAP = 24 * SCALE;
const CORNER = 24 * SCALE;

/** Leaves Home as on an ordinary day, with no passkey offer and no listings to end. */
async function clearHome(page) {
    await tap(page, "Dismiss");
    const listings = page.getByRole("checkbox", { name: /End on/ });
    await listings.first().waitFor();
    for (const listing of await listings.all()) await listing.click();
    await stillScreenshot(page);
    await page.reload();
}

async function scanSample(page, sample, askingPrice) {
    await tap(page, /Scan an item|Scan another/);
    await pointCameraAt(page, sample);
    await page.getByRole("textbox", { name: "Asking price" }).fill(askingPrice);
    await tap(page, "Take photo");
    await page.getByText("Comps are recent sales").waitFor();
}

async function addToInventory(page) {
    await tap(page, "Add to inventory");
    const toast = page.getByText("Added to your inventory.");
    await toast.waitFor();
    await toast.waitFor({ state: "hidden" });
}

async function takeScreenshots(page) {
    await scanSample(page, "Game", "4");
    await addToInventory(page);
    await scanSample(page, "Tape", "2");
    await scanSample(page, "Bowl", "12");
    await addToInventory(page);
    await scanSample(page, "Camera", "25");
    const result = await stillScreenshot(page);
    await addToInventory(page);

    await tap(page, "Back");
    const home = await stillScreenshot(page);

    await tap(page, /^Inventory/);
    await page
        .getByRole("button", { name: /^Canon AE-1/ })
        .first()
        .waitFor();
    const inventory = await stillScreenshot(page);

    await tap(page, "Back");
    await tap(page, /^Analytics/);
    await page.getByRole("radio", { name: "All time" }).click();
    await page.getByRole("img", { name: /^Portfolio value/ }).waitFor();
    return [home, result, inventory, await stillScreenshot(page)];
}

function withRoundCorners(screenshot) {
    const mask = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
    return sharp(screenshot)
        .composite([{ input: Buffer.from(mask), blend: "dest-in" }])
        .toBuffer();
}

function saveSideBySide(screens) {
    const width = screens.length * (WIDTH + GAP) - GAP;
    return sharp({
        create: {
            width,
            height: HEIGHT,
            channels: 4,
            background: "transparent",
        },
    })
        .composite(
            screens.map((input, place) => ({
                input,
                top: 0,
                left: place * (WIDTH + GAP),
            })),
        )
        .png({ palette: true })
        .toFile(FILE);
}

const preview = await startPreview();
try {
    const { db, clock } = preview.backend;
    await seedDemoAccount(db, clock.now());
    await db.run("update users set credits = 30");
    const page = await preview.signIn(DEMO_EMAIL, { deviceScaleFactor: SCALE });
    await clearHome(page);

    const screenshots = await takeScreenshots(page);
    const { size } = await saveSideBySide(
        await Promise.all(screenshots.map(withRoundCorners)),
    );
    console.log(`Saved ${FILE} (${Math.round(size / 1000)} kB)`);
} finally {
    await preview.stop();
}
