import {
    inCurrency,
    isProfitUnknown,
    salesTotals,
} from "@tagworth/rules/analytics";
import { moneyText } from "@tagworth/rules/money";
import { isInStock, portfolioOf } from "@tagworth/rules/portfolio";
import { countText } from "@tagworth/rules/text";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../Api/account";
import Text from "../../../Components/Text";

/** What the listed items add up to, and what that leaves out. Estimates are no part of it. */
const ListTotals = ({ items }) => {
    const { currency } = useAccount();
    const counted = inCurrency(items, currency);
    const stock = portfolioOf(counted);
    const sales = salesTotals(counted.filter(item => !isInStock(item)));
    const foreignCount = items.length - counted.length;

    const totals = [
        stock.itemCount > 0 &&
            `Stock value ${moneyText(stock.value, currency)}`,
        sales.itemsSold > 0 &&
            !isProfitUnknown(sales) &&
            `Profit made ${moneyText(sales.profit, currency)}`,
    ].filter(Boolean);
    const leftOut = [
        sales.unknownCostCount > 0 &&
            `${countText(sales.unknownCostCount, "sale")} without a cost`,
        foreignCount > 0 &&
            `${countText(foreignCount, "item")} in another currency`,
    ].filter(Boolean);

    return (
        <View style={styles.totals}>
            {totals.map(total => (
                <Text key={total} variant="caption">
                    {total}
                </Text>
            ))}
            {leftOut.length > 0 && (
                <Text variant="caption" color="muted">
                    Leaves out {leftOut.join(" and ")}
                </Text>
            )}
        </View>
    );
};

export default memo(ListTotals);

const styles = StyleSheet.create({
    totals: { flex: 1 },
});
