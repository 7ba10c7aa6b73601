import {
    ITEM_FILTERS,
    ITEM_ORDERS,
    searchOver,
    sortItems,
} from "@tagworth/rules/itemList";
import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import Pills from "../../../Components/Pills";
import { space } from "../../../Config/theme";
import SyncNotice from "../SyncNotice";
import { useItemPlatforms } from "../useItemPlatforms";
import ItemList from "./ItemList";
import ListTotals from "./ListTotals";
import SearchBox from "./SearchBox";
import SortButton from "./SortButton";

function filterPills(items, selected) {
    return Object.entries(ITEM_FILTERS).flatMap(
        ([value, { name, matches, isRare }]) => {
            const count = items.filter(matches).length;
            const isHidden = isRare && count === 0 && value !== selected;
            return isHidden
                ? []
                : { value, label: `${name} ${count.toLocaleString("en-US")}` };
        },
    );
}

/** The list with its search, filters and order. */
const ItemBrowser = ({ items }) => {
    const { profitOrEstimate } = useItemPlatforms();
    const list = useRef(null);
    const [typed, setTyped] = useState("");
    const [filter, setFilter] = useState("all");
    const [order, setOrder] = useState("newest");
    const query = useDeferredValue(typed);

    // Sorting is the slow step, so it comes first and typing does not repeat it.
    const search = useMemo(
        () =>
            searchOver(sortItems(items, ITEM_ORDERS[order], profitOrEstimate)),
        [items, order, profitOrEstimate],
    );
    const found = useMemo(() => search(query), [search, query]);
    const pills = useMemo(() => filterPills(found, filter), [found, filter]);
    const shown = useMemo(
        () => found.filter(ITEM_FILTERS[filter].matches),
        [found, filter],
    );

    useEffect(() => {
        list.current.scrollToTop();
    }, [query, filter, order]);

    const showAll = () => {
        setTyped("");
        setFilter("all");
    };

    return (
        <>
            <View style={styles.controls}>
                <SearchBox value={typed} onChange={setTyped} />
                <Pills
                    label="Status"
                    options={pills}
                    selected={filter}
                    onSelect={setFilter}
                />
                <SyncNotice />
            </View>
            <ItemList
                ref={list}
                items={shown}
                header={
                    shown.length === 0 ? null : (
                        <ListTotals
                            items={shown}
                            aside={
                                <SortButton order={order} onChange={setOrder} />
                            }
                        />
                    )
                }
                empty={
                    <EmptyState
                        icon="search"
                        title="No items match"
                        message="Try other words or another status."
                    >
                        <Button
                            label="Show all items"
                            variant="link"
                            onPress={showAll}
                        />
                    </EmptyState>
                }
            />
        </>
    );
};

export default ItemBrowser;

const styles = StyleSheet.create({
    controls: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
});
