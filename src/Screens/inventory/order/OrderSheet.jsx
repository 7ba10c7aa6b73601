import { binText } from "@tagworth/rules/bins";
import { moneyText } from "@tagworth/rules/money";
import { asOneItem, orderEdits, priceShares } from "@tagworth/rules/orders";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { v4 as newId } from "uuid";
import FigureRow from "../../../Components/FigureRow";
import Labelled from "../../../Components/form/Labelled";
import ShortList from "../../../Components/ShortList";
import { factsText } from "../../../Components/wording";
import { useSync } from "../../../Config/contexts";
import MarkSoldSheet from "../item/MarkSoldSheet";

const FIRST_SHARES = 10;

/** The form of one sale of several items. Mount it afresh for each. `onSaved` gets its edits. */
const OrderSheet = ({ items, onSaved, ...sheet }) => {
    const { saveTogether } = useSync();
    const [id] = useState(newId);
    const whole = asOneItem(items);

    const renderShares = ({ soldPrice }) =>
        Number.isInteger(soldPrice) && (
            <Labelled
                label="Each item's share"
                hint="Shared by list price. Fees and shipping follow the price."
            >
                <ShortList
                    rows={priceShares(soldPrice, items)}
                    count={FIRST_SHARES}
                    label="shares"
                    renderRow={(cents, place) => {
                        const { id: itemId, title, bin } = items[place];
                        return (
                            <FigureRow
                                key={itemId}
                                label={factsText([title, bin && binText(bin)])}
                                value={moneyText(cents, whole.currency)}
                            />
                        );
                    }}
                />
            </Labelled>
        );

    async function save(sale) {
        const edits = orderEdits({ ...sale, id }, items);
        await saveTogether(edits);
        onSaved(edits);
    }

    return (
        <MarkSoldSheet
            {...sheet}
            title={`Sell ${countText(items.length, "item")}`}
            item={whole}
            renderBelow={renderShares}
            onSave={save}
        />
    );
};

export default OrderSheet;
