import { expectedSaleCosts } from "@tagworth/rules/itemFigures";
import { percentText, roiOf } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import Card from "../../../Components/Card";
import FigureRow from "../../../Components/FigureRow";
import Notice from "../../../Components/Notice";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import { amountText } from "../../../Components/wording";
import { colors, space } from "../../../Config/theme";
import { useItemPlatforms } from "../useItemPlatforms";

const saleLines = item => [
    { label: "Sold for", cents: item.soldPrice },
    {
        label: "Buyer paid for shipping",
        cents: item.shippingCharged,
        isOptional: true,
    },
    { label: "You paid", cents: -item.cost },
    { label: "Fees", cents: -item.fees },
    { label: "Shipping", cents: -item.shipping, isOptional: true },
];

function estimateLines(item, platform) {
    const { fees, shipping } = expectedSaleCosts(item.listPrice, platform);
    return [
        { label: "If it sells for", cents: item.listPrice },
        { label: "You paid", cents: -item.cost },
        {
            label: platform.id
                ? `${platform.name} fees`
                : `Fees at ${platform.feePct}%`,
            cents: -fees,
        },
        { label: "Shipping", cents: -shipping, isOptional: true },
    ];
}

/** An item's profit, made or estimated, and how it adds up. */
const ProfitCard = ({ item }) => {
    const { likelyPlatform, profitOrEstimate } = useItemPlatforms();
    const isSold = item.status === "sold";
    const profit = profitOrEstimate(item);

    if (item.cost === null)
        return (
            <Notice message="Enter the cost below to see this item's profit." />
        );
    if (!isSold && item.listPrice === null)
        return (
            <Notice message="Enter a list price to see the estimated profit." />
        );
    if (profit === null) return null;

    const lines = isSold
        ? saleLines(item)
        : estimateLines(item, likelyPlatform(item));
    return (
        <Card>
            <View style={styles.line}>
                <View accessible>
                    <Text variant="caption" color="muted">
                        {isSold ? "Profit" : "Estimated profit"}
                    </Text>
                    <Amount
                        variant="headline"
                        cents={profit}
                        currency={item.currency}
                        isProfit={isSold || profit < 0}
                    />
                </View>
                <Tag
                    label={`ROI ${percentText(roiOf(profit, item.cost))}`}
                    tone={profit < 0 ? "loss" : "neutral"}
                />
            </View>
            <View style={styles.sum}>
                {lines
                    .filter(
                        ({ cents, isOptional }) => cents !== 0 || !isOptional,
                    )
                    .map(({ label, cents }) => (
                        <FigureRow
                            key={label}
                            label={label}
                            value={amountText(cents, item.currency)}
                        />
                    ))}
            </View>
        </Card>
    );
};

export default ProfitCard;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    sum: {
        gap: space.xs,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
