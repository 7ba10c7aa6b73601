import { useNavigation } from "@react-navigation/native";
import { costFormSchema } from "@tagworth/rules/itemForms";
import { ITEMS } from "@tagworth/rules/items";
import { itemFieldsOf } from "@tagworth/rules/scannedItems";
import { useState } from "react";
import { v4 as newId } from "uuid";
import Button from "../../Components/Button";
import MoneyField from "../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useSync, useToast } from "../../Config/contexts";
import { useItemOfScan } from "../../stores/inventory";
import { useToday } from "../../stores/today";

/** Adds a scanned item in one tap, and asks for its cost only if there is no asking price. */
const AddFromScanButton = ({ scan, judgement, variant, style }) => {
    const askingPrice = scan.isOwned ? 0 : scan.askingPrice;
    const navigation = useNavigation();
    const toast = useToast();
    const today = useToday();
    const sync = useSync();
    const added = useItemOfScan(scan);
    // Both taps of a double tap carry the same id.
    const [nextId, setNextId] = useState(newId);
    const [isAskingCost, setIsAskingCost] = useState(false);

    const add = async ({ cost }) => {
        await sync.add(ITEMS, {
            ...itemFieldsOf(scan, judgement),
            id: nextId,
            currency: scan.currency,
            cost,
            purchaseDate: today,
        });
        setNextId(newId());
        setIsAskingCost(false);
        toast("Added to your inventory.");
    };

    const form = useForm({
        initialValues: { cost: null },
        schema: costFormSchema,
        onSubmit: add,
    });

    const addOrAsk = () => {
        if (Number.isInteger(askingPrice))
            add({ cost: askingPrice }).catch(error => toast(error.message));
        else setIsAskingCost(true);
    };

    return (
        <>
            {added ? (
                <Button
                    label="View item"
                    icon="check"
                    variant={variant}
                    style={style}
                    onPress={() =>
                        navigation.navigate("Item", { itemId: added.id })
                    }
                />
            ) : (
                <Button
                    label={
                        scan.status === "done" ? "Add to inventory" : "Keep it"
                    }
                    variant={variant}
                    style={style}
                    onPress={addOrAsk}
                />
            )}
            <FormSheet
                visible={isAskingCost}
                title="What did you pay?"
                form={form}
                submitLabel="Add item"
                onClose={() => setIsAskingCost(false)}
            >
                <MoneyField
                    label="Cost"
                    hint="Enter 0 if it was free or already yours."
                    currency={scan.currency}
                    autoFocus
                    {...fieldOf(form, "cost")}
                />
            </FormSheet>
        </>
    );
};

export default AddFromScanButton;
