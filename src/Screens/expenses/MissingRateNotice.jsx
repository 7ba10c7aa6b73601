import { inCurrency } from "@tagworth/rules/analytics";
import { expenseCost } from "@tagworth/rules/expenses";
import { taxYearOf, taxYearText } from "@tagworth/rules/taxYear";
import { useState } from "react";
import Notice from "../../Components/Notice";
import RateSheet from "./RateSheet";

/** Asks for the rate of a tax year that has trips and none. */
const MissingRateNotice = ({ books }) => {
    const { currency, taxYearStart } = books;
    // The sheet keeps its year while it slides away, when that year no longer lacks a rate.
    const [sheet, setSheet] = useState(null);
    const trip = inCurrency(books.expenses, currency).find(
        expense => expenseCost(expense, books) === null,
    );
    const year = trip && taxYearOf(trip.date, taxYearStart);

    return (
        <>
            {trip && (
                <Notice
                    tone="caution"
                    message={`Your ${taxYearText(year, taxYearStart)} trips count for nothing until you set a mileage rate.`}
                    action={{
                        label: "Set rate",
                        onPress: () => setSheet({ year, visible: true }),
                    }}
                />
            )}
            {sheet && (
                <RateSheet
                    {...sheet}
                    onClose={() => setSheet({ ...sheet, visible: false })}
                />
            )}
        </>
    );
};

export default MissingRateNotice;
