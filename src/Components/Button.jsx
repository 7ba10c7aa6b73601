import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, space, TOUCH_TARGET } from "../Config/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const INK = {
    filled: "inverse",
    outline: "primary",
    link: "primary",
    danger: "inverse",
    dangerLink: "loss",
};

/** While `busy` it shows a spinner and takes no second tap. */
const Button = ({
    label,
    icon,
    variant = "filled",
    busy = false,
    disabled,
    style,
    ...props
}) => (
    <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        style={[styles.button, styles[variant], style]}
        {...props}
    >
        {busy && <ActivityIndicator aria-hidden color={colors[INK[variant]]} />}
        {icon && !busy && <Icon name={icon} size={18} color={INK[variant]} />}
        <Text
            variant="strong"
            color={INK[variant]}
            align="center"
            style={styles.label}
        >
            {label}
        </Text>
    </Touchable>
);

export default Button;

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1, fontSize: 15 },
    filled: { backgroundColor: colors.primary },
    outline: {
        borderWidth: 1,
        borderColor: colors.primary,
        backgroundColor: colors.surface,
    },
    danger: { backgroundColor: colors.loss },
    link: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
    dangerLink: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
});
