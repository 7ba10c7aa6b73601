import { useEffect } from "react";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useToast } from "../../Config/contexts";
import { useInventoryActions, useItems } from "../../stores/inventory";
import ItemEditor from "./item/ItemEditor";

const ItemScreen = ({ navigation, route }) => {
    const { itemId } = route.params;
    const toast = useToast();
    const { items, isLoading, error, retry } = useItems();
    const { deleteItem } = useInventoryActions();
    const item = items.find(({ id }) => id === itemId);
    const isDeleted = !item && !isLoading && !error;

    // It may have been deleted here or on another phone.
    useEffect(() => {
        if (!isDeleted) return;
        toast("Item deleted.");
        navigation.goBack();
    }, [isDeleted, navigation, toast]);

    if (!item) {
        return (
            <Screen title="Item">
                {!isDeleted && <NotLoaded error={error} onRetry={retry} />}
            </Screen>
        );
    }
    return (
        <ItemEditor
            item={item}
            onDelete={() =>
                deleteItem(itemId).catch(failure => toast(failure.message))
            }
        />
    );
};

export default ItemScreen;
