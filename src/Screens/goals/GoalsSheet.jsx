import { goalSchema } from "@tagworth/rules/goals";
import { monthName } from "@tagworth/rules/periods";
import { useSaveGoal } from "../../Api/goals";
import MoneyField from "../../Components/form/MoneyField";
import NumberField from "../../Components/form/NumberField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";

const GoalsSheet = ({
    visible,
    thisMonth: { month, goal, currency },
    onClose,
}) => {
    const saveGoal = useSaveGoal();
    const form = useForm({
        schema: goalSchema,
        initialValues: {
            profitTarget:
                goal?.currency === currency ? goal.profitTarget : null,
            itemsSoldTarget: goal?.itemsSoldTarget ?? null,
        },
        async onSubmit(targets) {
            await saveGoal.mutateAsync({ month, ...targets });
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
