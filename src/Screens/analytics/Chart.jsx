import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import Text from "../../Components/Text";
import { colors, space } from "../../Config/theme";
import AxisLabels from "./AxisLabels";
import { PLOT_HEIGHT, tickText, yScale } from "./chartScale";

/**
 * What the charts share: a `{ label, value }` reading, the value axis and its grid. `draw({ width, yOf })`
 * gives the marks, and children go under them. A touch or a drag calls `onPick` with how far
 * across it is, from 0 to 1, not counting `inset` at either side.
 */
const Chart = ({
    reading,
    ticks,
    currency,
    summary,
    inset = 0,
    draw,
    onPick,
    children,
}) => {
    const [width, setWidth] = useState(0);
    const yOf = yScale(ticks);
    const pick = ({ nativeEvent }) => {
        const share = (nativeEvent.locationX - inset) / (width - 2 * inset);
        onPick(Math.min(Math.max(share, 0), 1));
    };

    return (
        <View>
            <View
                accessible
                role="group"
                aria-label={`${reading.label}: ${reading.value}`}
                style={styles.reading}
            >
                <Text variant="title" color={reading.isLoss ? "loss" : "ink"}>
                    {reading.value}
                </Text>
                <Text color="muted">{reading.label}</Text>
            </View>
            <View style={styles.chart}>
                <AxisLabels
                    labels={ticks.map(tick => tickText(tick, currency))}
                    style={styles.values}
                />
                <View style={styles.body}>
                    <View
                        accessible
                        role="img"
                        aria-label={summary}
                        style={styles.plot}
                        onLayout={({ nativeEvent }) =>
                            setWidth(nativeEvent.layout.width)
                        }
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
                            {draw({ width, yOf })}
                        </Svg>
                    </View>
                    {children}
                </View>
            </View>
        </View>
    );
};

export default Chart;

const styles = StyleSheet.create({
    reading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: space.sm,
        marginTop: -space.sm,
        marginBottom: space.xs,
    },
    chart: { flexDirection: "row", gap: space.sm },
    values: {
        height: PLOT_HEIGHT,
        justifyContent: "space-between",
        alignItems: "flex-end",
    },
    body: { flex: 1 },
    // A touch is measured from the view that it lands on, so none may land on the drawing.
    plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
});
