import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { Refusal } from "../core/refusal.js";
import { checkedThumbnail } from "./images.js";

const MAX_MEGABYTES = 10;
const LIMITS = {
    fileSize: MAX_MEGABYTES * 1024 * 1024,
    files: MAX_DEEP_PHOTOS,
    fields: 10,
    fieldSize: 1024,
};

/** Reads a multipart request as its text `fields` and its `photos`, each `{ image, thumbnail }`. */
export async function readUpload(request) {
    const { fields, files } = await readParts(request).catch(explainBadForm);
    if (files.length === 0) {
        throw new Refusal(400, "invalid", "Add a photo.", { field: "photo" });
    }
    const photos = await Promise.all(
        files.map(async image => ({
            image,
            thumbnail: await checkedThumbnail(image),
        })),
    );
    return { fields, photos };
}

async function readParts(request) {
    const fields = {};
    const files = [];
    for await (const part of request.parts({ limits: LIMITS })) {
        if (part.type === "file") files.push(await part.toBuffer());
        else fields[part.fieldname] = part.value;
    }
    return { fields, files };
}

function explainBadForm({ code }) {
    if (code === "FST_REQ_FILE_TOO_LARGE") {
        throw new Refusal(
            413,
            "too_large",
            `A photo can be up to ${MAX_MEGABYTES} MB.`,
        );
    }
    if (code === "FST_FILES_LIMIT") {
        throw new Refusal(
            400,
            "too_many_photos",
            `Send up to ${MAX_DEEP_PHOTOS} photos.`,
        );
    }
    throw new Refusal(
        400,
        "invalid",
        "The upload couldn't be read. Send the photo as a multipart form.",
    );
}
