import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { ACCOUNT_KEY } from "./account";
import { KEPT_OFFLINE } from "./queryCache";

const PLATFORMS_KEY = ["platforms"];

/** Every platform of the account, archived ones too, since past sales still name them. */
export function usePlatforms() {
    const { api } = useAccountScope();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: PLATFORMS_KEY,
        queryFn: async () => (await api.get(endpoints.platforms)).platforms,
    });
}

/** Adds a platform, or changes the one whose id is given. */
export function useSavePlatform() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    // Adding or archiving can change the account's default platform.
    const refresh = () =>
        Promise.all(
            [PLATFORMS_KEY, ACCOUNT_KEY].map(queryKey =>
                queryClient.invalidateQueries({ queryKey }),
            ),
        );

    return useMutation({
        mutationFn: ({ id, ...fields }) =>
            id
                ? api.patch(endpoints.platform(id), fields)
                : api.post(endpoints.platforms, fields),
        onSuccess: refresh,
        // It may be saved with only the reply lost. The error shows without waiting to find out.
        onError() {
            refresh();
        },
    });
}
