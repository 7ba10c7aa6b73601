import { listingFormSchema } from "@tagworth/rules/itemForms";
import { moneyText } from "@tagworth/rules/money";
import { useToday } from "../../../Api/account";
import DateField from "../../../Components/form/DateField";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import PlatformField from "../fields/PlatformField";
import { useItemPlatforms } from "../useItemPlatforms";

const MarkListedSheet = ({ item, visible, onSave, onClose }) => {
    const { likelyPlatform, profitOrEstimate } = useItemPlatforms();
    const today = useToday();
    const form = useForm({
        initialValues: {
            listPrice: item.listPrice,
            platformId: item.platformId ?? likelyPlatform(item).id,
            listedDate: today,
        },
        schema: listingFormSchema(item),
        enableReinitialize: !visible,
        onSubmit: listing => onSave({ ...listing, status: "listed" }),
    });
    const profit = Number.isInteger(form.values.listPrice)
        ? profitOrEstimate({ ...item, ...form.values })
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
            <PlatformField {...fieldOf(form, "platformId")} />
            <DateField label="Listed date" {...fieldOf(form, "listedDate")} />
        </FormSheet>
    );
};

export default MarkListedSheet;
