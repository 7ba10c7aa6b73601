import {
    DISTANCE_RATES,
    distanceText,
    parseRate,
    rateDigits,
    rateFor,
    rateIdFor,
    rateText,
    tripCost,
    usualDistanceUnit,
} from "@tagworth/rules/distances";
import { CURRENCIES, moneyText } from "@tagworth/rules/money";
import { taxYearText } from "@tagworth/rules/taxYear";
import FieldPair from "../../Components/form/FieldPair";
import SegmentsField from "../../Components/form/SegmentsField";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import { useTypedNumber } from "../../Components/form/useTypedNumber";
import FormSheet from "../../Components/FormSheet";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import { useSync } from "../../Config/contexts";
import { useBooks } from "../../stores/books";

const RATE = { parse: parseRate, print: rateDigits };
const UNITS = [
    { value: "mi", label: "Mile" },
    { value: "km", label: "Km" },
];

/** Rates are quoted in cents, so this shows up a "70" that was typed for 0.70. */
function exampleText({ rate, distanceUnit }, currency) {
    if (typeof rate !== "number") return "Like 0.50";
    const trip = { distance: 100, distanceUnit };
    const cost = tripCost(trip, { rate, distanceUnit });
    return `${distanceText(trip)} is ${moneyText(cost, currency)}`;
}

/** Sets what a mile or a kilometre counts for in one tax year. */
const RateSheet = ({ year, visible, onClose }) => {
    const sync = useSync();
    const books = useBooks();
    const { currency, taxYearStart } = books;
    const saved = rateFor(year, books);
    const inOtherCurrency = books.distanceRates.find(
        rate => rate.id === String(year) && rate.currency !== currency,
    );

    const form = useForm({
        initialValues: {
            rate: saved?.rate ?? null,
            distanceUnit: saved?.distanceUnit ?? usualDistanceUnit(books),
        },
        schema: DISTANCE_RATES.schema.omit(["currency"]),
        enableReinitialize: !visible,
        async onSubmit(values) {
            // Adding a year that has a rate already replaces it, whole.
            await sync.add(DISTANCE_RATES, {
                ...values,
                id: rateIdFor(year, books),
                currency,
            });
            onClose();
        },
    });
    const { value, onChange, ...rateField } = fieldOf(form, "rate");
    const typing = useTypedNumber(RATE, value, onChange);

    return (
        <FormSheet
            visible={visible}
            title={`${taxYearText(year, taxYearStart)} mileage rate`}
            form={form}
            submitLabel="Save rate"
            onClose={onClose}
        >
            <FieldPair>
                <TextField
                    label="Rate"
                    hint={exampleText(form.values, currency)}
                    prefix={CURRENCIES[currency].symbol.trim()}
                    autoFocus
                    {...rateField}
                    {...typing}
                />
                <SegmentsField
                    label="For each"
                    options={UNITS}
                    {...fieldOf(form, "distanceUnit")}
                />
            </FieldPair>
            {inOtherCurrency && (
                <Notice
                    tone="caution"
                    message={`A year has one rate, so this replaces ${rateText(inOtherCurrency)}.`}
                />
            )}
            <Text variant="caption" color="muted">
                Every trip of that tax year counts at this rate. Your tax office
                or accountant can tell you which one applies.
            </Text>
        </FormSheet>
    );
};

export default RateSheet;
