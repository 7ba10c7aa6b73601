import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { formOf, plainImage } from "../support/photos.js";
import { startTestServer } from "../support/server.js";
import { openShop } from "./shop.js";

const server = await startTestServer();
after(() => server.stop());

/** Adds an expense with a receipt, and gives the photo's address. */
async function addReceipt({ user, spend }, date) {
    const jpeg = await plainImage(30, 40).jpeg().toBuffer();
    const { body: photo } = await user.put(
        `/photos/${randomUUID()}`,
        formOf([jpeg]),
    );
    await spend({ date, amount: 8_00, photoId: photo.id });
    return photo.url;
}

const receiptsOf2026 = async user =>
    unzipSync((await user.get("/receipts/export?year=2026")).bytes);

test("a year's receipts are the photos of its expenses", async () => {
    const shop = await openShop(server);
    const photo = await shop.user.get(await addReceipt(shop, "2026-08-01"));
    await shop.spend({ amount: 1_00 });

    assert.deepEqual(Object.values(await receiptsOf2026(shop.user)), [
        new Uint8Array(photo.bytes),
    ]);
});

test("receipts follow the tax year", async () => {
    const shop = await openShop(server);
    await shop.user.patch("/account", { taxYearStart: "04-06" });
    for (const date of ["2026-04-05", "2026-04-06", "2027-01-04"])
        await addReceipt(shop, date);

    const names = Object.keys(await receiptsOf2026(shop.user));
    assert.deepEqual(
        names.map(name => name.slice(0, 10)),
        ["2026-04-06", "2027-01-04"],
    );
});

test("an expense's row in the ledger names its receipt's file", async () => {
    const shop = await openShop(server, {});
    await addReceipt(shop, "2026-08-01");
    const { body } = await shop.user.get("/ledger/export");

    assert.deepEqual(Object.keys(await receiptsOf2026(shop.user)), [
        parse(body, { columns: true }).at(-1).receipt,
    ]);
});

test("an account gets no receipts of another's", async () => {
    await addReceipt(await openShop(server), "2026-08-01");

    const receipts = await receiptsOf2026(await server.signIn());
    assert.deepEqual(Object.keys(receipts), []);
});
