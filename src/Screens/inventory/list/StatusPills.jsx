import { STATUS_FILTERS } from "@tagworth/rules/itemFilters";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius } from "../../../Config/theme";

// With less room than this, as at large text sizes, the statuses go three to a line.
const ONE_LINE_WIDTH = 320;

/** Each count sits under its status, so that all six fit a small phone. */
const StatusPills = ({ byStatus, selected, onSelect }) => {
    const { width, fontScale } = useWindowDimensions();
    const wraps = width / fontScale < ONE_LINE_WIDTH;

    return (
        <View role="radiogroup" aria-label="Status" style={styles.track}>
            {Object.entries(STATUS_FILTERS).map(([status, name]) => {
                const isSelected = status === selected;
                if (
                    status === "removed" &&
                    byStatus.removed.length === 0 &&
                    !isSelected
                )
                    return null;

                const count = byStatus[status].length.toLocaleString("en-US");
                const color = isSelected ? "inverse" : "ink";
                return (
                    <Touchable
                        key={status}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={`${name} ${count}`}
                        style={[
                            styles.pill,
                            wraps && styles.third,
                            isSelected && styles.selected,
                        ]}
                        onPress={() => onSelect(status)}
                    >
                        <Text variant="caption" color={color}>
                            {name}
                        </Text>
                        <Text variant="tag" color={color}>
                            {count}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
};

export default StatusPills;

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        borderRadius: radius.control,
        backgroundColor: colors.fill,
    },
    pill: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 2,
        borderRadius: radius.control,
    },
    third: { minWidth: "30%" },
    selected: { backgroundColor: colors.primary },
});
