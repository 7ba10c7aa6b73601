import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastContext } from "../Config/contexts";
import { colors, lift, radius, space } from "../Config/theme";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 3500;

/** Shows toasts over the header. At the foot of the screen, the keyboard would hide them. */
const ToastHost = ({ children }) => {
    const insets = useSafeAreaInsets();
    const [toast, setToast] = useState(null);
    const show = useCallback(message => setToast({ message }), []);

    useAnnouncement(toast?.message);
    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(() => setToast(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={show}>
            {children}
            {toast && (
                <View style={[styles.toast, { top: insets.top + space.xs }]}>
                    <Text color="inverse" align="center">
                        {toast.message}
                    </Text>
                </View>
            )}
        </ToastContext>
    );
};

export default ToastHost;

const styles = StyleSheet.create({
    toast: {
        position: "absolute",
        alignSelf: "center",
        maxWidth: "90%",
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        // The edge sets it off from the camera's black.
        borderWidth: 1,
        borderColor: colors.muted,
        borderRadius: radius.control,
        backgroundColor: colors.ink,
        boxShadow: lift.floating,
        pointerEvents: "none",
    },
});
