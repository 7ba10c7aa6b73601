import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText } from "@tagworth/rules/money";
import { ifAny, less, total } from "@tagworth/rules/statements";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import FigureRow from "../../Components/FigureRow";
import Statement from "../../Components/Statement";
import Text from "../../Components/Text";
import { radius, space, swatches } from "../../Config/theme";

/** What came out of revenue, and what was left. Each part has its colour in the bar. */
function linesOf(totals, { expenses, removed, netProfit }) {
    const spent = (label, cents, swatch) => ({ ...less(label, cents), swatch });
    const left = (label, cents) => ({
        ...total(label, cents),
        swatch: swatches.profit,
    });
    const hasOverheads = netProfit !== totals.profit;

    return [
        spent("Cost of the items", totals.cost, swatches.cost),
        spent("Fees", totals.fees, swatches.fees),
        spent("Shipping", totals.shipping, swatches.shipping),
        ...ifAny(
            spent("Refunds", totals.refunds, swatches.refunds),
            spent(
                "Sales with no cost, left out",
                totals.unknownCostProceeds,
                swatches.leftOut,
            ),
            spent("Expenses", expenses.total, swatches.expenses),
            spent("Lost stock", removed.lost, swatches.lost),
        ),
        left(hasOverheads ? "Net profit" : "Left as profit", netProfit),
    ];
}

function notesOn({ expenses, removed }, currency) {
    const givenUp = removed.donated + removed.kept;
    return [
        givenUp > 0 &&
            `Items that you donated or kept cost ${moneyText(givenUp, currency)}, which isn't taken off.`,
        expenses.unratedTripCount > 0 &&
            `Leaves out ${countText(expenses.unratedTripCount, "trip")} with no mileage rate.`,
    ].filter(Boolean);
}

const SharesBar = ({ lines }) => {
    const parts = lines
        .map(line => ({
            ...line,
            size: line.isTotal ? line.cents : -line.cents,
        }))
        .filter(({ size }) => size > 0);
    return (
        <View aria-hidden style={styles.bar}>
            {parts.map(({ label, size, swatch }) => (
                <View
                    key={label}
                    style={[
                        styles.part,
                        { flexGrow: size, backgroundColor: swatch },
                    ]}
                />
            ))}
        </View>
    );
};

/** The sum that leads from revenue to net profit. */
const MoneyCard = ({ totals, net, currency }) => {
    const lines = linesOf(totals, net);
    const notes = notesOn(net, currency);
    const isEmpty = ifAny(...lines).length + notes.length === 0;
    if (isEmpty || isProfitUnknown(totals)) return null;

    return (
        <Card title="Where the money went" style={styles.card}>
            <FigureRow
                label="Revenue from sales"
                labelColor="ink"
                variant="strong"
                value={moneyText(totals.revenue, currency)}
            />
            <SharesBar lines={lines} />
            <Statement lines={lines} currency={currency} isProfit />
            {notes.length > 0 && (
                <Text variant="caption" color="muted">
                    {notes.join(" ")}
                </Text>
            )}
        </Card>
    );
};

export default MoneyCard;

const styles = StyleSheet.create({
    card: { gap: space.sm },
    bar: {
        height: 14,
        flexDirection: "row",
        gap: 2,
        marginBottom: space.xs,
        overflow: "hidden",
        borderRadius: radius.pill,
    },
    part: { minWidth: 3 },
});
