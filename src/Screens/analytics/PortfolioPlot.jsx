import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { colors } from "../../Config/theme";
import { INSET, PLOT_HEIGHT, scaleOf } from "./chartScale";

/** The grid and the line, with a dot on the day at `markedIndex`. A touch or a drag picks a day. */
const PortfolioPlot = ({ points, ticks, summary, markedIndex, onPick }) => {
    const [width, setWidth] = useState(0);
    const [ceiling] = ticks;
    const { xOf, yOf, indexAt } = useMemo(
        () => scaleOf(points, ceiling, width),
        [points, ceiling, width],
    );
    const line = useMemo(
        () =>
            `M${points.map((point, n) => `${xOf(n).toFixed(1)} ${yOf(point.portfolioValue).toFixed(1)}`).join("L")}`,
        [points, xOf, yOf],
    );
    const markX = xOf(markedIndex);
    const pick = ({ nativeEvent }) =>
        onPick(points[indexAt(nativeEvent.locationX)].date);

    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={pick}
            onResponderMove={pick}
            // The touch turned out to be the start of a scroll.
            onResponderTerminate={() => onPick(null)}
        >
            <Svg width={width} height={PLOT_HEIGHT}>
                {ticks.map(tick => (
                    <Line
                        key={tick}
                        x1={0}
                        x2={width}
                        y1={yOf(tick)}
                        y2={yOf(tick)}
                        stroke={colors.divider}
                    />
                ))}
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
                <Line
                    x1={markX}
                    x2={markX}
                    y1={INSET}
                    y2={yOf(0)}
                    stroke={colors.border}
                    strokeDasharray="3 3"
                />
                <Circle
                    cx={markX}
                    cy={yOf(points[markedIndex].portfolioValue)}
                    r={6}
                    fill={colors.primary}
                    stroke={colors.surface}
                    strokeWidth={2}
                />
            </Svg>
        </View>
    );
};

export default PortfolioPlot;

const styles = StyleSheet.create({
    // A touch is measured from the view that it lands on, so none may land on the drawing.
    plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
});
