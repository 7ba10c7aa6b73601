import { exportFileName } from "@tagworth/rules/books";
import { flag, text } from "@tagworth/rules/fields";
import * as yup from "yup";
import { MINUTE_MS } from "../core/clock.js";
import { checked } from "../core/refusal.js";
import { startThreads } from "./threads.js";
import { readUpload } from "./upload.js";

// Each correction in the preview reads the file again.
const LIMITED = { config: { rateLimit: { max: 120, timeWindow: MINUTE_MS } } };

const importSchema = yup.object({ preview: flag() });
const exportSchema = yup.object({
    year: text(4).matches(/^\d{4}$/, "Give a year like 2026"),
});

export async function bookRoutes(app, { clock, settings }) {
    const threads = startThreads(settings.DATABASE_URL);
    app.addHook("onClose", threads.close);

    app.post("/items/import", LIMITED, async request => {
        const { preview } = checked(importSchema, request.query);
        const { file, choices } = await readUpload(request);
        return threads.run(preview ? "previewImport" : "saveImport", {
            user: request.user,
            file,
            choices,
            now: clock.now(),
        });
    });

    app.get("/items/export", LIMITED, async (request, reply) => {
        const { year } = checked(exportSchema, request.query);
        const csv = await threads.run("exportItems", {
            user: request.user,
            year,
        });
        return reply
            .type("text/csv; charset=utf-8")
            .header(
                "content-disposition",
                `attachment; filename="${exportFileName(year)}"`,
            )
            .send(csv);
    });
}
