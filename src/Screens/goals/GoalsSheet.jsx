import { goalSchema } from "@tagworth/rules/goals";
import { changedEntries } from "@tagworth/rules/lists";
import { monthName } from "@tagworth/rules/periods";
import MoneyField from "../../Components/form/MoneyField";
import NumberField from "../../Components/form/NumberField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useSaveGoal } from "../../stores/goals";

const GoalsSheet = ({
    visible,
    thisMonth: { month, goal, currency },
    onClose,
}) => {
    const saveGoal = useSaveGoal();
    const form = useForm({
        schema: goalSchema,
        enableReinitialize: !visible,
        initialValues: {
            profitTarget:
                goal?.currency === currency ? goal.profitTarget : null,
            itemsSoldTarget: goal?.itemsSoldTarget ?? null,
        },
        async onSubmit(targets) {
            await saveGoal(month, changedEntries(form.initialValues, targets));
            onClose();
        },
    });

    return (
        <FormSheet
            visible={visible}
            title={`${monthName(month)} goals`}
            form={form}
            submitLabel="Save goals"
            onClose={onClose}
        >
            <MoneyField
                label="Profit to make"
                hint="After item costs, fees and shipping"
                currency={currency}
                {...fieldOf(form, "profitTarget")}
            />
            <NumberField
                label="Items to sell"
                hint="Optional"
                inputMode="numeric"
                {...fieldOf(form, "itemsSoldTarget")}
            />
        </FormSheet>
    );
};

export default GoalsSheet;
