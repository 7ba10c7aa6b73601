import { firstBusinessDay } from "@tagworth/rules/analyticsReport";
import { REPORT_DISCLAIMER } from "@tagworth/rules/statements";
import { taxYearOf, yearToReport } from "@tagworth/rules/taxYear";
import { yearReport } from "@tagworth/rules/yearReport";
import { useMemo, useState } from "react";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import NotLoaded from "../../Components/NotLoaded";
import OfflineNotice from "../../Components/OfflineNotice";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useBooks } from "../../stores/books";
import { useItems } from "../../stores/inventory";
import { useToday } from "../../stores/today";
import ProblemsCard from "./ProblemsCard";
import ReportSettings from "./ReportSettings";
import ShareButtons from "./ShareButtons";
import StatementCards from "./StatementCards";
import YearCard from "./YearCard";

const TITLE = "Year's report";

const Report = ({ books, firstShown }) => {
    const { taxYearStart } = books;
    const today = useToday();
    const firstDay = useMemo(
        () => firstBusinessDay(books, today),
        [books, today],
    );
    const [chosenYear, setChosenYear] = useState(firstShown);

    const firstYear = taxYearOf(firstDay, taxYearStart);
    const lastYear = taxYearOf(today, taxYearStart);
    const wantedYear = chosenYear ?? yearToReport(today, taxYearStart);
    const year = Math.min(Math.max(wantedYear, firstYear), lastYear);
    const report = useMemo(() => yearReport(books, year), [books, year]);

    return (
        <Screen title={TITLE} footer={<ShareButtons year={year} />}>
            <OfflineNotice message="Sharing the report needs a signal." />
            <YearCard
                report={report}
                isFirst={year === firstYear}
                isRunning={year === lastYear}
                onStep={steps => setChosenYear(year + steps)}
            />
            <ProblemsCard
                problems={report.problems}
                year={year}
                books={books}
            />
            <StatementCards report={report} />
            <ReportSettings report={report} />
            <Text variant="caption" color="muted" align="center">
                {REPORT_DISCLAIMER}
            </Text>
        </Screen>
    );
};

const YearReportScreen = ({ navigation, route }) => {
    const { isLoading, error, retry } = useItems();
    const books = useBooks();

    if (isLoading || error) {
        return (
            <Screen title={TITLE}>
                <NotLoaded error={error} onRetry={retry} />
            </Screen>
        );
    }
    if (books.items.length + books.expenses.length === 0) {
        return (
            <Screen title={TITLE}>
                <EmptyState
                    icon="file-text"
                    title="Nothing to report yet"
                    message="Your sales, stock and expenses add up here, ready for tax time."
                >
                    <Button
                        label="Import past sales"
                        variant="outline"
                        onPress={() => navigation.navigate("Import")}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return <Report books={books} firstShown={route.params?.year} />;
};

export default YearReportScreen;
