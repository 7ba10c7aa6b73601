import { id } from "@tagworth/rules/fields";
import * as yup from "yup";
import { Refusal } from "./refusal.js";

const PLAIN_TYPES = ["string", "number", "boolean"];

const idSchema = yup.object({ id: id().required() });

/** The input as the schema reads it, less any keys that the schema lacks. Refuses with 400. */
export function checked(schema, input) {
    if (typeof input !== "object" || input === null || Array.isArray(input)) {
        throw new Refusal(400, "invalid", "Send a JSON object.");
    }
    const known = Object.entries(input).filter(([key]) =>
        Object.hasOwn(schema.fields, key),
    );
    // yup's casts throw, rather than fail, when a plain value's place holds an object.
    const nested = known.find(
        ([key, value]) =>
            value instanceof Object &&
            PLAIN_TYPES.includes(schema.fields[key].type),
    );
    if (nested)
        throw new Refusal(
            400,
            "invalid",
            `${nested[0]} must be a single value.`,
            { field: nested[0] },
        );

    return refusingInvalid(() =>
        schema.validateSync(Object.fromEntries(known), { stripUnknown: true }),
    );
}

/** Turns a ValidationError that `read` throws into a 400. */
export function refusingInvalid(read) {
    try {
        return read();
    } catch (error) {
        if (!yup.ValidationError.isError(error)) throw error;
        throw new Refusal(400, "invalid", error.message, { field: error.path });
    }
}

/** The UUID in the route's address. */
export function idParam(request, name = "id") {
    return checked(idSchema, { id: request.params[name] }).id;
}

/**
 * A multipart request's text `fields` and its `files`, each `{ name, fileName, bytes }`.
 * `refusals` explains a broken limit, by @fastify/multipart's error code.
 */
export async function readForm(request, limits, refusals) {
    // The parser would wait for ever on a request whose sender has already gone.
    if (request.raw.destroyed) throw unreadableForm();

    const fields = {};
    const files = [];
    try {
        for await (const part of request.parts({ limits })) {
            if (part.file)
                files.push({
                    name: part.fieldname,
                    fileName: part.filename,
                    bytes: await part.toBuffer(),
                });
            else fields[part.fieldname] = part.value;
        }
    } catch (error) {
        throw refusals[error.code]?.() ?? unreadableForm();
    }
    return { fields, files };
}

function unreadableForm() {
    return new Refusal(
        400,
        "invalid",
        "The upload couldn't be read. Send it as a multipart form.",
    );
}
