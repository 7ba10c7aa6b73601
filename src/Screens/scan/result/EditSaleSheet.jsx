import { addedSaleSchema } from "@tagworth/rules/scans";
import Button from "../../../Components/Button";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { useRemoveSale, useSaveSales } from "../../../stores/scans";
import WhereAndWhen from "./WhereAndWhen";

/** Corrects or removes a sale that the user added. */
const EditSaleSheet = ({ scan, sale = {}, visible, onClose }) => {
    const saveSales = useSaveSales(scan.id);
    const removeSale = useRemoveSale(scan.id);
    const { id, soldPrice, platformName, soldDate } = sale;

    const form = useForm({
        initialValues: { id, soldPrice, platformName, soldDate },
        schema: addedSaleSchema,
        async onSubmit(corrected) {
            await saveSales.mutateAsync([corrected]);
            onClose();
        },
    });
    const remove = () =>
        removeSale.mutate(id, {
            onSuccess: onClose,
            onError: error => form.setStatus(error.message),
        });

    return (
        <FormSheet
            visible={visible}
            title="Edit a price you saw"
            submitLabel="Save price"
            form={form}
            onClose={onClose}
        >
            <MoneyField
                label="Sold price"
                currency={scan.currency}
                {...fieldOf(form, "soldPrice")}
            />
            <WhereAndWhen form={form} />
            <Button
                label="Remove price"
                variant="dangerLink"
                busy={removeSale.isPending}
                onPress={remove}
            />
        </FormSheet>
    );
};

export default EditSaleSheet;
