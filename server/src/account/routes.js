import { accountChangesSchema } from "@tagworth/rules/account";
import { forgetCode } from "../auth/codes.js";
import { checked } from "../core/input.js";
import { notFound, Refusal } from "../core/refusal.js";
import { findPlatform } from "../platforms/store.js";
import { withUserLocked } from "./lock.js";
import { accountView, deleteUser, saveSettings } from "./store.js";

export async function accountRoutes(app, { db, clock }) {
    app.get("/account", async request =>
        accountView(request.user, clock.now()),
    );

    app.delete("/account", async ({ user }, reply) => {
        await db.transaction(async tx => {
            await forgetCode(tx, user.email);
            await deleteUser(tx, user.id);
        });
        return reply.code(204).send();
    });

    app.patch("/account", async request => {
        const changes = checked(accountChangesSchema, request.body);
        const saved = await withUserLocked(
            db,
            request.user.id,
            async (tx, user) => {
                if (changes.defaultPlatformId)
                    await checkCanBeDefault(
                        tx,
                        user.id,
                        changes.defaultPlatformId,
                    );
                return saveSettings(tx, { ...user, ...changes });
            },
        );
        return accountView(saved, clock.now());
    });
}

async function checkCanBeDefault(tx, userId, platformId) {
    const platform = await findPlatform(tx, userId, platformId);
    if (!platform) throw notFound("platform");
    if (platform.archived)
        throw new Refusal(
            409,
            "archived",
            "Restore this platform before making it the default.",
        );
}
