import { dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { memo, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Circle, Line, Path } from "react-native-svg";
import { colors } from "../../Config/theme";
import AxisLabels from "./AxisLabels";
import Chart from "./Chart";
import {
    chartSummary,
    dateLabels,
    xScale,
    INSET,
    valueTicks,
    yScale,
} from "./chartScale";

// Years of days make a long path, which a drag must not work out again.
const ValueLine = memo(({ points, ticks, width }) => {
    const xOf = xScale(points.length, width);
    const yOf = yScale(ticks);
    const line = `M${points.map((point, n) => `${xOf(n).toFixed(1)} ${yOf(point.portfolioValue).toFixed(1)}`).join("L")}`;
    return (
        <>
            <Path
                d={`${line}V${yOf(0)}H${xOf(0)}Z`}
                fill={colors.primary}
                fillOpacity={0.12}
            />
            <Path
                d={line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeLinecap="round"
            />
        </>
    );
});

/** One or more days of portfolio value. Above them stands the day last touched, or else the last. */
const PortfolioChart = ({ points, currency, today }) => {
    const [pickedDate, setPickedDate] = useState(null);
    const ticks = useMemo(
        () => valueTicks(points.map(point => point.portfolioValue)),
        [points],
    );
    const summary = useMemo(
        () => chartSummary(points, currency, today),
        [points, currency, today],
    );

    const marked =
        points.find(point => point.date === pickedDate) ?? points.at(-1);
    const pick = share =>
        setPickedDate(
            share === null
                ? null
                : points[Math.round(share * (points.length - 1))].date,
        );

    const draw = ({ width, yOf }) => {
        const x = xScale(points.length, width)(points.indexOf(marked));
        return (
            <>
                <ValueLine points={points} ticks={ticks} width={width} />
                <Line
                    x1={x}
                    x2={x}
                    y1={INSET}
                    y2={yOf(0)}
                    stroke={colors.border}
                    strokeDasharray="3 3"
                />
                <Circle
                    cx={x}
                    cy={yOf(marked.portfolioValue)}
                    r={6}
                    fill={colors.primary}
                    stroke={colors.surface}
                    strokeWidth={2}
                />
            </>
        );
    };

    return (
        <Chart
            reading={{
                label:
                    marked.date === today
                        ? "Today"
                        : dayText(marked.date, today),
                value: moneyText(marked.portfolioValue, currency),
            }}
            ticks={ticks}
            currency={currency}
            summary={summary}
            inset={INSET}
            draw={draw}
            onPick={pick}
        >
            <AxisLabels
                labels={dateLabels(points)}
                style={[styles.dates, points.length === 1 && styles.loneDate]}
            />
        </Chart>
    );
};

export default PortfolioChart;

const styles = StyleSheet.create({
    dates: { flexDirection: "row", justifyContent: "space-between" },
    loneDate: { justifyContent: "center" },
});
