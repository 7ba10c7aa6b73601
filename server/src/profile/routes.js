import { accountChangesSchema, settingsEdit } from "@tagworth/rules/account";
import { lockUsers, withUserLocked } from "../account/lock.js";
import { accountView, deleteUser } from "../account/store.js";
import { forgetCode } from "../auth/codes.js";
import { checked } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { findPlatform } from "../platforms/store.js";
import { applyOrRefuse } from "../records/edits.js";

export async function profileRoutes(app, { db, clock }) {
    app.get("/account", async ({ user }) => accountView(user, clock.now()));

    app.delete("/account", async ({ user, log }, reply) => {
        await db.transaction(async tx => {
            await forgetCode(tx, user.email);
            await deleteUser(tx, user.id);
        });
        // After a backup is restored, only the log says which accounts to delete again.
        log.info({ accountId: user.id }, "Deleted an account");
        return reply.code(204).send();
    });

    app.patch("/account", async request => {
        const changes = checked(accountChangesSchema, request.body);
        const saved = await withUserLocked(db, request.user.id, (tx, user) =>
            saveSettings(tx, user, changes, clock.now()),
        );
        return accountView(saved, clock.now());
    });
}

async function saveSettings(tx, user, changes, now) {
    if (changes.defaultPlatformId)
        await checkCanBeDefault(tx, user.id, changes.defaultPlatformId);

    await applyOrRefuse(tx, user.id, [settingsEdit(changes, user)], now);
    const [saved] = await lockUsers(tx, [user.id]);
    return saved;
}

async function checkCanBeDefault(tx, userId, platformId) {
    const platform = await findPlatform(tx, userId, platformId);
    if (platform?.archived)
        throw new Refusal(
            409,
            "archived",
            "Restore this platform before making it the default.",
        );
}
