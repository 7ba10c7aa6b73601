import { expectedSaleCosts, itemProfit } from "@tagworth/rules/itemFigures";
import { isSold } from "@tagworth/rules/itemStatus";
import { ifAny, less, plus, total } from "@tagworth/rules/statements";
import Card from "../../../Components/Card";
import Statement from "../../../Components/Statement";
import { useItemPlatforms } from "../useItemPlatforms";

const saleLines = (item, profit) => [
    plus("Sold for", item.soldPrice),
    ...ifAny(plus("Buyer's shipping", item.shippingCharged)),
    less("You paid", item.cost),
    less("Fees", item.fees),
    ...ifAny(
        less("Shipping", item.shipping),
        less("Returns", itemProfit(item) - profit),
    ),
    total("You made", profit),
];

function estimateLines(item, platform, profit) {
    const { fees, shipping } = expectedSaleCosts(item, platform);
    const feesLabel = platform.id
        ? `${platform.name} fees`
        : `Fees at ${platform.feePct}%`;
    return [
        plus("If it sells for", item.listPrice),
        less("You paid", item.cost),
        less(feesLabel, fees),
        ...ifAny(less("Shipping", shipping)),
        total("You'd make", profit),
    ];
}

/** How an item's profit, made or estimated, adds up. */
const ProfitSum = ({ item }) => {
    const { likelyPlatform, profitOrEstimate } = useItemPlatforms();
    const profit = profitOrEstimate(item);
    if (profit === null) return null;

    const lines = isSold(item)
        ? saleLines(item, profit)
        : estimateLines(item, likelyPlatform(item), profit);
    return (
        <Card title="How it adds up">
            <Statement
                lines={lines}
                currency={item.currency}
                isProfit={isSold(item) || profit < 0}
            />
        </Card>
    );
};

export default ProfitSum;
