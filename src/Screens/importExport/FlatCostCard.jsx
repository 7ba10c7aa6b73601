import { flatCostSchema } from "@tagworth/rules/importExport";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import MoneyField from "../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import Text from "../../Components/Text";
import { useAccount } from "../../stores/account";

const FlatCostCard = ({ count, flatCost = null, onChange }) => {
    const { currency } = useAccount();
    const [isOpen, setIsOpen] = useState(false);
    const form = useForm({
        initialValues: { flatCost },
        schema: flatCostSchema,
        onSubmit(values) {
            setIsOpen(false);
            onChange(values.flatCost);
        },
    });
    const edit = (
        <Button
            label={flatCost === null ? "Set one" : "Change"}
            variant="link"
            onPress={() => setIsOpen(true)}
        />
    );

    return (
        <Card title={`No cost for ${countText(count, "item")}`} aside={edit}>
            <Text color="muted">
                {flatCost === null
                    ? "A sale without a cost counts in revenue, but not in profit."
                    : `Each will get a cost of ${moneyText(flatCost, currency)}.`}
            </Text>
            <FormSheet
                visible={isOpen}
                title="One cost for all"
                form={form}
                submitLabel="Use this cost"
                onClose={() => setIsOpen(false)}
            >
                <MoneyField
                    label="Cost of each item"
                    hint="Leave it empty to add costs later, under Cost unknown in Inventory."
                    currency={currency}
                    {...fieldOf(form, "flatCost")}
                />
            </FormSheet>
        </Card>
    );
};

export default FlatCostCard;
