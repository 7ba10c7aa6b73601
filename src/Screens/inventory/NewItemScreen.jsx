import { ITEMS, newItemSchema } from "@tagworth/rules/items";
import { useEffect, useRef, useState } from "react";
import { v4 as newId } from "uuid";
import ButtonPair from "../../Components/ButtonPair";
import Card from "../../Components/Card";
import DateField from "../../Components/form/DateField";
import FormProblem from "../../Components/form/FormProblem";
import MoneyField from "../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import LeaveGuard from "../../Components/LeaveGuard";
import Screen from "../../Components/Screen";
import { useSync, useToast } from "../../Config/contexts";
import { useAccount } from "../../stores/account";
import { useToday } from "../../stores/today";
import MainFields from "./fields/MainFields";
import NotesField from "./fields/NotesField";
import SkuField from "./fields/SkuField";
import SuggestingField from "../../Components/form/SuggestingField";

const BLANK_FORM = {
    photoId: null,
    title: "",
    cost: null,
    listPrice: null,
    category: "",
    sku: "",
    notes: "",
};

const NewItemScreen = ({ navigation }) => {
    const { currency } = useAccount();
    const today = useToday();
    const toast = useToast();
    const { add } = useSync();
    // The id outlasts a failed save and a double tap, so that neither adds the item twice.
    const [id, setId] = useState(newId);
    const [isFinished, setIsFinished] = useState(false);
    const wantsAnother = useRef(false);
    const titleInput = useRef(null);

    const form = useForm({
        initialValues: {
            ...BLANK_FORM,
            source: "",
            bin: "",
            purchaseDate: today,
        },
        schema: newItemSchema,
        enableReinitialize: false,
        async onSubmit(fields, { resetForm }) {
            await add(ITEMS, { ...fields, id, currency });
            toast("Added to your inventory.");
            if (!wantsAnother.current) return setIsFinished(true);

            // The next item is likely from the same haul, and for the same bin.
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
            <MainFields form={form} currency={currency} titleRef={titleInput} />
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
                <SuggestingField form={form} name="bin" />
                <SkuField form={form} />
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
