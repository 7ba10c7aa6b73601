import { ITEMS } from "@tagworth/rules/items";
import { moneyText } from "@tagworth/rules/money";
import {
    itemFieldsOf,
    photoIdOf,
    scanIdsOf,
} from "@tagworth/rules/scannedItems";
import { countText } from "@tagworth/rules/text";
import { useMemo, useState } from "react";
import { v4 as newId } from "uuid";
import Button from "../../Components/Button";
import CheckRow, { toggled } from "../../Components/CheckRow";
import EmptyState from "../../Components/EmptyState";
import Rows from "../../Components/Rows";
import Sheet from "../../Components/Sheet";
import { useRecords } from "../../stores/records";
import { useRecentScans } from "../../stores/scans";
import { useJudge } from "../scan/useJudgement";

function detailOf(scan, { listPrice }) {
    if (scan.status !== "done") return "Its result will fill in the rest";
    return listPrice
        ? `Lists at ${moneyText(listPrice, scan.currency)}`
        : "No sales found";
}

/** Takes a haul's items from the recent scans that are not in the inventory yet, waiting ones too. */
const ScanPickerSheet = ({ haulItems, currency, visible, onAdd, onClose }) => {
    const items = useRecords(ITEMS);
    const recent = useRecentScans().scans;
    const judge = useJudge();
    const [chosenIds, setChosenIds] = useState([]);

    const stockedScanIds = useMemo(
        () => new Set(items.flatMap(scanIdsOf)),
        [items],
    );
    const isTaken = ({ id }) =>
        stockedScanIds.has(id) || haulItems.some(item => item.scanId === id);
    const scans = recent.filter(
        scan =>
            scan.status !== "failed" &&
            (scan.currency ?? currency) === currency &&
            !isTaken(scan),
    );
    const chosen = scans.filter(({ id }) => chosenIds.includes(id));

    const add = () => {
        onAdd(
            chosen.map(scan => ({
                ...itemFieldsOf(scan, judge(scan)),
                id: newId(),
            })),
        );
        onClose();
    };

    return (
        <Sheet
            visible={visible}
            title="Add from scans"
            footer={
                scans.length > 0 && (
                    <Button
                        label={
                            chosen.length > 0
                                ? `Add ${countText(chosen.length, "scan")}`
                                : "Tick what you bought"
                        }
                        disabled={chosen.length === 0}
                        onPress={add}
                    />
                )
            }
            onClose={onClose}
            onHidden={() => setChosenIds([])}
        >
            {scans.length === 0 && (
                <EmptyState
                    icon="camera"
                    title="No scans to add"
                    message="Recent scans show here until they are in your inventory."
                />
            )}
            <Rows>
                {scans.map(scan => (
                    <CheckRow
                        key={scan.id}
                        photoId={photoIdOf(scan)}
                        title={itemFieldsOf(scan).title}
                        detail={detailOf(scan, itemFieldsOf(scan))}
                        isChecked={chosenIds.includes(scan.id)}
                        onPress={() =>
                            setChosenIds(ids => toggled(ids, scan.id))
                        }
                    />
                ))}
            </Rows>
        </Sheet>
    );
};

export default ScanPickerSheet;
