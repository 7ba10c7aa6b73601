import { periodTotals } from "@tagworth/rules/analyticsReport";
import { monthOf } from "@tagworth/rules/dates";
import { goalFor, goalProgress } from "@tagworth/rules/goals";
import { monthPeriod } from "@tagworth/rules/periods";
import { useMemo } from "react";
import { useBooks } from "./books";
import { useItems } from "./inventory";
import { useToday } from "./today";

/** This month's totals, its goal and the progress toward it. Null until the items are here. */
export function useThisMonth() {
    const { isLoading, error } = useItems();
    const books = useBooks();
    const { goals, currency } = books;
    const today = useToday();
    const month = monthOf(today);

    const totals = useMemo(
        () => periodTotals(books, monthPeriod(month)),
        [books, month],
    );
    if (isLoading || error) return null;

    const goal = goalFor(goals, month);
    const progress = goalProgress(goal, totals, { currency, today });
    const lacksGoals = !progress.profit && !progress.itemsSold;
    return { month, currency, totals, goal, progress, lacksGoals };
}
