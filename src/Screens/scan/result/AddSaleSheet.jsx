import { addedSaleSchema } from "@tagworth/rules/scans";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useToday } from "../../../Api/account";
import { useAddSale } from "../../../Api/scans";
import DateField from "../../../Components/form/DateField";
import MoneyField from "../../../Components/form/MoneyField";
import TextField from "../../../Components/form/TextField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";

const AddSaleSheet = ({ scan, visible, onClose }) => {
    const today = useToday();
    const addSale = useAddSale(scan.id);
    // One id for every try, so that a lost reply cannot add the sale twice.
    const [id, setId] = useState(newId);

    const form = useForm({
        initialValues: {
            id,
            soldPrice: null,
            platformName: "",
            soldDate: today,
        },
        schema: addedSaleSchema,
        async onSubmit(sale) {
            await addSale.mutateAsync(sale);
            onClose();
        },
    });

    return (
        <FormSheet
            visible={visible}
            title="Add a sale you saw"
            submitLabel="Add sale"
            form={form}
            onClose={onClose}
            onHidden={() => setId(newId())}
        >
            <MoneyField
                label="Sold for"
                hint="What a buyer paid, not what a seller asks."
                currency={scan.currency}
                autoFocus
                {...fieldOf(form, "soldPrice")}
            />
            <TextField
                label="Where"
                placeholder="eBay"
                {...fieldOf(form, "platformName")}
            />
            <DateField label="When" {...fieldOf(form, "soldDate")} />
        </FormSheet>
    );
};

export default AddSaleSheet;
