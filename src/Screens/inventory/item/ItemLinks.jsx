import { useNavigation } from "@react-navigation/native";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import LinkRow from "../../../Components/LinkRow";
import ShortList from "../../../Components/ShortList";
import { space } from "../../../Config/theme";
import { useRecords } from "../../../stores/records";

const FIRST_ORDER_MATES = 2;

/** The haul that an item came in, and the items that it was sold with, if any. */
const ItemLinks = ({ item }) => {
    const navigation = useNavigation();
    const items = useRecords(ITEMS);
    const haul = useRecords(HAULS).find(({ id }) => id === item.haulId);
    const orderMates = item.orderId
        ? items.filter(
              ({ id, orderId }) => orderId === item.orderId && id !== item.id,
          )
        : [];
    if (!haul && orderMates.length === 0) return null;

    const haulSize = () =>
        countText(
            items.filter(({ haulId }) => haulId === haul.id).length,
            "item",
        );

    return (
        <Card style={styles.card}>
            {haul && (
                <LinkRow
                    icon="layers"
                    title="Part of a haul"
                    detail={`${haulSize()} for ${moneyText(haul.total, haul.currency)}`}
                    onPress={() =>
                        navigation.navigate("Haul", { haulId: haul.id })
                    }
                />
            )}
            <ShortList
                rows={orderMates}
                count={FIRST_ORDER_MATES}
                label="items sold with it"
                renderRow={mate => (
                    <LinkRow
                        key={mate.id}
                        icon="shopping-bag"
                        title="Sold together with"
                        detail={mate.title}
                        onPress={() =>
                            navigation.push("Item", { itemId: mate.id })
                        }
                    />
                )}
            />
        </Card>
    );
};

export default ItemLinks;

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: space.sm },
});
