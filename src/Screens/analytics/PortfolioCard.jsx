import { inCurrency } from "@tagworth/rules/analytics";
import { stockTotals } from "@tagworth/rules/analyticsReport";
import { moneyText } from "@tagworth/rules/money";
import { isWithin } from "@tagworth/rules/periods";
import { portfolioHistory } from "@tagworth/rules/portfolio";
import { countText } from "@tagworth/rules/text";
import { useMemo } from "react";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import Text from "../../Components/Text";
import PortfolioChart from "./PortfolioChart";

function stockText(
    { itemCount, cost, unknownCostCount, unvaluedCount, otherCurrencyCount },
    currency,
) {
    return [
        "Your stock, at its list price or else its cost.",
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

const PortfolioCard = ({
    books: { items, returns, recordedValues, currency },
    period,
    today,
}) => {
    const stock = useMemo(
        () => stockTotals({ items, currency }),
        [items, currency],
    );
    const history = useMemo(
        () =>
            portfolioHistory(
                { items: inCurrency(items, currency), returns, recordedValues },
                today,
            ),
        [items, returns, recordedValues, currency, today],
    );
    const line = useMemo(
        () => history.filter(point => isWithin(point.date, period)),
        [history, period],
    );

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
        </Card>
    );
};

export default PortfolioCard;
