import { priceDrop, priceDropSchema } from "@tagworth/rules/bulkChanges";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import NumberField from "../../../Components/form/NumberField";
import { fieldOf } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import Notice from "../../../Components/Notice";
import Segments from "../../../Components/Segments";
import { useItemPlatforms } from "../useItemPlatforms";
import PlanPreview from "./PlanPreview";
import { totalText } from "./totalText";
import { usePlannedForm } from "./usePlannedForm";

const USUAL_DROPS = [5, 10, 20, 30, 50].map(value => ({
    value,
    label: `${value}%`,
}));

const oldPrice = ({ item }) => item.listPrice;
const newPrice = ({ fields }) => fields.listPrice;

const describe = step =>
    [oldPrice, newPrice]
        .map(priceOf => moneyText(priceOf(step), step.item.currency))
        .join(" to ");

const PriceDropSheet = ({ items, onSave, ...sheet }) => {
    const { profitOrEstimate } = useItemPlatforms();
    const { form, plan, count } = usePlannedForm(
        { items, onSave },
        {
            initialValues: { percent: 10 },
            schema: priceDropSchema,
            actionOf: priceDrop,
            doneText: (dropped, { percent }) =>
                `${countText(dropped, "price")} dropped by ${percent}%.`,
        },
    );
    const lossCount = plan?.steps.filter(
        ({ item, fields }) => profitOrEstimate({ ...item, ...fields }) < 0,
    ).length;
    const percent = fieldOf(form, "percent");

    return (
        <FormSheet
            {...sheet}
            title="Drop price"
            form={form}
            submitLabel={`Drop ${countText(count, "price")}`}
        >
            <NumberField
                label="Drop by"
                suffix="%"
                hint="Afterwards, change them on each platform."
                selectTextOnFocus
                {...percent}
            />
            <Segments
                label="Usual drops"
                options={USUAL_DROPS}
                selected={percent.value}
                onSelect={percent.onChange}
            />
            {lossCount > 0 && (
                <Notice
                    tone="caution"
                    message={`${countText(lossCount, "item")} would then sell at a loss.`}
                />
            )}
            {plan && (
                <PlanPreview
                    plan={plan}
                    summary={`List prices fall from ${totalText(plan.steps, oldPrice)} to ${totalText(plan.steps, newPrice)} in all.`}
                    describe={describe}
                />
            )}
        </FormSheet>
    );
};

export default PriceDropSheet;
