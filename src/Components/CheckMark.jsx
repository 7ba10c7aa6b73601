import { StyleSheet, View } from "react-native";
import { colors, radius } from "../Config/theme";
import Icon from "./Icon";

/** The circle of a checkbox. The row around it is what is tapped. */
const CheckMark = ({ isChecked, style }) => (
    <View style={[styles.box, isChecked && styles.checked, style]}>
        {isChecked && <Icon name="check" size={16} color="inverse" />}
    </View>
);

export default CheckMark;

const styles = StyleSheet.create({
    box: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1.5,
        borderColor: colors.border,
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
