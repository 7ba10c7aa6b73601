import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { useAccountScope, useToast } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { UPLOAD } from "./client";
import { isTransient, retryDelay } from "./failures";
import { KEPT_OFFLINE } from "./queryCache";
import { USAGE_KEY } from "./usage";

const LISTS_KEY = ["scanLists"];
const RECENT_KEY = [...LISTS_KEY, "recent"];
const scanKey = id => ["scan", id];

// The server holds each poll for two seconds, or until the scan is done, so the next follows at once.
const NEXT_POLL_MS = 20;
const POLL_AFTER_ERROR_MS = 2000;
const PENDING_LIST_REFRESH_MS = 3000;

const isPending = scan => scan?.status === "pending";

function refreshListsAndUsage(queryClient) {
    queryClient.invalidateQueries({ queryKey: LISTS_KEY });
    queryClient.invalidateQueries({ queryKey: USAGE_KEY });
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
        queryClient.setQueryData(scanKey(id), scan);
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

/** The newest scans, without their comps. */
export function useRecentScans() {
    const { api } = useAccountScope();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: RECENT_KEY,
        queryFn: async () => (await api.get(endpoints.scans)).scans,
        refetchInterval: ({ state }) =>
            state.data?.some(isPending) ? PENDING_LIST_REFRESH_MS : false,
    });
}

export function useScanHistory() {
    const { api } = useAccountScope();
    return useInfiniteQuery({
        queryKey: [...LISTS_KEY, "all"],
        queryFn: ({ pageParam }) =>
            api.get(endpoints.scans, { params: { before: pageParam } }),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        select: ({ pages }) => pages.flatMap(page => page.scans),
    });
}

/** One scan with its comps. With `polls`, it is asked for again until it is no longer pending. */
export function useScan(id, { polls }) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useQuery({
        queryKey: scanKey(id),
        async queryFn() {
            const before = queryClient.getQueryData(scanKey(id));
            const scan = await api.get(endpoints.scan(id), {
                params: { wait: true },
            });
            if (scan.status !== before?.status)
                refreshListsAndUsage(queryClient);
            return scan;
        },
        refetchInterval({ state }) {
            if (!polls || !isPending(state.data)) return false;
            return state.error ? POLL_AFTER_ERROR_MS : NEXT_POLL_MS;
        },
    });
}

/** A change that shows at once and is saved in order behind the scenes, waiting for a signal if it must. */
function useInstantEdit(id, { send, apply }) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    const toast = useToast();
    return useMutation({
        scope: { id },
        networkMode: "online",
        retry: (failures, error) => isTransient(error),
        retryDelay,
        mutationFn: change => send(api, change),
        onMutate(change) {
            const edited = scan =>
                scan?.id === id ? apply(scan, change) : scan;
            queryClient.cancelQueries({
                queryKey: scanKey(id),
                predicate: query => query.state.data !== undefined,
            });
            queryClient.setQueryData(scanKey(id), edited);
            queryClient.setQueryData(RECENT_KEY, scans => scans?.map(edited));
        },
        onError(error) {
            toast(`Your change wasn't saved. ${error.message}`);
            queryClient.invalidateQueries({ queryKey: scanKey(id) });
        },
        onSettled() {
            queryClient.invalidateQueries({ queryKey: LISTS_KEY });
        },
    });
}

/** Changes the asking price or the platform. */
export function useChangeScan(id) {
    return useInstantEdit(id, {
        send: (api, changes) => api.patch(endpoints.scan(id), changes),
        apply: (scan, changes) => ({ ...scan, ...changes }),
    });
}

export function useLeaveCompOut(id) {
    return useInstantEdit(id, {
        send: (api, { compId, leftOut }) =>
            api.patch(endpoints.scanComp(id, compId), { leftOut }),
        apply: (scan, { compId, leftOut }) => ({
            ...scan,
            comps: scan.comps?.map(comp =>
                comp.id === compId ? { ...comp, leftOut } : comp,
            ),
        }),
    });
}

/** A change that only the server can work out. It answers with the whole scan. */
function useServerEdit(id, path) {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: body => api.post(path, body),
        onSuccess: scan => queryClient.setQueryData(scanKey(id), scan),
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
