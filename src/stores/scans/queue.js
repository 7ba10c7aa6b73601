import { v4 as newId } from "uuid";
import { isTransient } from "../../Api/failures";
import { createOutbox } from "./outbox";

/** Whether an upload failed in a way that the user has to see to, such as an empty quota. */
export const needsUser = error => Boolean(error) && !isTransient(error);

/**
 * Scans that the server has not accepted yet. Each is saved with its photos before it is sent, and
 * leaves only when the server has it or the user discards it.
 */
export function createScanQueue({ storage, photos, upload }) {
    const outbox = createOutbox({
        storage,
        rowPrefix: "scans/v1/",
        send: upload,
        needsUser,
        onRemoved: ({ photoIds }) =>
            Promise.all(photoIds.map(photoId => photos.remove(photoId))),
    });

    async function keepPhoto(uri) {
        const photoId = newId();
        await photos.keep(photoId, uri);
        return photoId;
    }

    async function add({ photoUris = [], title = null, deep, askingPrice }) {
        const photoIds = await Promise.all(photoUris.map(keepPhoto));
        return outbox.add({ title, deep, askingPrice, photoIds });
    }

    return { ...outbox, add };
}
