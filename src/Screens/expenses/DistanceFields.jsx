import { rateFor, rateText } from "@tagworth/rules/distances";
import { expenseCost } from "@tagworth/rules/expenses";
import { moneyText } from "@tagworth/rules/money";
import { taxYearOf } from "@tagworth/rules/taxYear";
import { useState } from "react";
import FieldPair from "../../Components/form/FieldPair";
import NumberField from "../../Components/form/NumberField";
import SegmentsField from "../../Components/form/SegmentsField";
import { fieldOf } from "../../Components/form/useForm";
import Notice from "../../Components/Notice";
import RateSheet from "./RateSheet";

const UNITS = [
    { value: "mi", label: "Miles" },
    { value: "km", label: "Km" },
];

function worthText(trip, rate, books) {
    if (!rate) return "Set your mileage rate to take trips off net profit.";
    if (typeof trip.distance !== "number")
        return `Trips count at ${rateText(rate)}.`;
    return `Counts as ${moneyText(expenseCost(trip, books), trip.currency)}, at ${rateText(rate)}.`;
}

/** A trip's distance, and what it comes to at its year's rate. */
const DistanceFields = ({ form, currency, books }) => {
    const [isSettingRate, setIsSettingRate] = useState(false);
    const year = taxYearOf(form.values.date, books.taxYearStart);
    const rate = rateFor(year, { ...books, currency });

    return (
        <>
            <FieldPair>
                <NumberField label="Distance" {...fieldOf(form, "distance")} />
                <SegmentsField
                    label="Unit"
                    options={UNITS}
                    {...fieldOf(form, "distanceUnit")}
                />
            </FieldPair>
            <Notice
                message={worthText({ ...form.values, currency }, rate, books)}
                action={
                    currency === books.currency && {
                        label: rate ? "Change" : "Set rate",
                        onPress: () => setIsSettingRate(true),
                    }
                }
            />
            <RateSheet
                year={year}
                visible={isSettingRate}
                onClose={() => setIsSettingRate(false)}
            />
        </>
    );
};

export default DistanceFields;
