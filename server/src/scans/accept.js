import { randomUUID } from "node:crypto";
import {
    barcodeScanSchema,
    photoScanSchema,
    typedScanSchema,
} from "@tagworth/rules/scans";
import { withUserLocked } from "../account/lock.js";
import { parseBarcode } from "../catalogue/barcodes.js";
import { checked } from "../core/input.js";
import { Refusal } from "../core/refusal.js";
import { addPhoto } from "../photos/store.js";
import { readPhotoForm } from "../photos/upload.js";
import { takeCharge } from "../usage/charges.js";
import { queueScan } from "./queue.js";
import { earlierResult } from "./repeats.js";
import { runScan } from "./run.js";
import { addScan, findScan, requireScan, saveScan } from "./store.js";

/** The checked fields and photos of a new scan, which is a form with photos or JSON with a title or a barcode. */
export async function readNewScan(request) {
    if (!request.isMultipart())
        return { ...readLookup(request.body), photos: [] };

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

function readLookup(body) {
    if (body?.barcode == null || body.title != null)
        return checked(typedScanSchema, body);

    // An ISBN may come with its hyphens, or in its ten-digit form.
    const digits =
        typeof body.barcode === "string" && parseBarcode(body.barcode);
    const { barcode, ...scan } = checked(barcodeScanSchema, {
        ...body,
        barcode: digits || body.barcode,
    });
    return { ...scan, sentBarcode: barcode };
}

function centsInForm(text = "") {
    if (text === "") return null;
    if (/^\d+$/.test(text)) return Number(text);
    throw new Refusal(400, "invalid", "Send the asking price in whole cents.", {
        field: "askingPrice",
    });
}

/**
 * Gives a new scan as it stands. Photos wait for a worker. Anything else is looked up at once, so
 * that it never waits behind them and its answer needs no second request.
 */
export async function startScan({ db, clock }, user, fields) {
    const scan = await acceptScan(db, user.id, fields, clock.now());
    if (scan.status !== "pending" || scan.photoIds.length > 0) return scan;

    await runScan({ db, clock }, { ...scan, timeZone: user.timeZone });
    return requireScan(db, user.id, scan.id);
}

/** Holds the charge, stores the scan and queues its photos, all or nothing. Sending it again changes nothing. */
function acceptScan(db, userId, { photos, ...fields }, now) {
    return withUserLocked(db, userId, async (tx, user) => {
        const earlier = await findScan(tx, userId, fields.id);
        if (earlier?.discardedAt)
            throw new Refusal(410, "discarded", "This scan was discarded.");
        if (earlier) return earlier;

        const asked = {
            condition: user.scanCondition,
            ...fields,
            userId,
            timeZone: user.timeZone,
            currency: user.currency,
            createdAt: now,
            photoIds: [],
        };
        const repeated = await earlierResult(tx, asked, fields.condition);
        if (repeated)
            return saveScan(tx, { ...(await addScan(tx, asked)), ...repeated });

        const charge = await takeCharge(tx, user, fields.deep, now);
        // Recognition gets the very bytes that the phone sent: encoding them again blurs barcodes.
        const uploads = photos.map(photo => ({
            ...photo,
            id: randomUUID(),
            asUploaded: true,
        }));
        for (const upload of uploads) await addPhoto(tx, userId, upload, now);

        const photoIds = uploads.map(upload => upload.id);
        const scan = await addScan(tx, { ...asked, photoIds, charge });
        if (photoIds.length > 0) await queueScan(tx, scan);
        return scan;
    });
}
