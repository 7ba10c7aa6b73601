import { dayText } from "@tagworth/rules/dates";
import { statusText } from "@tagworth/rules/itemStatus";
import { isRemoved } from "@tagworth/rules/removals";
import { isUnnamed } from "@tagworth/rules/scannedItems";
import { daysListed, STALE_FILTERS } from "@tagworth/rules/staleStock";
import { isInStock } from "@tagworth/rules/stock";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import Notice from "../../../Components/Notice";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useToday } from "../../../stores/today";
import ListingsToEnd from "../ListingsToEnd";
import PriceCheckRow from "../priceCheck/PriceCheckRow";
import NamingRows from "./NamingRows";

function adviceFor(item, today) {
    if (isUnnamed(item)) return "Its scan hasn't named it yet.";
    if (item.listPrice === null) return "Give it a list price, and list it.";
    if (item.status === "sourced")
        return "Put it up for sale, then mark it listed.";
    if (item.status === "unsold")
        return "Its listing has ended. List it again, or remove it from stock.";
    return STALE_FILTERS.over30.testOn(today)(item)
        ? `No buyer in ${daysListed(item, today)} days. Try a lower price or another platform.`
        : "Mark it sold when it finds a buyer.";
}

/** What the item needs from its seller now. */
const NextStep = ({ item, onEdit }) => {
    const today = useToday();
    const items = useMemo(() => [item], [item]);

    return (
        <>
            {isRemoved(item) && (
                <Notice
                    message={`${statusText(item)} on ${dayText(item.removedDate)}. It is out of your stock, and isn't a sale.`}
                />
            )}
            {item.cost === null && (
                <Notice
                    tone="caution"
                    message="Its profit is unknown without a cost."
                    action={{ label: "Enter cost", onPress: onEdit }}
                />
            )}
            <ListingsToEnd items={items} />
            {isInStock(item) && (
                <Card title="Next step" style={styles.card}>
                    <Text color="muted">{adviceFor(item, today)}</Text>
                    {isUnnamed(item) ? (
                        <NamingRows item={item} onEdit={onEdit} />
                    ) : (
                        <PriceCheckRow item={item} />
                    )}
                </Card>
            )}
        </>
    );
};

export default NextStep;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
});
