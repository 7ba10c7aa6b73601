// Every call that changes a scan gives the whole scan back.
import { endpoints } from "../Config/endpoints.js";
import { UPLOAD } from "./client.js";

/** A page of scans without their comps, newest first. */
export const listScans = ({ api }, before, search) =>
    api.get(endpoints.scans, { params: { before, q: search || null } });

/** The server holds the answer for a moment while the scan is pending. */
export const readScan = ({ api }, id) =>
    api.get(endpoints.scan(id), { params: { wait: true } });

/** Sends a title, a barcode or photos. Sending the same scan again is charged once. */
export async function uploadScan({ api, photos }, scan) {
    const {
        id,
        deep,
        askingPrice,
        isOwned = false,
        title,
        barcode,
        photoIds,
    } = scan;
    const fields = { id, deep, askingPrice, isOwned };

    if (photoIds.length === 0)
        return api.post(endpoints.scans, { ...fields, title, barcode });
    // Its digits went ahead, and named no product.
    if (barcode) return sendAddedPhoto({ api, photos }, id, photoIds[0]);
    return api.post(
        endpoints.scans,
        await photoForm(photos, photoIds, fields),
        UPLOAD,
    );
}

/** Changes the asking price, platform, postage or ownership, or the comp `compId`. */
export function changeScan({ api }, { scanId, compId, changes }) {
    const path = compId
        ? endpoints.scanComp(scanId, compId)
        : endpoints.scan(scanId);
    return api.patch(path, changes);
}

export const discardScan = ({ api }, id) => api.delete(endpoints.scan(id));

/** Gives `{ signedCopy, lastEditedAt }`. */
export const readSignedCopy = ({ api }, id) => api.get(endpoints.scanCopy(id));

/** Gives `{ results }`, one for each `{ id, signedCopy, isDiscarded }`. */
export const restoreScans = ({ api }, scans) =>
    api.post(endpoints.scanRestore, { scans });

/** Searches again under `{ title }`, in `{ condition }`, or with `{ forgetsTitle }` by the barcode. */
export function searchAgain({ api }, id, { title, condition, forgetsTitle }) {
    if (forgetsTitle) return api.delete(endpoints.scanTitle(id));
    if (title) return api.post(endpoints.scanTitle(id), { title });
    return api.post(endpoints.scanCondition(id), { condition });
}

/** Adds sales that the user saw, or replaces the added ones that have their ids. */
export const saveSales = ({ api }, id, sales) =>
    api.post(endpoints.scanComps(id), { sales });

export const removeSale = ({ api }, id, saleId) =>
    api.delete(endpoints.scanComp(id, saleId));

/** Sends another photo of a scan's item. Sending the same one again counts once. */
export async function addPhoto({ api, photos }, id, { photoId, uri }) {
    await photos.keep(photoId, uri);
    return sendAddedPhoto({ api, photos }, id, photoId).finally(() =>
        photos.remove(photoId),
    );
}

async function sendAddedPhoto({ api, photos }, id, photoId) {
    const form = await photoForm(photos, [photoId], { id: photoId });
    return api.post(endpoints.scanPhotos(id), form, UPLOAD);
}

async function photoForm(photos, photoIds, fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
        form.append(name, String(value ?? ""));
    for (const photoId of photoIds)
        form.append("photo", await photos.uploadPart(photoId));
    return form;
}
