import { expectedSaleCosts, itemProfit } from "@tagworth/rules/itemFigures";
import { saleFormSchema } from "@tagworth/rules/itemForms";
import { listedPlatformIds } from "@tagworth/rules/listings";
import { percentText, roiOf } from "@tagworth/rules/money";
import { profitColor } from "../../../Components/Amount";
import DateField from "../../../Components/form/DateField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import Notice from "../../../Components/Notice";
import { amountText } from "../../../Components/wording";
import { useToday } from "../../../stores/today";
import SaleFields from "../fields/SaleFields";
import { namesText, placeText } from "../itemWording";
import { useItemPlatforms } from "../useItemPlatforms";
import Outcome from "./Outcome";

/** A dash stands in while an amount is blank or unclear. */
function outcomeOf(sale) {
    const { soldPrice, fees, shipping, shippingCharged, cost, currency } = sale;
    const isClear = [soldPrice, fees, shipping, shippingCharged].every(
        Number.isInteger,
    );
    const profit = isClear ? itemProfit(sale) : null;
    const color = profitColor(profit);
    return [
        { label: "You paid", value: amountText(cost, currency) },
        { label: "Profit", value: amountText(profit, currency), color },
        {
            label: "ROI",
            value: percentText(profit === null ? null : roiOf(profit, cost)),
            color,
        },
    ];
}

/** `renderBelow(values)` may add something under the fields. */
const MarkSoldSheet = ({
    item,
    title = "Mark sold",
    visible,
    renderBelow,
    onSave,
    onClose,
    onHidden,
}) => {
    const { likelyPlatform, nameOf } = useItemPlatforms();
    const today = useToday();
    const platform = likelyPlatform(item);

    const form = useForm({
        initialValues: {
            soldPrice: item.listPrice,
            platformId: platform.id,
            ...expectedSaleCosts(item, platform),
            shippingCharged: 0,
            soldDate: today,
            listedDate: item.listedDate,
        },
        schema: saleFormSchema(item),
        enableReinitialize: !visible,
        onSubmit: sale => onSave({ ...sale, status: "sold" }),
    });
    const { platformId, soldDate } = form.values;
    const place = placeText(item);
    const otherPlatforms = listedPlatformIds(item)
        .filter(id => id !== platformId)
        .map(nameOf);

    return (
        <FormSheet
            visible={visible}
            title={title}
            form={form}
            submitLabel="Save sale"
            onClose={onClose}
            onHidden={onHidden}
        >
            {place !== "" && (
                <Notice icon="archive" message={`Where to find it: ${place}`} />
            )}
            <Outcome
                figures={outcomeOf({ ...item, ...form.values, status: "sold" })}
            />
            <SaleFields
                form={form}
                item={item}
                ownCosts={item.shipping > 0 ? ["shipping"] : []}
            />
            {/* A sale that is entered late can be from before the day that the item was marked listed. */}
            {item.listedDate > soldDate && (
                <DateField
                    label="Listed date"
                    {...fieldOf(form, "listedDate")}
                />
            )}
            {otherPlatforms.length > 0 && (
                <Notice
                    tone="caution"
                    message={`It is also listed on ${namesText(otherPlatforms)}. Home will remind you to end that.`}
                />
            )}
            {renderBelow?.(form.values)}
        </FormSheet>
    );
};

export default MarkSoldSheet;
