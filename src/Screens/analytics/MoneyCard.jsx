import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../Components/Amount";
import Card from "../../Components/Card";
import FigureRow from "../../Components/FigureRow";
import { colors, space } from "../../Config/theme";

/** The sum that leads from revenue to profit. */
const MoneyCard = ({ totals, currency }) => {
    const { revenue, cost, fees, shipping, profit, unknownCostCount } = totals;
    const lines = [
        ["Revenue from sales", revenue],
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
                <FigureRow
                    key={label}
                    label={label}
                    value={moneyText(cents, currency)}
                />
            ))}
            <View style={styles.total}>
                <FigureRow
                    label="Left as profit"
                    labelColor="ink"
                    value={moneyText(profit, currency)}
                    variant="strong"
                    color={profitColor(profit)}
                />
            </View>
        </Card>
    );
};

export default MoneyCard;

const styles = StyleSheet.create({
    total: {
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
