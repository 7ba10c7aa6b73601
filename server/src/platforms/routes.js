import { pick } from "@tagworth/rules/lists";
import { platformSchema } from "@tagworth/rules/platforms";
import { withUserLocked } from "../account/lock.js";
import { checked, idParam } from "../core/input.js";
import { addPlatform, changePlatform, listPlatforms } from "./store.js";

const platformView = platform =>
    pick(platform, ["id", ...Object.keys(platformSchema.fields)]);

export async function platformRoutes(app, { db, clock }) {
    app.get("/platforms", async ({ user }) => ({
        platforms: (await listPlatforms(db, user.id)).map(platformView),
    }));

    app.post("/platforms", async ({ user, body }, reply) => {
        const values = checked(platformSchema.omit(["archived"]), body);
        const platform = await withUserLocked(db, user.id, tx =>
            addPlatform(tx, user.id, values, clock.now()),
        );
        return reply.code(201).send(platformView(platform));
    });

    app.patch("/platforms/:id", async request => {
        const values = checked(platformSchema.partial(), request.body);
        const id = idParam(request);
        const platform = await withUserLocked(db, request.user.id, (tx, user) =>
            changePlatform(tx, user.id, id, values, clock.now()),
        );
        return platformView(platform);
    });
}
