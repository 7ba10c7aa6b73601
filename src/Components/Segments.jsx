import { StyleSheet, View } from "react-native";
import { colors, lift, radius, space } from "../Config/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const INSET = 3;

/** A choice of one among two or three short `{ value, label }` options, side by side. */
const Segments = ({ label, options, selected, onSelect, style }) => (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
        {options.map(option => {
            const isSelected = option.value === selected;
            return (
                <Touchable
                    key={option.label}
                    role="radio"
                    aria-checked={isSelected}
                    style={styles.target}
                    onPress={() => onSelect(option.value)}
                >
                    <View
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <Text
                            variant="label"
                            color={isSelected ? "primary" : "muted"}
                            align="center"
                        >
                            {option.label}
                        </Text>
                    </View>
                </Touchable>
            );
        })}
    </View>
);

export default Segments;

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        borderRadius: radius.control,
        backgroundColor: colors.fill,
    },
    target: { flexGrow: 1, padding: INSET },
    segment: {
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        borderRadius: radius.control - INSET,
    },
    selected: { backgroundColor: colors.surface, boxShadow: lift.card },
});
