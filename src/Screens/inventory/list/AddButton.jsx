import { StyleSheet } from "react-native";
import IconButton from "../../../Components/IconButton";
import { colors, lift, radius, space } from "../../../Config/theme";

const SIZE = 60;

export const ADD_BUTTON_CLEARANCE = SIZE + space.xl;

const AddButton = ({ onPress }) => (
    <IconButton
        icon="plus"
        label="Add an item"
        color="inverse"
        size={28}
        style={styles.button}
        onPress={onPress}
    />
);

export default AddButton;

const styles = StyleSheet.create({
    button: {
        position: "absolute",
        right: space.lg,
        bottom: space.lg,
        width: SIZE,
        height: SIZE,
        borderRadius: radius.pill,
        backgroundColor: colors.primary,
        boxShadow: lift.floating,
    },
});
