import { goalResults } from "@tagworth/rules/analyticsReport";
import { periodOf, stepPeriod } from "@tagworth/rules/periods";
import { useMemo } from "react";
import Card from "../../Components/Card";
import GoalHistory from "../../Components/GoalHistory";
import { useBooks } from "../../stores/books";

const FIRST_MONTHS = 3;

const EarlierMonths = ({ today }) => {
    const books = useBooks();
    const results = useMemo(() => {
        const lastMonth = stepPeriod(periodOf("month", today), -1);
        const period = { from: null, to: lastMonth.to };
        return goalResults(books, period, today);
    }, [books, today]);
    if (results.length === 0) return null;

    return (
        <Card title="Earlier months">
            <GoalHistory
                results={results}
                count={FIRST_MONTHS}
                currency={books.currency}
            />
        </Card>
    );
};

export default EarlierMonths;
