import { isProfitUnknown } from "@tagworth/rules/analytics";
import { monthText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { isWithin } from "@tagworth/rules/periods";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Rect } from "react-native-svg";
import Card from "../../Components/Card";
import Text from "../../Components/Text";
import { colors } from "../../Config/theme";
import Chart from "./Chart";
import { AXIS_TEXT_SCALE, valueTicks } from "./chartScale";

const BAR_SHARE = 0.62;
// A month that made next to nothing still shows that it had sales.
const SHORTEST_BAR = 2;

function barColor({ month, profit }, marked, period) {
    if (profit < 0) return colors.loss;
    if (month === marked.month) return colors.primaryDark;
    return isWithin(`${month}-01`, period)
        ? colors.primaryLight
        : colors.primarySoft;
}

/** Twelve months of profit. Those of the chosen period stand out, and a touch reads one. */
const MonthsCard = ({ months, period, currency }) => {
    const [pickedMonth, setPickedMonth] = useState(null);
    const active = months.filter(each => each.itemsSold + each.returnCount > 0);
    if (active.length < 2) return null;

    const marked =
        months.find(({ month }) => month === pickedMonth) ?? months.at(-1);
    const profitText = totals =>
        isProfitUnknown(totals)
            ? "Unknown"
            : moneyText(totals.profit, currency);
    const pick = share =>
        setPickedMonth(
            share === null
                ? null
                : months[
                      Math.min(
                          Math.floor(share * months.length),
                          months.length - 1,
                      )
                  ].month,
        );

    const drawBars = ({ width, yOf }) => {
        const slot = width / months.length;
        return active.map(each => {
            const height = Math.max(
                Math.abs(yOf(each.profit) - yOf(0)),
                SHORTEST_BAR,
            );
            return (
                <Rect
                    key={each.month}
                    x={slot * (months.indexOf(each) + (1 - BAR_SHARE) / 2)}
                    y={each.profit < 0 ? yOf(0) : yOf(0) - height}
                    width={slot * BAR_SHARE}
                    height={height}
                    rx={3}
                    fill={barColor(each, marked, period)}
                />
            );
        });
    };

    return (
        <Card title="Profit by month">
            <Chart
                reading={{
                    label: monthText(marked.month),
                    value: profitText(marked),
                    isLoss: marked.profit < 0,
                }}
                ticks={valueTicks(months.map(each => each.profit))}
                currency={currency}
                summary={`Profit by month: ${active.map(each => `${monthText(each.month)} ${profitText(each)}`).join(", ")}.`}
                draw={drawBars}
                onPick={pick}
            >
                <View aria-hidden style={styles.initials}>
                    {months.map(({ month }) => (
                        <Text
                            key={month}
                            variant={month === marked.month ? "tag" : "caption"}
                            color={month === marked.month ? "ink" : "muted"}
                            align="center"
                            maxFontSizeMultiplier={AXIS_TEXT_SCALE}
                            style={styles.initial}
                        >
                            {monthText(month)[0]}
                        </Text>
                    ))}
                </View>
            </Chart>
        </Card>
    );
};

export default MonthsCard;

const styles = StyleSheet.create({
    initials: { flexDirection: "row" },
    initial: { flex: 1 },
});
