import { newItemSchema } from "@tagworth/rules/items";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { v4 as newId } from "uuid";
import { useAccount, useToday } from "../../Api/account";
import Card from "../../Components/Card";
import DateField from "../../Components/form/DateField";
import MoneyField from "../../Components/form/MoneyField";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import LeaveGuard from "../../Components/LeaveGuard";
import Screen from "../../Components/Screen";
import { useToast } from "../../Config/contexts";
import { space } from "../../Config/theme";
import { useInventoryActions } from "../../stores/inventory";
import ButtonPair from "./ButtonPair";
import FormProblem from "./fields/FormProblem";
import NotesField from "./fields/NotesField";
import PhotoField from "./fields/PhotoField";
import SuggestingField from "./fields/SuggestingField";

const BLANK_FORM = {
    photoId: null,
    title: "",
    cost: null,
    listPrice: null,
    category: "",
    notes: "",
};

const NewItemScreen = ({ navigation }) => {
    const { currency } = useAccount();
    const today = useToday();
    const toast = useToast();
    const { addItem, editItem } = useInventoryActions();
    // The id outlasts a failed save and a double tap, so that neither adds the item twice.
    const [id, setId] = useState(newId);
    const [isFinished, setIsFinished] = useState(false);
    const wantsAnother = useRef(false);
    const titleInput = useRef(null);

    const form = useForm({
        initialValues: { ...BLANK_FORM, source: "", purchaseDate: today },
        schema: newItemSchema,
        enableReinitialize: false,
        async onSubmit({ photoId, ...fields }, { resetForm }) {
            await addItem({ ...fields, id, currency });
            // The item neither waits for its photo nor is refused with it.
            if (photoId) await editItem(id, { photoId });
            toast("Added to your inventory.");
            if (!wantsAnother.current) return setIsFinished(true);

            // The next item is likely from the same haul.
            resetForm({ values: { ...fields, ...BLANK_FORM } });
            setId(newId());
            titleInput.current.focus();
        },
    });

    const canSave = form.dirty && !form.isSubmitting;
    const save = andAnother => () => {
        wantsAnother.current = andAnother;
        form.submitForm();
    };

    useEffect(() => {
        if (isFinished) navigation.goBack();
    }, [isFinished, navigation]);

    const footer = (
        <>
            <FormProblem form={form} />
            <ButtonPair
                lesser={{
                    label: "Save & next",
                    disabled: !canSave,
                    onPress: save(true),
                }}
                main={{
                    label: "Save item",
                    disabled: !canSave,
                    onPress: save(false),
                }}
            />
        </>
    );

    return (
        <Screen title="New item" footer={footer}>
            <Card>
                <TextField
                    ref={titleInput}
                    label="Title"
                    placeholder="Brand, model, size"
                    {...fieldOf(form, "title")}
                />
                <View style={styles.line}>
                    <MoneyField
                        label="Cost"
                        currency={currency}
                        style={styles.cost}
                        {...fieldOf(form, "cost")}
                    />
                    <PhotoField {...fieldOf(form, "photoId")} />
                </View>
            </Card>
            <Card title="Optional details">
                <DateField
                    label="Purchase date"
                    {...fieldOf(form, "purchaseDate")}
                />
                <SuggestingField form={form} name="source" />
                <SuggestingField form={form} name="category" />
                <MoneyField
                    label="List price"
                    hint="What you plan to ask for it"
                    currency={currency}
                    {...fieldOf(form, "listPrice")}
                />
                <NotesField form={form} />
            </Card>
            <LeaveGuard
                when={form.dirty && !isFinished}
                message="This item hasn't been saved."
            />
        </Screen>
    );
};

export default NewItemScreen;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.md },
    cost: { flex: 1 },
});
