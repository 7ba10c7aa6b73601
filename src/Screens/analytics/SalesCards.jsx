import { bestPlatform, isProfitUnknown } from "@tagworth/rules/analytics";
import { usePlatforms } from "../../Api/platforms";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import NotLoaded from "../../Components/NotLoaded";
import BreakdownCard from "./BreakdownCard";
import MoneyCard from "./MoneyCard";
import TypicalSaleCard from "./TypicalSaleCard";

/** The cards that take a period's sales apart. */
const SalesCards = ({ report, currency }) => {
    const platforms = usePlatforms();

    if (report.totals.itemsSold === 0) {
        return (
            <Card>
                <EmptyState
                    icon="tag"
                    title="No sales in this period"
                    message="Mark an item sold to see which platforms, categories and sources pay best."
                />
            </Card>
        );
    }
    return (
        <>
            {platforms.data ? (
                <BreakdownCard
                    title="Profit by platform"
                    groups={report.platforms}
                    best={bestPlatform(report.platforms)}
                    currency={currency}
                />
            ) : (
                <Card title="Profit by platform">
                    <NotLoaded
                        error={platforms.error}
                        onRetry={platforms.refetch}
                    />
                </Card>
            )}
            <TypicalSaleCard
                totals={report.totals}
                speed={report.speed}
                currency={currency}
            />
            {report.months.length > 1 && (
                <BreakdownCard
                    title="Profit by month"
                    groups={report.months}
                    currency={currency}
                />
            )}
            <BreakdownCard
                title="Profit by category"
                groups={report.categories}
                currency={currency}
            />
            <BreakdownCard
                title="Profit by source"
                groups={report.sources}
                currency={currency}
            />
            {!isProfitUnknown(report.totals) && (
                <MoneyCard totals={report.totals} currency={currency} />
            )}
        </>
    );
};

export default SalesCards;
