import { GOALS, goalsOf } from "@tagworth/rules/goals";
import { useMemo } from "react";
import { useSync } from "../Config/contexts";
import { useAccount } from "./account";
import { useRecords, useWhenLoaded } from "./records";

/** The goal of every month that has one, newest first. */
export function useGoals() {
    const records = useRecords(GOALS);
    return useWhenLoaded(
        GOALS,
        useMemo(() => goalsOf(records), [records]),
    );
}

/** Gives a function that sets some of a month's targets. A profit target is in today's currency. */
export function useSaveGoal() {
    const { add, change } = useSync();
    const { currency } = useAccount();
    const records = useRecords(GOALS);

    return (month, targets) => {
        const fields =
            "profitTarget" in targets ? { ...targets, currency } : targets;
        return records.some(({ id }) => id === month)
            ? change(GOALS, month, fields)
            : add(GOALS, { id: month, ...fields });
    };
}
