import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import getPort from "get-port";
import { chromium } from "playwright-core";
import { build, preview } from "vite";
import which from "which";
import viteConfig, { apiProxy } from "../../dev/preview/vite.config.js";
import { startBackend } from "../../dev/testRig/backend.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

// Longer than a frame on a slow machine, so that two equal pictures mean that nothing is moving.
const STILL_MS = 250;
const MAX_LOOKS = 100;

export async function launchChromium() {
    return chromium.launch({
        executablePath: await which(process.env.CHROMIUM ?? "chromium"),
    });
}

/** Builds the preview, and serves it to Chromium with a backend of its own. */
export async function startPreview() {
    const port = await getPort({ host: "localhost" });
    const url = `http://localhost:${port}`;
    const outDir = await mkdtemp(join(tmpdir(), "tagworth-preview-"));
    const config = {
        ...viteConfig,
        configFile: false,
        logLevel: "error",
        build: { outDir, minify: false },
    };

    await build(config);
    const backend = await startBackend({ PUBLIC_URL: url });
    const site = await preview({
        ...config,
        preview: { port, proxy: apiProxy(backend.url) },
    });
    const browser = await launchChromium();

    /** A new phone, with nothing stored on it, showing the sign-in screen. */
    async function openPhone({ query = "", ...options } = {}) {
        const context = await browser.newContext({
            viewport: PHONE,
            ...options,
        });
        const page = await context.newPage();
        page.on("pageerror", error => console.error(error));
        await page.goto(url + query);
        return page;
    }

    async function enterEmailCode(page, email) {
        await page.getByRole("textbox", { name: "Email" }).fill(email);
        await page.getByRole("button", { name: "Email me a code" }).click();
        await page.getByText("Check your email").waitFor();
        await page.getByLabel("Sign-in code").fill(backend.inbox.get(email));
    }

    return {
        backend,
        openPhone,
        enterEmailCode,

        /** A new phone, signed in and showing Home. */
        async signIn(email, options) {
            const page = await openPhone(options);
            await enterEmailCode(page, email);
            await page.getByRole("button", { name: "Menu" }).waitFor();
            return page;
        },

        async stop() {
            await browser.close();
            await site.close();
            await backend.stop();
            await rm(outDir, { recursive: true });
        },
    };
}

/** Taps the button whose name is, or matches, `name`. */
export function tap(page, name) {
    return page.getByRole("button", { name, exact: true }).last().click();
}

/** Puts a sample photo, such as "Bowl", in the preview's viewfinder. */
export function pointCameraAt(page, sample) {
    return page.getByRole("radio", { name: sample }).click();
}

/** On the Import screen, picks a file that holds `text`. */
export async function chooseCsv(page, text) {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        tap(page, "Choose a file"),
    ]);
    await chooser.setFiles({
        name: "flips.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(text),
    });
}

/** Waits until nothing spins, slides or fades, and gives a PNG of the page. */
export async function stillScreenshot(page) {
    let before = await page.screenshot();
    for (let look = 0; look < MAX_LOOKS; look++) {
        await setTimeout(STILL_MS);
        const now = await page.screenshot();
        if (now.equals(before)) return now;
        before = now;
    }
    throw new Error("The page never came to rest.");
}
