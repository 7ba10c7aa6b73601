import {
    haulEdits,
    haulFormSchema,
    withHaulCosts,
} from "@tagworth/rules/hauls";
import { omit } from "@tagworth/rules/lists";
import { useMemo, useState } from "react";
import { v4 as newId } from "uuid";
import { useForm } from "../../Components/form/useForm";
import { useSync } from "../../Config/contexts";
import { useBooks } from "../../stores/books";
import { useToday } from "../../stores/today";

const typedItem = title => ({ id: newId(), title, listPrice: null });

/** The form of a new haul, or of the one with `haulId`, and its items as saving would leave them. */
export function useHaulForm(haulId, onSaved) {
    const sync = useSync();
    const books = useBooks();
    const today = useToday();
    const [savedHaul] = useState(() =>
        books.hauls.find(haul => haul.id === haulId),
    );
    const [{ id, currency, total, date, source, split }] = useState(
        () =>
            savedHaul ?? {
                id: newId(),
                currency: books.currency,
                total: null,
                date: today,
                source: "",
                split: "even",
            },
    );
    const savedItems = useMemo(
        () => books.items.filter(item => item.haulId === id),
        [books.items, id],
    );
    const saved = {
        haul: savedHaul,
        items: savedItems,
        returns: books.returns,
    };

    // An amount that is still unclear counts as none until it is put right.
    const clear = amount => (Number.isInteger(amount) ? amount : null);
    // Between the save and the screen's closing, a new item is among the saved ones too.
    const isUnsaved = item => !savedItems.some(each => each.id === item.id);
    const itemsOf = ({ newItems, listPrices }) =>
        [...savedItems, ...newItems.filter(isUnsaved)].map(item =>
            item.id in listPrices
                ? { ...item, listPrice: clear(listPrices[item.id]) }
                : item,
        );

    const form = useForm({
        initialValues: {
            total,
            date,
            source,
            split,
            title: "",
            newItems: [],
            listPrices: {},
        },
        schema: haulFormSchema(savedItems.length),
        async onSubmit({ title, ...values }) {
            // A title that was typed and not yet added is meant too.
            const items = [
                ...itemsOf(values),
                ...(title ? [typedItem(title)] : []),
            ];
            await sync.saveTogether(
                haulEdits({ ...values, id, currency }, items, saved),
            );
            onSaved(items.length - savedItems.length);
        },
    });
    const { values } = form;

    return {
        form,
        currency,
        savedHaul,
        savedItems,
        items: withHaulCosts(
            { ...values, total: clear(values.total) ?? 0 },
            itemsOf(values),
            saved,
        ),

        addTyped: () =>
            form.setValues(({ title, newItems, ...rest }) => ({
                ...rest,
                title: "",
                newItems: title.trim()
                    ? [...newItems, typedItem(title.trim())]
                    : newItems,
            })),
        addItems: items =>
            form.setFieldValue("newItems", [...values.newItems, ...items]),
        removeNew: itemId =>
            form.setValues({
                ...values,
                newItems: values.newItems.filter(item => item.id !== itemId),
                listPrices: omit(values.listPrices, [itemId]),
            }),
    };
}
