// The queries here hold no scans. They decide when to ask the server, and the answers go to the scan store.
import { findPriced, hasWords, searchWords } from "@tagworth/rules/scanHistory";
import { POLL_EVERY_MS } from "@tagworth/rules/scans";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useIsOnline } from "../../Api/connection";
import { listScans, readScan } from "../../Api/scans";
import { useAccountScope, useScanStore } from "../../Config/contexts";
import { useAccount } from "../account";
import { listOf } from "./scanStore";
import { useDiscards, useQueuedScans, useWaiting, withEdits } from "./waiting";

const POLL_FOR_MS = 60_000;
// The server has done the waiting by holding the last poll, so the next follows at once.
const NEXT_POLL_MS = 20;
const PENDING_LIST_REFRESH_MS = 3000;
const RECENT_COUNT = 30;

const isPending = scan => scan?.status === "pending";
export const isUnfinished = scan => isPending(scan) || scan.status === "queued";

const useHeldAt = () =>
    useStore(useScanStore().heldPhotos.store, state => state.heldAt);

const withHeldPhoto = (scan, heldAt) =>
    scan.id in heldAt ? { ...scan, heldPhotoId: scan.id } : scan;

/** The queued scans, then the server's. After a lost reply a scan is in both, and shows once. */
export function useKnownScans() {
    const byId = useStore(useScanStore().store, state => state.byId);
    const { currency } = useAccount();
    const heldAt = useHeldAt();
    const queued = useQueuedScans();
    const edits = useWaiting("scanEdit");
    const discards = useDiscards();

    return useMemo(() => {
        const hiddenIds = [
            ...queued.map(({ id }) => id),
            ...discards.map(({ scanId }) => scanId),
        ];
        const accepted = listOf(byId)
            .filter(({ id }) => !hiddenIds.includes(id))
            .map(scan => withEdits(scan, edits));
        // The lookups behind a stalled one will get no answer either.
        const isStalled = queued.some(scan => scan.isStalled && !scan.refusal);
        const isCutOff = scan =>
            !scan.refusal && (isStalled || !scan.isOnItsWay);
        const waiting = queued
            .map(scan => ({ ...scan, currency }))
            .map(scan =>
                isCutOff(scan) ? withEarlierResult(scan, accepted) : scan,
            );
        return [...waiting, ...accepted].map(scan =>
            withHeldPhoto(scan, heldAt),
        );
    }, [byId, currency, heldAt, queued, edits, discards]);
}

/** A barcode or title that was priced before gets `earlierResult`: that scan, at today's asking price. */
function withEarlierResult(scan, accepted) {
    const { currency, askingPrice, isOwned } = scan;
    const earlier = findPriced(
        accepted.filter(other => other.currency === currency),
        scan,
    );
    return earlier
        ? { ...scan, earlierResult: { ...earlier, askingPrice, isOwned } }
        : scan;
}

/** The newest scans and every unfinished one. They are asked for again while any is pending. */
export function useRecentScans() {
    const scope = useAccountScope();
    const { store, readPage } = useScanStore();
    const hasList = useStore(store, state => state.hasList);
    const scans = useKnownScans().filter(
        (scan, place) => place < RECENT_COUNT || isUnfinished(scan),
    );
    const { error, refetch } = useQuery({
        queryKey: ["recentScans"],
        queryFn: () => readPage(() => listScans(scope)),
        refetchInterval: scans.some(isPending) && PENDING_LIST_REFRESH_MS,
    });
    return { scans, hasList, error, refetch };
}

/** The scans that match `search`, as far back as they have been read, with the means to read on. */
export function useScanHistory(search) {
    const scope = useAccountScope();
    const { readPage } = useScanStore();
    const known = useKnownScans();
    const isOnline = useIsOnline();
    const { data, error, hasNextPage, isFetching, fetchNextPage } =
        useInfiniteQuery({
            queryKey: ["scanHistory", search],
            queryFn: async ({ pageParam: beforeId }) => ({
                next: await readPage(() => listScans(scope, beforeId, search), {
                    beforeId,
                    isSearch: search !== "",
                }),
            }),
            initialPageParam: null,
            getNextPageParam: page => page.next,
        });

    // Beyond the pages read, the phone may know only some scans. With no answer, those are still worth showing.
    const lastRead = known.findIndex(
        ({ id }) => id === data?.pages.at(-1).next,
    );
    const isCut = lastRead >= 0 && isOnline && !error;
    const words = searchWords(search);
    return {
        scans: (isCut ? known.slice(0, lastRead + 1) : known).filter(scan =>
            hasWords(scan, words),
        ),
        error,
        isFetching,
        hasMore: !data || hasNextPage,
        loadMore: () => fetchNextPage({ cancelRefetch: false }),
    };
}

/** One accepted scan, which lacks its comps until they have loaded. A pending one is polled for a minute. */
export function useScan(id, { enabled = true } = {}) {
    const scope = useAccountScope();
    const { store, readOne } = useScanStore();
    const scan = useStore(store, state => state.byId[id]);
    const edits = useWaiting("scanEdit");
    const heldAt = useHeldAt();
    const [isOverdue, setIsOverdue] = useState(false);
    const hasEnded = Boolean(scan) && !isPending(scan);

    const { error, refetch } = useQuery({
        queryKey: ["scan", id],
        enabled,
        queryFn: () => readOne(() => readScan(scope, id)).then(() => null),
        refetchInterval({ state }) {
            if (!isPending(scan) || isOverdue || state.fetchStatus !== "idle")
                return false;
            return state.error ? POLL_EVERY_MS : NEXT_POLL_MS;
        },
    });

    // A list can bring news of the scan, but not the comps that go with it.
    const lacksComps = hasEnded && !scan.comps;
    useEffect(() => {
        if (lacksComps) refetch({ cancelRefetch: false });
    }, [lacksComps, refetch]);

    // A second photo sets a scan running again, with a minute of its own.
    useEffect(() => {
        if (hasEnded || !enabled) return setIsOverdue(false);
        const timer = setTimeout(() => setIsOverdue(true), POLL_FOR_MS);
        return () => clearTimeout(timer);
    }, [hasEnded, enabled]);

    return {
        scan: scan && withHeldPhoto(withEdits(scan, edits), heldAt),
        isOverdue,
        error,
        refetch,
    };
}
