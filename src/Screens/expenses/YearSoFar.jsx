import { inCurrency } from "@tagworth/rules/analytics";
import { distanceText } from "@tagworth/rules/distances";
import { expensesIn, expenseTotals } from "@tagworth/rules/expenses";
import { moneyText } from "@tagworth/rules/money";
import { taxYearOf, taxYearPeriod, taxYearText } from "@tagworth/rules/taxYear";
import { countText } from "@tagworth/rules/text";
import GradientCard from "../../Components/GradientCard";
import Text from "../../Components/Text";
import { factsText } from "../../Components/wording";
import { useToday } from "../../stores/today";

/** What this tax year's expenses have come to. */
const YearSoFar = ({ books }) => {
    const { currency, taxYearStart } = books;
    const year = taxYearOf(useToday(), taxYearStart);
    const counted = inCurrency(books.expenses, currency);
    const expenses = expensesIn(taxYearPeriod(year, taxYearStart), counted);
    const { total, distances } = expenseTotals(expenses, books);
    const otherCurrencyCount = books.expenses.length - counted.length;

    return (
        <GradientCard>
            <Text variant="label" color="inverse">
                Expenses in {taxYearText(year, taxYearStart)}
            </Text>
            <Text
                variant="display"
                color="inverse"
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {moneyText(total, currency)}
            </Text>
            <Text variant="caption" color="inverse">
                {factsText([
                    countText(expenses.length, "expense"),
                    ...distances.map(each => `${distanceText(each)} driven`),
                ])}
            </Text>
            {otherCurrencyCount > 0 && (
                <Text variant="caption" color="inverse">
                    Totals leave out {countText(otherCurrencyCount, "expense")}{" "}
                    in another currency.
                </Text>
            )}
        </GradientCard>
    );
};

export default YearSoFar;
