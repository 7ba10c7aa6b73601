import { randomUUID } from "node:crypto";
import { photoScanSchema, typedScanSchema } from "@tagworth/rules/scans";
import { withUserLocked } from "../account/lock.js";
import { checked } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { addPhoto } from "../photos/store.js";
import { readPhotoForm } from "../photos/upload.js";
import { takeCharge } from "../usage/charges.js";
import { queueScan } from "./queue.js";
import { addScan, findScan } from "./store.js";

/** The checked fields and photos of a new scan, which is a form with photos or JSON with a title. */
export async function readNewScan(request) {
    if (!request.isMultipart())
        return { ...checked(typedScanSchema, request.body), photos: [] };

    const { fields, photos } = await readPhotoForm(request);
    const scan = checked(photoScanSchema, {
        ...fields,
        askingPrice: centsInForm(fields.askingPrice),
    });
    if (photos.length > 1 && !scan.deep) {
        throw new Refusal(
            400,
            "too_many_photos",
            "Only a Deep Scan takes more than one photo.",
        );
    }
    return { ...scan, photos };
}

function centsInForm(text = "") {
    if (text === "") return null;
    if (/^\d+$/.test(text)) return Number(text);
    throw new Refusal(400, "invalid", "Send the asking price in whole cents.", {
        field: "askingPrice",
    });
}

/** Holds the charge, stores the scan and queues it, all or nothing. A repeat changes nothing. */
export function acceptScan(db, userId, { photos, ...fields }, now) {
    return withUserLocked(db, userId, async (tx, user) => {
        const earlier = await findScan(tx, userId, fields.id);
        if (earlier?.discardedAt)
            throw new Refusal(410, "discarded", "This scan was discarded.");
        if (earlier) return earlier;

        const charge = await takeCharge(tx, user, fields.deep, now);
        // Recognition gets the very bytes that the phone sent: encoding them again blurs barcodes.
        const uploads = photos.map(photo => ({
            ...photo,
            id: randomUUID(),
            asUploaded: true,
        }));
        for (const upload of uploads) await addPhoto(tx, userId, upload, now);

        const photoIds = uploads.map(upload => upload.id);
        const scan = await addScan(
            tx,
            user,
            { ...fields, photoIds, charge },
            now,
        );
        await queueScan(tx, scan);
        return scan;
    });
}
