import ButtonPair from "../../Components/ButtonPair";
import EmptyState from "../../Components/EmptyState";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useBooks } from "../../stores/books";
import { useItems } from "../../stores/inventory";
import SyncNotice from "../inventory/SyncNotice";
import ExpensesByMonth from "./ExpensesByMonth";

const ExpensesScreen = ({ navigation }) => {
    const { isLoading, error, retry } = useItems();
    const books = useBooks();
    const add = params => navigation.navigate("Expense", params);

    if (isLoading || error) {
        return (
            <Screen title="Expenses">
                <NotLoaded error={error} onRetry={retry} />
            </Screen>
        );
    }
    const hasList = books.expenses.length > 0;
    return (
        <Screen
            title="Expenses"
            scrolls={!hasList}
            footer={
                <ButtonPair
                    lesser={{
                        label: "Add trip",
                        onPress: () => add({ category: "mileage" }),
                    }}
                    main={{ label: "Add expense", onPress: () => add() }}
                />
            }
        >
            {hasList ? (
                <ExpensesByMonth books={books} />
            ) : (
                <>
                    <SyncNotice />
                    <EmptyState
                        icon="credit-card"
                        title="No expenses yet"
                        message="Note your supplies, subscriptions and trips to see what you really keep."
                    />
                </>
            )}
        </Screen>
    );
};

export default ExpensesScreen;
