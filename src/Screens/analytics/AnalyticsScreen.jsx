import {
    analyticsReport,
    firstBusinessDay,
} from "@tagworth/rules/analyticsReport";
import { isWithin, periodOf, stepPeriod } from "@tagworth/rules/periods";
import { useMemo, useState } from "react";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import IconButton from "../../Components/IconButton";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useBooks } from "../../stores/books";
import { useItems } from "../../stores/inventory";
import { useToday } from "../../stores/today";
import BreakdownCard from "./BreakdownCard";
import GoalsCard from "./GoalsCard";
import MoneyCard from "./MoneyCard";
import MonthsCard from "./MonthsCard";
import PeriodCard from "./PeriodCard";
import PeriodPills from "./PeriodPills";
import PortfolioCard from "./PortfolioCard";

const Report = ({ books }) => {
    const { currency } = books;
    const today = useToday();
    const [period, setPeriod] = useState(() => periodOf("month", today));
    const firstDay = useMemo(
        () => firstBusinessDay(books, today),
        [books, today],
    );
    const report = useMemo(
        () => analyticsReport(books, period, today),
        [books, period, today],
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
            <MoneyCard
                totals={report.totals}
                net={report.net}
                currency={currency}
            />
            <MonthsCard
                months={report.months}
                period={period}
                currency={currency}
            />
            <BreakdownCard report={report} currency={currency} />
            <PortfolioCard books={books} period={period} today={today} />
            <GoalsCard
                results={report.goals}
                currency={currency}
                isRunning={isWithin(today, period)}
            />
        </>
    );
};

const AnalyticsScreen = ({ navigation }) => {
    const { isLoading, error, retry } = useItems();
    const books = useBooks();
    const isHere = !isLoading && !error;
    const hasFigures = books.items.length + books.expenses.length > 0;

    return (
        <Screen
            title="Analytics"
            trailing={
                hasFigures && (
                    <IconButton
                        icon="file-text"
                        label="Year's report"
                        color="inverse"
                        onPress={() => navigation.navigate("YearReport")}
                    />
                )
            }
        >
            {!isHere && <NotLoaded error={error} onRetry={retry} />}
            {isHere && hasFigures && <Report books={books} />}
            {isHere && !hasFigures && (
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
