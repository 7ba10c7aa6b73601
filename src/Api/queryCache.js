import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { notifyManager, QueryClient } from "@tanstack/react-query";
import { isTransient, retryDelay } from "./failures";

// The cache only copies the server, so a new format simply drops the old one.
const CACHE_FORMAT = "1";
const RETRIES = 2;

// By default screens hear of a change on a timer, and a second tap can beat a button turning busy.
notifyManager.setScheduler(queueMicrotask);

/** Query options that keep the answer on the phone. They all share one row, so keep them small. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: 15_000,
                retry: (failures, error) =>
                    failures < RETRIES && isTransient(error),
                retryDelay,
            },
            // A save with no signal should fail and say so, not wait unseen.
            mutations: { networkMode: "always" },
            hydrate: { queries: { gcTime: Infinity } },
        },
    });
}

// The row is written at most once a second, so even a recent one may lack the last change.
function readAsStale(row) {
    const cache = JSON.parse(row);
    for (const query of cache.clientState.queries)
        query.state.isInvalidated = true;
    return cache;
}

export function persistOptionsFor(storage) {
    return {
        persister: createAsyncStoragePersister({
            storage,
            key: "queries",
            deserialize: readAsStale,
        }),
        buster: CACHE_FORMAT,
        maxAge: Infinity,
        dehydrateOptions: {
            shouldDehydrateQuery: query =>
                Boolean(query.meta?.keptOffline) &&
                query.state.data !== undefined,
            shouldDehydrateMutation: () => false,
        },
    };
}
