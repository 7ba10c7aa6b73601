import { usePreventRemove } from "@react-navigation/native";
import { useMemo, useState } from "react";

/** The items picked for a bulk change. They stay picked through another search or filter. */
export function useSelection({ sorted, shown }) {
    // Null unless the user is selecting.
    const [ids, setIds] = useState(null);
    const items = useMemo(
        () => (ids ? sorted.filter(({ id }) => ids.has(id)) : []),
        [sorted, ids],
    );
    const stop = () => setIds(null);

    // Going back ends the selecting first.
    usePreventRemove(ids !== null, stop);

    return {
        isOn: ids !== null,
        ids,
        items,
        hasAllShown: items.length > 0 && shown.every(({ id }) => ids.has(id)),
        start: () => setIds(new Set()),
        stop,
        addShown: () =>
            setIds(new Set([...items, ...shown].map(({ id }) => id))),
        toggle: id =>
            setIds(before => {
                const next = new Set(before);
                if (next.has(id)) next.delete(id);
                else next.add(id);
                return next;
            }),
    };
}
