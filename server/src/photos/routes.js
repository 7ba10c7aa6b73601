import { MINUTE_MS } from "../core/clock.js";
import { idParam } from "../core/idParam.js";
import { notFound, Refusal } from "../core/refusal.js";
import { cleanImage } from "./images.js";
import { addPhoto, findCleanImage, findThumbnail, photoUrl } from "./store.js";
import { readUpload } from "./upload.js";

const UPLOAD_LIMIT = { rateLimit: { max: 60, timeWindow: MINUTE_MS } };
// A fast scroll through a large inventory asks for a thumbnail a row.
const DOWNLOAD_LIMIT = { rateLimit: { max: 3000, timeWindow: MINUTE_MS } };

export async function photoRoutes(app, { db, clock }) {
    app.put("/photos/:id", { config: UPLOAD_LIMIT }, async request => {
        const id = idParam(request);
        const { photos } = await readUpload(request);
        if (photos.length > 1)
            throw new Refusal(400, "too_many_photos", "Send one photo.");

        const [{ image, thumbnail }] = photos;
        const photo = { id, image: await cleanImage(image), thumbnail };
        await addPhoto(db, request.user.id, photo, clock.now());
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
