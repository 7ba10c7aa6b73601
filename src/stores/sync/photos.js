// A record's photo is an edit of its own, of type "photo". It waits in the photo lane for its
// upload and then joins the other edits, so nothing waits for a photo or is refused with it.
import { change, deletion } from "@tagworth/rules/records/edits";
import { kindNamed } from "@tagworth/rules/records/kinds";
import { NOTICES } from "@tagworth/rules/records/notices";
import { timeOfEdit } from "@tagworth/rules/records/values";
import { uploadPhoto } from "../../Api/sync.js";
import { noticeRequest } from "./exchange.js";

const photoRequest = ({ kind, recordId, seen }, name, photoId) => ({
    ...change(kind, recordId, { [name]: photoId }),
    type: "photo",
    seen,
    photoIds: [photoId],
});

/** The requests, with one more for each photo that is still on the phone. */
export async function withPhotosApart(requests, photos) {
    const plain = [];
    const apart = [];
    for (const request of requests) {
        const fields = { ...request.fields };
        for (const name of request.kind.photoFields) {
            const photoId = fields[name];
            if (!photoId || !(await photos.uriOf(photoId))) continue;
            delete fields[name];
            apart.push(photoRequest(request, name, photoId));
        }
        plain.push({ ...request, fields });
    }
    return [...plain, ...apart];
}

/** The waiting photos whose records these requests delete. */
export function photosOfDeleted(requests, entries) {
    const deletedIds = requests
        .filter(({ action }) => action === "delete")
        .map(({ recordId }) => recordId);
    return entries.filter(
        ({ type, recordId }) =>
            type === "photo" && deletedIds.includes(recordId),
    );
}

/**
 * The requests that answer a notice of a photo which the server has lost, by uploading it again.
 * There are none unless this phone still has the file and the record has had no photo since.
 */
export async function lostPhotoRequests(notice, collections, sentPhotos) {
    const { recordKind, recordId, reason, setAside, typedAt } = notice;
    const kind = kindNamed(recordKind);
    const name = kind?.photoFields.find(field => field in setAside);
    if (reason !== "brokenRule" || !name) return [];

    const { shown, confirmed } = collections[recordKind];
    const record = shown.get(recordId);
    const isWanted =
        record && !record.deletedAt && timeOfEdit(record, name) <= typedAt;
    const fileId = isWanted && (await sentPhotos.fileIdOf(setAside[name]));
    if (!fileId) return [];

    // The edit that named the photo may still be laid over the shown record.
    const seen = confirmed.get(recordId);
    return [
        photoRequest({ kind, recordId, seen }, name, fileId),
        deletion(NOTICES, notice.id),
    ];
}

/** @returns {import("./dispatcher.js").Sender} */
export const photoSender = ({ scope, replica, sendEdits }) => ({
    lane: "photos",
    send: ({ photoIds }) => uploadPhoto(scope, photoIds[0]),
    async onSent({ id, photoIds }, outbox) {
        await outbox.sentPhotos.add(photoIds[0]);
        await outbox.update(id, { type: "edit", photoIds: [] });
        sendEdits();
    },
    async onRefused(entry, error) {
        await replica.queue([noticeRequest(entry, error.message)]);
        await replica.drop([entry]);
        sendEdits();
    },
});
