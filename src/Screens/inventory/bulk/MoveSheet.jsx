import { binText } from "@tagworth/rules/bins";
import { binMove } from "@tagworth/rules/bulkChanges";
import { binFormSchema } from "@tagworth/rules/itemForms";
import { countText } from "@tagworth/rules/text";
import FormSheet from "../../../Components/FormSheet";
import SuggestingField from "../../../Components/form/SuggestingField";
import PlanPreview from "./PlanPreview";
import { usePlannedForm } from "./usePlannedForm";

const MoveSheet = ({ items, onSave, ...sheet }) => {
    const { form, plan, count } = usePlannedForm(
        { items, onSave },
        {
            initialValues: { bin: "" },
            schema: binFormSchema,
            actionOf: binMove,
            doneText: (moved, { bin }) =>
                `${countText(moved, "item")} moved to ${binText(bin)}.`,
        },
    );

    return (
        <FormSheet
            {...sheet}
            title="Move to bin"
            form={form}
            submitLabel={`Move ${countText(count, "item")}`}
        >
            <SuggestingField form={form} name="bin" />
            {plan && (
                <PlanPreview
                    plan={plan}
                    summary={`${countText(count, "item")} will move to ${binText(form.values.bin.trim())}.`}
                    describe={({ item }) =>
                        item.bin ? `From ${item.bin}` : "No bin yet"
                    }
                />
            )}
        </FormSheet>
    );
};

export default MoveSheet;
