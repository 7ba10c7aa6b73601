import { daysLeftIn } from "@tagworth/rules/goals";
import { monthName } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import GradientCard from "../../Components/GradientCard";
import HeadlineProfit from "../../Components/HeadlineProfit";
import LeftOutSales from "../../Components/LeftOutSales";
import Text from "../../Components/Text";

const MonthSoFar = ({ thisMonth: { month, totals, currency }, today }) => (
    <GradientCard>
        <Text variant="label" color="inverse">
            {monthName(month)} profit so far
        </Text>
        <HeadlineProfit totals={totals} currency={currency} />
        <Text variant="caption" color="inverse">
            {countText(totals.itemsSold, "sale")} ·{" "}
            {countText(daysLeftIn(month, today), "day")} left, counting today
        </Text>
        <LeftOutSales totals={totals} />
    </GradientCard>
);

export default MonthSoFar;
