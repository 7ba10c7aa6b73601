import {
    newPlatformId,
    platformEdits,
    PLATFORMS,
    platformsIn,
} from "@tagworth/rules/platforms";
import { useMemo } from "react";
import { useSync } from "../Config/contexts";
import { useAccount } from "./account";
import { useRecords, useWhenLoaded } from "./records";

/**
 * Every platform of the account, archived ones too, since past sales still name them. Their amounts
 * are those for `currency`, which is the account's unless a scan or an item has its own.
 */
export function usePlatforms(currency) {
    const account = useAccount();
    const records = useRecords(PLATFORMS);
    const amountsIn = currency ?? account.currency;
    const platforms = useMemo(
        () => platformsIn(records, amountsIn),
        [records, amountsIn],
    );
    return useWhenLoaded(PLATFORMS, platforms);
}

export function usePlatformActions() {
    const { save } = useSync();
    const account = useAccount();
    const platforms = useRecords(PLATFORMS);
    const saveAs = (action, recordId, values) =>
        save(platformEdits({ action, recordId, values }, account));

    return {
        addPlatform: values =>
            saveAs("add", newPlatformId(values, platforms), values),
        changePlatform: (id, values) => saveAs("change", id, values),
    };
}
