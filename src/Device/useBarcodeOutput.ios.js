import { useCallback } from "react";
import { useObjectOutput } from "react-native-vision-camera";

// iOS reports a UPC-A as an EAN-13.
const TYPES = ["ean-13", "ean-8", "upc-e"];

/** A camera output that calls `onCodes` with each frame's `{ format, value }` barcodes. */
export function useBarcodeOutput(onCodes) {
    const onObjectsScanned = useCallback(
        objects =>
            onCodes(
                objects.map(({ type, value }) => ({ format: type, value })),
            ),
        [onCodes],
    );
    return useObjectOutput({ types: TYPES, onObjectsScanned });
}
