import { unguardFormula } from "../formulas.js";
import { categoryIn } from "../layouts/movements.js";
import {
    item,
    noItem,
    platformFields,
    reversalIn,
    skipped,
    UNPAID,
} from "../reading/entries.js";
import { withRefundRecognised } from "./refundEntry.js";
import { meaningOf, NEVER_A_SALE, REMOVALS } from "./statuses.js";

// Sellers often leave one of these standing when they fill in the sale.
const BEFORE_A_SALE = ["purchase", "sourced", "listed"];

/** The entry for a row of a sheet, whose status says what its price and date are. */
export function sheetEntry(row) {
    const meaning = meaningOf(row.status);
    if (meaning === "unpaid") return skipped(row, UNPAID);
    if (meaning === "transfer")
        return {
            ...noItem(row, `Not a sale: ${row.status}.`),
            isTransfer: true,
        };
    if (meaning === "expense") return expenseIn(row);

    const outcome = isSale(row, meaning)
        ? { status: "sold", soldPrice: row.soldPrice, soldDate: row.soldDate }
        : stockFields(row, meaning);
    const entry = item(row, {
        title: unguardFormula(row.title),
        category: unguardFormula(row.category),
        source: unguardFormula(row.source),
        bin: unguardFormula(row.bin),
        sku: unguardFormula(row.sku),
        notes: unguardFormula(row.notes),
        cost: row.cost,
        purchaseDate: row.purchaseDate,
        listPrice: row.listPrice,
        listedDate: row.listedDate,
        fees: row.fees,
        shipping: row.shipping,
        shippingCharged: row.shippingCharged,
        ...outcome,
        ...platformFields(
            outcome.status,
            unguardFormula(row.listings),
            unguardFormula(row.platform),
        ),
    });
    entry.reversed = reversalIn(row.status);
    if (entry.fields.status !== "sold" && (row.soldDate || row.purchaseDate))
        entry.ifSold = {
            soldDate: row.soldDate ?? row.purchaseDate,
            soldPrice: row.soldPrice ?? row.purchasePrice,
        };
    if (row.refund) entry.refund = row.refund;
    if (row.costLeft) entry.costLeft = row.costLeft;
    if (isPurchase(row, meaning) && row.hasOneDate) entry.isPurchase = true;
    return entry;
}

/** In a ledger, money out for "Inventory" is what it cost. */
const isPurchase = ({ soldPrice }, meaning) =>
    meaning === "purchase" || (meaning === "inStock" && soldPrice < 0);

function isSale({ soldPrice, soldDate, cost, hasOneDate }, meaning) {
    if (NEVER_A_SALE.includes(meaning)) return false;
    if (BEFORE_A_SALE.includes(meaning))
        return Boolean(soldDate) && !hasOneDate;
    // A sold price of 0 alone is no sale: formulas put it in the rows of unsold items.
    if (meaning === "sold" || soldPrice) return true;
    return Boolean(soldDate) && !(hasOneDate && cost !== null);
}

function stockFields(row, meaning) {
    const price = Math.abs(row.soldPrice) || null;
    const isCost = isPurchase(row, meaning) && row.cost === null;
    // A sheet with one price column keeps the asking price there until the item sells.
    const listPrice = row.listPrice ?? (isCost ? null : price);
    const fields = { status: stockStatus(meaning, listPrice), listPrice };
    if (isCost) fields.cost = price;

    if (REMOVALS.includes(meaning))
        return { ...fields, removalReason: meaning, removedDate: row.soldDate };
    return row.hasOneDate
        ? { ...fields, purchaseDate: row.purchaseDate ?? row.soldDate }
        : fields;
}

function stockStatus(meaning, listPrice) {
    if (meaning === "unsold") return "unsold";
    return listPrice === null || ["sourced", "purchase"].includes(meaning)
        ? "sourced"
        : "listed";
}

function expenseIn(row) {
    const amount = Math.abs(
        row.cost || row.soldPrice || row.fees || row.shipping,
    );
    if (!amount) return skipped(row, "The expense has no amount.");

    const date = row.soldDate ?? row.purchaseDate;
    const note = row.title ?? "";
    const category = categoryIn(`${row.status} ${row.category ?? note}`);
    const expense = {
        line: row.line,
        reference: [date, note],
        adjustment: {
            date,
            note,
            category,
            other: row.isCredit ? -amount : amount,
        },
    };
    return row.isCredit ? expense : withRefundRecognised(expense);
}
