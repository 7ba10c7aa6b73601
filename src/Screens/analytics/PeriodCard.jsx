import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText, percentText } from "@tagworth/rules/money";
import { periodText } from "@tagworth/rules/periods";
import { StyleSheet, View } from "react-native";
import GradientCard from "../../Components/GradientCard";
import GradientFigures from "../../Components/GradientFigures";
import HeadlineProfit from "../../Components/HeadlineProfit";
import LeftOutSales from "../../Components/LeftOutSales";
import PeriodStepper from "../../Components/PeriodStepper";
import Text from "../../Components/Text";
import { colors, radius, space } from "../../Config/theme";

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
    const { totals, net } = report;
    const showsNet =
        net.netProfit !== totals.profit && !isProfitUnknown(totals);

    return (
        <GradientCard>
            <PeriodStepper
                title={periodText(period)}
                unit={period.kind === "all" ? null : period.kind}
                isFirst={period.from <= firstDay}
                isLast={period.to >= today}
                onStep={onStep}
            />
            <View>
                <HeadlineProfit
                    totals={totals}
                    currency={currency}
                    style={styles.profit}
                />
                <Text variant="caption" color="inverse" align="center">
                    {profitCaption(report, period, currency, today)}
                </Text>
            </View>
            {showsNet && (
                <View style={styles.net}>
                    <Text variant="label" color="inverse" align="center">
                        Net profit {moneyText(net.netProfit, currency)}
                    </Text>
                </View>
            )}
            <GradientFigures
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
            >
                <LeftOutSales totals={totals} align="center" />
            </GradientFigures>
        </GradientCard>
    );
};

export default PeriodCard;

const styles = StyleSheet.create({
    profit: { justifyContent: "center" },
    net: {
        alignSelf: "center",
        marginTop: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.primaryDark,
    },
});
