import { withUserLocked } from "../account/lock.js";
import { idParam } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { notFound } from "../core/refusal.js";
import { addPhoto, findCleanImage, findThumbnail, photoUrl } from "./store.js";
import { readCleanPhoto } from "./upload.js";

const UPLOAD_LIMIT = perMinute(60);
// A fast scroll through a large inventory asks for a thumbnail a row.
const DOWNLOAD_LIMIT = perMinute(3000);

export async function photoRoutes(app, { db, clock }) {
    app.put("/photos/:id", { config: UPLOAD_LIMIT }, async request => {
        const id = idParam(request);
        const photo = { id, ...(await readCleanPhoto(request)) };
        await withUserLocked(db, request.user.id, (tx, user) =>
            addPhoto(tx, user.id, photo, clock.now()),
        );
        return { id, url: photoUrl(id) };
    });

    app.get(
        "/photos/:id",
        { config: DOWNLOAD_LIMIT },
        async (request, reply) => {
            const find =
                request.query.size === "thumb" ? findThumbnail : findCleanImage;
            const jpeg = await find(db, request.user.id, idParam(request));
            if (!jpeg) throw notFound("photo");
            return reply
                .type("image/jpeg")
                .header("cache-control", "private, max-age=31536000, immutable")
                .header("vary", "authorization")
                .send(jpeg);
        },
    );
}
