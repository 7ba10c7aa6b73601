import { ValidationError } from "yup";

const PLAIN_TYPES = ["string", "number", "boolean"];

/** A request that we turn down. The message is written for the user, and the app shows it. */
export class Refusal extends Error {
    constructor(statusCode, code, message, details = {}) {
        super(message);
        this.statusCode = statusCode;
        this.code = code;
        this.details = details;
    }
}

/** Also the answer for another account's record, so that nobody learns that it exists. */
export function notFound(thing) {
    return new Refusal(404, "not_found", `That ${thing} doesn't exist.`);
}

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

    try {
        return schema.validateSync(Object.fromEntries(known), {
            stripUnknown: true,
        });
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        throw new Refusal(400, "invalid", error.message, { field: error.path });
    }
}

export function answerError(error, request, reply) {
    if (error instanceof Refusal) {
        const { statusCode, code, message, details } = error;
        return reply.code(statusCode).send({ code, message, ...details });
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        const code = error.statusCode === 413 ? "too_large" : "invalid";
        return reply
            .code(error.statusCode)
            .send({ code, message: error.message });
    }
    // Only the stack: a database error's other fields can quote the row, and with it users' data.
    request.log.error({ stack: error.stack }, "A request failed");
    return reply.code(500).send({
        code: "server_error",
        message: "Something went wrong on our side. Try again.",
    });
}
