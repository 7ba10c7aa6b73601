import { ITEMS } from "@tagworth/rules/items";
import { useEffect, useEffectEvent, useState } from "react";
import NotLoaded from "../../../Components/NotLoaded";
import Screen from "../../../Components/Screen";
import { useSync } from "../../../Config/contexts";
import { useItem } from "../../../stores/inventory";
import { useScanQueue } from "../../../stores/scans";
import PriceCheck from "./PriceCheck";

/** Scans an item's title as it opens, and offers the list price that the sales suggest. */
const PriceCheckScreen = ({ route }) => {
    const [item] = useState(useItem(route.params.itemId));
    const queue = useScanQueue();
    const { change } = useSync();
    const [scanId, setScanId] = useState(null);
    const [error, setError] = useState(null);

    async function startScan() {
        try {
            const id = await queue.add({ title: item.title, isOwned: true });
            setScanId(id);
            // Without this link, the scan's result would offer to add the item again.
            await change(ITEMS, item.id, { priceChecks: { [id]: true } });
        } catch (failure) {
            setError(failure);
        }
    }
    const onOpen = useEffectEvent(startScan);
    useEffect(() => {
        onOpen();
    }, []);

    if (scanId) return <PriceCheck item={item} scanId={scanId} />;
    return (
        <Screen title="Price check">
            <NotLoaded error={error} onRetry={startScan} />
        </Screen>
    );
};

export default PriceCheckScreen;
