import {
    FILE_TOO_LARGE,
    flatCostSchema,
    MAX_IMPORT_BYTES,
    SHEET_FIELDS,
} from "@tagworth/rules/books";
import { calendarDate } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked, Refusal } from "../core/refusal.js";
import { DAY_FIRST, MONTH_FIRST } from "../csv/cells.js";

const LIMITS = {
    fileSize: MAX_IMPORT_BYTES,
    fieldSize: 256 * 1024,
    files: 1,
    fields: 10,
};

const line = yup.number().integer().required();
const choicesSchema = flatCostSchema.shape({
    columns: yup.array(
        yup.string().oneOf(Object.keys(SHEET_FIELDS)).nullable(),
    ),
    dateOrder: yup.string().oneOf([DAY_FIRST, MONTH_FIRST]),
    newLines: yup.array(line).default([]),
    soldDates: yup
        .array(yup.object({ line, date: calendarDate().required() }))
        .default([]),
});

const tooLarge = () => new Refusal(413, "too_large", FILE_TOO_LARGE);

/** The `file` of a multipart request, and the seller's `choices` about it, which come as JSON. */
export async function readUpload(request) {
    if (request.headers["content-length"] > LIMITS.fileSize + LIMITS.fieldSize)
        throw tooLarge();

    let file;
    let choices = {};
    const parts = request.isMultipart()
        ? request.parts({ limits: LIMITS })
        : [];
    try {
        for await (const part of parts) {
            const value = part.file ? await part.toBuffer() : part.value;
            if (part.fieldname === "file" && part.file) file = value;
            if (part.fieldname === "choices")
                choices = typeof value === "string" ? JSON.parse(value) : value;
        }
    } catch (error) {
        if (error.code === "FST_REQ_FILE_TOO_LARGE") throw tooLarge();
        throw new Refusal(
            400,
            "invalid",
            `The upload can't be read: ${error.message}`,
        );
    }
    if (!file)
        throw new Refusal(
            400,
            "invalid",
            'Send a CSV file in the multipart field "file".',
        );
    return { file, choices: checked(choicesSchema, choices) };
}
