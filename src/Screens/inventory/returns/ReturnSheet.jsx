import { monthOf } from "@tagworth/rules/dates";
import { itemRevenue } from "@tagworth/rules/itemFigures";
import { lineProfit, returnLine, salesOfItem } from "@tagworth/rules/ledger";
import { moneyText } from "@tagworth/rules/money";
import { monthName } from "@tagworth/rules/periods";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { returnFormSchema } from "@tagworth/rules/returns";
import { profitColor } from "../../../Components/Amount";
import DateField from "../../../Components/form/DateField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import SegmentsField from "../../../Components/form/SegmentsField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { amountText } from "../../../Components/wording";
import Outcome from "../item/Outcome";

const RESTOCK_OPTIONS = [
    { value: true, label: "Back in stock" },
    { value: false, label: "Not restocked" },
];

/** A dash stands in while an amount is blank or unclear. */
function outcomeOf(sale, values) {
    const { refund, feesRefunded, returnPostage, date } = values;
    const isClear = [refund, feesRefunded, returnPostage].every(
        Number.isInteger,
    );
    const change = isClear ? lineProfit(returnLine(sale, values)) : null;
    return [
        {
            label: "Buyer paid",
            value: moneyText(itemRevenue(sale), sale.currency),
        },
        {
            label: `To ${monthName(monthOf(date))}'s profit`,
            value: (change > 0 ? "+" : "") + amountText(change, sale.currency),
            color: profitColor(change),
        },
    ];
}

/** The form of a return of `item`, new or one of its `itemReturns`. Children go under the fields. */
const ReturnSheet = ({
    item,
    itemReturns,
    saleReturn,
    visible,
    onSave,
    children,
    ...sheet
}) => {
    const others = itemReturns.filter(({ id }) => id !== saleReturn.id);
    const isNew = others.length === itemReturns.length;
    const sale = salesOfItem(item, itemReturns).find(
        ({ saleId }) => saleId === saleReturn.saleId,
    );
    const left = leftToRefund(sale, others);
    const { date, refund, feesRefunded, returnPostage, restock } = saleReturn;

    const form = useForm({
        initialValues: { date, refund, feesRefunded, returnPostage, restock },
        schema: returnFormSchema(saleReturn, item, others),
        enableReinitialize: !visible,
        onSubmit: onSave,
    });
    const amount = name => ({
        ...fieldOf(form, name),
        currency: item.currency,
        selectTextOnFocus: true,
    });

    return (
        <FormSheet
            {...sheet}
            visible={visible}
            title={isNew ? "Return" : "Edit return"}
            form={form}
            submitLabel="Save return"
        >
            <Outcome figures={outcomeOf(sale, form.values)} />
            {isNew && (
                <SegmentsField
                    label="The item is"
                    hint={
                        form.values.restock
                            ? "Its cost comes back, and you can sell it again."
                            : "The buyer kept it, or it can't be sold again."
                    }
                    options={RESTOCK_OPTIONS}
                    {...fieldOf(form, "restock")}
                />
            )}
            <FieldPair>
                <MoneyField
                    label="Refund"
                    hint={`Up to ${moneyText(left.payment, item.currency)}`}
                    {...amount("refund")}
                />
                <MoneyField
                    label="Fees given back"
                    hint={`Up to ${moneyText(left.fees, item.currency)}`}
                    {...amount("feesRefunded")}
                />
            </FieldPair>
            <MoneyField
                label="Return shipping you paid"
                {...amount("returnPostage")}
            />
            <DateField label="Return date" {...fieldOf(form, "date")} />
            {children}
        </FormSheet>
    );
};

export default ReturnSheet;
