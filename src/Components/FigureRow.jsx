import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Text from "./Text";

/** A label with its figure at the far end. `variant` and `color` are the figure's. */
const FigureRow = ({
    label,
    value,
    variant = "label",
    color,
    labelColor = "muted",
}) => (
    <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.row}
    >
        <Text color={labelColor} style={styles.label}>
            {label}
        </Text>
        <Text variant={variant} color={color}>
            {value}
        </Text>
    </View>
);

export default FigureRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    label: { flex: 1 },
});
