import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "../../../Api/account";
import { space } from "../../../Config/theme";
import { useInventoryActions } from "../../../stores/inventory";
import { useItemPlatforms } from "../useItemPlatforms";
import { ADD_BUTTON_CLEARANCE } from "./AddButton";
import ItemRow from "./ItemRow";

// FlashList would hold the old rows still, and hide a new item above them.
const FOLLOW_THE_TOP = { disabled: true };

const ItemList = ({ ref, items, header, empty }) => {
    const navigation = useNavigation();
    const today = useToday();
    const { platformName, profitOrEstimate } = useItemPlatforms();
    const { sync } = useInventoryActions();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const refresh = async () => {
        setIsRefreshing(true);
        await sync();
        setIsRefreshing(false);
    };

    return (
        <FlashList
            ref={ref}
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
                <ItemRow
                    item={item}
                    profit={profitOrEstimate(item)}
                    platformName={platformName(item)}
                    today={today}
                    onPress={() =>
                        navigation.navigate("Item", { itemId: item.id })
                    }
                />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshing={isRefreshing}
            onRefresh={refresh}
        />
    );
};

export default ItemList;

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: space.lg,
        paddingBottom: ADD_BUTTON_CLEARANCE,
    },
});
