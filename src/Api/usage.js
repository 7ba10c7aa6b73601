import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { KEPT_OFFLINE } from "./queryCache";

export const USAGE_KEY = ["usage"];

export function refreshUsage(queryClient) {
    queryClient.invalidateQueries({ queryKey: USAGE_KEY });
}

/** The plan, the credits and this month's scans. */
export function useUsage() {
    const { api } = useAccountScope();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: USAGE_KEY,
        queryFn: () => api.get(endpoints.usage),
        // Even a moment away, in the store's own app, can change the plan.
        refetchOnWindowFocus: "always",
    });
}

/** Asks the server once. A refetch would go on trying, and wait for a signal that has gone. */
export function useFetchUsage() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return async () =>
        queryClient.setQueryData(USAGE_KEY, await api.get(endpoints.usage));
}
