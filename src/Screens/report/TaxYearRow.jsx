import {
    firstDayOf,
    firstDayText,
    taxYearFormSchema,
    taxYearStartOf,
} from "@tagworth/rules/taxYear";
import moment from "moment";
import { useState } from "react";
import ChoiceField from "../../Components/form/ChoiceField";
import FieldPair from "../../Components/form/FieldPair";
import NumberField from "../../Components/form/NumberField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import LinkRow from "../../Components/LinkRow";
import Text from "../../Components/Text";
import { useAccount, useChangeSettings } from "../../stores/account";

const MONTHS = moment
    .months()
    .map((label, place) => ({ value: place + 1, label }));

/** The setting for the tax year's first day, with its sheet. */
const TaxYearRow = () => {
    const { taxYearStart } = useAccount();
    const changeSettings = useChangeSettings();
    const [isOpen, setIsOpen] = useState(false);

    const form = useForm({
        initialValues: firstDayOf(taxYearStart),
        schema: taxYearFormSchema,
        async onSubmit(firstDay) {
            await changeSettings({ taxYearStart: taxYearStartOf(firstDay) });
            setIsOpen(false);
        },
    });

    return (
        <>
            <LinkRow
                icon="calendar"
                title="Tax year"
                detail={`Starts on ${firstDayText(taxYearStart)}`}
                onPress={() => setIsOpen(true)}
            />
            <FormSheet
                visible={isOpen}
                title="Tax year's first day"
                form={form}
                submitLabel="Save tax year"
                onClose={() => setIsOpen(false)}
            >
                <FieldPair>
                    <ChoiceField
                        label="Month"
                        options={MONTHS}
                        {...fieldOf(form, "month")}
                    />
                    <NumberField
                        label="Day"
                        selectTextOnFocus
                        {...fieldOf(form, "day")}
                    />
                </FieldPair>
                <Text variant="caption" color="muted">
                    The year's report and your mileage rates follow it.
                    Analytics keeps to the calendar.
                </Text>
            </FormSheet>
        </>
    );
};

export default TaxYearRow;
