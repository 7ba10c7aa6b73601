import { timeZone } from "@tagworth/rules/account";
import * as yup from "yup";
import { signIn, signInRoute } from "../auth/signIn.js";
import { checked, idParam } from "../core/input.js";
import { notFound } from "../core/refusal.js";
import {
    assertionOptions,
    provenEmail,
    register,
    registrationOptions,
} from "./ceremonies.js";
import { androidAssociation, appleAssociation } from "./relyingParty.js";
import { deletePasskey, listPasskeys } from "./store.js";

const BASE64URL = /^[\w-]+$/;

// Only the id is checked here. The WebAuthn library checks the rest.
const answerSchema = yup.object({
    credential: yup.mixed().test({
        message: "Send the passkey's credential",
        test: credential =>
            typeof credential?.id === "string" && BASE64URL.test(credential.id),
    }),
    timeZone,
});

export async function passkeyRoutes(app, services) {
    const { db, settings } = services;
    const publicRoute = { config: { public: true } };

    app.post("/auth/passkey/register/options", request =>
        registrationOptions(services, request.user),
    );

    app.post("/auth/passkey/register", async (request, reply) => {
        const { credential } = checked(answerSchema, request.body);
        return reply
            .code(201)
            .send(await register(services, request.user, credential));
    });

    app.post("/auth/passkey/assert/options", signInRoute, () =>
        assertionOptions(services),
    );

    app.post("/auth/passkey/assert", signInRoute, async request => {
        const answer = checked(answerSchema, request.body);
        return signIn(services, {
            email: await provenEmail(services, answer.credential),
            timeZone: answer.timeZone,
        });
    });

    app.get("/passkeys", async request => ({
        passkeys: await listPasskeys(db, request.user.id),
    }));

    app.delete("/passkeys/:id", async (request, reply) => {
        if (!(await deletePasskey(db, request.user.id, idParam(request))))
            throw notFound("passkey");
        return reply.code(204).send();
    });

    app.get("/.well-known/apple-app-site-association", publicRoute, async () =>
        appleAssociation(settings),
    );
    app.get("/.well-known/assetlinks.json", publicRoute, async () =>
        androidAssociation(settings),
    );
}
