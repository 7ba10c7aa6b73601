import { useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, space, textStyles } from "../../Config/theme";

// Android opens no keyboard for a field that takes focus while its sheet is still arriving.
const SHEET_OPENING_MS = 300;

/** Bare typed text in the app's type. It fills the row that it is put in. */
const Input = ({ ref, label, autoFocus, onChange, style, ...props }) => {
    const input = useRef(null);
    useImperativeHandle(ref, () => input.current, []);

    useEffect(() => {
        if (!autoFocus) return;
        const timer = setTimeout(
            () => input.current?.focus(),
            SHEET_OPENING_MS,
        );
        return () => clearTimeout(timer);
    }, [autoFocus]);

    return (
        <TextInput
            ref={input}
            aria-label={label}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.muted}
            // A number pad on iOS has no return key unless it is given one.
            enterKeyHint={props.multiline ? undefined : "done"}
            // iOS does not lift a field that scrolls by itself above the keyboard.
            scrollEnabled={!props.multiline}
            style={[styles.input, props.multiline && styles.multiline, style]}
            onChangeText={onChange}
            {...props}
        />
    );
};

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
