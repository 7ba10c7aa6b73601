import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../Components/Amount";
import Card from "../../Components/Card";
import Text from "../../Components/Text";
import { colors, space } from "../../Config/theme";

/** The sum that leads from revenue to profit. */
const MoneyCard = ({ totals, currency }) => {
    const { revenue, cost, fees, shipping, profit, unknownCostCount } = totals;
    const lines = [
        ["Revenue", revenue],
        ["Cost of the items", -cost],
        ["Fees", -fees],
        ["Shipping", -shipping],
    ];
    if (unknownCostCount > 0) {
        lines.push([
            "Sales with no cost, left out",
            profit - (revenue - cost - fees - shipping),
        ]);
    }

    return (
        <Card title="Where the money went">
            {lines.map(([label, cents]) => (
                <View key={label} accessible style={styles.line}>
                    <Text color="muted" style={styles.label}>
                        {label}
                    </Text>
                    <Text variant="label">{moneyText(cents, currency)}</Text>
                </View>
            ))}
            <View accessible style={[styles.line, styles.total]}>
                <Text variant="strong" style={styles.label}>
                    Profit
                </Text>
                <Text variant="strong" color={profitColor(profit)}>
                    {moneyText(profit, currency)}
                </Text>
            </View>
        </Card>
    );
};

export default MoneyCard;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.sm },
    label: { flex: 1 },
    total: {
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
