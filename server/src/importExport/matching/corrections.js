// A sheet's row has no id, so correcting one of its cells makes it look like a new row. What gives
// it away is an earlier row, the same but for that cell, that is no longer in the sheet.
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { distance } from "fastest-levenshtein";
import { plainTitle } from "../titles.js";

const DATES = ["soldDate", "purchaseDate"];
const CELLS = ["soldPrice", "cost", "platform", ...DATES, "title"];
const LETTERS_IN_A_TYPO = 2;
// Bounds the work for a row when many earlier ones differ from it only in their titles.
const MOST_TITLES_TO_COMPARE = 200;

/**
 * A Map from each of `newRows` that corrects one of `goneRows` to that row. `knownRows` are
 * the file's rows that were imported before.
 */
export function findCorrections(newRows, goneRows, knownRows) {
    const sheetIds = new Set(knownRows.map(row => row.sheetId));
    const mayBeOfThisSheet = ({ origin, sheetId }) =>
        origin === newRows[0]?.origin &&
        (knownRows.length === 0 || sheetIds.has(sheetId));
    const pairs = oneCellApart(newRows, goneRows.filter(mayBeOfThisSheet));
    // Next month's sheet can sell the same things at the same prices, and corrects nothing.
    const isSameSheet =
        knownRows.length > 0 ||
        pairs.some(isEvident) ||
        (pairs.length === newRows.length &&
            pairs.every(
                ({ gone, cell }) =>
                    gone.wasOnlyRow ||
                    (pairs.length > 1 && !DATES.includes(cell)),
            ));
    return new Map(
        isSameSheet ? pairs.map(({ row, gone }) => [row, gone]) : [],
    );
}

/**
 * A Map from each of `newRows` that is no sale to the one of `goneRows` that took it for one, before
 * its status was corrected or its file understood.
 */
export function findMistakenSales(newRows, goneRows, itemOf) {
    const saleOf = (title, { soldDate, soldPrice }) =>
        `${title}|${soldDate}|${soldPrice}`;
    const sales = groupBy(
        goneRows.filter(
            gone =>
                isSold(gone.fields) && isOnlySourceOfSale(gone, itemOf(gone)),
        ),
        ({ fields }) => saleOf(fields.title, fields),
    );
    const pairs = newRows
        .filter(row => row.ifSold)
        .map(row => [
            row,
            sales.get(saleOf(row.fields.title, row.ifSold))?.pop(),
        ]);
    return new Map(pairs.filter(([, gone]) => gone));
}

/** A sale that the seller has corrected, or that a marketplace has reported, did happen. */
function isOnlySourceOfSale({ fields }, item) {
    return (
        !item.deletedAt &&
        item.soldPrice === fields.soldPrice &&
        item.soldDate === fields.soldDate &&
        item.returns.length === 0 &&
        item.imports.every(earlier => !earlier.order)
    );
}

function oneCellApart(newRows, goneRows) {
    const pairs = new Map();
    const pairedItems = new Set();
    for (const cell of goneRows.length > 0 ? CELLS : []) {
        const groups = groupBy(goneRows, gone => cellsBesides(cell, gone));
        for (const row of newRows.filter(each => !pairs.has(each))) {
            const group = groups.get(cellsBesides(cell, row)) ?? [];
            while (pairedItems.has(group.at(-1)?.itemId)) group.pop();
            const gone =
                cell === "title" ? takeRetitled(row, group) : group.pop();
            if (!gone || pairedItems.has(gone.itemId)) continue;
            pairs.set(row, { row, gone, cell });
            pairedItems.add(gone.itemId);
        }
    }
    return [...pairs.values()];
}

function cellsBesides(cell, { fields }) {
    return CELLS.map(other => (other === cell ? "" : fields[other])).join("|");
}

/** A sale is told by its day and price. Stock, which shares those with its haul, needs a like title. */
function takeRetitled(row, group) {
    const [nearest] = group
        .slice(-MOST_TITLES_TO_COMPARE)
        .map(gone => ({
            gone,
            edits: distance(row.fields.title, gone.fields.title),
        }))
        .sort((a, b) => a.edits - b.edits);
    if (!nearest) return undefined;

    const [title, oldTitle] = [
        row.plainTitle,
        plainTitle(nearest.gone.fields.title),
    ];
    const isAlike =
        distance(title, oldTitle) <= LETTERS_IN_A_TYPO ||
        title.includes(oldTitle) ||
        oldTitle.includes(title);
    return isAlike || isSold(row.fields)
        ? group.splice(group.lastIndexOf(nearest.gone), 1)[0]
        : undefined;
}

/** The same thing on the same day. Another number in a title is another model, and no typo. */
function isEvident({ row, gone, cell }) {
    if (DATES.includes(cell) || !DATES.some(date => row.fields[date]))
        return false;
    const [title, oldTitle] = [row.plainTitle, plainTitle(gone.fields.title)];
    const digitsOf = text => text.replace(/\D/g, "");
    return (
        distance(title, oldTitle) <= LETTERS_IN_A_TYPO &&
        digitsOf(title) === digitsOf(oldTitle)
    );
}
