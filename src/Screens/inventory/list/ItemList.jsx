import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { FOLLOW_THE_TOP } from "../../../Components/lists";
import { useSync } from "../../../Config/contexts";
import { space } from "../../../Config/theme";
import { useToday } from "../../../stores/today";
import { useItemPlatforms } from "../useItemPlatforms";
import ItemRow from "./ItemRow";

const ItemList = ({ ref, items, selection, header, empty }) => {
    const navigation = useNavigation();
    const today = useToday();
    const { platformNames, profitOrEstimate } = useItemPlatforms();
    const { sync } = useSync();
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
            extraData={selection.ids}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
                <ItemRow
                    item={item}
                    profit={profitOrEstimate(item)}
                    platformNames={platformNames(item)}
                    today={today}
                    isSelected={selection.ids?.has(item.id)}
                    onPress={() =>
                        selection.isOn
                            ? selection.toggle(item.id)
                            : navigation.navigate("Item", { itemId: item.id })
                    }
                    onLongPress={() => selection.toggle(item.id)}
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
    content: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
