import { StyleSheet, View } from "react-native";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius, space } from "../../../Config/theme";

const MODES = { single: "One item", shelf: "Shelf", owned: "I own this" };

/** What the camera is being used for. */
const ModeSwitch = ({ mode, disabled, onChange }) => (
    <View role="radiogroup" aria-label="Scan mode" style={styles.modes}>
        {Object.entries(MODES).map(([value, label]) => (
            <Touchable
                key={value}
                role="radio"
                aria-checked={value === mode}
                disabled={disabled}
                style={styles.target}
                onPress={() => value !== mode && onChange(value)}
            >
                <View style={[styles.pill, value === mode && styles.chosen]}>
                    <Text
                        variant="label"
                        color={value === mode ? "highlight" : "nightMuted"}
                        maxFontSizeMultiplier={1.2}
                    >
                        {label}
                    </Text>
                </View>
            </Touchable>
        ))}
    </View>
);

export default ModeSwitch;

const styles = StyleSheet.create({
    modes: {
        flexDirection: "row",
        justifyContent: "center",
        marginVertical: -space.sm,
    },
    target: { justifyContent: "center" },
    pill: {
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
    },
    chosen: { backgroundColor: colors.nightRaised },
});
