import { withLeftOut } from "@tagworth/rules/compFigures";
import { dateIn } from "@tagworth/rules/dates";
import { flag, id } from "@tagworth/rules/fields";
import {
    addedSaleSchema,
    compChangesSchema,
    POLL_EVERY_MS,
    scanChangesSchema,
    titleSchema,
} from "@tagworth/rules/scans";
import * as yup from "yup";
import { checked, idParam } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { notFound } from "../core/refusal.js";
import { findPlatform, listPlatforms } from "../platforms/store.js";
import { acceptScan, readNewScan } from "./accept.js";
import { withAddedSale } from "./addedSales.js";
import { retitleScan } from "./retitle.js";
import { watchSettledScans } from "./settledScans.js";
import { discardScan, editScan, listScans, requireScan } from "./store.js";
import { scanSummary, scanView } from "./view.js";

// Failed scans are free, so the quota alone would not bound the work that one account can cause.
const SEARCH_LIMIT = perMinute(120);

const listQuery = yup.object({ before: id() });
const readQuery = yup.object({ wait: flag() });

export async function scanRoutes(app, { db, clock, log }) {
    const settledScans = watchSettledScans({ db, log });
    app.addHook("onClose", settledScans.close);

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
        const scan = await acceptScan(db, request.user.id, fields, clock.now());
        return reply.code(202).send(await show(request, scan));
    });

    app.get("/scans", async ({ user, query }) => {
        const { before } = checked(listQuery, query);
        const { scans, next } = await listScans(db, user.id, before);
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
        return show(
            request,
            await retitleScan(
                { db, clock },
                request.user.id,
                idParam(request),
                title,
            ),
        );
    });

    app.post("/scans/:id/comps", async request => {
        const sale = checked(addedSaleSchema, request.body);
        const today = dateIn(request.user.timeZone, clock.now());
        return edit(request, scan => ({
            comps: withAddedSale(scan, sale, today),
        }));
    });

    app.patch("/scans/:id/comps/:compId", async request => {
        const { leftOut } = checked(compChangesSchema, request.body);
        const compId = idParam(request, "compId");
        return edit(request, ({ comps }) => {
            if (!comps.some(comp => comp.id === compId)) throw notFound("sale");
            return { comps: withLeftOut(comps, compId, leftOut) };
        });
    });
}
