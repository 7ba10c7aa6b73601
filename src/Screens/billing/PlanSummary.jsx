import { FAIR_USE_SCANS, FREE_SCANS } from "@tagworth/rules/allowance";
import { dayText } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import { phoneDate, useToday } from "../../stores/today";
import DebtNotice from "./DebtNotice";

const PlanSummary = ({ usage }) => {
    const today = useToday();
    const isSubscriber = usage.plan === "subscriber";
    const left = isSubscriber
        ? `${usage.includedLeft} of ${FAIR_USE_SCANS}`
        : `${usage.freeLeft} of ${FREE_SCANS} free`;

    return (
        <View style={styles.summary}>
            <View style={styles.titleLine}>
                <Text variant="heading">
                    {isSubscriber ? "Subscriber" : "Free plan"}
                </Text>
                <Tag
                    tone="info"
                    label={countText(Math.max(usage.credits, 0), "credit")}
                />
            </View>
            <Text variant="caption" color="muted">
                {left} scans left this month.
                {isSubscriber &&
                    ` Active until ${dayText(phoneDate(usage.subscribedUntil), today)}.`}
            </Text>
            {usage.credits < 0 && <DebtNotice owed={-usage.credits} />}
        </View>
    );
};

export default PlanSummary;

const styles = StyleSheet.create({
    summary: { gap: space.xs, paddingVertical: space.md },
    titleLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
});
