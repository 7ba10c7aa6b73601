import { usualDistanceUnit } from "@tagworth/rules/distances";
import { expenseFormSchema, EXPENSES } from "@tagworth/rules/expenses";
import { formValues } from "@tagworth/rules/records/forms";
import { changedValues } from "@tagworth/rules/records/values";
import { useState } from "react";
import { v4 as newId } from "uuid";
import Button from "../../Components/Button";
import ConfirmDialog from "../../Components/ConfirmDialog";
import FormProblem from "../../Components/form/FormProblem";
import { useForm } from "../../Components/form/useForm";
import IconButton from "../../Components/IconButton";
import LeaveGuard from "../../Components/LeaveGuard";
import Screen from "../../Components/Screen";
import { useFinish } from "../../Components/useFinish";
import { useSync, useToast } from "../../Config/contexts";
import { useBooks } from "../../stores/books";
import { useToday } from "../../stores/today";
import ExpenseFields from "./ExpenseFields";

/** Adds an expense, or edits the one with `expenseId`. */
const ExpenseScreen = ({ route }) => {
    const { expenseId, category = "supplies" } = route.params ?? {};
    const sync = useSync();
    const toast = useToast();
    const books = useBooks();
    const today = useToday();
    const { isFinished, finish } = useFinish();
    const [isAskingToDelete, setIsAskingToDelete] = useState(false);

    // As it was when the screen opened, so that saving sends only what was changed here.
    const [expense] = useState(
        () =>
            books.expenses.find(({ id }) => id === expenseId) ?? {
                ...EXPENSES.blank,
                id: newId(),
                currency: books.currency,
                date: today,
                category,
                distanceUnit:
                    category === "mileage" ? usualDistanceUnit(books) : null,
            },
    );
    const isNew = expense.id !== expenseId;

    const form = useForm({
        initialValues: formValues(expenseFormSchema, expense),
        schema: expenseFormSchema,
        async onSubmit(values) {
            if (isNew) await sync.add(EXPENSES, { ...expense, ...values });
            else
                await sync.change(
                    EXPENSES,
                    expense.id,
                    changedValues(EXPENSES, expense, values),
                );
            finish("Expense saved.");
        },
    });

    const remove = () =>
        sync.remove(EXPENSES, expense.id).then(
            () => finish("Expense deleted."),
            error => toast(error.message),
        );

    return (
        <Screen
            title={isNew ? "New expense" : "Expense"}
            trailing={
                !isNew && (
                    <IconButton
                        icon="trash-2"
                        label="Delete expense"
                        color="inverse"
                        onPress={() => setIsAskingToDelete(true)}
                    />
                )
            }
            footer={
                <>
                    <FormProblem form={form} />
                    <Button
                        label="Save expense"
                        busy={form.isSubmitting}
                        disabled={isFinished}
                        onPress={form.submitForm}
                    />
                </>
            }
        >
            <ExpenseFields form={form} expense={expense} books={books} />
            <LeaveGuard
                when={form.dirty && !isFinished}
                message="This expense hasn't been saved."
            />
            <ConfirmDialog
                visible={isAskingToDelete}
                title="Delete this expense?"
                message="It leaves your totals on every phone. This can't be undone."
                confirmLabel="Delete"
                isDestructive
                onConfirm={remove}
                onClose={() => setIsAskingToDelete(false)}
            />
        </Screen>
    );
};

export default ExpenseScreen;
