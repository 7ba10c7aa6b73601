import { periodTotals } from "@tagworth/rules/analyticsReport";
import { monthOf } from "@tagworth/rules/dates";
import { goalFor, goalProgress } from "@tagworth/rules/goals";
import { monthPeriod } from "@tagworth/rules/periods";
import { useMemo } from "react";
import { useAccount, useToday } from "../Api/account";
import { useGoals } from "../Api/goals";
import { useItems } from "./inventory";

/** This month's totals, its goal and the progress toward it. Null until the items are here. */
export function useThisMonth() {
    const { items, isLoading, error } = useItems();
    const { currency } = useAccount();
    const { data: goals } = useGoals();
    const today = useToday();
    const month = monthOf(today);

    const totals = useMemo(
        () => periodTotals({ items, currency, period: monthPeriod(month) }),
        [items, currency, month],
    );
    if (isLoading || error) return null;

    const goal = goalFor(goals ?? [], month);
    const progress = goalProgress(goal, totals, { currency, today });
    const lacksGoals =
        goals !== undefined && !progress.profit && !progress.itemsSold;
    return { month, currency, totals, goal, progress, lacksGoals };
}
