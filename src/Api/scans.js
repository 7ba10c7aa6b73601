import { POLL_EVERY_MS } from "@tagworth/rules/scans";
import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAccountScope } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { UPLOAD } from "./client";
import { KEPT_OFFLINE } from "./queryCache";
import { USAGE_KEY } from "./usage";

const LISTS_KEY = ["scanLists"];
const RECENT_KEY = [...LISTS_KEY, "recent"];
const HISTORY_KEY = [...LISTS_KEY, "all"];
const scanKey = id => ["scan", id];

const POLL_FOR_MS = 60_000;
// The server has done the waiting by holding the last poll, so the next follows at once.
const NEXT_POLL_MS = 20;
const PENDING_LIST_REFRESH_MS = 3000;

const isPending = scan => scan?.status === "pending";

function refreshListsAndUsage(queryClient) {
    queryClient.invalidateQueries({ queryKey: LISTS_KEY });
    queryClient.invalidateQueries({ queryKey: USAGE_KEY });
}

/** Shows the server's answer wherever the scan is, in case the signal goes before the lists reload. */
function showScan(queryClient, scan) {
    const listed = { ...scan, comps: undefined };
    const replacedIn = scans =>
        scans.map(other => (other.id === scan.id ? listed : other));

    queryClient.setQueryData(scanKey(scan.id), scan);
    queryClient.setQueryData(RECENT_KEY, scans => {
        if (!scans) return;
        const isNewest = scans.every(other => other.createdAt < scan.createdAt);
        return isNewest ? [listed, ...scans] : replacedIn(scans);
    });
    queryClient.setQueryData(
        HISTORY_KEY,
        history =>
            history && {
                ...history,
                pages: history.pages.map(page => ({
                    ...page,
                    scans: replacedIn(page.scans),
                })),
            },
    );
}

/** Sends a scan from the phone's queue. Sending the same one again is charged once. */
export async function uploadScan(
    { api, photos },
    queryClient,
    { id, deep, askingPrice, title, photoIds },
) {
    const fields = { id, deep, askingPrice };
    try {
        const scan = title
            ? await api.post(endpoints.scans, { ...fields, title })
            : await api.post(
                  endpoints.scans,
                  await photoForm(photos, photoIds, fields),
                  UPLOAD,
              );
        showScan(queryClient, scan);
    } finally {
        refreshListsAndUsage(queryClient);
    }
}

async function photoForm(photos, photoIds, fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
        form.append(name, String(value ?? ""));
    for (const photoId of photoIds)
        form.append("photo", await photos.uploadPart(photoId));
    return form;
}

/** Sends a change of asking price or platform, or of the comp `compId`. */
export async function saveScanEdit(
    { api },
    queryClient,
    { scanId, compId, changes },
) {
    const path = compId
        ? endpoints.scanComp(scanId, compId)
        : endpoints.scan(scanId);
    showScan(queryClient, await api.patch(path, changes));

    // A read that set out before the change would bring the old value back.
    for (const queryKey of [scanKey(scanId), LISTS_KEY])
        queryClient.invalidateQueries({ queryKey, fetchStatus: "fetching" });
}

/** The newest scans, without their comps. They are asked for again while any is pending. */
export function useRecentScans() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: RECENT_KEY,
        async queryFn() {
            const { scans } = await api.get(endpoints.scans);
            const hasEnded = before =>
                isPending(before) &&
                !isPending(scans.find(({ id }) => id === before.id));

            if (queryClient.getQueryData(RECENT_KEY)?.some(hasEnded)) {
                queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
                // If it failed, its charge has come back.
                queryClient.invalidateQueries({ queryKey: USAGE_KEY });
            }
            return scans;
        },
        refetchInterval: ({ state }) =>
            state.data?.some(isPending) ? PENDING_LIST_REFRESH_MS : false,
    });
}

export function useScanHistory() {
    const { api } = useAccountScope();
    return useInfiniteQuery({
        queryKey: HISTORY_KEY,
        queryFn: ({ pageParam }) =>
            api.get(endpoints.scans, { params: { before: pageParam } }),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        select: ({ pages }) => pages.flatMap(page => page.scans),
    });
}

/** One scan, which lacks its comps until they have loaded. A pending one is polled for a minute. */
export function useScan(id) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    const listed = useRecentScans().data?.find(scan => scan.id === id);
    const [isOverdue, setIsOverdue] = useState(false);
    const isListedAsEnded = Boolean(listed) && !isPending(listed);

    useEffect(() => {
        const timer = setTimeout(() => setIsOverdue(true), POLL_FOR_MS);
        return () => clearTimeout(timer);
    }, []);

    const { data, error, refetch } = useQuery({
        queryKey: scanKey(id),
        async queryFn() {
            const before = queryClient.getQueryData(scanKey(id)) ?? listed;
            const scan = await api.get(endpoints.scan(id), {
                params: { wait: true },
            });
            if (isPending(before) && !isPending(scan)) {
                showScan(queryClient, scan);
                refreshListsAndUsage(queryClient);
            }
            return scan;
        },
        refetchInterval({ state }) {
            if (!isPending(state.data) || state.fetchStatus !== "idle")
                return false;
            if (isOverdue && !isListedAsEnded) return false;
            return state.error ? POLL_EVERY_MS : NEXT_POLL_MS;
        },
    });

    const isListAhead = !data || (isPending(data) && isListedAsEnded);
    return { scan: isListAhead ? listed : data, isOverdue, error, refetch };
}

/** A change that only the server can work out. It answers with the whole scan. */
function useServerEdit(id, path) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: body => api.post(path, body),
        onSuccess: scan => showScan(queryClient, scan),
        onSettled: () => refreshListsAndUsage(queryClient),
    });
}

export const useRetitleScan = id => useServerEdit(id, endpoints.scanTitle(id));
export const useAddSale = id => useServerEdit(id, endpoints.scanComps(id));

export function useDiscardScan(id) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.delete(endpoints.scan(id)),
        onSettled: () => refreshListsAndUsage(queryClient),
    });
}
