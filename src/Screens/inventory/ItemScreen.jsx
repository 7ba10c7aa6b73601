import { useIsFocused } from "@react-navigation/native";
import { ITEMS } from "@tagworth/rules/items";
import { useEffect } from "react";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useSync, useToast } from "../../Config/contexts";
import { useItems } from "../../stores/inventory";
import ItemOverview from "./item/ItemOverview";

const ItemScreen = ({ navigation, route }) => {
    const { itemId } = route.params;
    const toast = useToast();
    const { items, isLoading, error, retry } = useItems();
    const { remove } = useSync();
    const isFocused = useIsFocused();
    const item = items.find(({ id }) => id === itemId);
    const isDeleted = !item && !isLoading && !error;

    // It may have been deleted here or on another phone. A form that is open on top is left alone.
    useEffect(() => {
        if (!isDeleted || !isFocused) return;
        toast("Item deleted.");
        navigation.goBack();
    }, [isDeleted, isFocused, navigation, toast]);

    if (!item) {
        return (
            <Screen title="Item">
                {!isDeleted && <NotLoaded error={error} onRetry={retry} />}
            </Screen>
        );
    }
    return (
        <ItemOverview
            item={item}
            onDelete={() =>
                remove(ITEMS, itemId).catch(failure => toast(failure.message))
            }
        />
    );
};

export default ItemScreen;
