import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { chooseCsv, startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

test("a sheet that is imported comes back out in the export", async () => {
    const page = await preview.signIn("books@example.com");
    await tap(page, /^Inventory/);
    await tap(page, "More options");
    await tap(page, /^Import,/);

    await chooseCsv(
        page,
        "Item;Paid;Sold for;Date sold\nCafé chair;4,50;40;23.03.2026",
    );
    await tap(page, "Import 1 item");
    await tap(page, "See inventory");

    await tap(page, "More options");
    await tap(page, /^Export,/);
    const download = page.waitForEvent("download");
    await tap(page, "Share CSV file");
    const exported = await readFile(await (await download).path(), "utf8");
    assert.match(
        exported,
        /^\ufeff.*Café chair,,sold,4\.50,.*40\.00,2026-03-23/s,
    );
});
