import { CODE_LENGTH } from "@tagworth/rules/account";
import { StyleSheet } from "react-native";
import { OtpInput } from "react-native-otp-entry";
import { colors, radius, textStyles } from "../../Config/theme";

const WHOLE_CODE = new RegExp(`\\d{${CODE_LENGTH}}`);

/** The digits that the field's new text stands for. A whole pasted code replaces what was typed. */
function digitsIn(text, typedBefore) {
    const added = text.startsWith(typedBefore)
        ? text.slice(typedBefore.length)
        : text;
    const pastedCode = added.match(WHOLE_CODE)?.[0];
    return pastedCode ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

/** A box for each digit. `ref` gets OtpInput's `setValue` and `focus`. */
const CodeInput = ({ ref, code, onChange, onFilled }) => {
    const takeText = text => {
        const digits = digitsIn(text, code);
        // Setting a full code again would send it again, and use up a guess.
        if (digits !== code) ref.current.setValue(digits);
    };

    return (
        <OtpInput
            ref={ref}
            numberOfDigits={CODE_LENGTH}
            focusColor={colors.primary}
            textInputProps={{
                "aria-label": "Sign-in code",
                // The library's limit would cut a paste short before its spaces are dropped.
                maxLength: undefined,
                onChangeText: takeText,
            }}
            textProps={{ maxFontSizeMultiplier: 1.3 }}
            theme={{
                containerStyle: styles.digits,
                pinCodeContainerStyle: styles.digitBox,
                pinCodeTextStyle: styles.digit,
            }}
            onTextChange={onChange}
            onFilled={onFilled}
        />
    );
};

export default CodeInput;

const styles = StyleSheet.create({
    digits: { gap: 6 },
    digitBox: {
        flex: 1,
        height: 52,
        borderColor: colors.border,
        borderRadius: radius.control,
    },
    digit: { ...textStyles.title, color: colors.ink },
});
