import { percentText, shortMoneyText } from "@tagworth/rules/money";
import { monthName } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import GradientCard from "../../Components/GradientCard";
import HeadlineProfit from "../../Components/HeadlineProfit";
import LeftOutSales from "../../Components/LeftOutSales";
import ProgressBar from "../../Components/ProgressBar";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";

function goalLine({ progress: { profit, itemsSold }, currency, lacksGoals }) {
    if (profit)
        return `${percentText(profit.percent)} of your ${shortMoneyText(profit.target, currency)} goal`;
    if (itemsSold)
        return `${percentText(itemsSold.percent)} of your goal of ${countText(itemsSold.target, "sale")}`;
    return lacksGoals ? "No goal this month yet" : null;
}

const MonthCard = ({ thisMonth }) => {
    const { month, totals, currency, progress } = thisMonth;
    const mainGoal = progress.profit ?? progress.itemsSold;

    return (
        <GradientCard style={styles.card}>
            <View>
                <Text variant="label" color="inverse">
                    {monthName(month)} profit
                </Text>
                <HeadlineProfit totals={totals} currency={currency} />
            </View>
            {mainGoal && (
                <ProgressBar
                    isInverse
                    label="Monthly goal"
                    share={mainGoal.percent / 100}
                />
            )}
            <View style={styles.line}>
                <Text variant="caption" color="inverse">
                    {goalLine(thisMonth)}
                </Text>
                <Text variant="caption" color="inverse">
                    {countText(totals.itemsSold, "sold", "sold")}
                </Text>
            </View>
            <LeftOutSales totals={totals} />
        </GradientCard>
    );
};

export default MonthCard;

const styles = StyleSheet.create({
    card: { gap: space.sm },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.md,
    },
});
