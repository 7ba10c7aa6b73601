import { useState } from "react";
import Button from "../../../Components/Button";
import FormProblem from "../../../Components/form/FormProblem";
import LeaveGuard from "../../../Components/LeaveGuard";
import Screen from "../../../Components/Screen";
import { useFinish } from "../../../Components/useFinish";
import { useItem } from "../../../stores/inventory";
import DetailFields from "./DetailFields";
import { useDetailsForm } from "./useDetailsForm";

const EditItemScreen = ({ route }) => {
    // The form keeps the item as it opened, so that a sync never wipes what is being typed.
    const [item] = useState(useItem(route.params.itemId));
    const { isFinished, finish } = useFinish();
    const form = useDetailsForm(item, () => finish("Changes saved."));

    const footer = (
        <>
            <FormProblem form={form} />
            <Button
                label="Save changes"
                disabled={!form.dirty}
                busy={form.isSubmitting || isFinished}
                onPress={form.submitForm}
            />
        </>
    );

    return (
        <Screen title="Edit item" footer={footer}>
            <DetailFields form={form} item={item} />
            <LeaveGuard
                when={form.dirty && !form.isSubmitting && !isFinished}
            />
        </Screen>
    );
};

export default EditItemScreen;
