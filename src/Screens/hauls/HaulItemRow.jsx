import { statusText } from "@tagworth/rules/itemStatus";
import { CURRENCIES, moneyText } from "@tagworth/rules/money";
import { isInStock } from "@tagworth/rules/stock";
import { StyleSheet, View } from "react-native";
import Input from "../../Components/form/Input";
import { fieldBox } from "../../Components/form/Labelled";
import { MONEY, useTypedNumber } from "../../Components/form/useTypedNumber";
import IconButton from "../../Components/IconButton";
import Photo from "../../Components/Photo";
import Text from "../../Components/Text";
import { factsText } from "../../Components/wording";
import { space, TOUCH_TARGET } from "../../Config/theme";

const ExpectedValue = ({ item, form, currency }) => {
    const { listPrices } = form.values;
    const value = item.id in listPrices ? listPrices[item.id] : item.listPrice;
    const typing = useTypedNumber(MONEY, value, price =>
        form.setFieldValue("listPrices", { ...listPrices, [item.id]: price }),
    );
    return (
        <View
            style={[
                fieldBox({ error: typeof value === "string" }),
                styles.value,
            ]}
        >
            <Text color="muted" aria-hidden>
                {CURRENCIES[currency].symbol.trim()}
            </Text>
            <Input
                label={`Expected value of ${item.title}`}
                placeholder="Value"
                selectTextOnFocus
                {...typing}
            />
        </View>
    );
};

/** An item with its share of the total. Only one that is not saved yet has `onRemove`. */
const HaulItemRow = ({ item, form, currency, onRemove }) => {
    // A live listing's price is changed on the item itself.
    const takesValue =
        form.values.split === "value" &&
        isInStock(item) &&
        item.status !== "listed";
    const facts = [
        `Cost ${moneyText(item.cost, currency)}`,
        !onRemove && statusText(item),
    ];

    return (
        <View style={styles.row}>
            {item.photoId && !takesValue && (
                <Photo photoId={item.photoId} size={40} />
            )}
            <View
                accessible
                role="group"
                aria-label={`${item.title}: ${factsText(facts)}`}
                style={styles.words}
            >
                <Text variant="label" numberOfLines={1}>
                    {item.title}
                </Text>
                <Text variant="caption" color="muted">
                    {factsText(facts)}
                </Text>
            </View>
            {takesValue && (
                <ExpectedValue item={item} form={form} currency={currency} />
            )}
            {onRemove && (
                <IconButton
                    icon="x"
                    label={`Remove ${item.title}`}
                    color="muted"
                    size={18}
                    style={styles.remove}
                    onPress={onRemove}
                />
            )}
        </View>
    );
};

export default HaulItemRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
    value: {
        width: 104,
        minHeight: TOUCH_TARGET,
        gap: space.xs,
        paddingHorizontal: space.sm,
    },
    remove: { marginLeft: -space.sm, marginRight: -space.md },
});
