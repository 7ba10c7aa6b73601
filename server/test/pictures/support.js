import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, beforeEach } from "node:test";
import sharp from "sharp";
import { deleteSalesBefore } from "../../src/marketData/store.js";
import { openDatabase } from "../../src/core/database.js";
import { unitVector } from "../../src/recognition/embeddings.js";
import { createScratchDatabase } from "../support/database.js";
import { storeSales } from "../support/marketData.js";

/** Stands in for the image model. A picture's embedding is the colour of its first pixel. */
export const firstPixelModel = {
    embedImage: async ({ data }) =>
        unitVector(Float32Array.from(data.subarray(0, 3))),
    close() {},
};

export const pictureOf = background =>
    sharp({ create: { width: 8, height: 8, channels: 3, background } })
        .png()
        .toBuffer();

/** A comps store that each test starts empty. */
export async function openPictureStore() {
    const database = await createScratchDatabase();
    const db = openDatabase(database.url);
    const folder = await mkdtemp(join(tmpdir(), "tagworth-"));
    beforeEach(() => deleteSalesBefore(db, "2100-01-01"));
    after(async () => {
        await db.close().then(database.drop);
        await rm(folder, { recursive: true });
    });

    /** Adds a sale whose picture is a file of `bytes`, and gives that picture's id and source. */
    async function sell(title, bytes = "") {
        const photo = join(folder, randomUUID());
        await writeFile(photo, bytes);
        await storeSales(db, [
            {
                title,
                photo,
                saleId: randomUUID(),
                soldPrice: 10_00,
                currency: "USD",
                soldDate: "2027-01-01",
                platform: "eBay",
            },
        ]);
        return db.row(
            "select id, source from comp_pictures where source = $1",
            [photo],
        );
    }

    return { db, folder, sell };
}
