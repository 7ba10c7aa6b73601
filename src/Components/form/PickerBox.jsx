import { Keyboard, StyleSheet } from "react-native";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";
import { fieldBox } from "./Labelled";

/** A field that opens a picker instead of the keyboard. */
const PickerBox = ({
    label,
    text,
    placeholder,
    icon,
    error,
    isOpen,
    onPress,
}) => (
    <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        aria-expanded={isOpen}
        style={fieldBox({ error, isFocused: isOpen })}
        onPress={() => {
            Keyboard.dismiss();
            onPress();
        }}
    >
        <Text
            variant="input"
            color={text ? "ink" : "muted"}
            style={styles.text}
        >
            {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
    </Touchable>
);

export default PickerBox;

const styles = StyleSheet.create({
    text: { flex: 1 },
});
