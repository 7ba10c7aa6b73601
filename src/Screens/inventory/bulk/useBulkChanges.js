import { editsOf, undoEdits } from "@tagworth/rules/bulkChanges";
import { ITEMS } from "@tagworth/rules/items";
import { returnsByItem } from "@tagworth/rules/ledger";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useSync, useToast } from "../../../Config/contexts";
import { useUndo } from "./useUndo";

/** Opens the sheet of a bulk action for the selected items, saves it, and offers to undo it. */
export function useBulkChanges(selection) {
    const { save, holdDeletes, store } = useSync();
    const toast = useToast();
    const { offer, lastChange } = useUndo(selection.isOn);
    // A sheet keeps the items that it opened with until it has slid away.
    const [sheet, setSheet] = useState(null);
    const close = () =>
        setSheet(opened => opened && { ...opened, visible: false });

    function finish(change) {
        close();
        selection.stop();
        offer(change);
    }

    async function undoSteps(steps) {
        const { items, returns } = store.getState().records;
        const edits = undoEdits(steps, items, returnsByItem(returns));
        await save(edits);
        const keptCount = steps.length - edits.length;
        return keptCount > 0
            ? `Undone, except for ${countText(keptCount, "item")} changed since.`
            : "Undone.";
    }

    const onSaved = (steps, message) =>
        finish({ message, undo: () => undoSteps(steps) });

    async function deleteItems(items) {
        const { release, takeBack } = await holdDeletes(
            ITEMS,
            items.map(({ id }) => id),
        );
        finish({
            message: `${countText(items.length, "item")} deleted.`,
            undo: () => takeBack().then(() => "Undone."),
            release,
        });
    }

    return {
        sheet,
        lastChange,
        open(action) {
            Keyboard.dismiss();
            setSheet({ action, items: selection.items, visible: true });
        },
        close,
        onHidden: () => setSheet(null),
        onSaved,
        saveSteps: (steps, message) =>
            save(editsOf(steps)).then(() => onSaved(steps, message)),
        deleteItems: items =>
            deleteItems(items).catch(error => toast(error.message)),
    };
}
