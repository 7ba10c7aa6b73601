import { codeAnswerSchema, codeRequestSchema } from "@tagworth/rules/account";
import { checked } from "../core/input.js";
import { redeemCode, sendCode } from "./codes.js";
import { endSession } from "./sessions.js";
import { signIn, signInRoute } from "./signIn.js";

export async function authRoutes(app, services) {
    app.post("/auth/code/request", signInRoute, async request => {
        const { email } = checked(codeRequestSchema, request.body);
        await sendCode(services, email);
        return { email };
    });

    app.post("/auth/code/verify", signInRoute, async request => {
        const { email, code, ...phone } = checked(
            codeAnswerSchema,
            request.body,
        );
        await redeemCode(services, email, code);
        return signIn(services, { email, ...phone });
    });

    app.post("/auth/sign-out", async (request, reply) => {
        await endSession(services.db, request);
        return reply.code(204).send();
    });
}
