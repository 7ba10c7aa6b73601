// The other flows use a built preview and a test server. This one uses what `npm run dev` starts.
import assert from "node:assert/strict";
import { tmpdir } from "node:os";
import { after, test } from "node:test";
import getPort from "get-port";
import { createServer } from "vite";
import viteConfig, { apiProxy } from "../dev/preview/vite.config.js";
import { createScratchDatabase } from "../server/test/support/database.js";
import { startProcess } from "../server/test/support/processes.js";
import { launchChromium, tap } from "./support/preview.js";

// On its first run, Vite bundles every library before it serves the page.
const PATIENCE_MS = 120_000;

const database = await createScratchDatabase();
const api = startProcess(new URL("../dev/api/start.js", import.meta.url), {
    DATABASE_URL: database.url,
    PORT: "0",
    // A folder with no model in it, so that none is downloaded.
    IMAGE_MODEL_SOURCE: tmpdir(),
    MODEL_CACHE_DIR: tmpdir(),
});
const [, apiUrl] = await api.logs(/The API is at (\S+)\. /);
const port = await getPort({ host: "localhost" });
const site = await createServer({
    ...viteConfig,
    configFile: false,
    logLevel: "error",
    server: { port, proxy: apiProxy(apiUrl) },
});
await site.listen();
const browser = await launchChromium();

after(async () => {
    await browser.close();
    await site.close();
    await api.signal("SIGTERM");
    await database.drop();
});

test("a developer signs in with the printed code and gets a BUY", async () => {
    const page = await browser.newPage();
    page.setDefaultTimeout(PATIENCE_MS);
    page.on("pageerror", error => console.error(error));
    await page.goto(`http://localhost:${port}`);

    await page.getByRole("textbox", { name: "Email" }).fill("me@example.com");
    const [[, code]] = await Promise.all([
        api.logs(/Sign-in code for me@example\.com: (\d+)/),
        tap(page, "Email me a code"),
    ]);
    await page.getByLabel("Sign-in code").fill(code);
    await tap(page, /Scan an item/);
    await tap(page, "Take photo");
    await page.getByRole("heading", { name: "Sold comps" }).waitFor();

    const verdict = page
        .getByText(/^(BUY|WAIT|PASS)$/)
        .filter({ visible: true });
    assert.equal(await verdict.textContent(), "BUY");
});
