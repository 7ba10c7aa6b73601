import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText, percentText } from "@tagworth/rules/money";
import { periodText } from "@tagworth/rules/periods";
import { StyleSheet, View } from "react-native";
import Figures from "../../Components/Figures";
import GradientCard from "../../Components/GradientCard";
import Heading from "../../Components/Heading";
import HeadlineProfit from "../../Components/HeadlineProfit";
import IconButton from "../../Components/IconButton";
import LeftOutSales from "../../Components/LeftOutSales";
import Text from "../../Components/Text";
import { colors, space, TOUCH_TARGET } from "../../Config/theme";

function profitCaption({ totals, totalsBefore }, period, currency, today) {
    const canCompare =
        totalsBefore?.itemsSold > 0 &&
        ![totals, totalsBefore].some(isProfitUnknown);
    if (!canCompare) return "Profit";

    const change = totals.profit - totalsBefore.profit;
    const before =
        period.to < today
            ? `the ${period.kind} before`
            : `this time last ${period.kind}`;
    if (change === 0) return `Profit, the same as ${before}`;
    return `Profit, ${change > 0 ? "up" : "down"} ${moneyText(Math.abs(change), currency)} from ${before}`;
}

/** A period's main figures, with steps back as far as `firstDay` and on as far as today. */
const PeriodCard = ({ report, period, currency, firstDay, today, onStep }) => {
    const { totals } = report;
    const canStep = period.kind !== "all";

    return (
        <GradientCard style={styles.card}>
            <View style={styles.stepper}>
                {canStep && (
                    <IconButton
                        icon="chevron-left"
                        label={`Previous ${period.kind}`}
                        color="inverse"
                        disabled={period.from <= firstDay}
                        onPress={() => onStep(-1)}
                    />
                )}
                <Heading
                    variant="label"
                    color="inverse"
                    align="center"
                    style={styles.title}
                >
                    {periodText(period)}
                </Heading>
                {canStep && (
                    <IconButton
                        icon="chevron-right"
                        label={`Next ${period.kind}`}
                        color="inverse"
                        disabled={period.to >= today}
                        onPress={() => onStep(1)}
                    />
                )}
            </View>
            <HeadlineProfit
                totals={totals}
                currency={currency}
                style={styles.profit}
            />
            <Text variant="caption" color="inverse" align="center">
                {profitCaption(report, period, currency, today)}
            </Text>
            <View style={styles.figures}>
                <Figures
                    isInverse
                    figures={[
                        {
                            label: "Revenue",
                            value: moneyText(totals.revenue, currency),
                        },
                        { label: "ROI", value: percentText(totals.roiPct) },
                        {
                            label: "Items sold",
                            value: totals.itemsSold.toLocaleString("en-US"),
                        },
                    ]}
                />
                <LeftOutSales totals={totals} align="center" />
            </View>
        </GradientCard>
    );
};

export default PeriodCard;

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: space.xs },
    stepper: {
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        marginHorizontal: -space.md,
    },
    title: { flex: 1 },
    profit: { justifyContent: "center" },
    figures: {
        gap: space.md,
        marginTop: space.md,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.inverseFaint,
    },
});
