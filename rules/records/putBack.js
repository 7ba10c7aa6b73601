import { ITEMS } from "../items.js";
import { RETURNS, returnEdits } from "../returns.js";
import { addition, change, deletion } from "./edits.js";
import { kindNamed } from "./kinds.js";
import { NOTICES } from "./notices.js";
import { filterValues } from "./values.js";

/**
 * The edits that put back what a notice holds and dismiss it, to be saved together. `records` has a
 * list for each kind's name.
 */
export function putBackEdits(notice, records) {
    const { id, recordKind, recordId, setAside } = notice;
    const kind = kindNamed(recordKind);
    const edits = records[recordKind].some(record => record.id === recordId)
        ? [change(kind, recordId, setAside)]
        : addAgainEdits(kind, notice, records);
    return [...edits, deletion(NOTICES, id)];
}

/** The record comes back under the notice's id, so two phones that both put it back add one. */
function addAgainEdits(kind, notice, { items, returns }) {
    const { recordId, snapshot } = notice;
    const id = kind.hasNaturalId ? recordId : notice.id;
    const fields = filterValues(
        kind,
        snapshot,
        (path, value, field) => !field.isDerived,
    );

    switch (kind) {
        case ITEMS:
            return [
                addition(ITEMS, id, { ...fields, saleId: snapshot.saleId }),
                ...movedReturns(returns, recordId, id),
            ];
        // A return is entered afresh, against its item's sale as that now stands.
        case RETURNS:
            return returnEdits(
                items.find(item => item.id === fields.itemId),
                { ...fields, id },
            );
        default:
            return [addition(kind, id, fields)];
    }
}

/** Restocks go first, since they hold the earlier sales that other refunds belong to. */
const movedReturns = (returns, oldItemId, itemId) =>
    returns
        .filter(saleReturn => saleReturn.itemId === oldItemId)
        .sort((a, b) => b.restock - a.restock)
        .map(({ id }) => change(RETURNS, id, { itemId }));
