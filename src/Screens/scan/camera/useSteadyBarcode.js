import { useEffect, useRef, useState } from "react";
import { createBarcodeTracker, IN_VIEW_MS } from "./barcodeTracker";

/** The steady `barcode` in view, and `onBarcodes` for the viewfinder. `onSteady` hears of each sighting once. */
export function useSteadyBarcode(onSteady) {
    const [tracker] = useState(createBarcodeTracker);
    const [barcode, setBarcode] = useState(null);
    const timer = useRef(null);

    useEffect(() => () => clearTimeout(timer.current), []);

    function onBarcodes(barcodes) {
        const now = Date.now();
        const steady = tracker.see(barcodes, now);
        setBarcode(tracker.inView(now));
        if (steady) onSteady(steady);

        // iOS reports no frames while it sees no barcode.
        clearTimeout(timer.current);
        timer.current = setTimeout(() => setBarcode(null), IN_VIEW_MS);
    }

    return { barcode, onBarcodes };
}
