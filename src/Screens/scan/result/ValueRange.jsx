import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import Text from "../../../Components/Text";
import { colors, space } from "../../../Config/theme";

const HEIGHT = 22;
const MIDDLE = HEIGHT / 2;
const MARGIN_PERCENT = 4;
// The axis runs this share of the range past each end, so one freak sale cannot squash the rest.
const OVERHANG = 0.25;

/** Each sale is a dot, the band runs from low to high, and the tall mark is the median. */
const ValueRange = ({
    figures: { compLow, compMedian, compHigh },
    sales,
    currency,
}) => {
    const range = compHigh - compLow;

    const x = price => {
        const share =
            range === 0
                ? 0.5
                : ((price - compLow) / range + OVERHANG) / (1 + 2 * OVERHANG);
        return `${MARGIN_PERCENT + Math.min(Math.max(share, 0), 1) * (100 - 2 * MARGIN_PERCENT)}%`;
    };
    const level = { y1: MIDDLE, y2: MIDDLE, strokeLinecap: "round" };

    return (
        <View style={styles.range}>
            <View aria-hidden>
                <Svg width="100%" height={HEIGHT}>
                    <Line
                        x1="1%"
                        x2="99%"
                        stroke={colors.divider}
                        strokeWidth={2}
                        {...level}
                    />
                    <Line
                        x1={x(compLow)}
                        x2={x(compHigh)}
                        stroke={colors.primaryTrack}
                        strokeWidth={12}
                        {...level}
                    />
                    {sales.map(sale => (
                        <Circle
                            key={sale.id}
                            cx={x(sale.soldPrice)}
                            cy={MIDDLE}
                            r={3.5}
                            fill={colors.primaryLight}
                        />
                    ))}
                    <Line
                        x1={x(compMedian)}
                        x2={x(compMedian)}
                        y1={2}
                        y2={HEIGHT - 2}
                        stroke={colors.primaryDark}
                        strokeWidth={4}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
            <View style={styles.prices}>
                <Price
                    label="Low"
                    align="left"
                    text={moneyText(compLow, currency)}
                />
                <Price
                    label="Median"
                    align="center"
                    text={moneyText(compMedian, currency)}
                    color="primaryDark"
                />
                <Price
                    label="High"
                    align="right"
                    text={moneyText(compHigh, currency)}
                />
            </View>
        </View>
    );
};

export default ValueRange;

const Price = ({ label, text, color, align }) => (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
        <Text variant="strong" color={color} align={align}>
            {text}
        </Text>
        <Text variant="caption" color="muted" align={align}>
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    range: { marginBottom: space.xs },
    prices: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
});
