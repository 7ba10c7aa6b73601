import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the message whenever there is a new one. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
