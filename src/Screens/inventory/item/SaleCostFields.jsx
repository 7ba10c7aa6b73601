import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf } from "../../../Components/form/useForm";
import FieldPair from "../fields/FieldPair";

const SaleCostFields = ({ form, currency, feesHint }) => {
    // These come filled in, so one counts as touched once it is typed in, and not before.
    const amount = name => ({
        ...fieldOf(form, name),
        currency,
        selectTextOnFocus: true,
        onBlur: undefined,
        onChange(cents) {
            form.setFieldTouched(name, true, false);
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
