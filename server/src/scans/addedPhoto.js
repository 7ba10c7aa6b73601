import { addedPhotoSchema, canAddPhoto } from "@tagworth/rules/scans";
import { checked } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { addPhoto } from "../photos/store.js";
import { readPhotoForm } from "../photos/upload.js";
import { takeCharge } from "../usage/charges.js";
import { correctionsLeftOf } from "./payment.js";
import { queueScan } from "./queue.js";
import { refuseIfPending } from "./status.js";

export async function readAddedPhoto(request) {
    const { fields, photos } = await readPhotoForm(request);
    if (photos.length > 1)
        throw new Refusal(400, "too_many_photos", "Send one photo.");
    return { ...photos[0], ...checked(addedPhotoSchema, fields) };
}

/**
 * Stores a second photo, queues the scan to be recognised from both, and gives its fields that
 * change. A paid scan uses a free correction, and an unpaid one is charged as a new scan would be.
 * A repeat changes nothing.
 */
export async function rescanWithPhoto(scan, photo, { tx, user, now }) {
    if (scan.photoIds.includes(photo.id)) return {};

    refuseIfPending(scan);
    if (!canAddPhoto({ ...scan, correctionsLeft: correctionsLeftOf(scan) })) {
        throw new Refusal(
            409,
            "no_more_photos",
            "This scan can't take another photo. Start a new scan.",
        );
    }
    const payment = scan.charge
        ? { corrections: scan.corrections + 1 }
        : { charge: await takeCharge(tx, user, scan.deep, now) };

    await addPhoto(tx, user.id, { ...photo, asUploaded: true }, now);
    await queueScan(tx, scan);
    return {
        ...payment,
        status: "pending",
        failure: null,
        photoIds: [...scan.photoIds, photo.id],
        photoAddedAt: now,
    };
}
