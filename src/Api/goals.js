import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { KEPT_OFFLINE } from "./queryCache";

const GOALS_KEY = ["goals"];

/** The goal of every month that has one, newest first. */
export function useGoals() {
    const { api } = useAccountScope();
    return useQuery({
        ...KEPT_OFFLINE,
        queryKey: GOALS_KEY,
        queryFn: async () => (await api.get(endpoints.goals)).goals,
    });
}

export function useSaveGoal() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ month, profitTarget, itemsSoldTarget }) =>
            api.put(endpoints.goal(month), { profitTarget, itemsSoldTarget }),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: GOALS_KEY }),
    });
}
