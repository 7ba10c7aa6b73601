import { useEffect, useState } from "react";
import IconButton from "../../Components/IconButton";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useInventoryActions, useItems } from "../../stores/inventory";
import ActionSheet from "./ActionSheet";
import AddButton from "./list/AddButton";
import ItemBrowser from "./list/ItemBrowser";
import NoItemsYet from "./list/NoItemsYet";

const InventoryScreen = ({ navigation }) => {
    const { items, isLoading, error, retry } = useItems();
    const { sync } = useInventoryActions();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isLoaded = !isLoading && !error;
    const hasList = isLoaded && items.length > 0;

    useEffect(() => {
        sync();
    }, [sync]);

    const menu = [
        {
            icon: "download",
            title: "Import",
            detail: "A marketplace report or your spreadsheet",
            onPress: () => navigation.navigate("Import"),
        },
        {
            icon: "share",
            title: "Export",
            detail: "All items, or one year's sales",
            onPress: () => navigation.navigate("Export"),
        },
    ];

    return (
        <Screen
            title="Inventory"
            scrolls={!hasList}
            trailing={
                <IconButton
                    icon="more-vertical"
                    label="Import or export"
                    color="inverse"
                    onPress={() => setIsMenuOpen(true)}
                />
            }
        >
            {!isLoaded && <NotLoaded error={error} onRetry={retry} />}
            {isLoaded && !hasList && <NoItemsYet />}
            {hasList && <ItemBrowser items={items} />}
            {hasList && (
                <AddButton onPress={() => navigation.navigate("NewItem")} />
            )}
            <ActionSheet
                visible={isMenuOpen}
                title="Your books"
                actions={menu}
                onClose={() => setIsMenuOpen(false)}
            />
        </Screen>
    );
};

export default InventoryScreen;
