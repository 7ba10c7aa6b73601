import { isSold } from "@tagworth/rules/itemStatus";
import { countText } from "@tagworth/rules/text";
import ConfirmDialog from "../../../Components/ConfirmDialog";

const DeleteDialog = ({ items, visible, onDelete, onClose }) => {
    const count = countText(items.length, "item");
    const saleCount = items.filter(isSold).length;
    const lost =
        saleCount > 0
            ? `${count}, with ${countText(saleCount, "sale")},`
            : count;

    return (
        <ConfirmDialog
            visible={visible}
            title={`Delete ${count}?`}
            message={`This takes ${lost} out of your inventory and your totals on every phone. For something donated, lost or kept, use Remove from stock.`}
            confirmLabel={`Delete ${count}`}
            isDestructive
            onConfirm={() => onDelete(items)}
            onClose={onClose}
        />
    );
};

export default DeleteDialog;
