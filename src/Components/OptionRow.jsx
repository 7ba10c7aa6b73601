import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const MARKS = {
    radio: { checked: "check-circle", empty: "circle" },
    checkbox: { checked: "check-square", empty: "square" },
};

/** One answer to a question, as a radio or a checkbox. */
const OptionRow = ({
    role = "radio",
    label,
    detail,
    isChecked,
    style,
    onPress,
}) => (
    <Touchable
        role={role}
        aria-checked={isChecked}
        style={[styles.row, style]}
        onPress={onPress}
    >
        <Icon
            name={isChecked ? MARKS[role].checked : MARKS[role].empty}
            color={isChecked ? "primary" : "border"}
        />
        <View style={styles.words}>
            <Text variant="label">{label}</Text>
            {detail && (
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            )}
        </View>
    </Touchable>
);

export default OptionRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
});
