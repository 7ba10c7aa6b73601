import { percentText, roiOf } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import GradientCard from "../../../Components/GradientCard";
import GradientFigures from "../../../Components/GradientFigures";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import { amountText } from "../../../Components/wording";
import { space } from "../../../Config/theme";

const ShelfTotals = ({
    totals: { cost, profit, unpricedCount },
    itemCount,
    currency,
}) => {
    const profitText = amountText(profit, currency);
    const figures = [
        { label: "Kept", value: String(itemCount) },
        { label: "Total cost", value: amountText(cost, currency) },
        {
            label: "ROI",
            value: percentText(
                unpricedCount === 0 ? roiOf(profit, cost) : null,
            ),
        },
    ];

    return (
        <GradientCard>
            <View
                accessible
                role="group"
                aria-label={`Estimated profit: ${profitText}`}
            >
                <Text variant="label" color="inverse">
                    Estimated profit
                </Text>
                <View style={styles.line}>
                    <Text variant="display" color="inverse">
                        {profitText}
                    </Text>
                    {profit < 0 && (
                        <Tag label="Loss" icon="trending-down" tone="loss" />
                    )}
                </View>
            </View>
            <GradientFigures figures={figures}>
                {unpricedCount > 0 && (
                    <Text variant="caption" color="inverse">
                        The profit leaves out {countText(unpricedCount, "item")}{" "}
                        without sales or a cost.
                    </Text>
                )}
            </GradientFigures>
        </GradientCard>
    );
};

export default ShelfTotals;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
});
