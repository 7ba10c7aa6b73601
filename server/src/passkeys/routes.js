import { phoneSettings } from "@tagworth/rules/account";
import { text } from "@tagworth/rules/fields";
import {
    PASSKEY_NAME_LENGTH,
    passkeyNameSchema,
} from "@tagworth/rules/passkeys";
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
import { renamePasskey } from "./names.js";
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
    ...phoneSettings,
});

const registrationSchema = answerSchema.shape({
    phoneName: text(PASSKEY_NAME_LENGTH),
});

export async function passkeyRoutes(app, services) {
    const { db, settings } = services;
    const publicRoute = { config: { public: true } };

    app.post("/auth/passkey/register/options", request =>
        registrationOptions(services, request.user),
    );

    app.post("/auth/passkey/register", async (request, reply) => {
        const { credential, phoneName } = checked(
            registrationSchema,
            request.body,
        );
        return reply
            .code(201)
            .send(
                await register(services, request.user, credential, phoneName),
            );
    });

    app.post("/auth/passkey/assert/options", signInRoute, () =>
        assertionOptions(services),
    );

    app.post("/auth/passkey/assert", signInRoute, async request => {
        const { credential, ...phone } = checked(answerSchema, request.body);
        return signIn(services, {
            email: await provenEmail(services, credential),
            ...phone,
        });
    });

    app.get("/passkeys", async request => ({
        passkeys: await listPasskeys(db, request.user.id),
    }));

    app.patch("/passkeys/:id", request => {
        const { name } = checked(passkeyNameSchema, request.body);
        return renamePasskey(db, request.user.id, idParam(request), name);
    });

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
