import { dayText } from "@tagworth/rules/dates";
import { distanceText } from "@tagworth/rules/distances";
import { EXPENSE_CATEGORIES, EXPENSES, isTrip } from "@tagworth/rules/expenses";
import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { cardSurface } from "../../Components/Card";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { factsText } from "../../Components/wording";
import { space } from "../../Config/theme";
import { CATEGORY_ICONS } from "./categoryIcons";

/** `cost` is null for a trip with no rate. */
const ExpenseEntry = ({ expense, cost, onPress }) => {
    const { date, category, note, photoId, currency } = expense;
    const title = EXPENSES.titleOf(expense);
    const facts = [
        // The month's heading gives the year.
        dayText(date, date),
        isTrip(expense)
            ? distanceText(expense)
            : note && EXPENSE_CATEGORIES[category],
    ];
    const amount = cost === null ? "No rate" : moneyText(cost, currency);
    const spoken = [title, ...facts, amount, photoId && "with a receipt"];

    return (
        <Touchable
            aria-label={spoken.filter(Boolean).join(", ")}
            style={styles.row}
            onPress={onPress}
        >
            <IconTile icon={CATEGORY_ICONS[category]} size={40} />
            <View style={styles.words}>
                <Text variant="label" numberOfLines={1}>
                    {title}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={1}>
                    {factsText(facts)}
                </Text>
            </View>
            {photoId && <Icon name="paperclip" size={16} color="muted" />}
            <Text variant="strong" color={cost === null ? "caution" : "ink"}>
                {amount}
            </Text>
        </Touchable>
    );
};

export default ExpenseEntry;

const styles = StyleSheet.create({
    row: {
        ...cardSurface,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        marginBottom: space.sm,
        padding: space.md,
    },
    words: { flex: 1 },
});
