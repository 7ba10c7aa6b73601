import {
    inCurrency,
    isProfitUnknown,
    salesTotals,
} from "@tagworth/rules/analytics";
import { isInStock, portfolioOf } from "@tagworth/rules/portfolio";
import { countText } from "@tagworth/rules/text";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../Api/account";
import Amount from "../../../Components/Amount";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

function totalsOf(items, currency) {
    const counted = inCurrency(items, currency);
    const sales = salesTotals(counted.filter(item => !isInStock(item)));
    const foreignCount = items.length - counted.length;
    const leftOut = [
        sales.unknownCostCount > 0 &&
            `${countText(sales.unknownCostCount, "sale")} without a cost`,
        foreignCount > 0 &&
            `${countText(foreignCount, "item")} in another currency`,
    ].filter(Boolean);
    return { stock: portfolioOf(counted), sales, leftOut };
}

/** What the listed items add up to, and what that leaves out. Estimates are no part of it. */
const ListTotals = ({ items, aside }) => {
    const { currency } = useAccount();
    const { stock, sales, leftOut } = useMemo(
        () => totalsOf(items, currency),
        [items, currency],
    );

    return (
        <View style={styles.block}>
            <View style={styles.line}>
                <View style={styles.totals}>
                    {stock.itemCount > 0 && (
                        <Text variant="caption" color="muted">
                            Stock value{" "}
                            <Amount
                                variant="strong"
                                cents={stock.value}
                                currency={currency}
                            />
                        </Text>
                    )}
                    {sales.itemsSold > 0 && !isProfitUnknown(sales) && (
                        <Text variant="caption" color="muted">
                            Profit made{" "}
                            <Amount
                                variant="strong"
                                cents={sales.profit}
                                currency={currency}
                                isProfit
                            />
                        </Text>
                    )}
                </View>
                {aside}
            </View>
            {leftOut.length > 0 && (
                <Text variant="caption" color="muted">
                    Leaves out {leftOut.join(" and ")}
                </Text>
            )}
        </View>
    );
};

export default ListTotals;

const styles = StyleSheet.create({
    block: { padding: space.xs, paddingBottom: space.sm },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    totals: { flex: 1 },
});
