import { exportFileName } from "@tagworth/rules/books";
import { flag, text } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { startThreads } from "./threads.js";
import { readImportForm } from "./upload.js";

// Each correction in the preview reads the file again.
const LIMITED = { config: perMinute(120) };

const importSchema = yup.object({ preview: flag() });
const exportSchema = yup.object({
    year: text(4).matches(/^\d{4}$/, "Give a year like 2026"),
});

export async function bookRoutes(app, { clock, settings }) {
    const threads = startThreads(settings.DATABASE_URL);
    app.addHook("onClose", threads.close);

    app.post("/items/import", LIMITED, async request => {
        const { preview } = checked(importSchema, request.query);
        const { file, choices } = await readImportForm(request);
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
