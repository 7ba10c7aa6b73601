import compress from "@fastify/compress";
import { dateIn } from "@tagworth/rules/dates";
import { flag, id, text } from "@tagworth/rules/fields";
import {
    compChangesSchema,
    conditionSchema,
    MAX_RESTORED_SCANS,
    MAX_TITLE_LENGTH,
    POLL_EVERY_MS,
    scanChangesSchema,
    titleSchema,
} from "@tagworth/rules/scans";
import { searchWords } from "@tagworth/rules/scanHistory";
import * as yup from "yup";
import { checked, idParam } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { notFound } from "../core/refusal.js";
import { findPlatform, listPlatforms } from "../platforms/store.js";
import { readNewScan, startScan } from "./accept.js";
import { readAddedPhoto, rescanWithPhoto } from "./addedPhoto.js";
import {
    readAddedSales,
    withAddedSales,
    withoutAddedSale,
} from "./addedSales.js";
import { withSaleMarked } from "./markedSales.js";
import { restoreScan } from "./restore.js";
import { forgetTitle, repriceScan, retitleScan } from "./searchAgain.js";
import { watchSettledScans } from "./settledScans.js";
import { signedCopyOf } from "./signedCopy.js";
import { refuseIfPending } from "./status.js";
import { discardScan, editScan, listScans, requireScan } from "./store.js";
import { lastEditOf, scanSummary, scanView } from "./view.js";

// Failed scans are free, so the quota alone would not bound the work that one account can cause.
const SEARCH_LIMIT = perMinute(120);

const listQuery = yup.object({
    before: id(),
    q: text(MAX_TITLE_LENGTH).default(""),
});
const readQuery = yup.object({ wait: flag() });

// The largest signed copy, of a Deep Scan with every sale that it can hold, is well under this.
const COPY_LENGTH = 100_000;
const RESTORE_BYTES = MAX_RESTORED_SCANS * COPY_LENGTH;

const restoreSchema = yup.object({
    scans: yup
        .array()
        .strict()
        .typeError("Send the scans as a list")
        .required()
        .max(MAX_RESTORED_SCANS),
});
const heldScanSchema = yup.object({
    id: id().required(),
    signedCopy: text(COPY_LENGTH),
    isDiscarded: flag(),
});

export async function scanRoutes(app, { db, clock, log, settings }) {
    // These answers are awaited on a shop's weak signal, and shrink to about a fifth.
    await app.register(compress, {
        encodings: ["gzip"],
        globalDecompression: false,
    });

    const settledScans = watchSettledScans({ db, log });
    app.addHook("onClose", settledScans.close);

    const scanOf = request =>
        requireScan(db, request.user.id, idParam(request));

    async function show({ user }, scan) {
        return scanView(scan, user, await listPlatforms(db, user.id));
    }

    async function edit(request, changesTo) {
        return show(
            request,
            await editScan(db, request.user.id, idParam(request), changesTo),
        );
    }

    app.post("/scans", { config: SEARCH_LIMIT }, async (request, reply) => {
        const fields = await readNewScan(request);
        const scan = await startScan({ db, clock }, request.user, fields);
        return reply.code(202).send(await show(request, scan));
    });

    app.post(
        "/scans/restore",
        { config: SEARCH_LIMIT, bodyLimit: RESTORE_BYTES },
        async request => {
            const { user, body } = request;
            const results = [];
            for (const sent of checked(restoreSchema, body).scans) {
                const { scan, ...result } = await restoreScan(
                    { db, clock, settings },
                    user.id,
                    checked(heldScanSchema, sent),
                );
                results.push({
                    ...result,
                    ...(scan && { scan: await show(request, scan) }),
                });
            }
            return { results };
        },
    );

    app.get("/scans", async ({ user, query }) => {
        const { before, q } = checked(listQuery, query);
        const { scans, next } = await listScans(db, user.id, {
            beforeId: before,
            words: searchWords(q),
        });
        const platforms = await listPlatforms(db, user.id);
        return {
            scans: scans.map(scan => scanSummary(scan, user, platforms)),
            next,
        };
    });

    app.get("/scans/:id", async request => {
        const { wait } = checked(readQuery, request.query);
        const key = { userId: request.user.id, id: idParam(request) };
        const read = () => requireScan(db, key.userId, key.id);
        return show(
            request,
            await (wait
                ? settledScans.readWhenSettled(key, read, POLL_EVERY_MS)
                : read()),
        );
    });

    // Apart from the result, which it would make over twice as heavy.
    app.get("/scans/:id/copy", async request => {
        const scan = await scanOf(request);
        refuseIfPending(scan);
        return {
            signedCopy: signedCopyOf(scan, request.user, settings.CODE_SECRET),
            lastEditedAt: lastEditOf(scan),
        };
    });

    app.patch("/scans/:id", async request => {
        const changes = checked(scanChangesSchema, request.body);
        const { platformId } = changes;
        if (
            platformId &&
            !(await findPlatform(db, request.user.id, platformId))
        )
            throw notFound("platform");
        return edit(request, () => changes);
    });

    app.delete("/scans/:id", async (request, reply) => {
        await discardScan(db, request.user.id, idParam(request), clock.now());
        return reply.code(204).send();
    });

    app.post("/scans/:id/title", { config: SEARCH_LIMIT }, async request => {
        const { title } = checked(titleSchema, request.body);
        const scan = await scanOf(request);
        return show(request, await retitleScan({ db, clock }, scan, title));
    });

    app.delete("/scans/:id/title", { config: SEARCH_LIMIT }, async request => {
        const scan = await scanOf(request);
        return show(request, await forgetTitle({ db, clock }, scan));
    });

    app.post(
        "/scans/:id/condition",
        { config: SEARCH_LIMIT },
        async request => {
            const { condition } = checked(conditionSchema, request.body);
            const scan = await scanOf(request);
            return show(
                request,
                await repriceScan({ db, clock }, scan, condition),
            );
        },
    );

    app.post("/scans/:id/photos", { config: SEARCH_LIMIT }, async request => {
        const photo = await readAddedPhoto(request);
        return edit(request, (scan, locked) =>
            rescanWithPhoto(scan, photo, { ...locked, now: clock.now() }),
        );
    });

    app.post("/scans/:id/comps", async request => {
        const sales = readAddedSales(request.body);
        const today = dateIn(request.user.timeZone, clock.now());
        return edit(request, scan => ({
            comps: withAddedSales(scan, sales, today),
        }));
    });

    app.patch("/scans/:id/comps/:compId", async request => {
        const changes = checked(compChangesSchema, request.body);
        const compId = idParam(request, "compId");
        return edit(request, scan => withSaleMarked(scan, compId, changes));
    });

    app.delete("/scans/:id/comps/:compId", async request => {
        const compId = idParam(request, "compId");
        return edit(request, scan => ({
            comps: withoutAddedSale(scan, compId),
        }));
    });
}
