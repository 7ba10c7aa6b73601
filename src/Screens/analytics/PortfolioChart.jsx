import { dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import {
    chartSummary,
    dateLabels,
    PLOT_HEIGHT,
    tickText,
    valueTicks,
} from "./chartScale";
import PortfolioPlot from "./PortfolioPlot";

const AxisLabels = ({ labels, style }) => (
    <View aria-hidden style={style}>
        {labels.map((label, place) => (
            <Text
                key={place}
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.15}
            >
                {label}
            </Text>
        ))}
    </View>
);

/** One or more days of portfolio value. Above them stands the day last touched, or else the last. */
const PortfolioChart = ({ points, currency, today }) => {
    const [pickedDate, setPickedDate] = useState(null);
    const ticks = useMemo(() => valueTicks(points), [points]);
    const summary = useMemo(
        () => chartSummary(points, currency, today),
        [points, currency, today],
    );

    const marked =
        points.find(point => point.date === pickedDate) ?? points.at(-1);
    const day = marked.date === today ? "Today" : dayText(marked.date, today);
    const value = moneyText(marked.portfolioValue, currency);

    return (
        <View>
            <View
                accessible
                role="group"
                aria-label={`${day}: ${value}`}
                style={styles.reading}
            >
                <Text variant="title">{value}</Text>
                <Text color="muted">{day}</Text>
            </View>
            <View style={styles.chart}>
                <AxisLabels
                    labels={ticks.map(tick => tickText(tick, currency))}
                    style={styles.values}
                />
                <View style={styles.plot}>
                    <PortfolioPlot
                        points={points}
                        ticks={ticks}
                        summary={summary}
                        markedIndex={points.indexOf(marked)}
                        onPick={setPickedDate}
                    />
                    <AxisLabels
                        labels={dateLabels(points)}
                        style={[
                            styles.dates,
                            points.length === 1 && styles.loneDate,
                        ]}
                    />
                </View>
            </View>
        </View>
    );
};

export default PortfolioChart;

const styles = StyleSheet.create({
    reading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: space.sm,
        marginTop: -space.sm,
        marginBottom: space.sm,
    },
    chart: { flexDirection: "row", gap: space.sm },
    values: {
        height: PLOT_HEIGHT,
        justifyContent: "space-between",
        alignItems: "flex-end",
    },
    plot: { flex: 1 },
    dates: { flexDirection: "row", justifyContent: "space-between" },
    loneDate: { justifyContent: "center" },
});
