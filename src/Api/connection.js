import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { endpoints } from "../Config/endpoints";

/** Tells react-query, and through it the queues, when the signal or the user comes back. */
export function useConnectionWatch(apiUrl) {
    useEffect(() => {
        NetInfo.configure({
            reachabilityUrl: apiUrl + endpoints.health,
            // Any answer proves a connection. A failing server is an error to show, not "offline".
            reachabilityTest: async () => true,
            shouldFetchWiFiSSID: false,
        });
        return NetInfo.addEventListener(
            ({ isConnected, isInternetReachable }) =>
                onlineManager.setOnline(
                    isConnected !== false && isInternetReachable !== false,
                ),
        );
    }, [apiUrl]);

    useEffect(() => {
        const subscription = AppState.addEventListener("change", state =>
            focusManager.setFocused(state === "active"),
        );
        return () => subscription.remove();
    }, []);
}

export function useIsOnline() {
    return useSyncExternalStore(onlineManager.subscribe, () =>
        onlineManager.isOnline(),
    );
}

export function useIsAppActive() {
    return useSyncExternalStore(focusManager.subscribe, () =>
        focusManager.isFocused(),
    );
}
