import { splitAgainEdits } from "@tagworth/rules/hauls";
import { editsFromScans } from "@tagworth/rules/scannedItems";
import { useEffect } from "react";
import { useSync, useToast } from "../../Config/contexts";
import { useBooks } from "../../stores/books";
import { useKnownScans } from "../../stores/scans";
import { useJudge } from "../scan/useJudgement";

/** Fills in the items that were taken from waiting scans, as their results arrive. */
const ScannedItemsWatcher = () => {
    const { save } = useSync();
    const toast = useToast();
    const books = useBooks();
    const scans = useKnownScans();
    const judge = useJudge();

    useEffect(() => {
        const edits = editsFromScans(books.items, scans, judge);
        if (edits.length === 0) return;
        const requests = [...edits, ...splitAgainEdits(edits, books)].map(
            edit => ({ ...edit, isAutomatic: true }),
        );
        save(requests).catch(error => toast(error.message));
    }, [books, scans, judge, save, toast]);

    return null;
};

export default ScannedItemsWatcher;
