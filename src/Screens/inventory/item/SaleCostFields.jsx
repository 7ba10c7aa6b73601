import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf } from "../../../Components/form/useForm";

const SaleCostFields = ({ form, currency, feesHint, onTyped }) => {
    const amount = name => ({
        ...fieldOf(form, name),
        currency,
        selectTextOnFocus: true,
        onChange(cents) {
            onTyped?.(name);
            form.setFieldValue(name, cents);
        },
    });

    return (
        <>
            <FieldPair>
                <MoneyField label="Fees" hint={feesHint} {...amount("fees")} />
                <MoneyField label="Shipping cost" {...amount("shipping")} />
            </FieldPair>
            <MoneyField
                label="Shipping charged to buyer"
                {...amount("shippingCharged")}
            />
        </>
    );
};

export default SaleCostFields;
