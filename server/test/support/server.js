import { randomUUID } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import pino from "pino";
import { findOrCreateUser } from "../../src/account/store.js";
import { buildApi } from "../../src/api.js";
import { startSession } from "../../src/auth/sessions.js";
import { openDatabase } from "../../src/core/database.js";
import { JOBS } from "../../src/features.js";
import { startWorker } from "../../src/worker.js";
import { apiClient } from "./client.js";
import { createScratchDatabase } from "./database.js";

const SETTINGS = {
    APP_ID: "com.tagworth.app",
    PUBLIC_URL: "https://tagworth.example",
    TRUSTED_PROXIES: [],
    CODE_SECRET: "a secret that only the tests use",
    OPERATOR_NAME: "Tagworth",
    SUPPORT_EMAIL: "support@tagworth.example",
    ANDROID_CERT_SHA256: [],
    WORKER_CONCURRENCY: 2,
    COMPS_FEEDS: [],
};

/**
 * Starts the real API on a free port and a database of its own. `overrides` replaces services
 * or single settings. Call `stop()` when done.
 */
export async function startTestServer({ database, ...overrides } = {}) {
    database ??= await createScratchDatabase();
    const log = pino({ level: "error" });
    const db = openDatabase(database.url, log);
    const inbox = new Map();
    const services = {
        db,
        log,
        clock: movableClock(),
        mailer: {
            sendSignInCode: async (email, code) => inbox.set(email, code),
        },
        stores: {},
        ...overrides,
        settings: {
            ...SETTINGS,
            DATABASE_URL: database.url,
            ...overrides.settings,
        },
    };

    const { app, routes } = await buildApiNotingRoutes(services);
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    const workers = [];

    return {
        ...services,
        url,
        routes,
        /** The last code mailed to each address. */
        inbox,
        visitor: apiClient(url),

        /** A client with a session, for a new account unless the email is known. */
        async signIn({ email = `${randomUUID()}@example.com`, timeZone } = {}) {
            const user = await findOrCreateUser(
                db,
                { email, timeZone },
                services.clock.now(),
            );
            const token = await startSession(db, user.id, services.clock.now());
            return { ...apiClient(url, token), id: user.id, email, token };
        },

        async startWorker(workerServices) {
            workers.push(await startWorker({ ...services, ...workerServices }));
        },

        /** Runs one job now, without the queue. */
        runJob(name, payload = {}) {
            const jobs = JOBS.flatMap(jobsOfFeature => jobsOfFeature(services));
            return jobs.find(job => job.name === name).run(payload);
        },

        async stop() {
            await Promise.all(workers.map(worker => worker.stop()));
            await app.close();
            await db.close();
            await database.drop();
        },
    };
}

async function buildApiNotingRoutes(services) {
    const routes = [];
    const noteRoutes = ({ fastify }) =>
        fastify.addHook("onRoute", route => routes.push(route));
    subscribe("fastify.initialization", noteRoutes);
    const app = await buildApi(services);
    unsubscribe("fastify.initialization", noteRoutes);
    return { app, routes };
}

function movableClock() {
    let offset = 0;
    return {
        now: () => new Date(Date.now() + offset),
        advance: milliseconds => (offset += milliseconds),
        set: instant => (offset = new Date(instant) - Date.now()),
    };
}
