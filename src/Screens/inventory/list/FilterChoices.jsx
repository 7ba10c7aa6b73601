import { filterChoices } from "@tagworth/rules/itemFilters";
import { moneyText } from "@tagworth/rules/money";
import { cashTiedUp } from "@tagworth/rules/staleStock";
import { isInStock } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Segments from "../../../Components/Segments";
import ShortList from "../../../Components/ShortList";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, space } from "../../../Config/theme";
import { useAccount } from "../../../stores/account";
import { usePlatforms } from "../../../stores/platforms";
import { useToday } from "../../../stores/today";

const FIRST_CHOICES = 20;

const FILTERS = [
    { value: "need", label: "Stale stock" },
    { value: "platformId", label: "Platform" },
    { value: "bin", label: "Bin" },
];
const WITHOUT_CHOICES = {
    platformId: "None of these items is listed or sold on a platform.",
    bin: "None of these items has a bin. Select some, and move them to one.",
};

/** "54 items, 2 in stock": sold items keep their bin and platform, but tie up no cash. */
function itemCountText(items) {
    const all = countText(items.length, "item");
    const inStock = items.filter(isInStock).length;
    return inStock === items.length
        ? all
        : `${all}, ${inStock.toLocaleString("en-US")} in stock`;
}

const ChoiceRow = ({ choice: { name, items }, isChosen, onPress }) => {
    const { currency } = useAccount();
    const count = itemCountText(items);
    const cash = moneyText(cashTiedUp(items, currency), currency);

    return (
        <Touchable
            role="radio"
            aria-checked={isChosen}
            aria-label={`${name}, ${count}, ${cash} tied up`}
            style={styles.row}
            onPress={onPress}
        >
            <View style={styles.words}>
                <Text variant="label" color={isChosen ? "primary" : "ink"}>
                    {name}
                </Text>
                <Text variant="caption" color="muted">
                    {count}
                </Text>
            </View>
            {isChosen && <Icon name="check" color="primary" />}
            <View>
                <Text variant="strong" align="right">
                    {cash}
                </Text>
                <Text variant="caption" color="muted" align="right">
                    tied up
                </Text>
            </View>
        </Touchable>
    );
};

/** Every way to narrow `items`, with how many each would show and the cash tied up in them. */
const FilterChoices = ({ items, filters, onChoose }) => {
    const { data: platforms } = usePlatforms();
    const today = useToday();
    const [name, setName] = useState("need");
    const choices = useMemo(
        () => filterChoices(name, items, { filters, platforms, today }),
        [name, items, filters, platforms, today],
    );

    return (
        <>
            <Segments
                label="Filter by"
                options={FILTERS}
                selected={name}
                onSelect={setName}
            />
            <View style={styles.choices}>
                <ShortList
                    rows={choices}
                    count={FIRST_CHOICES}
                    label="choices"
                    renderRow={choice => (
                        <ChoiceRow
                            key={choice.value}
                            choice={choice}
                            isChosen={choice.value === filters[name]}
                            onPress={() => onChoose(name, choice.value)}
                        />
                    )}
                />
                <Text variant="caption" color="muted" style={styles.note}>
                    {choices.length > 0
                        ? "Cash tied up is what you paid for the items still in stock."
                        : WITHOUT_CHOICES[name]}
                </Text>
            </View>
        </>
    );
};

export default FilterChoices;

const styles = StyleSheet.create({
    // As tall as the ages of stale stock, so that the sheet does not drop away under the thumb.
    choices: { minHeight: 256 },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    words: { flex: 1 },
    note: { marginTop: space.md },
});
