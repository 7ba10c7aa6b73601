import { planBulkChange } from "@tagworth/rules/bulkChanges";
import { useMemo } from "react";
import { useForm } from "../../../Components/form/useForm";
import { useItemReturns } from "../useItemReturns";

/**
 * The form of a bulk action, and the `plan` that its values make, which is null while they are unclear.
 * `actionOf(values)` is an action of rules/bulkChanges, and `doneText(count, values)` reports it.
 */
export function usePlannedForm(
    { items, onSave },
    { initialValues, schema, actionOf, doneText },
) {
    const returnsOf = useItemReturns();
    const form = useForm({
        initialValues,
        schema,
        async onSubmit(values) {
            const { steps } = planBulkChange(
                items,
                actionOf(values),
                returnsOf,
            );
            if (steps.length === 0)
                throw new Error(
                    "This would change none of the selected items.",
                );
            await onSave(steps, doneText(steps.length, values));
        },
    });
    const plan = useMemo(
        () =>
            schema.isValidSync(form.values)
                ? planBulkChange(
                      items,
                      actionOf(schema.cast(form.values)),
                      returnsOf,
                  )
                : null,
        [items, schema, actionOf, form.values, returnsOf],
    );
    return { form, plan, count: plan?.steps.length ?? items.length };
}
