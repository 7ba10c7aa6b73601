import { Readable } from "node:stream";
import { flag, text } from "@tagworth/rules/fields";
import { exportFileName } from "@tagworth/rules/importExport";
import * as yup from "yup";
import { reportRoutes } from "../bookkeeping/report/routes.js";
import { checked, idParam } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { notFound } from "../core/refusal.js";
import { exportItems } from "./exporting/exportItems.js";
import { oneAtATime, startQueue } from "./queue.js";
import { listImports } from "./saving/importLog.js";
import { abandonSignal, readImportForm, refuseIfTooLarge } from "./upload.js";

// Each correction in the preview reads the file again.
const LIMITED = { config: perMinute(120) };
// About half a second's work.
const SMALL = { bytes: 500_000, records: 5000 };

const importSchema = yup.object({ preview: flag() });
const exportSchema = yup.object({
    year: text(4).matches(/^\d{4}$/, "Give a year like 2026"),
});

export async function importExportRoutes(app, { db, clock, settings }) {
    const queue = startQueue(settings.DATABASE_URL);
    app.addHook("onClose", queue.close);
    app.register(reportRoutes, { db, clock, queue });
    const inTurn = oneAtATime();

    app.post("/items/import", LIMITED, async (request, reply) => {
        const { user, headers } = request;
        const { preview } = checked(importSchema, request.query);
        refuseIfTooLarge(request);

        const lane =
            headers["content-length"] <= SMALL.bytes
                ? queue.small
                : queue.large;
        const signal = abandonSignal(reply);
        const readUpload = async () => ({
            user,
            ...(await readImportForm(request, signal)),
            now: clock.now(),
        });
        // A save whose file has arrived is finished even if the phone has lost its signal.
        return inTurn(user.id, () =>
            preview
                ? lane.run("preview", readUpload, signal)
                : lane.run("save", readUpload),
        );
    });

    app.get("/imports", async ({ user }) => ({
        imports: await listImports(db, user.id),
    }));

    app.delete("/imports/:id", LIMITED, async request => {
        const { user } = request;
        const importId = idParam(request);
        const found = (await listImports(db, user.id)).find(
            ({ id }) => id === importId,
        );
        if (!found) throw notFound("import");

        const { addedCount, updatedCount, expenseCount, deletedCount } = found;
        const lane =
            addedCount + updatedCount + expenseCount + deletedCount <=
            SMALL.records
                ? queue.small
                : queue.large;
        return inTurn(user.id, () =>
            lane.run("undo", () => ({ user, importId, now: clock.now() })),
        );
    });

    app.get("/items/export", LIMITED, async (request, reply) => {
        const { year } = checked(exportSchema, request.query);
        const pages = await exportItems(db, request.user.id, year);
        return reply
            .type("text/csv; charset=utf-8")
            .header(
                "content-disposition",
                `attachment; filename="${exportFileName(year)}"`,
            )
            .send(Readable.from(pages, { objectMode: false }));
    });
}
