import { StyleSheet, View } from "react-native";
import { space, TOUCH_TARGET } from "../Config/theme";
import Heading from "./Heading";
import IconButton from "./IconButton";

/** At the top of a gradient card, a period's name. With a `unit` it has a step to either side. */
const PeriodStepper = ({ title, unit, isFirst, isLast, onStep }) => (
    <View style={styles.stepper}>
        {unit && (
            <IconButton
                icon="chevron-left"
                label={`Previous ${unit}`}
                color="inverse"
                disabled={isFirst}
                onPress={() => onStep(-1)}
            />
        )}
        <Heading
            variant="label"
            color="inverse"
            align="center"
            style={styles.title}
        >
            {title}
        </Heading>
        {unit && (
            <IconButton
                icon="chevron-right"
                label={`Next ${unit}`}
                color="inverse"
                disabled={isLast}
                onPress={() => onStep(1)}
            />
        )}
    </View>
);

export default PeriodStepper;

const styles = StyleSheet.create({
    stepper: {
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        marginTop: -space.md,
        marginBottom: -space.xs,
        marginHorizontal: -space.md,
    },
    title: { flex: 1 },
});
