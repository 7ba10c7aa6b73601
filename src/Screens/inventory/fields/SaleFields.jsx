import { moneyText } from "@tagworth/rules/money";
import DateField from "../../../Components/form/DateField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf } from "../../../Components/form/useForm";
import PlatformField from "./PlatformField";
import { useUsualCosts } from "./useUsualCosts";

function feesHint({ platform, usualFees, hasOwnFees }, currency) {
    if (hasOwnFees)
        return platform.id && `Usually ${moneyText(usualFees, currency)}`;
    return platform.id
        ? `Usual for ${platform.name}`
        : `Assumes ${platform.feePct}%`;
}

/** A sale's figures, for recording or correcting it. `ownCosts` are not worked out again. */
const SaleFields = ({ form, item, ownCosts }) => {
    const { currency } = item;
    const costs = useUsualCosts(form, item, ownCosts);
    const field = name => ({
        ...fieldOf(form, name),
        currency,
        onChange: value => costs.change(name, value),
    });

    return (
        <>
            <FieldPair>
                <MoneyField
                    label="Sold price"
                    selectTextOnFocus
                    {...field("soldPrice")}
                />
                <MoneyField
                    label="Buyer's shipping"
                    selectTextOnFocus
                    {...field("shippingCharged")}
                />
            </FieldPair>
            <PlatformField {...field("platformId")} />
            <FieldPair>
                <MoneyField
                    label="Fees"
                    hint={feesHint(costs, currency)}
                    selectTextOnFocus
                    {...field("fees")}
                />
                <MoneyField
                    label="Shipping cost"
                    selectTextOnFocus
                    {...field("shipping")}
                />
            </FieldPair>
            <DateField label="Sold date" {...fieldOf(form, "soldDate")} />
        </>
    );
};

export default SaleFields;
