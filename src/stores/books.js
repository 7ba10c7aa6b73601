import { DISTANCE_RATES } from "@tagworth/rules/distances";
import { EXPENSES } from "@tagworth/rules/expenses";
import { GOALS, goalsOf } from "@tagworth/rules/goals";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { PLATFORMS } from "@tagworth/rules/platforms";
import { RECORDED_VALUES } from "@tagworth/rules/recordedValues";
import { RETURNS } from "@tagworth/rules/returns";
import { useMemo } from "react";
import { useAccount } from "./account";
import { useRecords } from "./records";

/** The account's `Books`, with waiting edits applied. It stays the same object until a record changes. */
export function useBooks() {
    const { currency, taxYearStart } = useAccount();
    const items = useRecords(ITEMS);
    const returns = useRecords(RETURNS);
    const hauls = useRecords(HAULS);
    const expenses = useRecords(EXPENSES);
    const distanceRates = useRecords(DISTANCE_RATES);
    const recordedValues = useRecords(RECORDED_VALUES);
    const platforms = useRecords(PLATFORMS);
    const goals = useRecords(GOALS);

    return useMemo(
        () => ({
            items,
            returns,
            hauls,
            expenses,
            distanceRates,
            recordedValues,
            platforms,
            goals: goalsOf(goals),
            currency,
            taxYearStart,
        }),
        [
            items,
            returns,
            hauls,
            expenses,
            distanceRates,
            recordedValues,
            platforms,
            goals,
            currency,
            taxYearStart,
        ],
    );
}
