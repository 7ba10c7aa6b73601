import { useEffect } from "react";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useSync } from "../../Config/contexts";
import { useItems } from "../../stores/inventory";
import BulkBar from "./bulk/BulkBar";
import BulkSheets from "./bulk/BulkSheets";
import UndoBar from "./bulk/UndoBar";
import { useBulkChanges } from "./bulk/useBulkChanges";
import { useSelection } from "./bulk/useSelection";
import { headerOf } from "./list/header";
import ItemBrowser from "./list/ItemBrowser";
import NoItemsYet from "./list/NoItemsYet";
import { useBrowsing } from "./list/useBrowsing";

const InventoryScreen = () => {
    const { items, isLoaded, error, retry } = useItems();
    const { sync } = useSync();
    const browsing = useBrowsing(items);
    const selection = useSelection(browsing);
    const bulk = useBulkChanges(selection);
    const hasList = isLoaded && items.length > 0;

    useEffect(() => {
        sync();
    }, [sync]);

    const footer = selection.isOn ? (
        <BulkBar disabled={selection.items.length === 0} onOpen={bulk.open} />
    ) : (
        bulk.lastChange && <UndoBar {...bulk.lastChange} />
    );

    return (
        <Screen
            {...headerOf(selection, hasList)}
            scrolls={!hasList}
            footer={footer}
        >
            {!isLoaded && <NotLoaded error={error} onRetry={retry} />}
            {isLoaded && !hasList && <NoItemsYet />}
            {hasList && (
                <ItemBrowser browsing={browsing} selection={selection} />
            )}
            <BulkSheets bulk={bulk} />
        </Screen>
    );
};

export default InventoryScreen;
