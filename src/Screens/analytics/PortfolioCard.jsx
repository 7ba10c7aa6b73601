import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { useSnapshots } from "../../Api/snapshots";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import Loading from "../../Components/Loading";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import PortfolioChart from "./PortfolioChart";

function stockText(
    { itemCount, cost, unknownCostCount, unvaluedCount, otherCurrencyCount },
    currency,
) {
    return [
        "What you haven't sold, at its list price or else its cost.",
        itemCount > 0 &&
            `You now hold ${countText(itemCount, "item")}, bought for ${unknownCostCount > 0 ? "at least " : ""}${moneyText(cost, currency)}.`,
        unvaluedCount > 0 &&
            `Leaves out ${countText(unvaluedCount, "item")} with no price or cost.`,
        otherCurrencyCount > 0 &&
            `Leaves out ${countText(otherCurrencyCount, "item")} in another currency.`,
    ]
        .filter(Boolean)
        .join(" ");
}

const PortfolioCard = ({ line, stock, currency, today }) => {
    const snapshots = useSnapshots();

    if (snapshots.isLoading) {
        return (
            <Card title="Portfolio value">
                <Loading />
            </Card>
        );
    }
    return (
        <Card title="Portfolio value">
            {line.length > 0 ? (
                <PortfolioChart
                    points={line}
                    currency={currency}
                    today={today}
                />
            ) : (
                <EmptyState
                    icon="activity"
                    title="Nothing to chart"
                    message="No stock was recorded in this period."
                />
            )}
            <Text variant="caption" color="muted">
                {stockText(stock, currency)}
            </Text>
            {!snapshots.data && (
                <Notice
                    tone="caution"
                    message="Your daily history hasn't loaded, so earlier days are estimated from your items."
                    action={
                        snapshots.isError && {
                            label: "Try again",
                            onPress: () => snapshots.refetch(),
                        }
                    }
                />
            )}
        </Card>
    );
};

export default PortfolioCard;
