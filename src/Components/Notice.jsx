import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const ICONS = {
    info: "info",
    gain: "check-circle",
    caution: "alert-triangle",
    loss: "alert-circle",
};

/** A tinted message, with an optional `{ label, onPress }` action. The "loss" tone is an error. */
const Notice = ({ message, tone = "info", icon = ICONS[tone], action }) => {
    const ink = { color: tones[tone].ink };
    const isError = tone === "loss";

    useAnnouncement(isError && message);

    return (
        <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size={16} style={ink} />
            <Text
                role={isError ? "alert" : undefined}
                style={[styles.message, ink]}
            >
                {message}
            </Text>
            {action && (
                <Touchable style={styles.action} onPress={action.onPress}>
                    <Text variant="strong" style={[styles.actionLabel, ink]}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
};

export default Notice;

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.control,
    },
    message: { flex: 1, paddingVertical: 10, fontSize: 13, lineHeight: 19 },
    action: {
        justifyContent: "center",
        alignItems: "flex-end",
        maxWidth: "40%",
    },
    actionLabel: { textDecorationLine: "underline" },
});
