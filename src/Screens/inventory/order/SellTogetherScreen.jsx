import { FlashList } from "@shopify/flash-list";
import { inCurrency } from "@tagworth/rules/analytics";
import { ITEM_ORDERS, sortItems } from "@tagworth/rules/itemList";
import { searchOver } from "@tagworth/rules/itemSearch";
import { statusText } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { isInStock } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { useDeferredValue, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import { cardSurface } from "../../../Components/Card";
import CheckRow, { toggled } from "../../../Components/CheckRow";
import EmptyState from "../../../Components/EmptyState";
import { FOLLOW_THE_TOP } from "../../../Components/lists";
import Screen from "../../../Components/Screen";
import Text from "../../../Components/Text";
import { useCloseThen } from "../../../Components/useCloseThen";
import { useFinish } from "../../../Components/useFinish";
import { factsText } from "../../../Components/wording";
import { space } from "../../../Config/theme";
import { useAccount } from "../../../stores/account";
import { useItems } from "../../../stores/inventory";
import { placeText } from "../itemWording";
import SearchBox from "../../../Components/SearchBox";
import OrderSheet from "./OrderSheet";

const detailOf = item =>
    factsText([
        statusText(item),
        item.listPrice !== null && moneyText(item.listPrice, item.currency),
        placeText(item),
    ]);

/** The stock that can share an order with the item `firstId`, which leads the list. */
function useStock(firstId) {
    const { items } = useItems();
    const account = useAccount();
    return useMemo(() => {
        const { currency } = items.find(({ id }) => id === firstId) ?? account;
        const stock = sortItems(
            inCurrency(items, currency).filter(isInStock),
            ITEM_ORDERS.newest,
        );
        return [
            ...stock.filter(({ id }) => id === firstId),
            ...stock.filter(({ id }) => id !== firstId),
        ];
    }, [items, account, firstId]);
}

/** Picks the items of one order, starting from `itemId` if there is one, and records their sale. */
const SellTogetherScreen = ({ route }) => {
    const firstId = route.params?.itemId;
    const stock = useStock(firstId);
    const { finish } = useFinish();
    const [chosenIds, setChosenIds] = useState(firstId ? [firstId] : []);
    const [typed, setTyped] = useState("");
    const [isSelling, setIsSelling] = useState(false);
    // The sheet keeps its items while it slides away, when they are no longer in stock.
    const [sheetItems, setSheetItems] = useState(null);
    const { closeThen, onHidden } = useCloseThen(() => setIsSelling(false));

    const query = useDeferredValue(typed);
    const search = useMemo(() => searchOver(stock), [stock]);
    const shown = useMemo(() => search(query), [search, query]);
    const chosen = stock.filter(({ id }) => chosenIds.includes(id));

    const openSheet = () => {
        Keyboard.dismiss();
        setSheetItems(chosen);
        setIsSelling(true);
    };

    return (
        <Screen
            title="Sell together"
            scrolls={false}
            footer={
                <Button
                    label={
                        chosen.length < 2
                            ? "Tick two or more items"
                            : `Sell ${countText(chosen.length, "item")}`
                    }
                    disabled={chosen.length < 2}
                    onPress={openSheet}
                />
            }
        >
            <View style={styles.controls}>
                <SearchBox
                    label="Search inventory"
                    placeholder="Title, bin or SKU"
                    value={typed}
                    onChange={setTyped}
                />
                <Text variant="caption" color="muted">
                    One buyer, one price, one fee and one label.
                </Text>
            </View>
            <FlashList
                data={shown}
                extraData={chosenIds}
                keyExtractor={item => item.id}
                renderItem={({ item }) => (
                    <CheckRow
                        photoId={item.photoId}
                        title={item.title}
                        detail={detailOf(item)}
                        isChecked={chosenIds.includes(item.id)}
                        style={styles.row}
                        onPress={() =>
                            setChosenIds(ids => toggled(ids, item.id))
                        }
                    />
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="search"
                        title="Nothing in stock matches"
                        message="Try other words, or add the item first."
                    />
                }
                maintainVisibleContentPosition={FOLLOW_THE_TOP}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
            />
            {sheetItems && (
                <OrderSheet
                    items={sheetItems}
                    visible={isSelling}
                    onSaved={() =>
                        closeThen(() =>
                            finish(
                                `${countText(sheetItems.length, "item")} sold.`,
                            ),
                        )
                    }
                    onClose={() => setIsSelling(false)}
                    onHidden={() => {
                        setSheetItems(null);
                        onHidden();
                    }}
                />
            )}
        </Screen>
    );
};

export default SellTogetherScreen;

const styles = StyleSheet.create({
    controls: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
    list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    row: {
        ...cardSurface,
        marginBottom: space.sm,
        paddingLeft: space.sm,
        paddingRight: space.lg,
    },
});
