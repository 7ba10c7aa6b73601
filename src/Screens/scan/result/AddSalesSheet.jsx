import { MAX_ADDED_SALES, seenPricesSchema } from "@tagworth/rules/scans";
import { getIn } from "formik";
import { useState } from "react";
import { v4 as newId } from "uuid";
import Button from "../../../Components/Button";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import Text from "../../../Components/Text";
import { useSaveSales } from "../../../stores/scans";
import { useToday } from "../../../stores/today";
import WhereAndWhen from "./WhereAndWhen";

const TWO_BLANKS = [null, null];
const newIds = () => Array.from({ length: MAX_ADDED_SALES }, () => newId());

/** Takes several prices that the user saw in one place. */
const AddSalesSheet = ({ scan, visible, onClose }) => {
    const today = useToday();
    const saveSales = useSaveSales(scan.id);
    // Each field keeps its id through every try, so that a lost reply cannot add a sale twice.
    const [ids, setIds] = useState(newIds);

    const form = useForm({
        initialValues: {
            prices: [...TWO_BLANKS, ...TWO_BLANKS],
            platformName: "eBay",
            soldDate: today,
        },
        schema: seenPricesSchema,
        async onSubmit({ prices, ...shared }) {
            const sales = prices
                .map((soldPrice, at) => ({ ...shared, id: ids[at], soldPrice }))
                .filter(sale => sale.soldPrice !== null);
            await saveSales.mutateAsync(sales);
            onClose();
        },
    });
    const { prices } = form.values;

    return (
        <FormSheet
            visible={visible}
            title="Add prices you saw"
            submitLabel="Add prices"
            form={form}
            onClose={onClose}
            onHidden={() => setIds(newIds())}
        >
            <Text color="muted">What buyers paid, not what sellers ask.</Text>
            <FieldPair>
                {prices.map((price, at) => (
                    <MoneyField
                        key={ids[at]}
                        label={`Price ${at + 1}`}
                        currency={scan.currency}
                        autoFocus={at === 0}
                        value={price}
                        error={
                            form.submitCount > 0 &&
                            getIn(form.errors, `prices[${at}]`)
                        }
                        onChange={typed =>
                            form.setFieldValue(`prices[${at}]`, typed)
                        }
                    />
                ))}
            </FieldPair>
            {prices.length < MAX_ADDED_SALES && (
                <Button
                    label="More prices"
                    icon="plus"
                    variant="link"
                    onPress={() =>
                        form.setFieldValue("prices", [...prices, ...TWO_BLANKS])
                    }
                />
            )}
            <WhereAndWhen form={form} />
        </FormSheet>
    );
};

export default AddSalesSheet;
