import { useNavigation } from "@react-navigation/native";
import { chargeFor } from "@tagworth/rules/allowance";
import { useEffect, useEffectEvent, useRef } from "react";
import { useUsage } from "../../Api/usage";
import { paywallParams } from "./paywallParams";

/** Gives a function that opens the paywall, and calls `resume` if the user returns able to pay for the scan. */
export function useOfferScans() {
    const navigation = useNavigation();
    const { data: usage } = useUsage();
    const interrupted = useRef(null);

    const onReturn = useEffectEvent(() => {
        const scan = interrupted.current;
        interrupted.current = null;
        if (scan && usage && !chargeFor(usage, scan.deep).refusal)
            scan.resume();
    });
    useEffect(
        () => navigation.addListener("focus", () => onReturn()),
        [navigation],
    );

    return ({ reason, deep = false, resume }) => {
        interrupted.current = { deep, resume };
        navigation.navigate("Paywall", paywallParams(reason));
    };
}
