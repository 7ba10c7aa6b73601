import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { readForm } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { checkedThumbnail } from "./images.js";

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

/** Reads a multipart request as its text `fields` and its `photos`, each `{ image, thumbnail }`. */
export async function readPhotoForm(request) {
    const { fields, files } = await readForm(request, LIMITS, REFUSALS);
    if (files.length === 0) {
        throw new Refusal(400, "invalid", "Add a photo.", { field: "photo" });
    }
    const photos = await Promise.all(
        files.map(async ({ bytes: image }) => ({
            image,
            thumbnail: await checkedThumbnail(image),
        })),
    );
    return { fields, photos };
}
