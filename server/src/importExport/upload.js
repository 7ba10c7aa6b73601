import { once } from "node:events";
import {
    ANSWERS,
    FILE_TOO_LARGE,
    flatCostSchema,
    MAX_IMPORT_BYTES,
    SHEET_FIELDS,
} from "@tagworth/rules/importExport";
import { calendarDate, flag, id } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked, readForm } from "../core/input.js";
import { Refusal } from "../core/refusal.js";

const LIMITS = {
    fileSize: MAX_IMPORT_BYTES,
    fieldSize: 256 * 1024,
    files: 1,
    fields: 10,
};

const LONGEST_FILE_NAME = 200;

const answers = Object.fromEntries(
    Object.entries(ANSWERS).map(([choice, labels]) => [
        choice,
        yup.string().oneOf(Object.keys(labels)),
    ]),
);
const line = yup.number().integer().required();
const field = yup.string().oneOf(Object.keys(SHEET_FIELDS)).nullable();
const choicesSchema = flatCostSchema.shape({
    columns: yup.array(field),
    columnAnswers: yup.array(
        yup.object({
            index: yup.number().integer().required(),
            field: field.defined(),
        }),
    ),
    tab: yup.string(),
    ...answers,
    restock: flag().default(true),
    links: yup.array(yup.object({ line, itemId: id().required() })).default([]),
    keptIds: yup.array(id().required()).default([]),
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
        'Send a CSV file or a workbook in the multipart field "file".',
    );

/** Goes by the stated length, so that none of the file has to be read. */
export function refuseIfTooLarge({ headers }) {
    if (headers["content-length"] > LIMITS.fileSize + LIMITS.fieldSize)
        throw tooLarge();
}

/** Aborts when the sender stops waiting for the answer. */
export function abandonSignal(reply) {
    const controller = new AbortController();
    const abort = () =>
        controller.abort(
            new Refusal(400, "abandoned", "The request was abandoned."),
        );
    if (reply.raw.destroyed) abort();
    else reply.raw.once("close", abort);
    return controller.signal;
}

/** The `file` of a multipart request, its `fileName`, and the seller's `choices`, which come as JSON. */
export async function readImportForm(request, signal) {
    signal.throwIfAborted();
    const form = readForm(request, LIMITS, {
        FST_REQ_FILE_TOO_LARGE: tooLarge,
        FST_INVALID_MULTIPART_CONTENT_TYPE: noFile,
    });
    // An upload that breaks off may never end by itself, and would keep its place in the queue.
    await Promise.race([form, once(signal, "abort")]);
    signal.throwIfAborted();

    const { fields, files } = await form;
    const file = files.find(({ name }) => name === "file");
    if (!file) throw noFile();
    return {
        file: file.bytes,
        fileName: (file.fileName ?? "")
            .slice(0, LONGEST_FILE_NAME)
            .replaceAll("\0", "")
            .toWellFormed(),
        choices: checked(choicesSchema, choicesIn(fields)),
    };
}

/** A part that was sent as application/json is parsed already. */
function choicesIn({ choices = {} }) {
    try {
        return typeof choices === "string" ? JSON.parse(choices) : choices;
    } catch {
        throw new Refusal(400, "invalid", "Send the choices as JSON.");
    }
}
