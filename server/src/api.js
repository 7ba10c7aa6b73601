import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import { API_HEADER } from "@tagworth/rules/api";
import Fastify from "fastify";
import { requireSession } from "./auth/sessions.js";
import { answerError } from "./core/answerError.js";
import { rateLimitOptions } from "./core/rateLimits.js";
import { notFound } from "./core/refusal.js";
import { ROUTES } from "./features.js";

const JSON_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** `services` holds db, clock, settings, log, mailer and stores. An entry point makes them. */
export async function buildApi(services) {
    const { TRUSTED_PROXIES } = services.settings;
    const app = Fastify({
        loggerInstance: services.log,
        bodyLimit: JSON_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    });

    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw notFound("address");
    });

    await app.register(helmet);
    await app.register(multipart);
    await app.register(rateLimit, rateLimitOptions(services));

    app.decorateRequest("user", null);
    app.addHook("onRequest", requireSession(services));

    app.addHook("onSend", async (request, reply) => {
        reply.header(API_HEADER, "1");
    });

    // Closing waits for every connection, so one that was busy must not be kept alive afterwards.
    app.addHook("onSend", async (request, reply) => {
        if (!app.server.listening) reply.header("connection", "close");
    });

    for (const routes of ROUTES) app.register(routes, services);
    return app;
}
