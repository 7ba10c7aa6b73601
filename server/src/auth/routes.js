import { codeAnswerSchema, codeRequestSchema } from "@tagworth/rules/account";
import { accountView, findOrCreateUser } from "../account/store.js";
import { checked } from "../core/refusal.js";
import { redeemCode, sendCode } from "./codes.js";
import { endSession, startSession } from "./sessions.js";

// Generous, because a mobile carrier puts many phones behind one address.
const signInRoute = {
    config: { public: true, rateLimit: { max: 60, timeWindow: "1 minute" } },
};

export async function authRoutes(app, services) {
    const { db, clock } = services;

    app.post("/auth/code/request", signInRoute, async request => {
        const { email } = checked(codeRequestSchema, request.body);
        await sendCode(services, email);
        return { email };
    });

    app.post("/auth/code/verify", signInRoute, async request => {
        const { email, code, timeZone } = checked(
            codeAnswerSchema,
            request.body,
        );
        await redeemCode(services, email, code);

        const now = clock.now();
        const user = await findOrCreateUser(db, { email, timeZone }, now);
        return {
            token: await startSession(db, user.id, now),
            account: accountView(user, now),
        };
    });

    app.post("/auth/sign-out", async (request, reply) => {
        await endSession(db, request);
        return reply.code(204).send();
    });
}
