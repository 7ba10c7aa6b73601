import { accountDeleted, Refusal } from "./refusal.js";

export function answerError(error, request, reply) {
    if (error instanceof Refusal) {
        const { statusCode, code, message, details } = error;
        return reply.code(statusCode).send({ code, message, ...details });
    }
    // The account was deleted while this request was writing to it.
    if (error.constraint?.endsWith("_user_id_fkey"))
        return answerError(accountDeleted(), request, reply);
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
