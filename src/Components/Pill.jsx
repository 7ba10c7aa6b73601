import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../Config/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A button, or with the `role` of a radio or a checkbox, a choice that fills when it is made. */
const Pill = ({ label, role = "button", isChecked, onPress }) => {
    const hasTick = role === "checkbox" && isChecked;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isChecked}
            style={styles.target}
            onPress={onPress}
        >
            <View
                style={[
                    styles.pill,
                    isChecked && styles.checked,
                    hasTick && styles.ticked,
                ]}
            >
                {hasTick && <Icon name="check" size={14} color="inverse" />}
                <Text
                    variant="label"
                    color={isChecked ? "inverse" : "ink"}
                    style={styles.label}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
};

export default Pill;

const styles = StyleSheet.create({
    target: { flexShrink: 1, justifyContent: "center" },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        paddingHorizontal: 14,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.fill,
    },
    checked: { backgroundColor: colors.primary },
    // The tick takes the padding's room, so that no pill moves under the thumb.
    ticked: { paddingHorizontal: 6 },
    label: { flexShrink: 1 },
});
