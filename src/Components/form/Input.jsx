import { StyleSheet, TextInput } from "react-native";
import { colors, space, textStyles } from "../../Config/theme";

/** Bare typed text in the app's type. It fills the row that it is put in. */
const Input = ({ label, onChange, style, ...props }) => (
    <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        // A number pad on iOS has no return key unless it is given one.
        enterKeyHint={props.multiline ? undefined : "done"}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onChangeText={onChange}
        {...props}
    />
);

export default Input;

const styles = StyleSheet.create({
    input: {
        ...textStyles.input,
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        paddingHorizontal: 0,
        paddingVertical: space.sm,
        color: colors.ink,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: {
        minHeight: 88,
        paddingTop: space.md,
        textAlignVertical: "top",
    },
});
