import { findPriced } from "@tagworth/rules/scanHistory";
import { useKnownScans } from "../../../stores/scans";
import { phoneDate, useToday } from "../../../stores/today";

/** Gives a function that says whether a barcode was priced today, so that scanning it again is free. */
export function useIsFreeToday() {
    const scans = useKnownScans();
    const today = useToday();
    return barcode => {
        const last = findPriced(scans, { barcode });
        return Boolean(last) && phoneDate(last.createdAt) === today;
    };
}
