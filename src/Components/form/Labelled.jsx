import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../Config/theme";
import Text from "../Text";
import { useAnnouncement } from "../useAnnouncement";

/** A field's label above it, and its error or hint below. */
const Labelled = ({ label, hint, error, style, children }) => {
    useAnnouncement(error);
    return (
        <View style={[styles.field, style]}>
            <Text variant="label" aria-hidden>
                {label}
            </Text>
            {children}
            {error && (
                <Text variant="caption" color="loss" role="alert">
                    {error}
                </Text>
            )}
            {hint && !error && (
                <Text variant="caption" color="muted">
                    {hint}
                </Text>
            )}
        </View>
    );
};

export default Labelled;

/** The outline that every field shares. */
export const fieldBox = ({ error, isFocused }) => [
    styles.box,
    isFocused && styles.focused,
    error && styles.invalid,
];

const styles = StyleSheet.create({
    field: { gap: space.xs },
    box: {
        minHeight: 52,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
    },
    focused: {
        borderColor: colors.primary,
        boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
        borderColor: colors.loss,
        boxShadow: `0 0 0 1px ${colors.loss}`,
    },
});
