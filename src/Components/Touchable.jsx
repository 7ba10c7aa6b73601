import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../Config/theme";

/** The base of everything tappable: a role, a thumb-sized target and a pressed state. */
const Touchable = ({ role = "button", style, disabled, ...props }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [
            styles.target,
            style,
            pressed && styles.pressed,
            disabled && styles.disabled,
        ]}
        {...props}
    />
);

export default Touchable;

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});
