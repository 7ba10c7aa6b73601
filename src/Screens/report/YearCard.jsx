import { moneyText } from "@tagworth/rules/money";
import { dateRangeText } from "@tagworth/rules/taxYear";
import { StyleSheet, View } from "react-native";
import GradientCard from "../../Components/GradientCard";
import GradientFigures from "../../Components/GradientFigures";
import HeadlineProfit from "../../Components/HeadlineProfit";
import PeriodStepper from "../../Components/PeriodStepper";
import Text from "../../Components/Text";

const YearCard = ({ report, isFirst, isRunning, onStep }) => {
    const money = cents => moneyText(cents, report.currency);
    return (
        <GradientCard>
            <PeriodStepper
                title={isRunning ? `${report.name} so far` : report.name}
                unit="year"
                isFirst={isFirst}
                isLast={isRunning}
                onStep={onStep}
            />
            <View>
                <HeadlineProfit
                    label="Net profit"
                    totals={{ profit: report.netProfit }}
                    currency={report.currency}
                    style={styles.profit}
                />
                <Text variant="caption" color="inverse" align="center">
                    Net profit, {dateRangeText(report)}
                </Text>
            </View>
            <GradientFigures
                figures={[
                    { label: "Sales", value: money(report.revenue) },
                    {
                        label: "Items sold",
                        value: report.itemsSold.toLocaleString("en-US"),
                    },
                    {
                        label: "Returns",
                        value: report.returnCount.toLocaleString("en-US"),
                    },
                ]}
            />
        </GradientCard>
    );
};

export default YearCard;

const styles = StyleSheet.create({
    profit: { justifyContent: "center" },
});
