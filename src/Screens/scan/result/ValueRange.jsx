import { moneyText } from "@tagworth/rules/money";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import Card from "../../../Components/Card";
import Figures from "../../../Components/Figures";
import { colors } from "../../../Config/theme";

const HEIGHT = 28;
const MIDDLE = HEIGHT / 2;
const MARGIN_PERCENT = 4;
// The axis runs this share of the range past each end, so one freak sale cannot squash the rest.
const OVERHANG = 0.25;

/** Each sale is a dot, the band runs from low to high, and the tall mark is the median. */
const ValueRange = ({
    figures: { compLow, compMedian, compHigh },
    comps = [],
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
        <Card title="Value range">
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
                    {comps
                        .filter(comp => !comp.leftOut)
                        .map(comp => (
                            <Circle
                                key={comp.id}
                                cx={x(comp.soldPrice)}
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
            <Figures
                figures={[
                    { label: "Low", value: moneyText(compLow, currency) },
                    {
                        label: "Median",
                        value: moneyText(compMedian, currency),
                        color: "primaryDark",
                    },
                    { label: "High", value: moneyText(compHigh, currency) },
                ]}
            />
        </Card>
    );
};

export default ValueRange;
