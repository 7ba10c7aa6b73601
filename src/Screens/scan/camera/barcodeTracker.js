import { withoutStickers } from "@tagworth/rules/barcodes";

// A barcode that the camera only sweeps past, or misreads for a frame, must not cost a scan.
const STEADY_MS = 300;
const STEADY_READS = 3;
/** A barcode that was last read longer ago than this may be on the item before. */
export const IN_VIEW_MS = 400;
// Focusing or taking a photo can hide a barcode for a moment, and it is still the same sighting.
const GONE_MS = 1500;

/** Follows the barcodes in the viewfinder from frame to frame. Times are in milliseconds. */
export function createBarcodeTracker() {
    let sightings = [];

    return {
        /** Takes a frame's barcodes. Gives the one that has just become steady, once a sighting, or null. */
        see(barcodes, now) {
            const seen = [...new Set(withoutStickers(barcodes))];
            sightings = sightings.filter(
                ({ lastAt, isSteady }) =>
                    now - lastAt < (isSteady ? GONE_MS : IN_VIEW_MS),
            );
            // With two products in the frame, there is no telling which is meant.
            if (seen.length !== 1) return null;

            const [barcode] = seen;
            const before = sightings.find(each => each.barcode === barcode);
            const firstAt = before?.firstAt ?? now;
            const reads = (before?.reads ?? 0) + 1;
            const isSteady =
                reads >= STEADY_READS && now - firstAt >= STEADY_MS;
            sightings = [
                ...sightings.filter(each => each !== before),
                { barcode, firstAt, lastAt: now, reads, isSteady },
            ];
            return isSteady && !before.isSteady ? barcode : null;
        },

        /** The steady barcode that the camera is on, or null. */
        inView(now) {
            const latest = sightings.at(-1);
            return latest?.isSteady && now - latest.lastAt < IN_VIEW_MS
                ? latest.barcode
                : null;
        },
    };
}
