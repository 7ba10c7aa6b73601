import { daysLeftIn } from "@tagworth/rules/goals";
import { monthName } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { StyleSheet } from "react-native";
import Gradient from "../../Components/Gradient";
import HeadlineProfit from "../../Components/HeadlineProfit";
import LeftOutSales from "../../Components/LeftOutSales";
import Text from "../../Components/Text";
import { radius, space } from "../../Config/theme";

const MonthSoFar = ({ thisMonth: { month, totals, currency }, today }) => (
    <Gradient style={styles.card}>
        <Text variant="label" color="inverse">
            {monthName(month)} profit so far
        </Text>
        <HeadlineProfit totals={totals} currency={currency} />
        <Text variant="caption" color="inverse">
            {countText(totals.itemsSold, "sale")} ·{" "}
            {countText(daysLeftIn(month, today), "day")} left, counting today
        </Text>
        <LeftOutSales totals={totals} />
    </Gradient>
);

export default MonthSoFar;

const styles = StyleSheet.create({
    card: { gap: space.xs, padding: space.lg, borderRadius: radius.card },
});
