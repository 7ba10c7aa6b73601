import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, color, size = 22, style, ...props }) => (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
        <Icon name={icon} size={size} color={color} />
    </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center" },
});
