import { chargeFor } from "@tagworth/rules/allowance";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useState } from "react";
import { useIsAppActive, useIsOnline } from "../../Api/connection";
import { isOutOfScans } from "../../Api/failures";
import { uploadScan } from "../../Api/scans";
import { useUsage } from "../../Api/usage";
import { useAccountScope } from "../../Config/contexts";
import { createScanQueue } from "./queue";

export const ScanQueueContext = createContext(null);

const ScanQueueProvider = ({ children }) => {
    const scope = useAccountScope();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    const isActive = useIsAppActive();
    const { data: usage } = useUsage();
    const [queue] = useState(() =>
        createScanQueue({
            ...scope,
            upload: scan => uploadScan(scope, queryClient, scan),
        }),
    );

    useEffect(() => {
        queue.load();
    }, [queue]);

    useEffect(() => {
        if (!isOnline || !isActive) return;
        queue.resume();
        return queue.pause;
    }, [queue, isOnline, isActive]);

    // A scan that met an empty quota goes as soon as something can pay for it.
    useEffect(() => {
        if (!usage) return;
        const { scans, refusals } = queue.store.getState();
        scans
            .filter(
                scan =>
                    isOutOfScans(refusals[scan.id]) &&
                    !chargeFor(usage, scan.deep).refusal,
            )
            .forEach(queue.retry);
    }, [queue, usage]);

    return <ScanQueueContext value={queue}>{children}</ScanQueueContext>;
};

export default ScanQueueProvider;
