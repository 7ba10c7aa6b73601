import { useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { space } from "../../../Config/theme";
import SyncNotice from "../SyncNotice";
import ActiveFilters from "./ActiveFilters";
import FilterButton from "./FilterButton";
import ItemList from "./ItemList";
import ListTotals from "./ListTotals";
import SearchBox from "../../../Components/SearchBox";
import SortButton from "./SortButton";
import StatusPills from "./StatusPills";

// With larger text than this, pinned controls and the keyboard would leave no room for a row.
const MAX_PINNED_FONT_SCALE = 1.3;

/** The list with its search, filters and order. Where room is short they all scroll away with the rows. */
const ItemBrowser = ({ browsing, selection }) => {
    const { query, filters, status, order, byStatus, shown } = browsing;
    const list = useRef(null);
    const { fontScale } = useWindowDimensions();
    const isPinned = !useIsShortScreen() && fontScale <= MAX_PINNED_FONT_SCALE;

    useEffect(() => {
        list.current.scrollToTop();
    }, [query, filters, status, order]);

    const controls = (
        <View style={styles.controls}>
            <View style={styles.searchLine}>
                <View style={styles.search}>
                    <SearchBox
                        label="Search inventory"
                        placeholder="Title, bin or SKU"
                        value={browsing.typed}
                        onChange={browsing.setTyped}
                    />
                </View>
                <SortButton order={order} onChange={browsing.setOrder} />
                <FilterButton browsing={browsing} />
            </View>
            <StatusPills
                byStatus={byStatus}
                selected={status}
                onSelect={browsing.setStatus}
            />
            <SyncNotice />
        </View>
    );
    const header = (
        <>
            {!isPinned && controls}
            <ActiveFilters browsing={browsing} selection={selection} />
            {shown.length > 0 && (
                <ListTotals byStatus={byStatus} status={status} />
            )}
        </>
    );

    return (
        <>
            {isPinned && <View style={styles.pinned}>{controls}</View>}
            <ItemList
                ref={list}
                items={shown}
                selection={selection}
                header={header}
                empty={
                    <EmptyState
                        icon="search"
                        title="No items match"
                        message="Try other words or fewer filters."
                    >
                        <Button
                            label="Show all items"
                            variant="outline"
                            onPress={browsing.showAll}
                        />
                    </EmptyState>
                }
            />
        </>
    );
};

export default ItemBrowser;

const styles = StyleSheet.create({
    controls: { gap: 6, paddingTop: space.sm, paddingBottom: space.xs },
    pinned: { paddingHorizontal: space.md },
    searchLine: { flexDirection: "row", gap: space.sm },
    search: { flex: 1 },
});
