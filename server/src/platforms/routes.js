import { platformSchema } from "@tagworth/rules/platforms";
import { withUserLocked } from "../account/lock.js";
import { checked, idParam } from "../core/input.js";
import { notFound } from "../core/refusal.js";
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
        const platform = await withUserLocked(db, request.user.id, (tx, user) =>
            addPlatform(tx, user.id, fields),
        );
        return reply.code(201).send(platform);
    });

    app.patch("/platforms/:id", async request => {
        const changes = checked(platformSchema.partial(), request.body);
        const id = idParam(request);
        return withUserLocked(db, request.user.id, async (tx, user) => {
            const platform = await findPlatform(tx, user.id, id);
            if (!platform) throw notFound("platform");
            return savePlatform(tx, user.id, { ...platform, ...changes });
        });
    });
}
