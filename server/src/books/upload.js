import {
    FILE_TOO_LARGE,
    flatCostSchema,
    MAX_IMPORT_BYTES,
    SHEET_FIELDS,
} from "@tagworth/rules/books";
import { calendarDate } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked, readForm } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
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
const noFile = () =>
    new Refusal(
        400,
        "invalid",
        'Send a CSV file in the multipart field "file".',
    );

/** The `file` of a multipart request, and the seller's `choices` about it, which come as JSON. */
export async function readImportForm(request) {
    if (request.headers["content-length"] > LIMITS.fileSize + LIMITS.fieldSize)
        throw tooLarge();

    const { fields, files } = await readForm(request, LIMITS, {
        FST_REQ_FILE_TOO_LARGE: tooLarge,
        FST_INVALID_MULTIPART_CONTENT_TYPE: noFile,
    });
    const file = files.find(({ name }) => name === "file")?.bytes;
    if (!file) throw noFile();
    return { file, choices: checked(choicesSchema, choicesIn(fields)) };
}

/** A part that was sent as application/json is parsed already. */
function choicesIn({ choices = {} }) {
    try {
        return typeof choices === "string" ? JSON.parse(choices) : choices;
    } catch {
        throw new Refusal(400, "invalid", "Send the choices as JSON.");
    }
}
