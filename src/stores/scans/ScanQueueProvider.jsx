import { chargeFor } from "@tagworth/rules/allowance";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useState } from "react";
import { useIsAppActive, useIsOnline } from "../../Api/connection";
import { isOutOfScans } from "../../Api/failures";
import { saveScanEdit, uploadScan } from "../../Api/scans";
import { useUsage } from "../../Api/usage";
import { useAccountScope, useToast } from "../../Config/contexts";
import { createEditQueue } from "./edits";
import { createScanQueue } from "./queue";

export const ScanQueueContext = createContext(null);
export const EditQueueContext = createContext(null);

/** Makes an outbox once, and has it send while the app is open and has a signal. */
function useOutbox(create) {
    const isOnline = useIsOnline();
    const isActive = useIsAppActive();
    const [outbox] = useState(create);

    useEffect(() => {
        outbox.load();
    }, [outbox]);

    useEffect(() => {
        if (!isOnline || !isActive) return;
        outbox.resume();
        return outbox.pause;
    }, [outbox, isOnline, isActive]);

    return outbox;
}

const ScanQueueProvider = ({ children }) => {
    const scope = useAccountScope();
    const queryClient = useQueryClient();
    const toast = useToast();
    const { data: usage } = useUsage();

    const scanQueue = useOutbox(() =>
        createScanQueue({
            storage: scope.storage,
            photos: scope.photos,
            upload: scan => uploadScan(scope, queryClient, scan),
        }),
    );
    const editQueue = useOutbox(() =>
        createEditQueue({
            storage: scope.storage,
            save: edit => saveScanEdit(scope, queryClient, edit),
            onRefused: error =>
                toast(`Your change wasn't saved. ${error.message}`),
        }),
    );

    // A scan that met an empty quota goes as soon as something can pay for it.
    useEffect(() => {
        if (!usage) return;
        const { entries, errors } = scanQueue.store.getState();
        entries
            .filter(scan => isOutOfScans(errors[scan.id]))
            .filter(scan => !chargeFor(usage, scan.deep).refusal)
            .forEach(scanQueue.retry);
    }, [scanQueue, usage]);

    return (
        <ScanQueueContext value={scanQueue}>
            <EditQueueContext value={editQueue}>{children}</EditQueueContext>
        </ScanQueueContext>
    );
};

export default ScanQueueProvider;
