import {
    analyticsReport,
    firstBusinessDay,
} from "@tagworth/rules/analyticsReport";
import { isWithin, periodOf, stepPeriod } from "@tagworth/rules/periods";
import { useMemo, useState } from "react";
import { useAccount, useToday } from "../../Api/account";
import { useGoals } from "../../Api/goals";
import { usePlatforms } from "../../Api/platforms";
import { useSnapshots } from "../../Api/snapshots";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useItems } from "../../stores/inventory";
import GoalsCard from "./GoalsCard";
import PeriodCard from "./PeriodCard";
import PeriodPills from "./PeriodPills";
import PortfolioCard from "./PortfolioCard";
import SalesCards from "./SalesCards";

const Report = ({ items }) => {
    const { currency } = useAccount();
    const today = useToday();
    const [period, setPeriod] = useState(() => periodOf("month", today));
    const firstDay = useMemo(
        () => firstBusinessDay(items, today),
        [items, today],
    );

    // The totals never wait for these three. Each card says so if its own is missing.
    const { data: platforms } = usePlatforms();
    const { data: goals } = useGoals();
    const { data: snapshots } = useSnapshots();
    const report = useMemo(
        () =>
            analyticsReport({
                items,
                platforms: platforms ?? [],
                goals: goals ?? [],
                snapshots: snapshots ?? [],
                currency,
                period,
                today,
            }),
        [items, platforms, goals, snapshots, currency, period, today],
    );

    return (
        <>
            <PeriodPills
                selected={period.kind}
                onSelect={kind => setPeriod(periodOf(kind, today))}
            />
            <PeriodCard
                report={report}
                period={period}
                currency={currency}
                firstDay={firstDay}
                today={today}
                onStep={steps => setPeriod(stepPeriod(period, steps))}
            />
            <Text variant="caption" color="muted" align="center">
                ROI is profit as a share of what the items cost.
            </Text>
            <PortfolioCard
                line={report.line}
                stock={report.stock}
                currency={currency}
                today={today}
            />
            <GoalsCard
                results={report.goals}
                currency={currency}
                isRunning={isWithin(today, period)}
            />
            <SalesCards report={report} currency={currency} />
        </>
    );
};

const AnalyticsScreen = ({ navigation }) => {
    const { items, isLoading, error, retry } = useItems();
    const isHere = !isLoading && !error;

    return (
        <Screen title="Analytics">
            {!isHere && <NotLoaded error={error} onRetry={retry} />}
            {isHere && items.length > 0 && <Report items={items} />}
            {isHere && items.length === 0 && (
                <EmptyState
                    icon="trending-up"
                    title="No figures yet"
                    message="Add what you buy and mark it sold. Your profit and your best platforms will show here."
                >
                    <Button
                        label="Scan your first item"
                        icon="camera"
                        onPress={() => navigation.navigate("Camera")}
                    />
                    <Button
                        label="Import past sales"
                        variant="outline"
                        onPress={() => navigation.navigate("Import")}
                    />
                </EmptyState>
            )}
        </Screen>
    );
};

export default AnalyticsScreen;
