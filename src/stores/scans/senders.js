import { changeScan, discardScan, uploadScan } from "../../Api/scans.js";
import { keepWithRefusal } from "../sync/dispatcher.js";

// Several times what a lookup takes on one bar of signal.
const STALLED_MS = 2000;

/**
 * How the outbox sends scans. Its entries are:
 * - "scan": `{photoIds, deep, askingPrice, isOwned, createdAt, mayHaveArrived}`, under the scan's own id
 * - "lookup": the same with a `title` or a `barcode`, no photos, and `isStalled` once its answer is late
 * - "scanEdit": `{scanId, changes}`, or `{scanId, compId, changes, figures}` for one of its comps
 * - "scanDiscard" and "lookupDiscard": `{scanId}`
 *
 * @returns {Object<string, import("../sync/dispatcher.js").Sender>}
 */
export function scanSenders({ scope, scans, onCharge, toast, sendNow }) {
    const upload = {
        async send(entry, outbox) {
            if (!entry.mayHaveArrived)
                await outbox.update(entry.id, { mayHaveArrived: true });
            const scan = await uploadScan(scope, entry).finally(onCharge);
            scans.put(scan);

            for (const [place, fileId] of entry.photoIds.entries())
                await outbox.sentPhotos.add(fileId, scan.photoIds[place]);
        },
        onRefused: (entry, error, outbox) =>
            error.code === "discarded"
                ? outbox.remove([entry])
                : keepWithRefusal(entry, error, outbox),
    };

    const discard = {
        async send({ scanId }) {
            await discardScan(scope, scanId);
            scans.markDiscarded(scanId);
        },
        // The server never had the scan, or a restored backup lacks it.
        onRefused(entry, error, outbox) {
            scans.markDiscarded(entry.scanId);
            return outbox.remove([entry]);
        },
    };

    function lookUp(entry, outbox) {
        const timer = setTimeout(
            () => outbox.update(entry.id, { isStalled: true }),
            STALLED_MS,
        );
        return upload.send(entry, outbox).finally(() => clearTimeout(timer));
    }

    /** A barcode that named no product stays in the outbox, as a scan of its photo. */
    async function followWithPhoto({ id }, outbox) {
        const { failure } = scans.store.getState().byId[id];
        const hasPhotoToTry =
            failure === "unrecognised" && (await scans.heldPhotos.has(id));
        if (!hasPhotoToTry) return outbox.remove([{ id }]);

        await outbox.update(id, {
            type: "scan",
            photoIds: [id],
            isStalled: false,
        });
        sendNow({ id, type: "scan" });
    }

    return {
        scan: { ...upload, lane: "scans" },
        lookup: {
            ...upload,
            lane: "lookups",
            send: lookUp,
            onSent: followWithPhoto,
        },

        // A discard takes its scan's lane, so that it cannot overtake the upload.
        scanDiscard: { ...discard, lane: "scans" },
        lookupDiscard: { ...discard, lane: "lookups" },

        // It follows the records' edits, since it may name a platform that one of them adds.
        scanEdit: {
            lane: "edits",
            send: async entry => scans.put(await changeScan(scope, entry)),
            onRefused(entry, error, outbox) {
                toast(`Your change wasn't saved. ${error.message}`);
                return outbox.remove([entry]);
            },
        },
    };
}
