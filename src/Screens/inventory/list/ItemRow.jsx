import { daysBetween, dayText } from "@tagworth/rules/dates";
import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import { cardSurface } from "../../../Components/Card";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText, unbroken } from "../../../Components/wording";
import { space } from "../../../Config/theme";
import { useHasWaitingEdit } from "../../../stores/inventory";
import ItemTags from "../ItemTags";

/** Where a sold item went, or how long one in stock has been held. */
function historyOf(item, platformName, today) {
    if (item.status === "sold")
        return platformName ?? unbroken(dayText(item.soldDate, today));
    if (item.purchaseDate === null) return null;
    const days = daysBetween(item.purchaseDate, today);
    return days > 0 ? unbroken(countText(days, "day")) : "today";
}

const ItemRow = ({ item, profit, platformName, today, onPress }) => {
    const { title, status, cost, currency } = item;
    const isWaiting = useHasWaitingEdit(item.id);
    const isSold = status === "sold";
    const facts = [
        unbroken(
            `Cost ${cost === null ? "unknown" : moneyText(cost, currency)}`,
        ),
        historyOf(item, platformName, today),
    ];
    const profitName = isSold ? "profit" : "est. profit";
    const spoken = [
        title,
        ...facts,
        STATUS_NAMES[status],
        isWaiting && "To sync",
        profit !== null && `${moneyText(profit, currency)} ${profitName}`,
    ];

    return (
        <Touchable
            aria-label={spoken.filter(Boolean).join(", ")}
            style={styles.row}
            onPress={onPress}
        >
            <Photo photoId={item.photoId} size={64} />
            <View style={styles.words}>
                <Text variant="label" numberOfLines={1}>
                    {title}
                </Text>
                <View style={styles.details}>
                    <View style={styles.facts}>
                        <Text variant="caption" color="muted">
                            {factsText(facts)}
                        </Text>
                        <ItemTags status={status} isWaiting={isWaiting} />
                    </View>
                    {profit !== null && (
                        <View style={styles.profit}>
                            {/* Green is kept for money made, but an estimated loss is red. */}
                            <Amount
                                cents={profit}
                                currency={currency}
                                isProfit={isSold || profit < 0}
                            />
                            <Text variant="caption" color="muted">
                                {profitName}
                            </Text>
                        </View>
                    )}
                </View>
            </View>
        </Touchable>
    );
};

export default ItemRow;

const styles = StyleSheet.create({
    row: {
        ...cardSurface,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        marginBottom: space.md,
        padding: space.md,
    },
    words: { flex: 1, gap: 2 },
    // A long profit drops to a line of its own rather than squeeze the cost.
    details: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-end",
        justifyContent: "flex-end",
        columnGap: space.sm,
    },
    facts: { flexGrow: 1, flexShrink: 1, flexBasis: 104, gap: 2 },
    profit: { alignItems: "flex-end" },
});
