import { enforceRowLimit } from "../account/rowLimits.js";
import { cleanImage, inAccountsTurn } from "./images.js";

const PHOTOS = { name: "photos", noun: "photo", limit: 50_000 };

export const photoUrl = id => `/photos/${id}`;

/** A photo never changes, so a second one with the same id is a repeated upload. */
export async function addPhoto(
    tx,
    userId,
    { id, image, thumbnail, asUploaded = false },
    now,
) {
    await tx.run(
        `insert into photos (user_id, id, image, thumbnail, as_uploaded, created_at)
         values ($1, $2, $3, $4, $5, $6)
         on conflict (user_id, id) do update set unused_since = null`,
        [userId, id, image, thumbnail, asUploaded, now],
    );
    await enforceRowLimit(tx, userId, PHOTOS);
}

export async function findThumbnail(db, userId, id) {
    const photo = await db.row(
        "select thumbnail from photos where user_id = $1 and id = $2",
        [userId, id],
    );
    return photo?.thumbnail ?? null;
}

/** The photo fit to serve, also while its scan still needs the upload. */
export function findCleanImage(db, userId, id) {
    return inAccountsTurn(userId, async () => {
        const [photo] = await storedPhotos(db, userId, [id]);
        if (!photo) return null;
        return photo.asUploaded ? cleanImage(userId, photo.image) : photo.image;
    });
}

export function storedPhotos(db, userId, ids) {
    return db.rows(
        `select id, image, as_uploaded from photos
         where user_id = $1 and id = any($2) order by array_position($2, id)`,
        [userId, ids],
    );
}

export async function missingPhotoIds(db, userId, ids) {
    const stored = await db.rows(
        "select id from photos where user_id = $1 and id = any($2)",
        [userId, ids],
    );
    return ids.filter(id => !stored.some(photo => photo.id === id));
}

/** Replaces uploads that recognition is done with by their clean images. */
export async function cleanPhotos(db, userId, ids) {
    const photos = await storedPhotos(db, userId, ids);
    for (const { id, image } of photos.filter(photo => photo.asUploaded)) {
        await db.run(
            "update photos set image = $3, as_uploaded = false where user_id = $1 and id = $2",
            [userId, id, await cleanImage(userId, image)],
        );
    }
}
