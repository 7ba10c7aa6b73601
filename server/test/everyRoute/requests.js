// One valid request for every route. A new route fails `privacy.test.js` until it is listed here.
import { randomUUID } from "node:crypto";
import { addDays } from "@tagworth/rules/dates";
import { recordStatement } from "../../src/billing/ledger.js";
import { formOf, photoOf } from "../support/photos.js";
import { CAMERA, daysAgo, scanSeeing } from "../support/scans.js";
import { addBookkeeping, bookkeepingRequests } from "./bookkeeping.js";

/** In the text of every record that `busyAccount` makes. */
export const MARK = "Xylophonia";

const PHOTO = await photoOf({});

function csvForm(text) {
    const form = new FormData();
    form.append("choices", JSON.stringify({ dateOrder: "day-first" }));
    form.append("file", new Blob([text]), "items.csv");
    return form;
}

const itemEdit = (recordId, fields) => ({
    id: randomUUID(),
    kind: "items",
    action: "change",
    recordId,
    updatedAt: new Date().toISOString(),
    base: { title: "Lamp", currency: "USD" },
    fields,
});

/** An account with a record of every kind. */
export async function busyAccount(server) {
    const user = await server.signIn();
    const today = daysAgo(server, 0);
    const { body: platform } = await user.post("/platforms", {
        name: MARK,
        feePct: 10,
    });
    const scan = await scanSeeing(user, {
        title: MARK,
        barcode: "2000000000015",
    });
    const { body: corrected } = await user.post(`/scans/${scan.id}/title`, {
        title: CAMERA,
    });
    const passkey = await server.db.row(
        `insert into passkeys (user_id, credential_id, public_key, counter, created_at)
         values ($1, $2, '', 0, now()) returning id`,
        [user.id, randomUUID()],
    );
    const ids = {
        platformId: platform.id,
        scanId: scan.id,
        photoId: scan.photoIds[0],
        compId: corrected.comps[0].id,
        itemId: randomUUID(),
        passkeyId: passkey.id,
    };

    await user.put(`/items/${ids.itemId}`, {
        ...ids,
        title: MARK,
        cost: 1_00,
        purchaseDate: addDays(today, -3),
    });
    await user.patch(`/items/${ids.itemId}`, {
        notes: MARK,
        editId: randomUUID(),
    });
    // A platform that doesn't exist leaves a notice.
    await user.post("/sync", {
        edits: [itemEdit(ids.itemId, { platformId: randomUUID() })],
    });
    await user.put("/goals/2027-01", {
        profitTarget: 500_00,
        itemsSoldTarget: 5,
    });
    await user.post("/assistant", {
        question: `what did i pay for the ${MARK}`,
    });
    await user.post(
        "/items/import",
        csvForm(`title,cost,sold price,sold date\n${MARK} lamp,2,9,${today}\n`),
    );
    ids.importId = (await user.get("/imports")).body.imports[0].id;
    await user.post("/auth/passkey/register/options");
    await recordStatement(server.db, {
        store: "apple",
        reference: randomUUID(),
        productId: "credits_10",
        accountId: user.id,
        purchasedAt: server.clock.now(),
        statedAt: server.clock.now(),
        isRevoked: false,
    });
    const bookkeepingIds = await addBookkeeping(server, user.id, MARK);
    await user.get("/snapshots");
    return { user, ids: { ...ids, ...bookkeepingIds } };
}

/** A request to each route about the records with these ids. */
export function requestsAbout({
    platformId,
    scanId,
    photoId,
    compId,
    itemId,
    passkeyId,
    importId,
    ...bookkeepingIds
}) {
    const email = `${randomUUID()}@example.com`;
    const credential = {
        id: "AAAA",
        rawId: "AAAA",
        type: "public-key",
        response: {},
    };
    const platform = {
        name: randomUUID(),
        feePct: 5,
        feeFixed: 1,
        feeMinimum: 1,
        shippingDefault: 1,
        archived: false,
    };
    const sale = { soldPrice: 9_00, soldDate: "2026-02-01" };
    const item = {
        ...sale,
        platformId,
        photoId,
        title: "Lamp",
        category: "Home",
        source: "Attic",
        notes: "",
        status: "sold",
        cost: 1,
        listPrice: 1,
        fees: 1,
        shipping: 1,
        shippingCharged: 1,
        purchaseDate: "2026-01-01",
        listedDate: "2026-01-02",
        editId: randomUUID(),
        updatedAt: new Date().toISOString(),
    };
    const ofScan = { id: scanId };

    return {
        "GET /health": {},
        "GET /privacy": {},
        "GET /terms": {},
        "GET /delete-account": {},
        "GET /.well-known/apple-app-site-association": {},
        "GET /.well-known/assetlinks.json": {},
        "POST /auth/code/request": { body: { email } },
        "POST /auth/code/verify": {
            body: { email, code: "123456", timeZone: "UTC" },
        },
        "POST /auth/passkey/register/options": {},
        "POST /auth/passkey/register": { body: { credential } },
        "POST /auth/passkey/assert/options": {},
        "POST /auth/passkey/assert": { body: { credential, timeZone: "UTC" } },
        "POST /auth/sign-out": {},
        "GET /passkeys": {},
        "PATCH /passkeys/:id": {
            params: { id: passkeyId },
            body: { name: "Work phone" },
        },
        "DELETE /passkeys/:id": { params: { id: passkeyId } },
        "GET /account": {},
        "PATCH /account": {
            body: {
                defaultPlatformId: platformId,
                roiTargetPct: 1,
                minProfit: 1,
                currency: "USD",
                timeZone: "UTC",
            },
        },
        "DELETE /account": {},
        "GET /usage": {},
        "POST /billing/verify": {
            body: { store: "apple", productId: "credits_10", receipt: "a.b.c" },
        },
        "POST /billing/apple-notifications": {
            body: { signedPayload: "a.b.c" },
        },
        "GET /platforms": {},
        "POST /platforms": { body: platform },
        "PATCH /platforms/:id": { params: { id: platformId }, body: platform },
        "GET /scans": { query: { before: scanId } },
        "POST /scans": {
            body: {
                id: scanId,
                title: "Lamp",
                deep: false,
                askingPrice: 1,
                condition: "new",
            },
        },
        "POST /scans/restore": {
            body: {
                scans: [{ ...ofScan, signedCopy: "x", isDiscarded: true }],
            },
        },
        "GET /scans/:id": { params: ofScan, query: { wait: true } },
        "GET /scans/:id/copy": { params: ofScan },
        "PATCH /scans/:id": {
            params: ofScan,
            body: { askingPrice: 1, platformId },
        },
        "DELETE /scans/:id": { params: ofScan },
        "POST /scans/:id/title": { params: ofScan, body: { title: "Lamp" } },
        "DELETE /scans/:id/title": { params: ofScan },
        "POST /scans/:id/condition": {
            params: ofScan,
            body: { condition: "new" },
        },
        "POST /scans/:id/photos": {
            params: ofScan,
            form: formOf([PHOTO], { id: randomUUID() }),
        },
        "POST /scans/:id/comps": {
            params: ofScan,
            body: {
                ...sale,
                id: randomUUID(),
                platformName: "Fair",
                title: "Lamp",
            },
        },
        "PATCH /scans/:id/comps/:compId": {
            params: { ...ofScan, compId },
            body: { leftOut: true, markedSame: true },
        },
        "DELETE /scans/:id/comps/:compId": { params: { ...ofScan, compId } },
        "GET /photos/:id": {
            params: { id: photoId },
            query: { size: "thumb" },
        },
        "PUT /photos/:id": { params: { id: photoId }, form: formOf([PHOTO]) },
        "POST /sync": {
            body: {
                cursor: null,
                edits: [itemEdit(itemId, { platformId, photoId })],
            },
        },
        "GET /items": { query: { since: 0 } },
        "PUT /items/:id": {
            params: { id: randomUUID() },
            body: { ...item, scanId, currency: "USD" },
        },
        "PATCH /items/:id": { params: { id: itemId }, body: item },
        "DELETE /items/:id": { params: { id: itemId } },
        "GET /items/export": { query: { year: undefined } },
        "POST /items/import": {
            query: { preview: false },
            form: csvForm(`id,title,cost\n${itemId},Lamp,1\n`),
        },
        "GET /imports": {},
        "DELETE /imports/:id": { params: { id: importId } },
        ...bookkeepingRequests({ ...bookkeepingIds, photoId }),
        "GET /goals": {},
        "PUT /goals/:month": {
            params: { month: "2027-01" },
            body: { profitTarget: 1, itemsSoldTarget: 1 },
        },
        "GET /snapshots": {},
        "GET /chat": { query: { before: undefined } },
        "POST /assistant": {
            body: {
                id: randomUUID(),
                question: "whats been sitting the longest",
            },
        },
    };
}

export function send(client, route, { params, query = {}, body, form }) {
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(/:(\w+)/g, (_, name) =>
        encodeURIComponent(params[name]),
    );
    const search = new URLSearchParams(
        Object.entries(query).filter(([, value]) => value !== undefined),
    );
    return client.send(method, `${path}?${search}`, form ?? body);
}

/** The routes that the server really has, as "GET /items". */
export function routesOf(server, isWanted = () => true) {
    return server.routes
        .filter(route => route.method !== "HEAD" && isWanted(route))
        .map(({ method, url }) => `${method} ${url}`);
}
