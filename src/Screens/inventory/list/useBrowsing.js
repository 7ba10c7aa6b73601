import {
    filterItems,
    itemsByStatus,
    NO_FILTERS,
} from "@tagworth/rules/itemFilters";
import { ITEM_ORDERS, sortItems } from "@tagworth/rules/itemList";
import { searchOver } from "@tagworth/rules/itemSearch";
import { useDeferredValue, useMemo, useState } from "react";
import { useAccount } from "../../../stores/account";
import { useToday } from "../../../stores/today";
import { useItemPlatforms } from "../useItemPlatforms";

/** The list's search, filters, status and order. `found` matches the search, and `shown` all of them. */
export function useBrowsing(items) {
    const { currency } = useAccount();
    const today = useToday();
    const { profitOrEstimate: profitOf } = useItemPlatforms();
    const [typed, setTyped] = useState("");
    const [filters, setFilters] = useState(NO_FILTERS);
    const [status, setStatus] = useState("all");
    const [order, setOrder] = useState("newest");
    const query = useDeferredValue(typed);

    // Sorting is the slow step, so it comes first and typing does not repeat it.
    const sorted = useMemo(
        () => sortItems(items, ITEM_ORDERS[order], { profitOf, currency }),
        [items, order, profitOf, currency],
    );
    const search = useMemo(() => searchOver(sorted), [sorted]);
    const found = useMemo(() => search(query), [search, query]);
    const byStatus = useMemo(
        () => itemsByStatus(filterItems(found, filters, today)),
        [found, filters, today],
    );

    return {
        typed,
        query,
        filters,
        status,
        order,
        sorted,
        found,
        byStatus,
        shown: byStatus[status],
        setTyped,
        setStatus,
        setOrder,
        // Each choice is counted across all statuses, so it must show them all.
        setFilter(name, value) {
            setFilters({ ...filters, [name]: value });
            setStatus("all");
        },
        showAll() {
            setTyped("");
            setFilters(NO_FILTERS);
            setStatus("all");
        },
    };
}
