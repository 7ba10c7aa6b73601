import BulkOrderSheet from "./BulkOrderSheet";
import DeleteDialog from "./DeleteDialog";
import ListingSheet from "./ListingSheet";
import MoveSheet from "./MoveSheet";
import PriceDropSheet from "./PriceDropSheet";
import RemoveSheet from "./RemoveSheet";

const PLANNED_SHEETS = {
    list: ListingSheet,
    dropPrice: PriceDropSheet,
    move: MoveSheet,
    remove: RemoveSheet,
};

/** The sheet of the open bulk action, if there is one. */
const BulkSheets = ({ bulk }) => {
    if (!bulk.sheet) return null;
    const { action, ...opened } = bulk.sheet;
    const sheet = { ...opened, onClose: bulk.close, onHidden: bulk.onHidden };

    if (action === "delete")
        return <DeleteDialog {...sheet} onDelete={bulk.deleteItems} />;
    if (action === "sell")
        return <BulkOrderSheet {...sheet} onSaved={bulk.onSaved} />;
    const PlannedSheet = PLANNED_SHEETS[action];
    return <PlannedSheet {...sheet} onSave={bulk.saveSteps} />;
};

export default BulkSheets;
