import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { readForm } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import {
    checkedCleanImage,
    checkedThumbnail,
    inAccountsTurn,
} from "./images.js";

const MAX_MEGABYTES = 10;
const LIMITS = {
    fileSize: MAX_MEGABYTES * 1024 * 1024,
    files: MAX_DEEP_PHOTOS,
    fields: 10,
    fieldSize: 1024,
};

const REFUSALS = {
    FST_REQ_FILE_TOO_LARGE: () =>
        new Refusal(
            413,
            "too_large",
            `A photo can be up to ${MAX_MEGABYTES} MB.`,
        ),
    FST_FILES_LIMIT: () =>
        new Refusal(
            400,
            "too_many_photos",
            `Send up to ${MAX_DEEP_PHOTOS} photos.`,
        ),
};

/** Reads a scan's form as its text `fields` and its `photos`, each `{ image, thumbnail }`. An image is the upload itself. */
export function readPhotoForm(request) {
    const userId = request.user.id;
    return inAccountsTurn(userId, async () => {
        const { fields, uploads } = await readUploads(request);
        const photos = await Promise.all(
            uploads.map(async image => ({
                image,
                thumbnail: await checkedThumbnail(userId, image),
            })),
        );
        return { fields, photos };
    });
}

/** Reads a form with one photo as its clean `image` and its `thumbnail`. */
export function readCleanPhoto(request) {
    const userId = request.user.id;
    return inAccountsTurn(userId, async () => {
        const { uploads } = await readUploads(request);
        if (uploads.length > 1)
            throw new Refusal(400, "too_many_photos", "Send one photo.");
        const image = await checkedCleanImage(userId, uploads[0]);
        return { image, thumbnail: await checkedThumbnail(userId, image) };
    });
}

async function readUploads(request) {
    const { fields, files } = await readForm(request, LIMITS, REFUSALS);
    if (files.length === 0) {
        throw new Refusal(400, "invalid", "Add a photo.", { field: "photo" });
    }
    return { fields, uploads: files.map(file => file.bytes) };
}
