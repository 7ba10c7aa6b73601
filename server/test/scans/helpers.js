import { randomUUID } from "node:crypto";
import { after } from "node:test";
import { setTimeout } from "node:timers/promises";
import { addDays, dateIn } from "@tagworth/rules/dates";
import sharp from "sharp";
import { addSales } from "../../src/comps/store.js";
import { startTestServer } from "../support/server.js";

export const CAMERA = "Canon AE-1 35mm Film Camera";
export const BOWL = "Pyrex 403 Butterprint Mixing Bowl";

/** A JPEG whose metadata says what `captionReader` is to see in it. */
export function photoOf(seen) {
    const caption = `caption(${encodeURIComponent(JSON.stringify(seen))})`;
    return plainImage(64, 48)
        .withExif({ IFD0: { ImageDescription: caption } })
        .jpeg()
        .toBuffer();
}

export function plainImage(width, height) {
    return sharp({
        create: { width, height, channels: 3, background: "teal" },
    });
}

/** Stands in for the models, which have tests of their own, by reading the captions of `photoOf`. */
export const captionReader = {
    async recognise({ photos, correctedTitle }) {
        const captions = photos.map(photo => {
            const [, caption = "{}"] =
                photo.toString("latin1").match(/caption\((.*?)\)/) ?? [];
            return JSON.parse(decodeURIComponent(caption));
        });
        const nothing = {
            title: null,
            category: null,
            barcode: null,
            kind: null,
            candidates: [],
        };
        const seen = Object.assign(nothing, ...captions);
        const corrected = seen.barcode && (await correctedTitle(seen.barcode));
        return { ...seen, title: corrected ?? seen.title };
    },
};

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
    return addSales(
        server.db,
        Array.from({ length: count }, () => ({
            ...sale,
            saleId: randomUUID(),
        })),
    );
}

export async function signInWith(
    server,
    { credits = 0, isSubscriber = false },
) {
    const user = await server.signIn();
    await server.db.run(
        "update users set credits = $2, subscribed_until = $3 where id = $1",
        [user.id, credits, isSubscriber ? "2099-01-01" : null],
    );
    return user;
}

export function formOf(photos, fields = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
        form.append(name, value);
    for (const photo of photos)
        form.append("photo", new Blob([photo]), "photo.jpg");
    return form;
}

/** Sends a typed title, or photos: by default, one of CAMERA. Gives the reply. */
export async function sendScan(user, { photos, ...given } = {}) {
    const fields = { id: randomUUID(), ...given };
    if ("title" in fields) return user.post("/scans", fields);
    return user.post(
        "/scans",
        formOf(photos ?? [await photoOf({ title: CAMERA })], fields),
    );
}

/** Asks until there is an answer, and gives it. */
export async function until(ask) {
    const deadline = Date.now() + 60_000;
    while (Date.now() < deadline) {
        const answer = await ask();
        if (answer) return answer;
        await setTimeout(20);
    }
    throw new Error(`No answer from ${ask}`);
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

export const usageOf = async user => (await user.get("/usage")).body;

export const freeLeft = async user => (await usageOf(user)).freeLeft;

export const reread = async (user, { id }) =>
    (await user.get(`/scans/${id}`)).body;
