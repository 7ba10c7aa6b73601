import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

// An iPhone SE is 667 points tall, and the phones above it start near 800.
const SHORT_SCREEN = 700;

// Not the window: Android's keyboard shortens that, and a new layout would drop the field in use.
const isShortScreen = () => Dimensions.get("screen").height < SHORT_SCREEN;

function subscribe(onChange) {
    const subscription = Dimensions.addEventListener("change", onChange);
    return () => subscription.remove();
}

/** Whether the phone is so short that a screen must make room for its main content. */
export const useIsShortScreen = () =>
    useSyncExternalStore(subscribe, isShortScreen);
