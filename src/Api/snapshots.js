import { useQuery } from "@tanstack/react-query";
import { useAccountScope } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { useAccount } from "./account";
import { KEPT_OFFLINE } from "./queryCache";

/** The portfolio's recorded value on each day, in the account's currency. */
export function useSnapshots() {
    const { api } = useAccountScope();
    const { currency } = useAccount();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: ["snapshots", currency],
        queryFn: async () => (await api.get(endpoints.snapshots)).snapshots,
    });
}
