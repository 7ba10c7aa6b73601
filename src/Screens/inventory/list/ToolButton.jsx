import { Keyboard, StyleSheet } from "react-native";
import { cardSurface } from "../../../Components/Card";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { radius, space } from "../../../Config/theme";

/** A button beside the search box. It puts the keyboard away, since it opens a sheet. */
const ToolButton = ({ icon, label, onPress, ...props }) => (
    <Touchable
        aria-label={label}
        style={styles.button}
        onPress={() => {
            Keyboard.dismiss();
            onPress();
        }}
        {...props}
    >
        <Icon name={icon} size={16} color="primary" />
        <Text variant="tag" color="primary" maxFontSizeMultiplier={1.3}>
            {label}
        </Text>
    </Touchable>
);

export default ToolButton;

const styles = StyleSheet.create({
    button: {
        ...cardSurface,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: space.xs,
        paddingTop: space.xs,
        borderRadius: radius.control,
    },
});
