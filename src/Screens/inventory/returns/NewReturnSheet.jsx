import { fullReturnOf, returnEdits } from "@tagworth/rules/returns";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useSync, useToast } from "../../../Config/contexts";
import { useToday } from "../../../stores/today";
import ReturnSheet from "./ReturnSheet";

/** Records one return of a sold item. Mount it afresh for each. */
const NewReturnSheet = ({ item, itemReturns, ...sheet }) => {
    const { saveTogether } = useSync();
    const toast = useToast();
    const today = useToday();
    // Restocking clears the item's sale while the sheet is still sliding away.
    const [opened] = useState(() => ({
        item,
        itemReturns,
        saleReturn: { ...fullReturnOf(item, itemReturns, today), id: newId() },
    }));

    async function save(values) {
        await saveTogether(
            returnEdits(opened.item, { ...values, id: opened.saleReturn.id }),
        );
        sheet.onClose();
        toast(values.restock ? "Returned and back in stock." : "Return saved.");
    }

    return <ReturnSheet {...sheet} {...opened} onSave={save} />;
};

export default NewReturnSheet;
