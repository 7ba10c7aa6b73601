import { randomUUID } from "node:crypto";
import { after } from "node:test";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { omit } from "@tagworth/rules/lists";
import { storeSales } from "./marketData.js";
import { captionReader, formOf, photoOf } from "./photos.js";
import { startTestServer } from "./server.js";
import { until } from "./until.js";

export const CAMERA = "Canon AE-1 35mm Film Camera";
export const BOWL = "Pyrex 403 Butterprint Mixing Bowl";
export const UNSOLD = "Zenith Trans-Oceanic H500";

/** A server that stops with the test file. It knows six sales of CAMERA at $30 and three of BOWL at $48. */
export async function startServerWithSales(overrides) {
    const server = await startTestServer(overrides);
    after(server.stop);
    await sell(server, CAMERA, {
        count: 6,
        soldPrice: 30_00,
        category: "Cameras",
    });
    await sell(server, BOWL, {
        count: 3,
        soldPrice: 48_00,
        category: "Kitchen",
    });
    return server;
}

export async function startScanningServer() {
    const server = await startServerWithSales();
    await server.startWorker({ recogniser: captionReader });
    return server;
}

export const daysAgo = (server, days) =>
    addDays(dateIn("UTC", server.clock.now()), -days);

export function sell(server, title, { count, age = 5, ...fields }) {
    const sale = {
        title,
        currency: "USD",
        soldDate: daysAgo(server, age),
        platform: "eBay",
        ...fields,
    };
    return storeSales(
        server.db,
        Array.from({ length: count }, () => ({
            ...sale,
            saleId: randomUUID(),
        })),
    );
}

/** Sends a typed title, a barcode or photos: by default, one of CAMERA. Gives the reply. */
export async function sendScan(user, { photos, ...given } = {}) {
    const fields = { id: randomUUID(), ...given };
    if ("title" in fields || "barcode" in fields)
        return user.post("/scans", fields);
    return user.post(
        "/scans",
        formOf(photos ?? [await photoOf({ title: CAMERA })], fields),
    );
}

/** Polls as the phone does, and gives the scan once it has ended. */
export function settled(user, id) {
    return until(async () => {
        const { status, body } = await user.get(`/scans/${id}?wait=true`);
        return status < 500 && body.status !== "pending" && body;
    });
}

export async function scan(user, fields) {
    const { status, body } = await sendScan(user, fields);
    if (status !== 202)
        throw new Error(`The scan was refused: ${body.message}`);
    return settled(user, body.id);
}

export async function scanSeeing(user, seen, fields) {
    return scan(user, { photos: [await photoOf(seen)], ...fields });
}

/** What a scan says, without what changes at every edit. */
export const contentOf = view => omit(view, ["lastEditedAt"]);

export const reread = async (user, { id }) =>
    (await user.get(`/scans/${id}`)).body;

export const retitle = (user, { id }, title) =>
    user.post(`/scans/${id}/title`, { title });

export const reprice = (user, { id }, condition) =>
    user.post(`/scans/${id}/condition`, { condition });

export const markSale = (user, { id }, sale, changes) =>
    user.patch(`/scans/${id}/comps/${sale.id}`, changes);
