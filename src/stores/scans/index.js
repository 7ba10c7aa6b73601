import { useContext } from "react";
import { useStore } from "zustand";
import { ScanQueueContext } from "./ScanQueueProvider";

export { default as ScanQueueProvider } from "./ScanQueueProvider";

/** `{ add, remove, retry }` */
export const useScanQueue = () => useContext(ScanQueueContext);

/** The scans that are still on the phone, newest first. */
export function useQueuedScans() {
    const { scans, refusals, sendingId } = useStore(useScanQueue().store);
    return scans
        .map(scan => ({
            ...scan,
            status: "queued",
            refusal: refusals[scan.id],
            isSending: scan.id === sendingId,
        }))
        .reverse();
}

/** The queued scans, then the server's. After a lost reply a scan is in both, and shows once. */
export function useWithQueuedScans(serverScans = []) {
    const queued = useQueuedScans();
    return [
        ...queued,
        ...serverScans.filter(scan => !queued.some(({ id }) => id === scan.id)),
    ];
}
