import { returnsByItem } from "@tagworth/rules/ledger";
import { RETURNS } from "@tagworth/rules/returns";
import { useMemo } from "react";
import { useRecords } from "../../stores/records";

/** Gives a function from an item to its returns, oldest first. */
export function useItemReturns() {
    const returns = useRecords(RETURNS);
    return useMemo(() => returnsByItem(returns), [returns]);
}
