import { StyleSheet, View } from "react-native";
import Figures from "../../../Components/Figures";
import { colors, radius, space } from "../../../Config/theme";

/** At the top of a sheet, the figures that follow from what is typed below. */
const Outcome = ({ figures }) => (
    <View style={styles.outcome}>
        <Figures figures={figures} />
    </View>
);

export default Outcome;

const styles = StyleSheet.create({
    outcome: {
        padding: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
});
