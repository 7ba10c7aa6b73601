import { removal } from "@tagworth/rules/bulkChanges";
import { bulkRemovalSchema } from "@tagworth/rules/itemForms";
import { countText } from "@tagworth/rules/text";
import FormSheet from "../../../Components/FormSheet";
import { amountText } from "../../../Components/wording";
import { useToday } from "../../../stores/today";
import RemovalFields from "../fields/RemovalFields";
import PlanPreview from "./PlanPreview";
import { totalText } from "./totalText";
import { usePlannedForm } from "./usePlannedForm";

const RemoveSheet = ({ items, onSave, ...sheet }) => {
    const today = useToday();
    const { form, plan, count } = usePlannedForm(
        { items, onSave },
        {
            initialValues: { removalReason: "donated", removedDate: today },
            schema: bulkRemovalSchema,
            actionOf: removal,
            doneText: removed =>
                `${countText(removed, "item")} removed from stock.`,
        },
    );

    return (
        <FormSheet
            {...sheet}
            title="Remove from stock"
            form={form}
            submitLabel={`Remove ${countText(count, "item")}`}
        >
            <RemovalFields form={form} label="They were" />
            {plan && (
                <PlanPreview
                    plan={plan}
                    summary={`${countText(count, "item")} that cost ${totalText(plan.steps, ({ item }) => item.cost ?? 0)} will leave your stock.`}
                    describe={({ item }) =>
                        amountText(item.cost, item.currency)
                    }
                />
            )}
        </FormSheet>
    );
};

export default RemoveSheet;
