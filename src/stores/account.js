import { SETTINGS, settingsEdit, targetsIn } from "@tagworth/rules/account";
import { useEffect, useEffectEvent, useMemo } from "react";
import { phoneTimeZone } from "../Api/account";
import { useIsAppActive } from "../Api/connection";
import { useAccountScope, useSync } from "../Config/contexts";
import { useRecords } from "./records";

/** The account's id, email and settings, with `minProfit` in its present currency. */
export function useAccount() {
    const { id, email } = useAccountScope().account;
    const [settings] = useRecords(SETTINGS);
    return useMemo(
        () => ({ ...targetsIn(settings, settings.currency), id, email }),
        [settings, id, email],
    );
}

export function useChangeSettings() {
    const { save } = useSync();
    const account = useAccount();
    return changes => save([settingsEdit(changes, account)]);
}

/**
 * Moves the account to the phone's time zone when the user travels. It looks only as the app comes
 * to the front, or two phones in different zones would take turns for ever.
 */
export function useTimeZoneSync() {
    const changeSettings = useChangeSettings();
    const isActive = useIsAppActive();
    const follow = useEffectEvent(() =>
        changeSettings({ timeZone: phoneTimeZone() }),
    );

    useEffect(() => {
        if (isActive) follow();
    }, [isActive]);
}
