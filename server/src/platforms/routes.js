import { platformSchema } from "@tagworth/rules/platforms";
import { lockUser } from "../account/store.js";
import { idParam } from "../core/idParam.js";
import { checked, notFound } from "../core/refusal.js";
import {
    addPlatform,
    findPlatform,
    listPlatforms,
    savePlatform,
} from "./store.js";

export async function platformRoutes(app, { db }) {
    app.get("/platforms", async request => ({
        platforms: await listPlatforms(db, request.user.id),
    }));

    app.post("/platforms", async (request, reply) => {
        const fields = checked(platformSchema, request.body);
        const platform = await db.transaction(async tx => {
            await lockUser(tx, request.user.id);
            return addPlatform(tx, request.user.id, fields);
        });
        return reply.code(201).send(platform);
    });

    app.patch("/platforms/:id", async request => {
        const changes = checked(platformSchema.partial(), request.body);
        return db.transaction(async tx => {
            await lockUser(tx, request.user.id);
            const platform = await findPlatform(
                tx,
                request.user.id,
                idParam(request),
            );
            if (!platform) throw notFound("platform");
            return savePlatform(tx, request.user.id, {
                ...platform,
                ...changes,
            });
        });
    });
}
