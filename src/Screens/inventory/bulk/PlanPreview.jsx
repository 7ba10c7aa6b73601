import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Heading from "../../../Components/Heading";
import Notice from "../../../Components/Notice";
import ShortList from "../../../Components/ShortList";
import Text from "../../../Components/Text";
import { colors, radius, space } from "../../../Config/theme";

const FIRST_STEPS = 3;

/** What a bulk change will do, and to which items it won't. `describe(step)` words one item's change. */
const PlanPreview = ({ plan: { steps, skipped }, summary, describe }) => (
    <>
        {skipped.map(({ reason, count }) => (
            <Notice
                key={reason}
                tone="caution"
                message={`${reason.replace(/\.$/, "")}: ${countText(count, "item")} won't change.`}
            />
        ))}
        {steps.length > 0 && (
            <View style={styles.preview}>
                <Heading variant="strong">What will change</Heading>
                <Text>{summary}</Text>
                <ShortList
                    rows={steps}
                    count={FIRST_STEPS}
                    label="changes"
                    renderRow={step => (
                        <View key={step.item.id} accessible style={styles.step}>
                            <Text
                                variant="caption"
                                color="muted"
                                numberOfLines={1}
                                style={styles.title}
                            >
                                {step.item.title}
                            </Text>
                            <Text
                                variant="tag"
                                align="right"
                                style={styles.change}
                            >
                                {describe(step)}
                            </Text>
                        </View>
                    )}
                />
            </View>
        )}
    </>
);

export default PlanPreview;

const styles = StyleSheet.create({
    preview: {
        gap: space.xs,
        padding: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    step: { flexDirection: "row", gap: space.sm },
    title: { flex: 1 },
    change: { maxWidth: "65%" },
});
