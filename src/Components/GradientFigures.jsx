import { StyleSheet, View } from "react-native";
import { colors, space } from "../Config/theme";
import Figures from "./Figures";

/** The foot of a gradient card: a rule, its lesser figures, and any notes on them. */
const GradientFigures = ({ figures, children }) => (
    <View style={styles.foot}>
        <Figures isInverse figures={figures} />
        {children}
    </View>
);

export default GradientFigures;

const styles = StyleSheet.create({
    foot: {
        gap: space.md,
        marginTop: space.sm,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.inverseFaint,
    },
});
