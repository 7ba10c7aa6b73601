import { detailsFormSchema, formValues } from "@tagworth/rules/itemForms";
import { changedFields } from "@tagworth/rules/itemMerge";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useForm } from "../../../Components/form/useForm";
import { useToast } from "../../../Config/contexts";
import { useInventoryActions } from "../../../stores/inventory";

/**
 * The form follows the item until the user starts typing. From then on a change from another
 * phone neither wipes what was typed nor is overwritten by the save.
 */
export function useDetailsForm(item) {
    const { editItem } = useInventoryActions();
    const toast = useToast();
    const [shownItem, setShownItem] = useState(item);
    const schema = detailsFormSchema(shownItem);

    const form = useForm({
        initialValues: formValues(schema, shownItem),
        schema,
        async onSubmit(values, { resetForm }) {
            await editItem(item.id, changedFields(shownItem, values));
            resetForm({ values });
            Keyboard.dismiss();
            toast("Changes saved.");
        },
    });
    if (!form.dirty && shownItem !== item) setShownItem(item);

    return { form, shownItem };
}
