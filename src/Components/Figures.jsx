import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Text from "./Text";

/** A line of `{ label, value, color }` figures, which wraps when they are long. */
const Figures = ({ figures, isInverse = false }) => (
    <View style={styles.line}>
        {figures.map(({ label, value, color }) => (
            <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${value}`}
                style={styles.figure}
            >
                <Text variant="heading" color={isInverse ? "inverse" : color}>
                    {value}
                </Text>
                <Text variant="caption" color={isInverse ? "inverse" : "muted"}>
                    {label}
                </Text>
            </View>
        ))}
    </View>
);

export default Figures;

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    figure: { flexGrow: 1, minWidth: 64, alignItems: "center" },
});
