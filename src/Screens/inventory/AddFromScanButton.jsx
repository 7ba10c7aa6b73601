import { useNavigation } from "@react-navigation/native";
import { costFormSchema } from "@tagworth/rules/itemForms";
import { ITEM_TEXT_LIMITS } from "@tagworth/rules/items";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useToday } from "../../Api/account";
import Button from "../../Components/Button";
import MoneyField from "../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useToast } from "../../Config/contexts";
import { useInventoryActions, useItems } from "../../stores/inventory";

/** Adds a scanned item in one tap, and asks for its cost only if there is no asking price. */
const AddFromScanButton = ({
    scan,
    askingPrice,
    platformId,
    suggestedList,
    style,
}) => {
    const navigation = useNavigation();
    const toast = useToast();
    const today = useToday();
    const { addItem } = useInventoryActions();
    const added = useItems().items.find(item => item.scanId === scan.id);
    // Both taps of a double tap carry the same id.
    const [nextId, setNextId] = useState(newId);
    const [isAskingCost, setIsAskingCost] = useState(false);

    const add = async ({ cost }) => {
        await addItem({
            id: nextId,
            scanId: scan.id,
            photoId: scan.photoIds[0] ?? null,
            title: scan.title.slice(0, ITEM_TEXT_LIMITS.title),
            category: scan.category?.slice(0, ITEM_TEXT_LIMITS.category) ?? "",
            currency: scan.currency,
            cost,
            purchaseDate: today,
            platformId,
            listPrice: suggestedList || null,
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
                    style={style}
                    onPress={() =>
                        navigation.navigate("Item", { itemId: added.id })
                    }
                />
            ) : (
                <Button
                    label="Add to inventory"
                    disabled={scan.isGuess}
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
