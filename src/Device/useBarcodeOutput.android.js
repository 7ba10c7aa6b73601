import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

const FORMATS = ["ean-13", "ean-8", "upc-a", "upc-e"];

/** A camera output that calls `onCodes` with each frame's `{ format, value }` barcodes. */
export function useBarcodeOutput(onCodes) {
    return useBarcodeScannerOutput({
        barcodeFormats: FORMATS,
        onBarcodeScanned: barcodes =>
            onCodes(
                barcodes.map(({ format, rawValue }) => ({
                    format,
                    value: rawValue,
                })),
            ),
        // A frame that cannot be read shows no barcode. The next one follows at once.
        onError: () => onCodes([]),
    });
}
