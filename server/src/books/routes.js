import { exportFileName } from "@tagworth/rules/books";
import { flag, text } from "@tagworth/rules/fields";
import * as yup from "yup";
import { lockUser } from "../account/store.js";
import { MINUTE_MS } from "../core/clock.js";
import { checked, Refusal } from "../core/refusal.js";
import { listItems } from "../items/store.js";
import { listPlatforms } from "../platforms/store.js";
import { itemsAsCsv } from "./exportItems.js";
import { planImport } from "./plan.js";
import { readReport } from "./readReport.js";
import { savePlan } from "./savePlan.js";
import { loadBooks } from "./store.js";
import { summaryOf } from "./summary.js";
import { readUpload } from "./upload.js";

// Each correction in the preview reads the file again.
const LIMITED = { config: { rateLimit: { max: 120, timeWindow: MINUTE_MS } } };

const importSchema = yup.object({ preview: flag() });
const exportSchema = yup.object({
    year: text(4).matches(/^\d{4}$/, "Give a year like 2026"),
});

export async function bookRoutes(app, { db, clock }) {
    app.post("/items/import", LIMITED, async request => {
        const { user } = request;
        const { preview } = checked(importSchema, request.query);
        const { file, choices } = await readUpload(request);
        const report = await readReport(file, user.currency, choices);

        if (preview) {
            return summaryOf(
                report,
                planImport(report, await loadBooks(db, user), choices),
            );
        }
        if (report.question) {
            throw new Refusal(
                400,
                report.question.code,
                report.question.message,
            );
        }
        return db.transaction(async tx => {
            await lockUser(tx, user.id);
            const plan = planImport(report, await loadBooks(tx, user), choices);
            await savePlan(tx, user, plan, clock.now());
            return summaryOf(report, plan);
        });
    });

    app.get("/items/export", LIMITED, async (request, reply) => {
        const { year } = checked(exportSchema, request.query);
        const items = await listItems(db, request.user.id);
        const platforms = await listPlatforms(db, request.user.id);
        const chosen = year
            ? items.filter(item => item.soldDate?.startsWith(year))
            : items;
        return reply
            .type("text/csv; charset=utf-8")
            .header(
                "content-disposition",
                `attachment; filename="${exportFileName(year)}"`,
            )
            .send(itemsAsCsv(chosen, platforms));
    });
}
