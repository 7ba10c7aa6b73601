import {
    inCurrency,
    isProfitUnknown,
    salesTotals,
} from "@tagworth/rules/analytics";
import { isSold } from "@tagworth/rules/itemStatus";
import { ledgerLines } from "@tagworth/rules/ledger";
import { moneyText } from "@tagworth/rules/money";
import { portfolioOf } from "@tagworth/rules/portfolio";
import { RETURNS } from "@tagworth/rules/returns";
import { countText } from "@tagworth/rules/text";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useAccount } from "../../../stores/account";
import { useRecords } from "../../../stores/records";

/** A restocked item is no longer among the sold, but what its sale and return lost is still in the whole profit. */
function restockedText(items, returns, currency) {
    const notSold = inCurrency(items, currency).filter(item => !isSold(item));
    const lines = ledgerLines({ items: notSold, returns });
    const { profit } = salesTotals(lines);
    if (profit === 0) return null;
    const count = new Set(lines.map(line => line.id)).size;
    return `${moneyText(profit, currency)} on ${countText(count, "returned item")}`;
}

function totalsOf(byStatus, status, returns, currency) {
    const items = byStatus[status];
    const counted = inCurrency(items, currency);
    const sales = salesTotals(ledgerLines({ items: counted, returns }));
    const stock = portfolioOf(counted);
    const isAllStock =
        stock.itemCount > 0 && stock.itemCount === counted.length;
    const showsProfit = counted.some(isSold) && !isProfitUnknown(sales);
    const foreignCount = items.length - counted.length;
    const leftOut = [
        status === "sold" && restockedText(byStatus.all, returns, currency),
        !isAllStock &&
            sales.unknownCostCount > 0 &&
            `${countText(sales.unknownCostCount, "sale")} without a cost`,
        isAllStock &&
            stock.unknownCostCount > 0 &&
            countText(stock.unknownCostCount, "unknown cost"),
        foreignCount > 0 &&
            `${countText(foreignCount, "item")} in another currency`,
    ].filter(Boolean);
    return { stock, sales, isAllStock, showsProfit, leftOut };
}

/** What the listed items add up to, and what that leaves out. Estimates are no part of it. */
const ListTotals = ({ byStatus, status }) => {
    const { currency } = useAccount();
    const returns = useRecords(RETURNS);
    const { stock, sales, isAllStock, showsProfit, leftOut } = useMemo(
        () => totalsOf(byStatus, status, returns, currency),
        [byStatus, status, returns, currency],
    );

    return (
        <View style={styles.block}>
            <View style={styles.line}>
                {stock.itemCount > 0 && (
                    <Total
                        label="Portfolio value"
                        cents={stock.value}
                        currency={currency}
                    />
                )}
                {isAllStock && stock.cost > 0 && (
                    <Total
                        label="Cash tied up"
                        cents={stock.cost}
                        currency={currency}
                    />
                )}
                {showsProfit && (
                    <Total
                        label="Profit made"
                        cents={sales.profit}
                        currency={currency}
                        isProfit
                    />
                )}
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

const Total = ({ label, ...amount }) => (
    <Text variant="caption" color="muted">
        {label} <Amount variant="tag" {...amount} />
    </Text>
);

const styles = StyleSheet.create({
    block: { paddingBottom: space.xs },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.xs,
    },
});
