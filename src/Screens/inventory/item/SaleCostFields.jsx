import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf } from "../../../Components/form/useForm";
import FieldPair from "../fields/FieldPair";

const SaleCostFields = ({ form, currency, feesHint }) => (
    <>
        <FieldPair>
            <MoneyField
                label="Fees"
                hint={feesHint}
                currency={currency}
                selectTextOnFocus
                {...fieldOf(form, "fees")}
            />
            <MoneyField
                label="Shipping cost"
                currency={currency}
                selectTextOnFocus
                {...fieldOf(form, "shipping")}
            />
        </FieldPair>
        <MoneyField
            label="Shipping charged to buyer"
            currency={currency}
            selectTextOnFocus
            {...fieldOf(form, "shippingCharged")}
        />
    </>
);

export default SaleCostFields;
