import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { monthText } from "@tagworth/rules/dates";
import { expenseCost, expensesByMonth } from "@tagworth/rules/expenses";
import { moneyText } from "@tagworth/rules/money";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { FOLLOW_THE_TOP } from "../../Components/lists";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import SyncNotice from "../inventory/SyncNotice";
import ExpenseEntry from "./ExpenseEntry";
import MissingRateNotice from "./MissingRateNotice";
import YearSoFar from "./YearSoFar";

const MonthHeading = ({ month, total }) => (
    <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={`${month}: ${total}`}
        style={styles.month}
    >
        <Text variant="strong" color="muted" style={styles.monthName}>
            {month}
        </Text>
        <Text variant="strong">{total}</Text>
    </View>
);

/** Every expense, newest first, under its month and that month's total. */
const ExpensesByMonth = ({ books }) => {
    const navigation = useNavigation();
    const rows = useMemo(
        () =>
            expensesByMonth(books).flatMap(month => [month, ...month.expenses]),
        [books],
    );

    const renderRow = ({ item: row }) =>
        row.month ? (
            <MonthHeading
                month={monthText(row.month)}
                total={moneyText(row.total, books.currency)}
            />
        ) : (
            <ExpenseEntry
                expense={row}
                cost={expenseCost(row, books)}
                onPress={() =>
                    navigation.navigate("Expense", { expenseId: row.id })
                }
            />
        );

    return (
        <FlashList
            data={rows}
            keyExtractor={row => row.month ?? row.id}
            getItemType={row => (row.month ? "month" : "expense")}
            renderItem={renderRow}
            ListHeaderComponent={
                <View style={styles.header}>
                    <SyncNotice />
                    <YearSoFar books={books} />
                    <MissingRateNotice books={books} />
                </View>
            }
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

export default ExpensesByMonth;

const styles = StyleSheet.create({
    content: { padding: space.lg },
    header: { gap: space.md, marginBottom: space.sm },
    month: {
        flexDirection: "row",
        gap: space.sm,
        paddingVertical: space.sm,
        paddingLeft: space.xs,
        paddingRight: space.md,
    },
    monthName: { flex: 1 },
});
