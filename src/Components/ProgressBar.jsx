import { StyleSheet, View } from "react-native";
import { colors, radius } from "../Config/theme";

/** `share` runs from 0 to 1; the bar stops at either end. */
const ProgressBar = ({ label, share, isInverse = false }) => {
    const percent = Math.floor(Math.min(Math.max(share, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, isInverse && styles.inverseTrack]}
        >
            <View
                style={[
                    styles.bar,
                    isInverse && styles.inverseBar,
                    { width: `${percent}%` },
                ]}
            />
        </View>
    );
};

export default ProgressBar;

const styles = StyleSheet.create({
    track: { borderRadius: radius.pill, backgroundColor: colors.primaryTint },
    bar: {
        height: 8,
        borderRadius: radius.pill,
        backgroundColor: colors.primaryLight,
    },
    inverseTrack: { backgroundColor: colors.inverseFaint },
    inverseBar: { backgroundColor: colors.highlight },
});
