import { CURRENCIES } from "@tagworth/rules/money";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Input from "../../Components/form/Input";
import { fieldBox } from "../../Components/form/Labelled";
import { MONEY, useTypedNumber } from "../../Components/form/useTypedNumber";
import Text from "../../Components/Text";
import { colors } from "../../Config/theme";

/** A money field whose row, placeholder or `note` says what it is for. `isDark` suits it to the camera. */
const AmountBox = ({
    currency,
    value,
    error,
    note,
    isDark = false,
    style,
    onChange,
    onBlur,
    ...input
}) => {
    const typing = useTypedNumber(MONEY, value, onChange);
    const [isFocused, setIsFocused] = useState(false);
    const faint = isDark ? "nightMuted" : "muted";
    const leave = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View
            style={[
                fieldBox({ error, isFocused }),
                isDark && styles.darkBox,
                style,
            ]}
        >
            <Text color={faint} aria-hidden>
                {CURRENCIES[currency].symbol.trim()}
            </Text>
            <Input
                placeholderTextColor={colors[faint]}
                style={[styles.input, isDark && styles.darkInput]}
                onFocus={() => setIsFocused(true)}
                onBlur={leave}
                {...typing}
                {...input}
            />
            {note && (
                <Text variant="caption" color={faint} aria-hidden>
                    {note}
                </Text>
            )}
        </View>
    );
};

export default AmountBox;

const styles = StyleSheet.create({
    input: { fontSize: 15 },
    darkBox: { backgroundColor: colors.nightRaised },
    darkInput: { color: colors.inverse },
});
