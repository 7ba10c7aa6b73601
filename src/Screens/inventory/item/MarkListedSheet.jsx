import { listingFormSchema } from "@tagworth/rules/itemForms";
import { listedOnOnly } from "@tagworth/rules/listings";
import { moneyText } from "@tagworth/rules/money";
import DateField from "../../../Components/form/DateField";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { useToday } from "../../../stores/today";
import PlatformsField from "../fields/PlatformsField";
import SuggestingField from "../../../Components/form/SuggestingField";
import { useItemPlatforms } from "../useItemPlatforms";

const MarkListedSheet = ({ item, visible, onSave, onClose }) => {
    const { likelyPlatform, profitOrEstimate } = useItemPlatforms();
    const today = useToday();
    const changesOf = ({ platformIds, ...values }) => ({
        ...values,
        ...listedOnOnly(item, platformIds),
        status: "listed",
    });
    const form = useForm({
        initialValues: {
            listPrice: item.listPrice,
            platformIds: [likelyPlatform(item).id].filter(Boolean),
            listedDate: today,
            bin: item.bin,
        },
        schema: listingFormSchema(item),
        enableReinitialize: !visible,
        onSubmit: values => onSave(changesOf(values)),
    });
    const profit = Number.isInteger(form.values.listPrice)
        ? profitOrEstimate({ ...item, ...changesOf(form.values) })
        : null;

    return (
        <FormSheet
            visible={visible}
            title="Mark listed"
            form={form}
            submitLabel="Save listing"
            onClose={onClose}
        >
            <MoneyField
                label="List price"
                hint={
                    profit !== null &&
                    `Estimated profit after fees: ${moneyText(profit, item.currency)}`
                }
                currency={item.currency}
                selectTextOnFocus
                {...fieldOf(form, "listPrice")}
            />
            <PlatformsField {...fieldOf(form, "platformIds")} />
            <DateField label="Listed date" {...fieldOf(form, "listedDate")} />
            <SuggestingField form={form} name="bin" />
        </FormSheet>
    );
};

export default MarkListedSheet;
