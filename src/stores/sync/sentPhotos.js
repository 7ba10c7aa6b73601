import { readRows, removeRows, writeRows } from "./rows.js";

const PREFIX = "sentPhotos/v2/";
// Longer than the gap between weekly backups.
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

/** The uploaded photos whose files stay on the phone for a while, in case a restored backup lacks them. */
export function createSentPhotos({ storage, photos }) {
    let sent = [];

    return {
        async load(allKeys) {
            sent = await readRows(storage, allKeys, PREFIX);
        },

        /** `photoId` is the server's id for the file. Only a scan's photo gets a new one. */
        async add(fileId, photoId = fileId) {
            const photo = { fileId, photoId, sentAt: Date.now() };
            await writeRows(storage, [[PREFIX + photoId, photo]]);
            sent.push(photo);
        },

        fileIds: () => sent.map(photo => photo.fileId),

        /** Null if the phone has no file of that photo. */
        async fileIdOf(photoId) {
            const fileId = sent.find(
                photo => photo.photoId === photoId,
            )?.fileId;
            return fileId && (await photos.uriOf(fileId)) ? fileId : null;
        },

        async removeOld() {
            const old = sent.filter(
                ({ sentAt }) => Date.now() - sentAt > KEEP_MS,
            );
            await Promise.all(old.map(({ fileId }) => photos.remove(fileId)));
            await removeRows(
                storage,
                old.map(({ photoId }) => PREFIX + photoId),
            );
            sent = sent.filter(photo => !old.includes(photo));
        },
    };
}
