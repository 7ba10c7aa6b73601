import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../Components/Amount";
import Figures from "../../Components/Figures";
import Text from "../../Components/Text";
import { amountText } from "../../Components/wording";
import { colors, space } from "../../Config/theme";

const TypicalSale = ({
    totals: { averageSoldPrice, averageProfit },
    speed: { medianDays, undatedCount },
    currency,
}) => (
    <View style={styles.foot}>
        <Figures
            figures={[
                {
                    label: "Avg. price",
                    value: amountText(averageSoldPrice, currency),
                },
                {
                    label: "Avg. profit",
                    value: amountText(averageProfit, currency),
                    color: profitColor(averageProfit),
                },
                { label: "Days to sell", value: String(medianDays ?? "–") },
            ]}
        />
        <Text variant="caption" color="muted" align="center">
            Days to sell is the median from listing to sale.
            {undatedCount > 0 &&
                ` It leaves out ${countText(undatedCount, "sale")} with no earlier listed date.`}
        </Text>
    </View>
);

export default TypicalSale;

const styles = StyleSheet.create({
    foot: {
        gap: space.sm,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
