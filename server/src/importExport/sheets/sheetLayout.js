import { pick } from "@tagworth/rules/lists";
import { quantityNote, SHEET, skipped } from "../reading/entries.js";
import { isRefundReceived, isRefundRow, refundEntry } from "./refundEntry.js";
import { amountsIn, isCheckable, unitsIn } from "./rowAmounts.js";
import { isUnmarked } from "./rowKind.js";
import { sheetColumns } from "./sheetColumns.js";
import { sheetEntry } from "./sheetEntry.js";
import { meaningOf, NEVER_A_SALE } from "./statuses.js";

const STATUS_BY_ANSWER = { stock: "In stock", expenses: "Expense" };
const OF_EVERY_UNIT = [
    "line",
    "title",
    "category",
    "source",
    "bin",
    "sku",
    "purchaseDate",
    "listedDate",
    "platform",
    "listings",
];

/**
 * @typedef {object} Traits What a sheet as a whole says about each of its rows.
 * @property {{field: string, formula: Function}} [ownTotal] The total to check it by.
 * @property {{fees: number, shipping: number, cost: number}} chargeSigns 1 or -1, as its rows write them. 0 if they don't show it.
 * @property {boolean} hasOneDate Its sold date column also dates the rows not sold.
 * @property {boolean} hasSoldCounts It has a quantity sold.
 * @property {boolean} hasSoldTicks Its status is headed "Sold?".
 * @property {boolean} hasExpenses Its fees are headed "Expenses".
 * @property {boolean} areAllExpenses
 * @property {string} [unmarkedRows] What the seller said that rows without a familiar status are.
 */

/** The layout of a home-made sheet, in the shape that layouts/index.js describes. */
export function sheetLayout(reading, traits) {
    const { ownTotal } = traits;
    return {
        name: SHEET,
        columns: sheetColumns(reading),
        readOrder: ([row]) =>
            entriesIn(
                { ...row, status: statusOf(row, traits) },
                amountsIn(row, reading),
                traits,
            ),
        ownTotal: ownTotal && {
            field: ownTotal.field,
            isAfterFees: ownTotal.field !== "total",
            compare([row], [{ fields, reversed }]) {
                const { field, formula } = ownTotal;
                const amounts = amountsIn(row, reading);
                const counts =
                    fields &&
                    !reversed &&
                    (field === "total" || fields.status === "sold");
                return counts && isCheckable(row, amounts, field)
                    ? { stated: row[field], ours: formula(amounts) }
                    : null;
            },
        },
    };
}

function entriesIn(row, amounts, traits) {
    if (isRefundRow(row, amounts, traits))
        return [refundEntry(row, amounts, traits)];
    if (row.quantity < 0 || row.quantitySold < 0)
        return [skipped(row, "The quantity is negative.")];
    if (isRefundReceived(row, traits))
        return [sheetEntry({ ...row, status: "Expense", isCredit: true })];

    const { hasOneDate, chargeSigns } = traits;
    const isCredit = row.cost * chargeSigns.cost < 0;
    const whole = {
        ...row,
        ...amounts,
        quantity: unitsIn(row),
        hasOneDate,
        isCredit,
    };
    return row.quantitySold ? countedEntries(whole) : [sheetEntry(whole)];
}

/** A sale of the units sold, and stock of any that are left. A status such as "In stock" is theirs. */
function countedEntries(row) {
    const { status, notes, quantitySold, unitsLeft } = row;
    const meaning = meaningOf(status);
    const isOfUnitsLeft =
        meaning === "inStock" ||
        (unitsLeft > 0 && ["listed", ...NEVER_A_SALE].includes(meaning));
    const entry = sheetEntry({
        ...row,
        status: isOfUnitsLeft ? "Sold" : status,
    });
    if (entry.fields?.status !== "sold") return [entry];

    const sale = { ...entry, quantitySold, isSoldOut: unitsLeft === 0 };
    if (!unitsLeft) return [sale];

    // Even a quantity of 1 is noted, since it may have to replace an earlier count.
    sale.fields.notes ??= quantityNote(quantitySold);
    const stock = sheetEntry({
        ...pick(row, OF_EVERY_UNIT),
        status: isOfUnitsLeft ? status : "In stock",
        cost: row.costLeft,
        listPrice: row.listPriceLeft,
        notes: notes ?? quantityNote(unitsLeft),
    });
    const lotCost = row.cost + row.costLeft;
    return [
        { ...sale, lotCost },
        { ...stock, isUnitsLeft: true },
    ];
}

function statusOf(
    row,
    {
        hasOneDate,
        hasSoldTicks,
        hasSoldCounts,
        hasExpenses,
        areAllExpenses,
        unmarkedRows,
    },
) {
    if (areAllExpenses && meaningOf(row.status) !== "expense") return "Expense";
    if (row.isReturned) return "Returned";
    if (row.isDonated) return "Donated";

    const status = row.status ?? row.statusElsewhere;
    if (
        unmarkedRows in STATUS_BY_ANSWER &&
        !row.quantitySold &&
        isUnmarked(status)
    )
        return STATUS_BY_ANSWER[unmarkedRows];
    if (status) return status;
    if (row.quantitySold === 0) return "In stock";
    if (hasSoldCounts && !row.quantitySold && !row.soldDate) return "In stock";

    const isOnlyMoneyOut = row.fees && !row.soldPrice && !row.cost;
    if (hasOneDate && hasExpenses && isOnlyMoneyOut) return "Expense";
    // Under "Sold?", an empty cell says no.
    return hasSoldTicks ? "Listed" : null;
}
