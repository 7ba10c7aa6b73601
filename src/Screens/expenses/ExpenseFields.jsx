import { usualDistanceUnit } from "@tagworth/rules/distances";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import DateField from "../../Components/form/DateField";
import MoneyField from "../../Components/form/MoneyField";
import PhotoField from "../../Components/form/PhotoField";
import TextField from "../../Components/form/TextField";
import { fieldOf } from "../../Components/form/useForm";
import { space } from "../../Config/theme";
import CategoryField from "./CategoryField";
import DistanceFields from "./DistanceFields";

const ExpenseFields = ({ form, expense, books }) => {
    const isTrip = form.values.distanceUnit !== null;

    // Mileage is entered as a distance, and everything else as an amount.
    const changeCategory = category => {
        if (category === form.values.category) return;
        const measure =
            category === "mileage"
                ? { amount: null, distanceUnit: usualDistanceUnit(books) }
                : { distance: null, distanceUnit: null };
        form.setValues({ ...form.values, ...measure, category });
    };

    return (
        <>
            <Card>
                <CategoryField
                    {...fieldOf(form, "category")}
                    onChange={changeCategory}
                />
                {isTrip ? (
                    <DistanceFields
                        form={form}
                        currency={expense.currency}
                        books={books}
                    />
                ) : (
                    <MoneyField
                        label="Amount"
                        hint={
                            expense.isCredit &&
                            "This is a credit, so it lowers your expenses."
                        }
                        currency={expense.currency}
                        {...fieldOf(form, "amount")}
                    />
                )}
            </Card>
            <Card>
                <DateField label="Date" {...fieldOf(form, "date")} />
                <View style={styles.line}>
                    <TextField
                        label="Note"
                        placeholder={
                            isTrip ? "Where and why" : "What it was for"
                        }
                        style={styles.note}
                        {...fieldOf(form, "note")}
                    />
                    <PhotoField noun="receipt" {...fieldOf(form, "photoId")} />
                </View>
            </Card>
        </>
    );
};

export default ExpenseFields;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.md },
    note: { flex: 1 },
});
