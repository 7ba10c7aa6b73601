import { detailsFormSchema } from "@tagworth/rules/itemForms";
import { ITEMS } from "@tagworth/rules/items";
import { listedOnOnly, listedPlatformIds } from "@tagworth/rules/listings";
import { formValues } from "@tagworth/rules/records/forms";
import { Keyboard } from "react-native";
import { useForm } from "../../../Components/form/useForm";
import { useSync } from "../../../Config/contexts";

// The item's own buttons lie under Save, so the form stays until a double tap is over.
const DOUBLE_TAP_MS = 400;

/** `item` is as the form opened. Only what the user changes in it is saved, so another phone's edits stand. */
export function useDetailsForm(item, onSaved) {
    const { change } = useSync();
    const schema = detailsFormSchema(item);
    const firstIds = listedPlatformIds(item);

    return useForm({
        initialValues: { ...formValues(schema, item), platformIds: firstIds },
        schema,
        async onSubmit({ platformIds, ...values }) {
            const hasMoved = platformIds.join() !== firstIds.join();
            const changes = {
                ...values,
                ...(hasMoved && listedOnOnly(item, platformIds)),
            };
            await change(ITEMS, item.id, changes, item);
            Keyboard.dismiss();
            await new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
            onSaved();
        },
    });
}
