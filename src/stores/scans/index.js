import { compFigures, withLeftOut } from "@tagworth/rules/compFigures";
import { useContext } from "react";
import { useStore } from "zustand";
import { useIsOnline } from "../../Api/connection";
import { useToast } from "../../Config/contexts";
import { withEdits } from "./edits";
import { needsUser } from "./queue";
import { EditQueueContext, ScanQueueContext } from "./ScanQueueProvider";

export { default as ScanQueueProvider } from "./ScanQueueProvider";

/** `{ add, remove, retry }` */
export const useScanQueue = () => useContext(ScanQueueContext);

/** The scans that are still on the phone, newest first. */
export function useQueuedScans() {
    const isOnline = useIsOnline();
    const { entries, errors } = useStore(useScanQueue().store);
    return entries
        .map(scan => {
            const error = errors[scan.id];
            return {
                ...scan,
                status: "queued",
                refusal: needsUser(error) ? error : null,
                isOnItsWay: isOnline && !error,
            };
        })
        .reverse();
}

export const useWaitingScanEdits = () =>
    useStore(useContext(EditQueueContext).store).entries;

/** The queued scans, then the server's. After a lost reply a scan is in both, and shows once. */
export function useWithQueuedScans(serverScans = []) {
    const queued = useQueuedScans();
    const edits = useWaitingScanEdits();
    const accepted = serverScans
        .filter(scan => !queued.some(({ id }) => id === scan.id))
        .map(scan => withEdits(scan, edits));
    return [...queued, ...accepted];
}

export function useWithWaitingEdits(serverScan) {
    const edits = useWaitingScanEdits();
    return serverScan && withEdits(serverScan, edits);
}

/** The edits that show at once, with or without a signal. */
export function useScanEdits(scan) {
    const editQueue = useContext(EditQueueContext);
    const toast = useToast();
    const add = edit =>
        editQueue
            .add({ scanId: scan.id, ...edit })
            .catch(() => toast("Your change couldn't be saved on this phone."));

    return {
        setAskingPrice: askingPrice => add({ changes: { askingPrice } }),
        setPlatform: platformId => add({ changes: { platformId } }),
        setLeftOut(compId, leftOut) {
            const comps = withLeftOut(scan.comps, compId, leftOut);
            const figures = compFigures(comps, scan.appraisedOn);
            return add({ compId, changes: { leftOut }, figures });
        },
    };
}
